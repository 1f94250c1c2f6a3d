import * as v from 'valibot';
import {createStore} from 'zustand';

import {pressureCurves} from '../ink/samples';
import {FRAME_RATES} from '../scene/limits';

const VERSION = 1;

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

const color = v.pipe(v.string(), v.regex(/^#[0-9a-f]{6}$/));
const flag = (value) => v.fallback(v.boolean(), value);
const oneOf = (options, value) => v.fallback(v.picklist(options), value);
const within = ({min, max}, value) =>
  v.fallback(v.pipe(v.number(), v.minValue(min), v.maxValue(max)), value);

const entries = {
  fingerDraws: flag(true),
  hasMetStylus: flag(false),
  hasDrawn: flag(false),
  leftHanded: flag(false),
  defaultFps: oneOf(FRAME_RATES, 24),
  lightTable: flag(true),
  onionBefore: oneOf(GHOST_COUNTS, 1),
  onionAfter: oneOf(GHOST_COUNTS, 1),
  onionOpacity: within(RANGES.onionOpacity, 0.35),
  onionColors: oneOf(['redGreen', 'orangeBlue'], 'redGreen'),
  flipThrough: oneOf(['keys', 'all'], 'all'),
  drawingStep: oneOf([1, 2, 3], 2),
  pressureCurve: oneOf(Object.keys(pressureCurves), 'linear'),
  penSize: within(RANGES.penSize, 6),
  penColor: v.fallback(color, FIRST_COLORS[0]),
  latestColors: v.fallback(v.pipe(v.array(color), v.length(5)), FIRST_COLORS),
  penOpacity: within(RANGES.penOpacity, 1),
  smoothing: within(RANGES.smoothing, 0.3),
  gumSize: within(RANGES.gumSize, 60),
  gumStrength: within(RANGES.gumStrength, 0.5),
  hardEraserSize: within(RANGES.hardEraserSize, 24),
};

export const DEFAULT_SETTINGS = v.parse(v.object(entries), {});

const storedRecord = v.fallback(
  v.pipe(v.string(), v.parseJson(), v.object(entries)),
  DEFAULT_SETTINGS,
);

// The settings as a store that saves itself. `onSave` is told each write's error, or null.
export async function openSettings(settingsStore, onSave) {
  const text = await settingsStore.get().catch(() => null);
  const settings = createStore(() => v.parse(storedRecord, text));
  let writing = Promise.resolve();
  settings.subscribe((record) => {
    // In turn, and only the newest: a slider changes the record faster than it saves.
    writing = writing.then(async () => {
      if (record !== settings.getState()) return;
      await settingsStore
        .set(JSON.stringify({version: VERSION, ...record}))
        .then(() => onSave(null), onSave);
    });
  });
  return settings;
}
