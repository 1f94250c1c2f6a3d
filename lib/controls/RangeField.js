import {useState} from 'react';
import {TextInput, View} from 'react-native';

import Label, {LARGEST_TEXT_SCALE} from './Label';
import LabelledRow from './LabelledRow';
import {RADIUS, TARGET, type} from './theme';
import Track from './Track';
import {readTyped, typedNumber} from './typed-values';

const styles = {
  value: {
    ...type.number,
    width: 72,
    height: TARGET,
    padding: 0,
    borderRadius: RADIUS,
    textAlign: 'right',
  },
  track: {marginTop: -12, marginBottom: -6},
};

// How a value is shown, and how many notches of the track make one of it.
const UNITS = {
  whole: {notches: 1, shownPerOne: 1, digits: 0, sign: ''},
  tenths: {notches: 10, shownPerOne: 1, digits: 1, sign: ''},
  percent: {notches: 100, shownPerOne: 100, digits: 0, sign: '%'},
};

const scaled = ({min, max}, factor) => ({
  min: Number((min * factor).toFixed(1)),
  max: Number((max * factor).toFixed(1)),
});

// A track with its value beside it, which can also be typed.
export default function RangeField({
  label,
  value,
  range,
  unit = 'whole',
  onChange,
  onSettle,
}) {
  const {notches, shownPerOne, digits, sign} = UNITS[unit];
  const [typed, setTyped] = useState(null);
  const schema = typedNumber(scaled(range, shownPerOne), {
    isWhole: false,
    unit: sign,
  });
  const shown = `${(value * shownPerOne).toFixed(digits)}${sign}`;
  const error = typed?.isDone && readTyped(schema, typed.text).error;

  function takeTyped(text) {
    setTyped({text});
    const read = readTyped(schema, text);
    if (!read.error)
      onChange(Math.round((read.value / shownPerOne) * notches) / notches);
  }

  function leaveField() {
    if (!typed) return;
    setTyped(
      readTyped(schema, typed.text).error ? {...typed, isDone: true} : null,
    );
    onSettle?.(value);
  }

  return (
    <View>
      <LabelledRow label={label}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          inputMode="decimal"
          selectTextOnFocus
          disableFullscreenUI
          maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
          value={typed?.text ?? shown}
          onChangeText={takeTyped}
          onBlur={leaveField}
          style={styles.value}
        />
      </LabelledRow>
      <View style={styles.track}>
        <Track
          label={label}
          aria-valuetext={shown}
          value={Math.round(value * notches)}
          range={scaled(range, notches)}
          onChange={(notch) => {
            setTyped(null);
            onChange(notch / notches);
          }}
          onSettle={(notch) => onSettle?.(notch / notches)}
        />
      </View>
      {error && (
        <Label as="error" role="alert">
          {error}
        </Label>
      )}
    </View>
  );
}
