import {memo} from 'react';
import {View} from 'react-native';

import {row} from '../../controls/theme';
import {exposureIn, formatDrawingLabel} from '../../scene/queries';
import Cell from './Cell';

// A longer label does not fit a column, so the cell shows only the number.
const MAX_LABEL_LENGTH = 6;

function getCellContent(tables, cell) {
  const exposure = exposureIn(tables, cell);
  if (!exposure) return null;
  const drawing = tables.drawings[exposure.drawingId];
  const label = formatDrawingLabel(tables, drawing);
  const isHeld = exposure.frame < cell.frame;
  return {
    label,
    shortLabel:
      label.length > MAX_LABEL_LENGTH ? String(drawing.number) : label,
    isHeld,
    isKey: exposure.isKey && !isHeld,
  };
}

// `tables` is the scene's {levels, drawings, columns}. selectedLevelId and
// startHandleLevelId are null unless that cell is in this row.
function Row({tables, levels, frame, selectedLevelId, startHandleLevelId}) {
  return (
    <View role="row" aria-rowindex={frame} style={row}>
      {levels.map((level) => (
        <Cell
          key={level.id}
          level={level}
          frame={frame}
          isSelected={level.id === selectedLevelId}
          hasStartHandle={level.id === startHandleLevelId}
          {...getCellContent(tables, {levelId: level.id, frame})}
        />
      ))}
    </View>
  );
}

export default memo(Row);
