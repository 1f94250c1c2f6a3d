import {expect} from '@playwright/test';

import {between} from './hands';

export const getCenter = async (locator) => {
  const {x, y, width, height} = await locator.boundingBox();
  return {x: x + width / 2, y: y + height / 2};
};

// Converts an accessible name to sceneWith's notation: '3', '3*' or '.'.
function formatCell(accessibleName) {
  const [, number, suffix] = /(\d+)(, key|, held)?$/.exec(accessibleName) ?? [];
  return number ? `${number}${suffix === ', key' ? '*' : ''}` : '.';
}

// Drives the X-Sheet through its accessible names and real pointer input.
export default function createSheetDriver(page, app) {
  const grid = app.control('Exposure sheet', 'grid');
  const getCells = (namePrefix) =>
    grid.locator(`[aria-label^="${namePrefix}"]`);
  const getCell = (frame, level = 'A') =>
    getCells(`Level ${level}, frame ${frame}:`);

  const pointers = {
    mouse: {
      async down({x, y}) {
        await page.mouse.move(x, y);
        await page.mouse.down();
      },
      move: ({x, y}) => page.mouse.move(x, y),
      up: () => page.mouse.up(),
    },
    pen: {...app.pen, move: (point) => app.pen.move([point])},
    finger: {
      down: (point) => app.fingers.down([point]),
      move: (point) => app.fingers.move([point]),
      up: () => app.fingers.up(),
    },
  };

  async function movePointer(device, from, to) {
    for (const point of between(from, to, 6))
      await pointers[device].move(point);
  }

  const getCellPoint = (frame, level) => getCenter(getCell(frame, level));

  async function getEdgePoint(frame, level) {
    const {x, y, width, height} = await getCell(frame, level).boundingBox();
    return {x: x + width / 2, y: y + height};
  }

  const getGutterPoint = async (frame) => ({
    x: (await getCenter(app.control('Frame options'))).x,
    y: (await getCenter(grid.locator(`[aria-rowindex="${frame}"]`))).y,
  });

  async function drag(from, to, device = 'mouse') {
    await pointers[device].down(from);
    await movePointer(device, from, to);
    await pointers[device].up(to);
  }

  // The mounted cells of a level, without trailing blanks.
  async function readColumn(level) {
    const names = await getCells(`Level ${level}, frame`).evaluateAll((cells) =>
      cells.map((cell) => cell.ariaLabel),
    );
    return names
      .map(formatCell)
      .join(' ')
      .replace(/[ .]+$/, '');
  }

  return {
    grid,
    pointers,
    getCell,
    getCellPoint,
    getEdgePoint,
    getGutterPoint,
    movePointer,
    drag,

    dragHoldEdge: async (fromFrame, toFrame, {level, device} = {}) =>
      drag(
        await getEdgePoint(fromFrame, level),
        await getEdgePoint(toFrame, level),
        device,
      ),

    // Leaves the Frames menu open.
    async markRange(fromFrame, toFrame, device = 'mouse') {
      const from = await getGutterPoint(fromFrame);
      const to = await getGutterPoint(toFrame);
      await pointers[device].down(from);
      await page.getByTestId('marked-range').waitFor();
      await movePointer(device, from, to);
      await pointers[device].up(to);
    },

    async pressCellMenuItem(name, frame, level) {
      await getCell(frame, level).click({button: 'right'});
      await app.press(name, 'menuitem');
    },

    async pressLevelMenuItem(name, level = 'A') {
      await app.press(`Level ${level} options`);
      await app.press(name, 'menuitem');
    },

    expectColumn: (expected, level = 'A') =>
      expect.poll(() => readColumn(level)).toBe(expected),

    expectSelectedCell: (frame, level) =>
      expect(getCell(frame, level)).toHaveAttribute('aria-selected', 'true'),
  };
}
