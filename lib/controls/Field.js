import {useId} from 'react';
import {TextInput, View} from 'react-native';

import Label, {LARGEST_TEXT_SCALE} from './Label';
import {colors, RADIUS, TARGET, type} from './theme';

const styles = {
  field: {gap: 4},
  input: {
    minHeight: TARGET,
    paddingHorizontal: 12,
    borderRadius: RADIUS,
    borderBottomWidth: 2,
    borderColor: colors.edge,
    backgroundColor: colors.paper,
  },
  invalid: {borderColor: colors.danger},
};

export default function Field({
  label,
  unit,
  error,
  inputMode = 'text',
  style,
  ...props
}) {
  const errorId = useId();
  return (
    <View style={[styles.field, style]}>
      <Label as="caption" aria-hidden>
        {unit ? `${label} (${unit})` : label}
      </Label>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        aria-describedby={error ? errorId : undefined}
        accessibilityHint={error || undefined}
        inputMode={inputMode}
        autoCorrect={false}
        autoComplete="off"
        selectTextOnFocus
        disableFullscreenUI
        maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
        style={[
          inputMode === 'text' ? type.body : type.number,
          styles.input,
          error && styles.invalid,
        ]}
        {...props}
      />
      {error && (
        <Label id={errorId} as="error" role="alert">
          {error}
        </Label>
      )}
    </View>
  );
}
