const SIGNATURE = 'exchangeDigitalTimeSheet Save Data';
const CELL_FIELD_ID = 0;
const BLANK_CELL = {values: ['SYMBOL_NULL_CELL']};
const KEY_MARK = {options: ['OPTION_KEYFRAME']};

// XDTS lists only the frames where a track changes, counted from 0.
function listChanges(exposures, {scene, fromFrame, toFrame}) {
  const changes = [];
  const addChange = (frame, cell) =>
    changes.push({frame: frame - fromFrame, data: [{id: 0, ...cell}]});
  let nextFrame = fromFrame;
  for (const {frame, length, drawingId, isKey} of exposures) {
    if (frame > nextFrame) addChange(nextFrame, BLANK_CELL);
    const values = [String(scene.drawings[drawingId].number)];
    addChange(frame, {values, ...(isKey && KEY_MARK)});
    nextFrame = frame + length;
  }
  if (nextFrame <= toFrame) addChange(nextFrame, BLANK_CELL);
  return changes;
}

// Returns the plan's X-Sheet as XDTS text. `levelNames` is a Map by level id.
export default function formatXdts(plan, levelNames) {
  const names = plan.tracks.map(({level}) => levelNames.get(level.id));
  const tracks = plan.tracks.map(({exposures}, trackNo) => ({
    trackNo,
    frames: listChanges(exposures, plan),
  }));
  const sheet = {
    version: 5,
    // Readers ignore key marks unless subversion is present.
    subversion: 'p1',
    header: {cut: '1', scene: '1'},
    timeTables: [
      {
        name: plan.baseName,
        duration: plan.frameCount,
        timeTableHeaders: [{fieldId: CELL_FIELD_ID, names}],
        fields: [{fieldId: CELL_FIELD_ID, tracks}],
      },
    ],
  };
  return `${SIGNATURE}\n${JSON.stringify(sheet)}\n`;
}
