import {useState} from 'react';
import {View} from 'react-native';
import tinycolor from 'tinycolor2';

import {Field, Track} from '../../controls';
import {colors, RADIUS, TARGET} from '../../controls/theme';
import Ramp, {HUES} from './Ramp';

const styles = {
  typed: {flexDirection: 'row', gap: 10, marginVertical: 8},
  field: {flex: 1},
  preview: {
    flex: 1,
    height: TARGET,
    marginTop: 22,
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.rule,
  },
  ramp: {
    position: 'absolute',
    top: 16,
    left: 0,
    right: 0,
    height: 12,
    borderRadius: 6,
    overflow: 'hidden',
  },
};

const toHex = ({h, s, l}) => tinycolor(`hsl(${h}, ${s}%, ${l}%)`).toHexString();

function toHsl(hex) {
  const {h, s, l} = tinycolor(hex).toHsl();
  return {h: Math.round(h), s: Math.round(s * 100), l: Math.round(l * 100)};
}

const TRACKS = [
  {part: 'h', label: 'Hue', max: 360, rampOf: () => HUES},
  {
    part: 's',
    label: 'Saturation',
    max: 100,
    rampOf: (hsl) => [0, 100].map((s) => toHex({...hsl, s})),
  },
  {
    part: 'l',
    label: 'Lightness',
    max: 100,
    rampOf: (hsl) => [0, 50, 100].map((l) => toHex({...hsl, l})),
  },
];

export default function Mixer({value, onChange}) {
  // Grey has no hue, so the tracks keep their own place while it still gives the colour.
  const [mixed, setMixed] = useState(() => toHsl(value));
  const hsl = toHex(mixed) === value ? mixed : toHsl(value);
  const [typed, setTyped] = useState({});
  const isTyped = typed.color === value;

  function mix(part, amount) {
    const next = {...hsl, [part]: amount};
    setMixed(next);
    onChange(toHex(next));
  }

  function takeTyped(text) {
    const read = tinycolor(text);
    const color = read.isValid() ? read.toHexString() : value;
    setTyped({text, color, isWrong: !read.isValid()});
    onChange(color);
  }

  return (
    <>
      <View style={styles.typed}>
        <View style={[styles.preview, {backgroundColor: value}]} />
        <Field
          label="Colour value"
          autoCapitalize="none"
          value={isTyped ? typed.text : value}
          error={
            isTyped && typed.isDone && 'Enter a colour such as #247ba0 or teal.'
          }
          onChangeText={takeTyped}
          onBlur={() => setTyped(typed.isWrong ? {...typed, isDone: true} : {})}
          style={styles.field}
        />
      </View>
      {TRACKS.map(({part, label, max, rampOf}) => (
        <View key={part}>
          <View style={styles.ramp}>
            <Ramp colors={rampOf(hsl)} />
          </View>
          <Track
            label={label}
            value={hsl[part]}
            range={{min: 0, max}}
            onChange={(amount) => mix(part, amount)}
            minimumTrackTintColor="transparent"
            maximumTrackTintColor="transparent"
          />
        </View>
      ))}
    </>
  );
}
