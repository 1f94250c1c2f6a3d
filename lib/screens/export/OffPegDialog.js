import {Dialog, Label} from '../../controls';
import {formatDrawingLabel} from '../../scene/queries';
import {getOffPegDrawings} from '../../scene/registration';

const MAX_LISTED_DRAWINGS = 5;

const joinNames = (names) =>
  names.length === 1
    ? names[0]
    : `${names.slice(0, -1).join(', ')} and ${names.at(-1)}`;

function describeDrawings(labels) {
  if (labels.length === 1)
    return `${labels[0]} is off its pegs, and would be exported where it lies now.`;
  const names = labels.slice(0, MAX_LISTED_DRAWINGS);
  if (labels.length > names.length)
    names.push(`${labels.length - names.length} more`);
  return `${joinNames(names)} are off their pegs, and would be exported where they lie now.`;
}

const describeLockedLevels = (names) =>
  names.length === 1
    ? `Level ${names[0]} is locked, so its drawings stay as they are.`
    : `Levels ${joinNames(names)} are locked, so their drawings stay as they are.`;

export default function OffPegDialog({scene, onExport, onReturnAll, onClose}) {
  const drawings = getOffPegDrawings(scene);
  const levels = [
    ...new Set(drawings.map(({levelId}) => scene.levels[levelId])),
  ];
  const lockedNames = levels.filter(({locked}) => locked).map(({name}) => name);
  const exportAction = {label: 'Export anyway', onPress: onExport};
  const returnAction = {label: 'Return all and export', onPress: onReturnAll};
  const canReturn = lockedNames.length < levels.length;

  return (
    <Dialog
      title="Still off peg"
      message={describeDrawings(
        drawings.map((drawing) => formatDrawingLabel(scene, drawing)),
      )}
      onClose={onClose}
      actions={
        canReturn
          ? [{...exportAction, tone: 'plain'}, returnAction]
          : [exportAction]
      }>
      {lockedNames.length > 0 && (
        <Label>{describeLockedLevels(lockedNames)}</Label>
      )}
    </Dialog>
  );
}
