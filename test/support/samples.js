import {mix} from '../../lib/ink/measure';
import {SAMPLE_SIZE} from '../../lib/ink/samples';
import {samplesAlong} from './scenes';

// A path is a list of [x, y] or [x, y, pressure].

export const createLinePath = (from, to, pointCount = 20) =>
  samplesAlong(pointCount, (fraction) =>
    from.map((value, axis) => mix(value, to[axis], fraction)),
  );

export const createCirclePath = ([x, y], radius, pointCount = 30) =>
  samplesAlong(pointCount, (fraction) => [
    x + radius * Math.cos(2 * Math.PI * fraction),
    y + radius * Math.sin(2 * Math.PI * fraction),
  ]);

// `channel` is an offset within a sample, such as PRESSURE.
export const readChannel = ({points}, channel) =>
  [...points].filter((_, index) => index % SAMPLE_SIZE === channel);
