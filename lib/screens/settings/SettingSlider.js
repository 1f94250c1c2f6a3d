import {RangeField} from '../../controls';
import {RANGES} from '../../storage/settings';
import {useSetting} from '../session';

export default function SettingSlider({name, ...props}) {
  return <RangeField range={RANGES[name]} {...useSetting(name)} {...props} />;
}
