import {createStore} from 'zustand';

import createEditor from '../../lib/editor/editor';
import createPaperInput from '../../lib/editor/paper-input';
import {celsOnFrame} from '../../lib/paint/cels';
import {drawingIn} from '../../lib/scene/queries';
import {DEFAULT_SETTINGS} from '../../lib/storage/settings';
import createMemoryProjectStore from '../stand-ins/memory-project-store';
import {renderCels} from './bitmaps';
import {saveWhole, sceneWith} from './scenes';

const EVENT_INTERVAL_MS = 4;

// Opens a scene at 100% zoom. As on a device, each pointer event goes both to
// the pen view and, without its device type, to the gesture handler.
export default async function createEditorDriver({
  scene = sceneWith('.'),
  ...settingOverrides
} = {}) {
  const projectStore = createMemoryProjectStore();
  await saveWhole(projectStore, scene);
  const editor = createEditor(projectStore, scene);
  const settings = createStore(() => ({
    ...DEFAULT_SETTINGS,
    penSize: 10,
    ...settingOverrides,
  }));
  const input = createPaperInput(editor, settings);
  const {getState} = editor.store;
  let time = 0;
  let nextPointerId = 0;
  editor.disc.setRoom(scene.project, [0, 0, 1920, 1080]);

  // Points are [x, y] or [x, y, pressure].
  function pressPointer(device, startPoint) {
    const id = nextPointerId++;
    function sendEvent(phase, point) {
      time += EVENT_INTERVAL_MS;
      const [x, y, pressure = 1] = point ?? startPoint;
      const samples = point ? [x, y, pressure, time] : [];
      input.touches[phase]([{id, x, y}], time);
      input.onPen({phase, pointerId: id, device, samples});
    }
    sendEvent('down', startPoint);
    return {
      id,
      move: (...points) => points.forEach((point) => sendEvent('move', point)),
      release: () => sendEvent('up'),
      cancel: () => sendEvent('cancel'),
    };
  }

  function applyTool(tool, [startPoint, ...otherPoints]) {
    editor.pickTool(tool);
    const pen = pressPointer('pen', startPoint);
    pen.move(...otherPoints);
    pen.release();
  }

  const getDrawing = (frame = getState().cell.frame) =>
    drawingIn(getState().scene, {...getState().cell, frame});

  return {
    editor,
    settings,
    input,
    getState,
    getDrawing,
    pressPointer,
    applyTool,
    advanceTime(duration) {
      time += duration;
    },
    getView: () => editor.disc.store.getState().view,
    getStrokes: () => getState().scene.strokes[getDrawing()?.id] ?? [],
    renderFrame: (options) =>
      renderCels(celsOnFrame(getState().scene, getState().cell.frame), options),
  };
}
