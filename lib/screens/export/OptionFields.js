import {View} from 'react-native';

import {Choice, Field, Label, Track} from '../../controls';
import {row, TARGET} from '../../controls/theme';
import FORMATS from '../../export/formats';
import {SCALE_PERCENT} from '../../export/output-size';

const FORMAT_OPTIONS = Object.entries(FORMATS).map(([value, {label}]) => ({
  value,
  label,
}));

const styles = {
  columns: {flexDirection: 'row', gap: 12},
  column: {flex: 1},
  size: {...row, minHeight: TARGET, marginTop: 4},
};

function ScaleFields({form, size}) {
  const {format, scale = 1} = form.options;
  const percent = Math.round(scale * 100);
  return (
    <View>
      <View style={styles.columns}>
        <Field
          label="Scale"
          unit="%"
          inputMode="decimal"
          style={styles.column}
          {...form.getFieldProps('percent')}
        />
        <View style={styles.column}>
          <Label as="caption">Size</Label>
          <View style={styles.size}>
            {size && (
              <Label as="number">{`${size.width} × ${size.height} px`}</Label>
            )}
          </View>
        </View>
      </View>
      <Track
        label="Scale"
        aria-valuetext={`${percent}%`}
        value={percent}
        range={SCALE_PERCENT}
        onChange={(value) => form.setInput('percent', String(value))}
      />
      {size?.isReduced && (
        <Label as="caption">
          {`Lowered to ${Math.floor(size.renderScale * 100)}%, the largest size for ${FORMATS[format].label}.`}
        </Label>
      )}
    </View>
  );
}

function BackgroundChoice({form}) {
  const {format, transparent} = form.options;
  const isFixed = FORMATS[format].transparent !== undefined;
  return (
    <View>
      <Label as="caption">Background</Label>
      <Choice
        label="Background"
        options={[
          {
            value: false,
            label: 'Paper colour',
            disabled: isFixed && transparent,
          },
          {
            value: true,
            label: 'Transparent',
            disabled: isFixed && !transparent,
          },
        ]}
        value={transparent}
        onChange={(value) => form.setInput('transparent', value)}
      />
      {isFixed && (
        <Label as="caption">
          {transparent
            ? 'Each drawing is a transparent PNG. An XDTS sheet holds the timing.'
            : 'Only PNG can be transparent.'}
        </Label>
      )}
    </View>
  );
}

export default function OptionFields({form, size}) {
  return (
    <>
      <View>
        <Label as="caption">Format</Label>
        <Choice
          label="Format"
          options={FORMAT_OPTIONS}
          value={form.options.format}
          onChange={(value) => form.setInput('format', value)}
        />
      </View>
      <ScaleFields form={form} size={size} />
      <View style={styles.columns}>
        <Field
          label="From frame"
          inputMode="numeric"
          style={styles.column}
          {...form.getFieldProps('fromFrame')}
        />
        <Field
          label="To frame"
          inputMode="numeric"
          style={styles.column}
          {...form.getFieldProps('toFrame')}
        />
      </View>
      <BackgroundChoice form={form} />
    </>
  );
}
