import {memo, useCallback} from 'react';
import {Image, View} from 'react-native';
import Svg, {Defs, Path, Pattern, Rect} from 'react-native-svg';

import {Label} from '../../controls';
import {colors, cover, floating, INSET} from '../../controls/theme';
import renderPreview from '../../export/preview';
import {useServices} from '../../services/context';
import {useEditor} from '../session';
import {countOf} from '../words';
import useAsync from './use-async';

const styles = {
  preview: {gap: INSET},
  paper: {width: '100%', boxShadow: floating.boxShadow},
};

function Checkerboard() {
  return (
    <Svg width="100%" height="100%" style={cover} aria-hidden>
      <Defs>
        <Pattern
          id="checkerboard"
          width={20}
          height={20}
          patternUnits="userSpaceOnUse">
          <Path d="M0 0h10v20h10V10H0z" fill={colors.well} />
        </Pattern>
      </Defs>
      <Rect width="100%" height="100%" fill={colors.paper} />
      <Rect width="100%" height="100%" fill="url(#checkerboard)" />
    </Svg>
  );
}

function formatCaption({name, fps}, fromFrame, toFrame) {
  if (!fromFrame || !toFrame) return name;
  const frameCount = toFrame - fromFrame + 1;
  const seconds = (frameCount / fps).toFixed(frameCount < fps ? 2 : 1);
  return `${name} · ${countOf(frameCount, 'frame')} · ${seconds} s`;
}

// The first frame of the range, as it will be exported.
function Preview({scene, fromFrame, toFrame, transparent, maxHeight}) {
  const services = useServices();
  const {readInk: readStrokes} = useEditor();
  const frame = fromFrame ?? 1;
  const {value: uri} = useAsync(
    useCallback(
      (signal) =>
        renderPreview(
          scene,
          {frame, transparent},
          {services, readStrokes, signal},
        ),
      [scene, frame, transparent, services, readStrokes],
    ),
  );
  const {width, height, paperColor} = scene.project;
  const paperStyle = {
    aspectRatio: width / height,
    maxWidth: (maxHeight * width) / height,
    backgroundColor: paperColor,
  };

  return (
    <View style={styles.preview}>
      <View
        accessible
        role="img"
        aria-label={`Preview of frame ${frame}`}
        style={[styles.paper, paperStyle]}>
        {transparent && <Checkerboard />}
        {uri && <Image source={{uri}} fadeDuration={0} style={cover} />}
      </View>
      <Label as="caption">
        {formatCaption(scene.project, fromFrame, toFrame)}
      </Label>
    </View>
  );
}

export default memo(Preview);
