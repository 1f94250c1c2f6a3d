import {useEffect, useRef} from 'react';
import {useWindowDimensions} from 'react-native';

import {paintMiniature, sizeWithin} from '../paint/miniature';
import {useServices} from '../services/context';

// The whole paper with some cels on it, as large as fits the box.
export default function Miniature({paper, cels, box}) {
  const {surfaces, SurfaceView} = useServices();
  const {scale: pixelRatio} = useWindowDimensions();
  const {width, height} = sizeWithin(paper, box);
  const view = useRef(null);

  useEffect(() => {
    const size = {
      width: Math.ceil(width * pixelRatio),
      height: Math.ceil(height * pixelRatio),
    };
    const surface = paintMiniature(surfaces, {paper, cels, size});
    view.current.show(surface, [0, 0, size.width, size.height]);
    surface.dispose();
  }, [surfaces, paper, cels, width, height, pixelRatio]);

  return <SurfaceView ref={view} width={width} height={height} />;
}
