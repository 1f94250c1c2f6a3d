import {useState} from 'react';
import {Pressable, View} from 'react-native';

import {colors, RADIUS, row, TARGET} from '../../controls/theme';
import Mixer from './Mixer';
import Ramp, {HUES} from './Ramp';

const styles = {
  pots: {...row, gap: 5},
  pot: {
    width: TARGET,
    height: TARGET,
    padding: 2,
    borderWidth: 2,
    borderRadius: RADIUS + 3,
    borderColor: 'transparent',
  },
  chosen: {borderColor: colors.text},
  pressed: {opacity: 0.6},
  paint: {
    flex: 1,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
    overflow: 'hidden',
  },
};

function Pot({color, isChosen, children, ...props}) {
  return (
    <Pressable
      style={({pressed}) => [
        styles.pot,
        isChosen && styles.chosen,
        pressed && styles.pressed,
      ]}
      {...props}>
      <View style={[styles.paint, {backgroundColor: color}]}>{children}</View>
    </Pressable>
  );
}

// A few pots of colour, and behind the last a place to mix any other.
export default function Palette({label, colors: ready, value, onChange}) {
  const [isMixing, setMixing] = useState(false);
  return (
    <View>
      <View style={styles.pots}>
        <View role="radiogroup" aria-label={label} style={styles.pots}>
          {ready.map((color) => (
            <Pot
              key={color}
              role="radio"
              aria-label={color}
              aria-checked={color === value}
              color={color}
              isChosen={color === value}
              onPress={() => onChange(color)}
            />
          ))}
        </View>
        <Pot
          role="button"
          aria-label="Mix a colour"
          aria-expanded={isMixing}
          title="Mix a colour"
          isChosen={!ready.includes(value)}
          onPress={() => setMixing(!isMixing)}>
          <Ramp colors={HUES} />
        </Pot>
      </View>
      {isMixing && <Mixer value={value} onChange={onChange} />}
    </View>
  );
}
