import AxeBuilder from '@axe-core/playwright';

import {expect, test} from './support';
import {downloadExport, setExportOptions} from './support/exports';
import {failWrites} from './support/faults';
import {drawLines} from './support/lines';

// x-sheet.spec.js covers the X-Sheet and its menus.

const MAX_TAB_COUNT = 40;

const isFocused = (locator) =>
  locator.evaluate((element) => element === document.activeElement);

async function tabTo(page, control) {
  for (let count = 0; count < MAX_TAB_COUNT; count++) {
    if (await isFocused(control)) break;
    await page.keyboard.press('Tab');
  }
  await expect(control).toBeFocused();
}

async function pressByKeyboard(page, control, key = 'Enter') {
  await tabTo(page, control);
  await page.keyboard.press(key);
}

async function expectNoViolations(page) {
  const {violations} = await new AxeBuilder({page}).setLegacyMode().analyze();
  expect(violations).toEqual([]);
}

test.describe('axe finds no violation in', () => {
  // Contrast measured during a fade would be wrong.
  test.use({reducedMotion: 'reduce'});

  const OPEN_BY_VIEW = {
    'the empty Library': ({app}) => app.control('New Scene').waitFor(),
    Settings: ({app}) => app.press('Settings'),
    'New Scene with a field error': async ({app}) => {
      await app.press('New Scene');
      await app.type('Width', 1);
      await app.press('Create');
    },
    "a scene's menu in the Library": async ({app}) => {
      await app.createScene();
      await app.press('Library');
      await app.press('More for Untitled 1');
    },
    'the brush options': async ({app}) => {
      await app.createScene();
      await app.press('Brush');
      await app.press('Mix a colour');
    },
    'the scene settings': async ({app}) => {
      await app.createScene();
      await app.press('Scene settings');
    },
    'the Canvas with a drawing off peg': async ({app}) => {
      await app.createScene();
      await drawLines(app, [0]);
      await app.press('Peg');
      await drawLines(app, [0]);
      await app.control('Return').waitFor();
    },
    'the save banner': async ({app, page}) => {
      await app.createScene();
      await failWrites(page, {
        name: 'InvalidStateError',
        message: 'I/O error.',
      });
      await app.press('Next drawing');
      await page.getByText('Saving failed').waitFor();
    },
    'a finished export': async ({app, page}) => {
      await app.createScene({Length: 1});
      await app.press('Export');
      await setExportOptions(app, 'GIF', {Scale: 25});
      await downloadExport(page, app);
    },
  };

  for (const [view, openView] of Object.entries(OPEN_BY_VIEW)) {
    test(view, async ({app, page}) => {
      await openView({app, page});
      await expectNoViolations(page);
    });
  }
});

test.describe('focus', () => {
  test('stays inside a dialog', async ({app, page}) => {
    await pressByKeyboard(page, app.control('New Scene'));
    await pressByKeyboard(page, app.control('Create'), 'Tab');
    await expect(app.control('Name', 'textbox')).toBeFocused();
  });

  test('returns to the button that opened a dialog', async ({app, page}) => {
    await pressByKeyboard(page, app.control('New Scene'));
    await pressByKeyboard(page, app.control('Cancel'));
    await expect(app.control('New Scene')).toBeFocused();
  });

  test('returns to the button that opened a popover', async ({app, page}) => {
    await app.createScene();
    await pressByKeyboard(page, app.control('Brush'));
    await pressByKeyboard(page, app.control('Size', 'slider'), 'Escape');
    await expect(app.control('Brush')).toBeFocused();
  });

  test("returns to a menu's button after its item's dialog", async ({
    app,
    page,
  }) => {
    await app.createScene();
    await app.press('Library');
    await pressByKeyboard(page, app.control('More for Untitled 1'));
    await pressByKeyboard(page, app.control('Rename', 'menuitem'));
    await pressByKeyboard(page, app.control('Cancel'));
    await expect(app.control('More for Untitled 1')).toBeFocused();
  });
});

test.describe('the keyboard alone', () => {
  test('goes from the empty Library to an export', async ({app, page}) => {
    await pressByKeyboard(page, app.control('New Scene'));
    await tabTo(page, app.control('Length', 'textbox'));
    await page.keyboard.type('2');
    for (const name of ['Create', 'Next drawing', 'Export', 'Start export']) {
      await pressByKeyboard(page, app.control(name));
    }
    await expect(app.control('Download again')).toBeVisible();
  });

  test('toggles a switch', async ({app, page}) => {
    await app.press('Settings');
    const toggle = app.control('Left-handed layout', 'switch');
    await pressByKeyboard(page, toggle, 'Space');
    await expect(toggle).toBeChecked();
  });

  test('moves a slider', async ({app, page}) => {
    await app.press('Settings');
    const slider = app.control('Ghost opacity', 'slider');
    await pressByKeyboard(page, slider, 'ArrowRight');
    await expect(slider).toHaveAttribute('aria-valuetext', '36%');
  });

  test('checks a radio with Space on the Canvas', async ({app, page}) => {
    await app.createScene();
    await pressByKeyboard(page, app.control('Keys', 'radio'), 'Space');
    await expect(app.control('Keys', 'radio')).toBeChecked();
  });

  test("opens a button's long-press options", async ({app, page}) => {
    await app.createScene();
    await pressByKeyboard(page, app.control('Next drawing'), 'Shift+Enter');
    await expect(app.control('Twos', 'radio')).toBeChecked();
  });
});

test('a dialog does not fade with reduced motion', async ({app, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});
  const opacitiesHandle = await page.evaluateHandle(() => {
    const opacities = [];
    new MutationObserver((records) =>
      opacities.push(
        ...records
          .filter(({target}) => target.closest('[aria-modal]'))
          .map(({target}) => target.style.opacity)
          .filter(Boolean),
      ),
    ).observe(document.body, {subtree: true, attributeFilter: ['style']});
    return opacities;
  });
  await app.press('New Scene');
  await expect.poll(() => opacitiesHandle.jsonValue()).toEqual(['1']);
});
