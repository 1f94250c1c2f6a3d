import Svg, {Line, Polyline} from 'react-native-svg';

import {colors} from '../../controls/theme';
import {pressureCurves} from '../../ink/samples';

const STEPS = 40;

const pointsOf = (curve) =>
  Array.from(
    {length: STEPS + 1},
    (_, step) => `${(100 * step) / STEPS},${100 - 100 * curve(step / STEPS)}`,
  ).join(' ');

// Width against pressure for each curve, with a mark at the hand's usual pressure.
export default function CurvePlot({chosen, usual, size}) {
  return (
    <Svg
      width={size}
      height={size}
      viewBox="-8 -8 116 116"
      fill="none"
      aria-hidden>
      {Object.entries(pressureCurves).map(([name, curve]) => (
        <Polyline
          key={name}
          points={pointsOf(curve)}
          stroke={name === chosen ? colors.accent : colors.edge}
          strokeWidth={name === chosen ? 3 : 1}
        />
      ))}
      {usual !== undefined && (
        <Line
          x1={usual * 100}
          x2={usual * 100}
          y1={0}
          y2={100}
          stroke={colors.text}
          strokeDasharray="3 3"
        />
      )}
    </Svg>
  );
}
