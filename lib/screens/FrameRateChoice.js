import {Choice, LabelledRow} from '../controls';
import {frameRateOptions} from './scene-fields';

export default function FrameRateChoice({value, onChange}) {
  return (
    <LabelledRow label="Frames a second">
      <Choice
        label="Frames a second"
        options={frameRateOptions}
        value={value}
        onChange={onChange}
      />
    </LabelledRow>
  );
}
