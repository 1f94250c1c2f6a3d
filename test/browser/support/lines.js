import {between} from './hands';

// Horizontal test lines near the centre of the paper, identified by row index.

export const getLineCenter = (index) => ({x: 500, y: 320 + 30 * index});

export function getLinePoints(index, sampleCount) {
  const {x, y} = getLineCenter(index);
  return between({x: x - 150, y}, {x: x + 150, y}, sampleCount);
}

export async function drawLines(app, indexes, sampleCount) {
  for (const index of indexes) {
    await app.pen.draw(getLinePoints(index, sampleCount));
  }
}

export async function expectLines(app, indexes) {
  for (const index of indexes) await app.expectInk(getLineCenter(index), 1);
}
