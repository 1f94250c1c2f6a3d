import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {translate} from 'transformation-matrix';

import createEditor from '../../lib/editor/editor';
import {applyPatch} from '../../lib/scene/patch';
import {shiftDrawing} from '../../lib/scene/pegging';
import Export from '../../lib/screens/export';
import formatBytes from '../../lib/screens/export/format-bytes';
import {EditorContext} from '../../lib/screens/session';
import {ServicesContext} from '../../lib/services/context';
import createMemoryPhotoLibrary from '../stand-ins/memory-photo-library';
import createMemoryProjectStore from '../stand-ins/memory-project-store';
import {decodePngSequence} from '../support/decoders';
import {
  createExportServices,
  createMarkerScene,
  readMarkers,
  setLevelFields,
  setProjectFields,
} from '../support/exports';
import {saveWhole} from '../support/scenes';

const INSETS = {top: 0, right: 0, bottom: 0, left: 0};

// Keeps the dialog's fade-in from updating state outside act().
jest.useFakeTimers();

let services;

beforeEach(() => {
  services = {
    ...createExportServices(),
    photoLibrary: createMemoryPhotoLibrary(),
    sharing: {
      send: jest.fn(),
      shareFile: jest.fn(),
      saveFile: jest.fn(),
      canShare: () => true,
    },
    keys: {bind: () => () => {}},
  };
});

// The stand-ins use no timers, so an async act() runs a whole export.
const flushPromises = () => act(async () => {});

async function renderScreen(scene = createMarkerScene('1 2 3')) {
  const projectStore = createMemoryProjectStore();
  await saveWhole(projectStore, scene);
  render(
    <ServicesContext value={services}>
      <EditorContext
        value={createEditor(projectStore, {...scene, strokes: {}})}>
        <SafeAreaInsetsContext value={INSETS}>
          <Export onBack={jest.fn()} />
        </SafeAreaInsetsContext>
      </EditorContext>
    </ServicesContext>,
  );
  await flushPromises();
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, {name}));
  await flushPromises();
}

async function typeText(label, text) {
  // The Scale field precedes the slider of the same name.
  fireEvent.changeText(screen.getAllByLabelText(label)[0], text);
  await flushPromises();
}

async function exportFormat(format) {
  await pressControl(format, 'radio');
  await pressControl('Start export');
}

function readSentMarkers(levelIndex) {
  const [{path}] = services.sharing.send.mock.lastCall;
  const bytes = Buffer.from(services.files.contents.get(path));
  return readMarkers(decodePngSequence(bytes), levelIndex);
}

// Blocks the export after its first write. Returns the function that unblocks it.
function blockWrites() {
  const {write} = services.files;
  let unblock;
  const unblocked = new Promise((resolve) => {
    unblock = resolve;
  });
  services.files.write = (path, bytes) =>
    write(path, bytes).then(() => unblocked);
  return () => act(async () => unblock());
}

test('Acceptance check 11: Low storage', async () => {
  const write = jest.spyOn(services.files, 'write');
  services.files.free = 1000;
  await renderScreen();
  await pressControl('Start export');
  expect(screen.getByText('Not enough storage')).toBeVisible();
  expect(write).not.toHaveBeenCalled();
});

describe('options', () => {
  test('the pixel size follows the typed scale', async () => {
    await renderScreen();
    await typeText('Scale', ' 250 % ');
    expect(screen.getByText('400 × 160 px')).toBeVisible();
  });

  test('a capped size is explained', async () => {
    await renderScreen(setProjectFields(createMarkerScene('1'), {width: 4096}));
    await typeText('Scale', '400');
    expect(screen.getByText(/^Lowered to 200%/)).toBeVisible();
  });

  describe.each([
    ['Scale', '500', 'Enter a number from 25% to 400%.'],
    ['From frame', '0', 'Enter a whole number from 1 to 3.'],
    ['To frame', '', 'Enter a whole number from 1 to 3.'],
  ])('with %s "%s"', (label, text, message) => {
    beforeEach(async () => {
      await renderScreen();
      await typeText(label, text);
      await pressControl('Start export');
    });

    test('the error names the range', () => {
      expect(screen.getByRole('alert')).toHaveTextContent(message);
    });

    test('nothing is exported', () => {
      expect(services.files.contents.size).toBe(0);
    });
  });

  test('a range that ends before it starts is refused', async () => {
    await renderScreen();
    await typeText('From frame', '2');
    await typeText('To frame', '1');
    await pressControl('Start export');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'Enter a whole number from 2 to 3.',
    );
  });

  test('Transparent is chosen again on returning to PNG', async () => {
    await renderScreen();
    for (const name of ['Transparent', 'GIF', 'PNG sequence'])
      await pressControl(name, 'radio');
    expect(screen.getByRole('radio', {name: 'Transparent'})).toBeChecked();
  });
});

describe('a running export', () => {
  let unblockWrites;

  beforeEach(async () => {
    unblockWrites = blockWrites();
    await renderScreen();
    await pressControl('Start export');
  });

  test('ends when Cancel is pressed', async () => {
    await pressControl('Cancel');
    await unblockWrites();
    expect(screen.getByText('Export cancelled.')).toBeVisible();
  });

  test('leaves no file when the screen closes', async () => {
    screen.unmount();
    await unblockWrites();
    expect(services.files.contents.size).toBe(0);
  });
});

describe('a failed export', () => {
  beforeEach(async () => {
    jest
      .spyOn(services.files, 'write')
      .mockRejectedValueOnce(new Error('I/O error'));
    await renderScreen();
    await pressControl('Start export');
  });

  test('shows its cause', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(
      /^Export failed.*I\/O error$/,
    );
  });

  test('can be retried', async () => {
    await pressControl('Retry');
    expect(readSentMarkers()).toBe('1 2 3');
  });
});

describe('a finished export', () => {
  beforeEach(() => renderScreen());

  test('is sent once', async () => {
    await exportFormat('MP4');
    await typeText('Scale', '50');
    expect(services.sharing.send.mock.calls).toMatchObject([
      [{name: 'Test.mp4', mimeType: 'video/mp4'}],
    ]);
  });

  test('reports a share sheet that fails', async () => {
    services.sharing.send.mockRejectedValue(new Error('No app.'));
    await exportFormat('GIF');
    expect(screen.getByRole('alert')).toHaveTextContent(
      'The file could not be sent. No app.',
    );
  });

  test('can be saved to Photos', async () => {
    await exportFormat('GIF');
    await pressControl('Save to Photos');
    expect(services.photoLibrary.savedNames).toEqual(['Test.gif']);
  });

  test('can be saved to Files when Photos is denied', async () => {
    services.photoLibrary.isDenied = true;
    await exportFormat('GIF');
    await pressControl('Save to Photos');
    await pressControl('Save to Files instead');
    expect(services.sharing.saveFile.mock.calls).toMatchObject([
      [{name: 'Test.gif'}],
    ]);
  });
});

describe('the off-peg warning', () => {
  // Drawings A1 and B1, each shifted to the position of marker 5.
  function createOffPegScene() {
    const scene = createMarkerScene('1', '1');
    return Object.keys(scene.drawings).reduce(
      (shifted, id) =>
        applyPatch(shifted, shiftDrawing(shifted, id, translate(40, 0))),
      scene,
    );
  }

  async function openWarning(scene = createOffPegScene()) {
    await renderScreen(scene);
    await pressControl('Start export');
  }

  test('names the drawings', async () => {
    await openWarning();
    expect(screen.getByText(/^A1 and B1 are off their pegs/)).toBeOnTheScreen();
  });

  test('names a locked level', async () => {
    await openWarning(setLevelFields(createOffPegScene(), 1, {locked: true}));
    expect(screen.getByText(/^Level B is locked/)).toBeOnTheScreen();
  });

  test.each([
    ['Return all and export', '1'],
    ['Export anyway', '5'],
  ])('"%s" exports the drawing at marker %s', async (name, expected) => {
    await openWarning();
    await pressControl(name);
    expect(readSentMarkers()).toBe(expected);
  });

  test('"Return all and export" leaves a locked level off peg', async () => {
    await openWarning(setLevelFields(createOffPegScene(), 1, {locked: true}));
    await pressControl('Return all and export');
    expect(readSentMarkers(1)).toBe('5');
  });
});

test.each([
  [10, '1 KB'],
  [123456, '120 KB'],
  [999999, '1 MB'],
  [3456789, '3.5 MB'],
  [1.1e9, '1.1 GB'],
])('%i bytes are shown as %s', (byteCount, expected) => {
  expect(formatBytes(byteCount)).toBe(expected);
});
