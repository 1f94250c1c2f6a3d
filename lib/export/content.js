import {joinHolds, sliceColumn} from '../scene/column';
import {visibleLevels} from '../scene/queries';

function createTrack(scene, level, {fromFrame, toFrame}) {
  const exposures = sliceColumn(scene.columns[level.id], fromFrame, toFrame);
  const drawingIds = new Set(exposures.map(({drawingId}) => drawingId));
  return {
    level,
    exposures,
    // A key inside a hold starts an exposure but does not change the image.
    holds: joinHolds(
      exposures.map((exposure) => ({...exposure, isKey: false})),
    ),
    drawings: [...drawingIds].map((id) => scene.drawings[id]),
  };
}

function getSegments(tracks, {fromFrame, toFrame}) {
  const boundaries = new Set([fromFrame, toFrame + 1]);
  for (const {frame, length} of tracks.flatMap(({holds}) => holds))
    boundaries.add(frame).add(frame + length);
  const frames = [...boundaries].sort((a, b) => a - b);
  return frames
    .slice(0, -1)
    .map((frame, index) => ({frame, length: frames[index + 1] - frame}));
}

// Selects the part of the X-Sheet that is exported.
//   tracks     one per visible level with an exposure in range, bottom first
//   segments   the runs of identical frames, as {frame, length}
export default function selectContent(scene, {fromFrame, toFrame}) {
  const range = {fromFrame, toFrame};
  const tracks = visibleLevels(scene)
    .map((level) => createTrack(scene, level, range))
    .filter(({exposures}) => exposures.length > 0);
  return {
    scene,
    ...range,
    frameCount: toFrame - fromFrame + 1,
    tracks,
    segments: getSegments(tracks, range),
    drawings: tracks.flatMap(({drawings}) => drawings),
  };
}
