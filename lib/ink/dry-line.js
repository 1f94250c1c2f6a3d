import {finishCentreline} from './centreline';
import {createFadeMap, findStopIndices} from './fade-map';
import {getMark} from './marks';
import outlineRound from './outline';
import {isRubbed} from './samples';
import {countVertices, createTrack, getSamples} from './track';

function createStrokeFadeMap(track, stroke) {
  const samples = getSamples(track, 0, countVertices(track));
  const stops = findStopIndices(samples).map((index) =>
    getMark(track, index, stroke),
  );
  return createFadeMap([stops], stroke.baseWidth, stroke.bbox);
}

// The geometry of a finished stroke: samples → track → centreline → outline.
export default function createDryLine(stroke) {
  const track = createTrack(stroke);
  return {
    outline: outlineRound(finishCentreline([], track, stroke)),
    fadeMap: isRubbed(stroke) ? createStrokeFadeMap(track, stroke) : null,
  };
}
