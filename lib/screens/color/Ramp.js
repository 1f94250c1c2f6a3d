import {useId} from 'react';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import tinycolor from 'tinycolor2';

export const HUES = [0, 60, 120, 180, 240, 300, 360].map((h) => ({
  h,
  s: 0.8,
  l: 0.55,
}));

// Fills its parent with colours that run evenly from left to right.
export default function Ramp({colors}) {
  const id = useId();
  const stops = colors.map((color, index) => ({
    offset: index / (colors.length - 1),
    stopColor: tinycolor(color).toHexString(),
  }));
  return (
    <Svg width="100%" height="100%" aria-hidden>
      <Defs>
        <LinearGradient id={id}>
          {stops.map((stop) => (
            <Stop key={stop.offset} {...stop} />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </Svg>
  );
}
