import {View} from 'react-native';
import tinycolor from 'tinycolor2';

import {Button, Label, Popover, useAnchor} from '../../controls';
import {colors, floating} from '../../controls/theme';
import {useEditorState, useSetting} from '../session';
import SettingSlider from '../settings/SettingSlider';
import PenOptions from './PenOptions';
import sizeSettingOf from './size-setting';

const styles = {
  chip: {...floating, width: 76, gap: 6, paddingHorizontal: 0},
  compactChip: {width: 56, gap: 3},
  nib: {width: 10, height: 10, borderRadius: 5, borderWidth: 1.5},
};

// The chip wears the ink's colour, and opens the options of the tool in hand.
export default function BrushChip({isCompact}) {
  const tool = useEditorState((state) => state.tool);
  const sizeSetting = sizeSettingOf(tool);
  const size = useSetting(sizeSetting).value;
  const penColor = useSetting('penColor').value;
  const latestColors = useSetting('latestColors');
  const {ref, anchor, open, close} = useAnchor();
  const isPen = sizeSetting === 'penSize';
  const ground = isPen ? penColor : colors.tray;
  const ink = tinycolor.mostReadable(ground, ['#000', '#fff']).toHexString();

  // Only on closing, so that the colours hold still while one is being chosen.
  function rememberColor() {
    const latest = [...new Set([penColor, ...latestColors.value])];
    latestColors.onChange(latest.slice(0, latestColors.value.length));
    close();
  }

  return (
    <>
      <Button
        ref={ref}
        label="Brush"
        onPress={open}
        style={[
          styles.chip,
          isCompact && styles.compactChip,
          {backgroundColor: ground},
        ]}>
        <View
          style={[
            styles.nib,
            {borderColor: ink},
            isPen && {backgroundColor: ink},
          ]}
        />
        <Label as="number" color={ink}>
          {size.toFixed(isPen ? 1 : 0)}
        </Label>
      </Button>
      {anchor && (
        <Popover
          label="Brush options"
          anchor={anchor}
          width={326}
          onClose={rememberColor}>
          {isPen ? (
            <PenOptions />
          ) : (
            <SettingSlider label="Size" name={sizeSetting} />
          )}
          {tool === 'gum' && (
            <SettingSlider label="Strength" name="gumStrength" unit="percent" />
          )}
        </Popover>
      )}
    </>
  );
}
