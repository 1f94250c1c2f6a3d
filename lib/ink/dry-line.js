import {finishCentreline} from './centreline';
import fadeMapOf from './fade-map';
import outlineRound from './outline';
import {isRubbed} from './samples';
import {trackOf} from './track';

// All that it takes to paint a finished stroke: samples, track, centreline, outline.
export default function dryLineOf(stroke) {
  const track = trackOf(stroke);
  return {
    outline: outlineRound(finishCentreline([], track, stroke)),
    fadeMap: isRubbed(stroke) ? fadeMapOf(track, stroke) : null,
  };
}
