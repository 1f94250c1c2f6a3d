import {act, fireEvent, screen} from '@testing-library/react-native';
import {ScrollView, View} from 'react-native';

import {addStroke} from '../../lib/scene/inking';
import {levelsInOrder} from '../../lib/scene/queries';
import XSheet from '../../lib/screens/x-sheet';
import {
  pressControl,
  renderWithEditor,
  typeText,
} from '../support/render-with-editor';
import {cellAt, columnText, sceneWith, straightLine} from '../support/scenes';
import {createSceneWithLevels, setFrameCount} from '../support/sheet-edits';

const VIEWPORT = {width: 216, height: 320};

jest.useFakeTimers();

beforeAll(() => {
  View.prototype.measureInWindow.mockImplementation((onMeasure) =>
    onMeasure(0, 0),
  );
});

const getScrollViews = () => screen.UNSAFE_getAllByType(ScrollView);

async function renderSheet(scene, props) {
  const rendered = await renderWithEditor(<XSheet {...props} />, scene);
  for (const scrollView of getScrollViews()) {
    fireEvent(scrollView, 'layout', {nativeEvent: {layout: VIEWPORT}});
  }
  return rendered;
}

const getCells = () => screen.getAllByLabelText(/, frame \d+:/);

const getCell = (frame) =>
  screen.getByLabelText(new RegExp(`^Level A, frame ${frame}:`));

function pressCellMenuItem(name, frame) {
  fireEvent(getCell(frame), 'longPress');
  pressControl(name, 'menuitem');
}

function pressLevelMenuItem(name) {
  pressControl('Level A options');
  pressControl(name, 'menuitem');
}

// A host element's props object is replaced whenever it renders.
async function getRenderedCellNames(action) {
  const previousProps = getCells().map(({props}) => props);
  await act(async () => action());
  return getCells()
    .filter(({props}) => !previousProps.includes(props))
    .map(({props}) => props.accessibilityLabel);
}

describe('rendering', () => {
  test('mounts only the cells near the scroll offset', async () => {
    await renderSheet(setFrameCount(createSceneWithLevels(250), 10000));
    const contentOffset = {x: 25 * 72, y: 4999 * 32};
    for (const scrollView of getScrollViews()) {
      fireEvent.scroll(scrollView, {nativeEvent: {contentOffset}});
    }
    expect(
      screen.getByLabelText('Level Z, frame 5000: blank'),
    ).toBeOnTheScreen();
    expect(getCells().length).toBeLessThan(150);
  });

  test('a tap renders only the cells whose selection changes', async () => {
    await renderSheet(sceneWith('1 1 2 2'));
    expect(
      await getRenderedCellNames(() => fireEvent.press(getCell(3))),
    ).toEqual(['Level A, frame 1: A1', 'Level A, frame 3: A2']);
  });

  test('a stroke renders no cell', async () => {
    const {editor} = await renderSheet(sceneWith('1 1'));
    const drawLine = (scene, cell) =>
      addStroke(scene, cell, straightLine([0, 0], [9, 9]));
    expect(
      await getRenderedCellNames(() => editor.edit('line', drawLine)),
    ).toEqual([]);
  });

  test('a playback tick renders no cell', async () => {
    const {editor} = await renderSheet(sceneWith('1 1 2 2'));
    expect(await getRenderedCellNames(() => editor.flipTo(3))).toEqual([]);
  });
});

describe('cell menu', () => {
  test.each([
    ['Mark key', 2, '1* 1* 1 . 2 2'],
    ['Unmark key', 1, '1 1 1 . 2 2'],
    ['New drawing', 2, '1* 3 3 . 2 2'],
    ['Duplicate drawing', 5, '1* 1 1 . 2 2 3 3'],
    ['Extend hold', 5, '1* 1 1 . 2 2 2'],
    ['Hold to next drawing', 1, '1* 1 1 1 2 2'],
    ['Hold to end', 5, '1* 1 1 . 2 2 2 2'],
    ['Start a frame sooner', 5, '1* 1 1 2 2 2'],
    ['Start a frame later', 5, '1* 1 1 . . 2'],
    ['Clear exposure', 1, '. . . . 2 2'],
    ['Clear from here', 2, '1* . . . 2 2'],
    ['Close gap', 4, '1* 1 1 2 2'],
  ])('%s at frame %i gives "%s"', async (name, frame, expected) => {
    const {getScene} = await renderSheet(
      setFrameCount(sceneWith('1* 1 1 . 2 2'), 8),
    );
    pressCellMenuItem(name, frame);
    expect(columnText(getScene())).toBe(expected);
  });

  test('does not open during a stroke', async () => {
    const {editor} = await renderSheet(sceneWith('1'));
    act(() => editor.showDraft({isDrawing: true}));
    fireEvent(getCell(2), 'longPress');
    expect(screen.queryByText('New drawing')).toBeNull();
  });

  describe('with palm rejection', () => {
    async function holdCell(frame) {
      const rendered = await renderSheet(sceneWith('1'), {
        hasPalmRejection: true,
      });
      fireEvent(getCell(frame), 'pressIn');
      act(() => jest.advanceTimersByTime(1000));
      fireEvent(getCell(frame), 'longPress');
      return rendered;
    }

    test('does not open while the cell is held', async () => {
      await holdCell(2);
      expect(screen.queryByText('New drawing')).toBeNull();
    });

    test('opens when a long press ends', async () => {
      await holdCell(2);
      fireEvent.press(getCell(2));
      expect(screen.getByText('New drawing')).toBeTruthy();
    });

    test('does not open if a stroke was drawn during the press', async () => {
      const {editor} = await holdCell(2);
      const stroke = straightLine([0, 0], [100, 0]);
      await act(() =>
        editor.edit('stroke', (scene, cell) => addStroke(scene, cell, stroke)),
      );
      fireEvent.press(getCell(2));
      expect(screen.queryByText('New drawing')).toBeNull();
    });
  });
});

describe('frames menu', () => {
  async function typeRange(from, to) {
    const rendered = await renderSheet(sceneWith('1 2 3 4'));
    pressControl('Frame options');
    typeText('From frame', from);
    typeText('To frame', to);
    return rendered;
  }

  test('puts a typed range on twos', async () => {
    const {getScene} = await typeRange('2', '3');
    pressControl('Put on twos');
    expect(columnText(getScene())).toBe('1 2 2 3 3 4');
  });

  test.each([
    ['0', '3', 'Enter a whole number from 1 to 48.'],
    ['5', '3', 'Enter a whole number from 5 to 48.'],
    ['5', '49', 'Enter a whole number from 5 to 48.'],
  ])('rejects the range %s to %s', async (from, to, message) => {
    await typeRange(from, to);
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Delete frames')).toBeDisabled();
  });

  test('reports that inserting frames skips locked levels', async () => {
    const {editor} = await renderSheet(sceneWith('1', '1'));
    pressLevelMenuItem('Lock');
    pressControl('Frame options');
    pressControl('Insert 1 frame', 'menuitem');
    expect(editor.store.getState().notice.text).toBe(
      'Locked levels keep their timing.',
    );
  });

  test('stops a loop', async () => {
    const {editor} = await typeRange('2', '3');
    pressControl('Loop 2 frames', 'menuitem');
    pressControl('Frame options');
    pressControl('Stop looping', 'menuitem');
    expect(editor.store.getState().loop).toBeNull();
  });
});

describe('level menu', () => {
  async function renameLevel(name) {
    await renderSheet(sceneWith('1', '.'));
    pressLevelMenuItem('Rename');
    typeText('Name', name);
    pressControl('Rename');
  }

  test('renames a level', async () => {
    await renameLevel(' BG ');
    expect(screen.getByLabelText('Level BG, frame 1: BG1')).toHaveTextContent(
      'BG1',
    );
  });

  test('a long name leaves only the drawing number in the cell', async () => {
    await renameLevel('Shadow');
    expect(
      screen.getByLabelText('Level Shadow, frame 1: Shadow-1'),
    ).toHaveTextContent('1');
  });

  test.each([
    ['b', 'Another level has this name.'],
    [' ', 'Enter a name of 1 to 60 characters.'],
  ])('rejects the name "%s"', async (name, message) => {
    await renameLevel(name);
    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  test('asks before it discards a typed name', async () => {
    await renderSheet(sceneWith('1'));
    pressLevelMenuItem('Rename');
    typeText('Name', 'BG');
    fireEvent(screen.getByLabelText('Name'), 'requestClose');
    pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('BG');
  });

  test('locks a level against cell edits', async () => {
    const {getScene} = await renderSheet(sceneWith('1'));
    pressLevelMenuItem('Lock');
    pressCellMenuItem('Clear exposure', 1);
    expect(columnText(getScene())).toBe('1');
  });

  test('keeps the selection when it edits another level', async () => {
    const {editor, getScene} = await renderSheet(sceneWith('1', '1'));
    pressLevelMenuItem('Hide');
    expect(editor.store.getState().cell).toEqual(cellAt(getScene(), 1, 1));
  });

  test.each([
    ['Move forward', ['B', 'A']],
    ['Clean-up level', ['A', 'C', 'B']],
  ])('%s gives the levels %j', async (itemName, expected) => {
    const {getScene} = await renderSheet(sceneWith('1', '.'));
    pressLevelMenuItem(itemName);
    expect(levelsInOrder(getScene()).map(({name}) => name)).toEqual(expected);
  });

  test('renumbers drawings in sheet order', async () => {
    const {getScene} = await renderSheet(sceneWith('1 3 2'));
    pressLevelMenuItem('Renumber');
    expect(columnText(getScene())).toBe('1 2 3');
  });

  test.each([
    ['Delete', 1],
    ['Cancel', 2],
  ])(
    '%s in the delete confirmation leaves %i levels',
    async (name, expected) => {
      const {getScene} = await renderSheet(sceneWith('1', '.'));
      pressLevelMenuItem('Delete level');
      pressControl(name);
      expect(levelsInOrder(getScene())).toHaveLength(expected);
    },
  );
});

test.each([
  [200, null],
  [201, {text: 'More than 200 levels may slow drawing and playback.'}],
])('adding level %i gives the notice %j', async (levelCount, expected) => {
  const {editor, getScene} = await renderSheet(
    createSceneWithLevels(levelCount - 1),
  );
  pressControl('Add level');
  expect(levelsInOrder(getScene())).toHaveLength(levelCount);
  expect(editor.store.getState().notice).toEqual(expected);
});
