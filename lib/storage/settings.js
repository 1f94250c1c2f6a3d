import * as v from 'valibot';
import {createStore} from 'zustand';

import {pressureCurves} from '../ink/samples';
import {FRAME_RATES} from '../scene/limits';
import {
  createBooleanSchema,
  hexColor,
  createColorSchema,
  createRangeSchema,
  createOptionSchema,
} from './schemas';

const VERSION = 1;
const RETRY_DELAY_MS = 3000;

export const RANGES = {
  penSize: {min: 0.5, max: 40},
  penOpacity: {min: 0.1, max: 1},
  smoothing: {min: 0, max: 1},
  gumSize: {min: 10, max: 300},
  gumStrength: {min: 0.05, max: 1},
  hardEraserSize: {min: 2, max: 200},
  onionOpacity: {min: 0.05, max: 1},
};

export const GHOST_COUNTS = [0, 1, 2, 3];

const FIRST_COLORS = ['#222222', '#247ba0', '#ff1654', '#2d907d', '#b8780c'];

const entries = {
  fingerDraws: createBooleanSchema(true),
  hasMetStylus: createBooleanSchema(false),
  hasDrawn: createBooleanSchema(false),
  leftHanded: createBooleanSchema(false),
  defaultFps: createOptionSchema(FRAME_RATES, 24),
  lightTable: createBooleanSchema(true),
  onionBefore: createOptionSchema(GHOST_COUNTS, 1),
  onionAfter: createOptionSchema(GHOST_COUNTS, 1),
  onionOpacity: createRangeSchema(RANGES.onionOpacity, 0.35),
  onionColors: createOptionSchema(['redGreen', 'orangeBlue'], 'redGreen'),
  flipThrough: createOptionSchema(['keys', 'all'], 'all'),
  drawingStep: createOptionSchema([1, 2, 3], 2),
  pressureCurve: createOptionSchema(Object.keys(pressureCurves), 'linear'),
  penSize: createRangeSchema(RANGES.penSize, 6),
  penColor: createColorSchema(FIRST_COLORS[0]),
  latestColors: v.fallback(
    v.pipe(v.array(hexColor), v.length(5)),
    FIRST_COLORS,
  ),
  penOpacity: createRangeSchema(RANGES.penOpacity, 1),
  smoothing: createRangeSchema(RANGES.smoothing, 0.3),
  gumSize: createRangeSchema(RANGES.gumSize, 60),
  gumStrength: createRangeSchema(RANGES.gumStrength, 0.5),
  hardEraserSize: createRangeSchema(RANGES.hardEraserSize, 24),
};

export const DEFAULT_SETTINGS = v.parse(v.object(entries), {});

const storedRecord = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.object(entries)),
  DEFAULT_SETTINGS,
);

// Resolves a store that writes each change to `settingsStore`. Calls `onSave`
// after every write, with its error or null.
export async function openSettings(settingsStore, onSave) {
  const json = await settingsStore.get().catch(() => null);
  const settings = createStore(() => v.parse(storedRecord, json));
  let writeQueue = Promise.resolve();

  function saveRecord(record) {
    writeQueue = writeQueue.then(async () => {
      // Skips a stale record: a slider produces them faster than they are written.
      if (record !== settings.getState()) return;
      try {
        await settingsStore.set(JSON.stringify({version: VERSION, ...record}));
        onSave(null);
      } catch (error) {
        setTimeout(() => saveRecord(record), RETRY_DELAY_MS);
        onSave(error);
      }
    });
  }

  settings.subscribe(saveRecord);
  return settings;
}
