import {memo} from 'react';
import {Platform, StyleSheet, Text, View} from 'react-native';

import {colors, type} from '../../controls/theme';
import CellPressable from './CellPressable';
import {COLUMN_WIDTH, MAX_FONT_SCALE, ROW_HEIGHT} from './layout';
import StartHandle from './StartHandle';

// React Native has no gridcell role.
const ROLE = Platform.select({web: 'gridcell', default: 'button'});

// StyleSheet, because inline styles are slow on the web for hundreds of views.
const styles = StyleSheet.create({
  cell: {
    width: COLUMN_WIDTH,
    height: ROW_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
  },
  pressed: {backgroundColor: colors.well},
  selected: {backgroundColor: colors.accent},
  text: {...type.smallNumber, color: colors.text, borderColor: colors.text},
  dimmedText: {color: colors.dimmedText, borderColor: colors.dimmedText},
  selectedText: {color: colors.onDark, borderColor: colors.onDark},
  keyText: {
    paddingHorizontal: 7,
    paddingVertical: 1,
    borderWidth: 1,
    borderRadius: 12,
  },
  holdLine: {width: 1, height: ROW_HEIGHT, backgroundColor: colors.edge},
  selectedHoldLine: {backgroundColor: colors.onDark},
});

export const getCellElementId = ({levelId, frame}) =>
  `cell-${levelId}-${frame}`;

function getAccessibleName({level, frame, label, isKey, isHeld}) {
  const content = [label ?? 'blank', isKey && 'key', isHeld && 'held'];
  return `Level ${level.name}, frame ${frame}: ${content.filter(Boolean).join(', ')}`;
}

// `label` and shortLabel are undefined for a blank cell.
function Cell(props) {
  const {level, frame, shortLabel, isKey, isHeld, isSelected, hasStartHandle} =
    props;
  return (
    <CellPressable
      id={getCellElementId({levelId: level.id, frame})}
      role={ROLE}
      aria-label={getAccessibleName(props)}
      aria-selected={isSelected}
      levelId={level.id}
      frame={frame}
      style={({pressed}) => [
        styles.cell,
        pressed && styles.pressed,
        isSelected && styles.selected,
      ]}>
      {isHeld && (
        <View
          style={[styles.holdLine, isSelected && styles.selectedHoldLine]}
        />
      )}
      {shortLabel && !isHeld && (
        <Text
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[
            styles.text,
            isKey && styles.keyText,
            !level.visible && styles.dimmedText,
            isSelected && styles.selectedText,
          ]}>
          {shortLabel}
        </Text>
      )}
      {hasStartHandle && <StartHandle frame={frame} />}
    </CellPressable>
  );
}

export default memo(Cell);
