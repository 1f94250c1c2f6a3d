import {SkiaPictureView} from '@shopify/react-native-skia';
import {useEffect, useImperativeHandle, useRef, useState} from 'react';
import {identity} from 'transformation-matrix';

import createTiles from './tiles';

const SECOND_REDRAW_MS = 50;

export default function SurfaceView({ref, width, height}) {
  const viewRef = useRef(null);
  const [tiles] = useState(createTiles);
  const [picture, setPicture] = useState(null);
  // Every picture not yet disposed of, oldest first: React may skip one that is soon replaced.
  const [pictures] = useState([]);

  useImperativeHandle(ref, () => {
    function setTransform(matrix) {
      pictures.push(tiles.picture(matrix, {width, height}));
      setPicture(pictures.at(-1));
    }
    return {
      setTransform,
      show(surface, damage) {
        tiles.copy(surface, damage);
        setTransform(identity());
      },
    };
  }, [tiles, pictures, width, height]);

  useEffect(() => {
    pictures
      .splice(0, pictures.indexOf(picture))
      .forEach((old) => old.dispose());
    // Skia drops a redraw asked for while it is drawing, which could hide a line's end.
    const timer = setTimeout(() => viewRef.current.redraw(), SECOND_REDRAW_MS);
    return () => clearTimeout(timer);
  }, [pictures, picture]);

  useEffect(
    () => () => {
      tiles.dispose();
      pictures.splice(0).forEach((old) => old.dispose());
    },
    [tiles, pictures],
  );

  return (
    <SkiaPictureView
      ref={viewRef}
      picture={picture}
      pointerEvents="none"
      style={{width, height}}
    />
  );
}
