import SettingChoice from './SettingChoice';

export const CURVE_NAMES = {soft: 'Soft', linear: 'Linear', firm: 'Firm'};

const options = Object.entries(CURVE_NAMES).map(([value, label]) => ({
  value,
  label,
}));

export default function CurveChoice() {
  return (
    <SettingChoice name="pressureCurve" label="Pressure" options={options} />
  );
}
