import AxeBuilder from '@axe-core/playwright';

import {setHold} from '../../lib/scene/exposing';
import {saveToBuffer} from '../support/scene-files';
import {columnText, sceneWith} from '../support/scenes';
import {
  createSceneWithLevels,
  editCell,
  setFrameCount,
} from '../support/sheet-edits';
import {between, expect, test as base} from './support';
import {chooseSceneFile} from './support/scene-files';
import {storedScene} from './support/stored';
import createSheetDriver from './support/x-sheet';

const DEVICES = ['finger', 'pen', 'mouse'];
const INK_POINT = {x: 500, y: 500};
const LINE = between({x: 300, y: 500}, {x: 700, y: 500});

const test = base.extend({
  sheet: ({page, app}, run) => run(createSheetDriver(page, app)),

  openScene: ({page, app}, run) =>
    run(async (scene) => {
      const buffer = await saveToBuffer({
        store: {getState: () => ({scene})},
        readInk: (drawingId) => scene.strokes[drawingId],
      });
      const file = {name: 'Test.threepeg', mimeType: 'application/zip', buffer};
      await chooseSceneFile(page, app, file);
      await app.openScene(scene.project.name);
    }),
});

// '1 1 2 2 …' up to drawingCount.
const formatOnTwos = (drawingCount) =>
  Array.from(
    {length: drawingCount},
    (_, index) => `${index + 1} ${index + 1}`,
  ).join(' ');

const expectStoredColumn = (page, expected) =>
  expect(async () =>
    expect(columnText(await storedScene(page))).toBe(expected),
  ).toPass();

// Plays until every frame in `expected` has been shown, and compares the
// counter's drawing label by frame.
async function expectPlayback(page, app, expected) {
  const counter = app.control('Play').locator('..');
  const labelsByFrame = await counter.evaluateHandle((element) => {
    const labels = {};
    new MutationObserver(() => {
      const [, frame, label] = /(\d+) \/ \d+\s+(\S+)/.exec(element.innerText);
      labels[frame] = label;
    }).observe(element, {subtree: true, characterData: true});
    return labels;
  });
  await app.press('Play');
  await expect.poll(() => labelsByFrame.jsonValue()).toEqual(expected);
}

test('Acceptance check 5: Hold timing', async ({page, app, sheet}) => {
  await app.createScene({Length: 6});
  await app.pen.draw(LINE);

  await sheet.dragHoldEdge(1, 4);

  await expect(sheet.getCell(1)).toHaveAccessibleName('Level A, frame 1: A1');
  for (const frame of [2, 3, 4]) {
    await expect(sheet.getCell(frame)).toHaveAccessibleName(
      `Level A, frame ${frame}: A1, held`,
    );
  }
  await expect(sheet.getCell(5)).toHaveAccessibleName(
    'Level A, frame 5: blank',
  );
  expect(await app.inkAt(await sheet.getCellPoint(3))).toBeGreaterThan(0.25);
  await expectPlayback(page, app, {
    1: 'A1',
    2: 'A1',
    3: 'A1',
    4: 'A1',
    5: 'A',
    6: 'A',
  });
});

test('Acceptance check 7: Levels', async ({page, app, sheet}) => {
  await app.createScene();
  await app.pen.draw(LINE);
  await sheet.pressCellMenuItem('Hold to end', 1);
  await app.expectInk(INK_POINT, 1);

  for (let count = 0; count < 30; count++) await app.press('Add level');

  const names = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ', 'AA', 'AB', 'AC', 'AD', 'AE'];
  for (const name of names.reverse()) {
    await expect(app.control(`Level ${name} options`)).toBeInViewport();
    await page.keyboard.press('ArrowLeft');
  }
  await sheet.pressLevelMenuItem('Hide');
  await app.expectInk(INK_POINT, 0);
  await app.press('Play');
  await page.getByText(/[1-4]\d \/ 48/).waitFor();
  expect(await app.inkAt(INK_POINT)).toBe(0);
});

test.describe('workflows', () => {
  test('a 24-drawing ball on twos takes one tap a drawing', async ({
    page,
    app,
  }) => {
    await app.createScene();
    await app.pen.draw([INK_POINT]);
    for (let count = 1; count < 24; count++) {
      await app.press('Next drawing');
      await app.pen.draw([{x: 500 + 10 * count, y: 500}]);
    }
    await app.expectStored(Array(24).fill(1));
    await expectStoredColumn(page, formatOnTwos(24));
  });

  test('a 12-drawing walk repeats three more times in two actions', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith(formatOnTwos(12)));
    await sheet.markRange(1, 24, 'pen');
    await app.press('Repeat 3 more times');
    await expectStoredColumn(page, Array(4).fill(formatOnTwos(12)).join(' '));
  });

  test('a fix to one drawing shows in its repeats', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith(formatOnTwos(3)));
    await sheet.markRange(1, 6);
    await app.press('Repeat to end');
    await app.press('Light table');
    await app.pen.draw(LINE);
    await sheet.getCell(21).click();
    await app.expectInk(INK_POINT, 0);
    await sheet.getCell(19).click();
    await app.expectInk(INK_POINT, 1);
  });

  for (const device of DEVICES) {
    test(`an accent moves two frames sooner by ${device}`, async ({
      page,
      sheet,
      openScene,
    }) => {
      await openScene(sceneWith('1 1 1 1 2* 2 3 3'));
      await sheet.getCell(5).click();
      await sheet.drag(
        await sheet.getCellPoint(5),
        await sheet.getCellPoint(3),
        device,
      );
      await sheet.expectColumn('1 1 2* 2 2 2 3 3');
      await expect(page.getByRole('menu')).toBeHidden();
    });
  }

  test('eight frames are added at the head of all levels', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith('1* 1 2', '. 1'));
    await sheet.markRange(1, 8, 'finger');
    await app.press('Insert 8 frames', 'menuitem');
    await sheet.expectColumn('. . . . . . . . 1* 1 2', 'A');
    await sheet.expectColumn('. . . . . . . . . 1', 'B');
  });
});

test.describe('hold handle', () => {
  for (const device of DEVICES) {
    test(`drags both ways by ${device}`, async ({sheet, openScene}) => {
      await openScene(sceneWith('1 1 2 2 3 3'));
      await sheet.dragHoldEdge(2, 5, {device});
      await sheet.expectColumn('1 1 1 1 1 2 2 3 3');
      await sheet.dragHoldEdge(5, 1, {device});
      await sheet.expectColumn('1 . . . . 2 2 3 3');
    });
  }

  test('makes one undo step of a drag', async ({app, sheet, openScene}) => {
    await openScene(sceneWith('1 1 2* 2'));
    await sheet.dragHoldEdge(2, 9);
    await app.press('Undo');
    await sheet.expectColumn('1 1 2* 2');
  });

  test('discards a cancelled drag', async ({page, app, sheet, openScene}) => {
    await openScene(sceneWith('1 2'));
    const edge = await sheet.getEdgePoint(1);
    await app.fingers.down([edge]);
    await sheet.movePointer('finger', edge, await sheet.getEdgePoint(4));
    await page.getByText('4 fr', {exact: true}).waitFor();
    await app.fingers.cancel();
    await sheet.expectColumn('1 2');
  });

  test('auto-scrolls past the end of the scene', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await openScene(setFrameCount(sceneWith('1'), 36));
    const edge = await sheet.getEdgePoint(1);
    const bottom = {x: edge.x, y: 1020};
    await app.pen.down(edge);
    await sheet.movePointer('pen', edge, bottom);
    await page.getByText(/^([4-9]\d|\d{3,}) fr$/).waitFor();
    await app.pen.up(bottom);
    await expect(
      page.getByText(/A1 appears on ([4-9]\d|\d{3,}) frames/),
    ).toBeVisible();
  });

  test('refuses to push a hold past frame 10,000', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await openScene(editCell(sceneWith('1 2'), setHold, 2, 9998));
    await sheet.dragHoldEdge(1, 4);
    await expect(page.getByRole('status')).toHaveText(
      'A scene cannot be longer than 10,000 frames.',
    );
    await expect(app.control('Undo')).toBeDisabled();
  });

  test('passes a tap to the cell underneath', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith('1 2'));
    const {x, y} = await sheet.getEdgePoint(1);
    await app.fingers.tap([{x, y: y + 8}]);
    await sheet.expectSelectedCell(2);
  });
});

test.describe('cell menu', () => {
  test('opens on a second tap', async ({app, sheet, openScene}) => {
    await openScene(sceneWith('1 1 1'));
    await sheet.getCell(2).tap();
    await sheet.getCell(2).tap();
    await app.press('Mark key', 'menuitem');
    await expect(sheet.getCell(2)).toHaveAccessibleName(
      'Level A, frame 2: A1, key',
    );
  });

  for (const device of DEVICES) {
    test(`opens on a long press by ${device}`, async ({
      page,
      app,
      sheet,
      openScene,
    }) => {
      await openScene(sceneWith('1 1 2'));
      const point = await sheet.getCellPoint(3);
      await sheet.pointers[device].down(point);
      await page.getByRole('menu').waitFor();
      await sheet.pointers[device].up(point);
      await app.press('Mark key', 'menuitem');
      await sheet.expectColumn('1 1 2*');
    });
  }

  test.describe('with a touch held on a cell after stylus use', () => {
    test.beforeEach(async ({app, sheet}) => {
      await app.createScene();
      await app.pen.draw(LINE);
      await app.expectStored([1]);
      await app.fingers.down([await sheet.getCellPoint(20)]);
      // Chrome on Android dispatches this during the hold.
      await sheet.getCell(20).dispatchEvent('contextmenu');
    });

    test('opens on release', async ({page, app}) => {
      await app.fingers.up();
      await expect(page.getByRole('menu')).toBeVisible();
    });

    test('ignores the touch if the pen draws', async ({app, sheet}) => {
      await app.pen.draw(LINE);
      await app.fingers.up();
      await app.expectStored([2]);
      await sheet.expectSelectedCell(1);
    });
  });

  test('reuses a cleared drawing', async ({app, sheet, openScene}) => {
    await openScene(sceneWith(formatOnTwos(13)));
    await sheet.pressCellMenuItem('Clear exposure', 25);
    await sheet.pressCellMenuItem('Reuse drawing', 26);
    await app.press('Later drawings');
    await app.press('A13');
    await sheet.expectColumn(`${formatOnTwos(12)} . 13`);
  });
});

test.describe('gutter', () => {
  test('goes to a tapped frame', async ({app, sheet}) => {
    await app.createScene();
    await app.fingers.tap([await sheet.getGutterPoint(7)]);
    await sheet.expectSelectedCell(7);
  });

  test('scrubs to the frame under a dragging finger', async ({
    page,
    app,
    sheet,
  }) => {
    await app.createScene();
    const start = await sheet.getGutterPoint(20);
    await app.fingers.down([start]);
    await sheet.movePointer('finger', start, await sheet.getGutterPoint(9));
    await expect(page.getByText('Frame 9', {exact: true})).toBeVisible();
    await app.fingers.up();
    await sheet.expectSelectedCell(9);
  });

  test('a stroke cancels the range marked by a resting palm', async ({
    page,
    app,
    sheet,
  }) => {
    await app.createScene();
    await app.fingers.down([await sheet.getGutterPoint(20)]);
    await page.getByTestId('marked-range').waitFor();
    await app.pen.draw(LINE);
    await app.fingers.up();
    await app.expectStored([1]);
    await expect(page.getByTestId('marked-range')).toBeHidden();
    await sheet.expectSelectedCell(1);
  });

  test('loops a marked range', async ({page, app, sheet, openScene}) => {
    await openScene(sceneWith('1 2 3 4 5'));
    await sheet.markRange(4, 2);
    await app.press('Loop 3 frames', 'menuitem');
    await expectPlayback(page, app, {2: 'A2', 3: 'A3', 4: 'A4'});
  });

  test('deletes a right-clicked frame', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith('1 2 3'));
    const {x, y} = await sheet.getGutterPoint(2);
    await page.mouse.click(x, y, {button: 'right'});
    await app.press('Delete 1 frame', 'menuitem');
    await sheet.expectColumn('1 3');
  });
});

test.describe('level menu', () => {
  test('keeps a typed opacity when it closes', async ({page, app}) => {
    await app.createScene();
    await app.pen.draw(LINE);
    await app.press('Level A options');
    await app.type('Opacity', 50);
    await page.keyboard.press('Escape');
    await app.press('Library');
    await app.openScene();
    await app.expectInk(INK_POINT, 0.5);
  });

  test('makes one undo step of an opacity drag', async ({page, app, sheet}) => {
    await app.createScene();
    await app.pen.draw(LINE);
    await app.press('Level A options');
    const {x, y, width} = await app.control('Opacity', 'slider').boundingBox();
    await sheet.drag(
      {x: x + width - 8, y: y + 22},
      {x: x + width / 2, y: y + 22},
    );
    await app.expectInk(INK_POINT, 0.5);
    await page.keyboard.press('Escape');
    await app.press('Undo');
    await app.expectInk(INK_POINT, 1);
  });

  test('undo restores a deleted level with its strokes', async ({
    app,
    sheet,
  }) => {
    await app.createScene();
    await app.pen.draw(LINE);
    await app.press('Add level');
    await sheet.pressLevelMenuItem('Delete level');
    await app.press('Delete');
    await app.expectStored([]);
    await app.press('Undo');
    await app.expectStored([1]);
  });
});

test.describe('scrolling', () => {
  test('jumps to frame 10,000 of 250 levels with a bounded cell count', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(setFrameCount(createSceneWithLevels(250), 10000));
    await app.press('Frame options');
    await app.type('From frame', '10,000');
    await app.press('Go to frame 10000', 'menuitem');
    await expect(sheet.getCell(10000, 'IP')).toBeInViewport();
    expect(await sheet.grid.getByRole('gridcell').count()).toBeLessThan(300);
  });

  test('a finger on unselected cells scrolls', async ({sheet, openScene}) => {
    await openScene(sceneWith(formatOnTwos(24)));
    await sheet.drag(
      await sheet.getEdgePoint(20),
      await sheet.getCellPoint(8),
      'finger',
    );
    await expect(sheet.getCell(36)).toBeInViewport();
  });

  test('dragging the headers scrolls the columns with them', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(createSceneWithLevels(8));
    await expect(sheet.getCell(1, 'H')).toBeInViewport();
    const {x} = await sheet.getCellPoint(1, 'F');
    await sheet.drag({x, y: 22}, {x: x + 144, y: 22});
    for (const locator of [
      sheet.getCell(1, 'D'),
      app.control('Level D options'),
    ]) {
      await expect
        .poll(async () => (await locator.boundingBox()).x)
        .toBe(x - 36);
    }
  });

  test('follows playback', async ({app, sheet}) => {
    await app.createScene({Length: 2000});
    await sheet.getCell(28).click();
    await app.press('Play');
    await expect(sheet.getCell(28)).not.toBeInViewport();
    await app.press('Stop');
    await expect(sheet.getCell(28)).toBeInViewport();
  });
});

test.describe('accessibility', () => {
  test('the keyboard alone marks a key', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith('1 2'));
    await app.control('Add level').focus();
    for (const key of ['Tab', 'ArrowDown', 'Enter'])
      await page.keyboard.press(key);
    await expect(app.control('Mark key', 'menuitem')).toBeFocused();
    await page.keyboard.press('Enter');
    await sheet.expectColumn('1 2*');
    await expect(sheet.grid).toBeFocused();
  });

  test('the grid has no focusable descendants', async ({sheet, openScene}) => {
    await openScene(sceneWith('1 2'));
    await sheet.getCell(2).click();
    await expect(sheet.grid.locator('[tabindex], button')).toHaveCount(0);
  });

  test('the sheet and its menus pass axe', async ({
    page,
    app,
    sheet,
    openScene,
  }) => {
    await page.emulateMedia({reducedMotion: 'reduce'});
    await openScene(sceneWith('1* 1 2', '1 1'));
    await sheet.pressLevelMenuItem('Hide');
    for (const openView of [
      () => sheet.getCell(2).click(),
      () => sheet.getCell(2).click(),
      () => sheet.pressCellMenuItem('Reuse drawing', 1),
      () => app.press('Frame options'),
      () => app.press('Level A options'),
      () => sheet.pressLevelMenuItem('Delete level'),
    ]) {
      await openView();
      const {violations} = await new AxeBuilder({page})
        .setLegacyMode()
        .analyze();
      expect(violations).toEqual([]);
      await page.keyboard.press('Escape');
    }
  });
});

test.describe('scene settings', () => {
  async function setLength(app, frameCount) {
    await app.press('Scene settings');
    await app.type('Length', frameCount);
    await app.press('Save');
  }

  test('lengthening shows the cells that shortening hid', async ({
    app,
    sheet,
    openScene,
  }) => {
    await openScene(sceneWith('1 1 1 2* 3'));
    await setLength(app, 2);
    await sheet.expectColumn('1 1');
    await setLength(app, 9);
    await sheet.expectColumn('1 1 1 2* 3');
  });
});
