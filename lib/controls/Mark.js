import Svg, {Circle, Path, Rect} from 'react-native-svg';

import {colors} from './theme';

// A bounce over the three pegs of an animator's bar.
export default function Mark({size}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 44 44"
      fill={colors.onDark}
      aria-hidden>
      <Rect width={44} height={44} rx={6} fill={colors.accent} />
      <Path d="M8 26Q22-8 36 26Q22 0 8 26Z" />
      <Rect x={5} y={31} width={11} height={5} rx={2.5} />
      <Circle cx={22} cy={33.5} r={3.25} />
      <Rect x={28} y={31} width={11} height={5} rx={2.5} />
    </Svg>
  );
}
