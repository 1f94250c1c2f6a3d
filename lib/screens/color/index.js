import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {colors, RADIUS, row, TARGET} from '../../controls/theme';
import Mixer from './Mixer';
import Ramp, {HUES} from './Ramp';

// Accessible names of the preset inks and papers. A mixed colour uses its hex value.
const COLOR_NAMES = {
  '#222222': 'Black',
  '#247ba0': 'Blue',
  '#ff1654': 'Red',
  '#2d907d': 'Green',
  '#b8780c': 'Ochre',
  '#ffffff': 'White',
  '#fbf3df': 'Cream',
  '#e3eef7': 'Pale blue',
  '#c9c9c9': 'Grey',
  '#1d1d1d': 'Charcoal',
};

const styles = {
  swatches: {...row, gap: 5},
  swatch: {
    width: TARGET,
    height: TARGET,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS + 3,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.text},
  pressed: {opacity: 0.6},
  fill: {
    flex: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
  },
};

function ColorOption({color, isChosen, children, ...props}) {
  return (
    <Pressable
      style={({pressed}) => [
        styles.swatch,
        isChosen && styles.chosen,
        pressed && styles.pressed,
      ]}
      {...props}>
      <View style={[styles.fill, {backgroundColor: color}]}>{children}</View>
    </Pressable>
  );
}

// Preset swatches, followed by a button that expands the colour mixer.
export default function Palette({label, colors: presets, value, onChange}) {
  const [isMixing, setMixing] = useState(false);
  return (
    <View>
      <View style={styles.swatches}>
        <View role="radiogroup" aria-label={label} style={styles.swatches}>
          {presets.map((color) => (
            <ColorOption
              key={color}
              role="radio"
              aria-label={COLOR_NAMES[color] ?? color}
              aria-checked={color === value}
              color={color}
              isChosen={color === value}
              onPress={() => onChange(color)}
            />
          ))}
        </View>
        <ColorOption
          role="button"
          aria-label="Mix a colour"
          aria-expanded={isMixing}
          title="Mix a colour"
          isChosen={!presets.includes(value)}
          onPress={() => setMixing(!isMixing)}>
          <Ramp colors={HUES} />
        </ColorOption>
      </View>
      {isMixing && <Mixer value={value} onChange={onChange} />}
    </View>
  );
}
