import {Choice, LabelledRow} from '../../controls';
import {useSetting} from '../session';

export default function SettingChoice({name, label, options}) {
  return (
    <LabelledRow label={label}>
      <Choice label={label} options={options} {...useSetting(name)} />
    </LabelledRow>
  );
}
