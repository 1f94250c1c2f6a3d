import {View} from 'react-native';

import {Label} from '../../controls';
import {colors, RADIUS} from '../../controls/theme';
import {getRangeLength} from '../../scene/frame-edits';
import {getExposureRange} from '../../scene/retiming';
import {getRangeBox, GUTTER_WIDTH, MAX_FONT_SCALE} from './layout';
import {useSheetState} from './sheet-context';

const styles = {
  badge: {
    position: 'absolute',
    minWidth: GUTTER_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADIUS,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
};

// The length of the exposure being dragged. It is drawn over the gutter, where
// the finger does not cover it.
export default function HoldLength({mountedRange}) {
  const range = useSheetState(
    ({preview}) => preview && getExposureRange(preview.scene, preview.cell),
  );
  const box = range && getRangeBox({...range, from: range.to}, mountedRange);
  if (!box) return null;
  return (
    <View style={[styles.badge, box]}>
      <Label
        as="smallNumber"
        color={colors.onDark}
        maxFontSizeMultiplier={MAX_FONT_SCALE}>
        {getRangeLength(range)} fr
      </Label>
    </View>
  );
}
