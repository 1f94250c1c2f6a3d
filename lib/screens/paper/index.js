import {
  memo,
  useEffect,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
} from 'react';
import {useWindowDimensions, View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';

import {cover} from '../../controls/theme';
import createPaperInput from '../../editor/paper-input';
import {useServices} from '../../services/context';
import {useEditor, useSession} from '../session';
import useTouchGesture from '../use-touch-gesture';
import Guides from './Guides';
import startPresenter from './presenter';

const styles = {paper: {...cover, overflow: 'hidden'}};

function Picture({width, height}) {
  const {surfaces, SurfaceView} = useServices();
  const {settings, painter} = useSession();
  const editor = useEditor();
  const {scale: pixelRatio} = useWindowDimensions();
  const view = useRef(null);

  useLayoutEffect(() => {
    const screen = {surfaceView: view.current, width, height, pixelRatio};
    return startPresenter({editor, settings, surfaces, painter, screen});
  }, [editor, settings, surfaces, painter, width, height, pixelRatio]);

  return <SurfaceView ref={view} width={width} height={height} />;
}

function Paper() {
  const {PenView} = useServices();
  const {settings} = useSession();
  const editor = useEditor();
  const [size, setSize] = useState(null);
  const input = useMemo(
    () => createPaperInput(editor, settings),
    [editor, settings],
  );

  useEffect(() => input.close, [input]);

  const gesture = useTouchGesture({
    onDown: (touches) => input.touches.down(touches, performance.now()),
    onMove: input.touches.move,
    onUp: (touches) => input.touches.up(touches, performance.now()),
    onCancel: input.touches.cancel,
  });

  return (
    <View
      style={styles.paper}
      onLayout={({nativeEvent}) => setSize(nativeEvent.layout)}>
      {size?.width > 0 && size.height > 0 && (
        <Picture width={size.width} height={size.height} />
      )}
      <Guides />
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={cover}>
          <PenView label="Paper" onPen={input.onPen} onWheel={input.onWheel} />
        </View>
      </GestureDetector>
    </View>
  );
}

export default memo(Paper);
