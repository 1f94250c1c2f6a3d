import {formatDrawingLabel} from '../../lib/scene/queries';

test.each([
  ['A', 'A3'],
  ['BG', 'BG3'],
  ['L2', 'L2-3'],
  ['Trees far', 'Trees far-3'],
])('drawing 3 of level "%s" is labelled "%s"', (name, expected) => {
  const scene = {levels: {level: {name}}};
  expect(formatDrawingLabel(scene, {levelId: 'level', number: 3})).toBe(
    expected,
  );
});
