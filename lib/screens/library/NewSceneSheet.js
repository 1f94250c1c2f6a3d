import {useState} from 'react';
import {View} from 'react-native';

import {Choice, Dialog, Field, LabelledRow, useForm} from '../../controls';
import {DEFAULT_PROJECT} from '../../scene/records';
import {frameRateOptions, sceneFields} from '../scene-fields';
import {useSetting} from '../session';

const styles = {
  numbers: {flexDirection: 'row', gap: 10},
  number: {flex: 1},
};

export default function NewSceneSheet({name, onCreate, onClose}) {
  const [fps, setFps] = useState(useSetting('defaultFps').value);
  const {field, submit} = useForm(
    sceneFields,
    {...DEFAULT_PROJECT, name},
    (fields) => onCreate({...fields, fps}),
  );
  const number = (key) => ({
    ...field(key),
    inputMode: 'numeric',
    style: styles.number,
  });
  return (
    <Dialog
      title="New Scene"
      onClose={onClose}
      actions={[{label: 'Create', onPress: submit}]}>
      <Field label="Name" {...field('name')} />
      <View style={styles.numbers}>
        <Field label="Width" {...number('width')} />
        <Field label="Height" {...number('height')} />
        <Field label="Length" unit="frames" {...number('frameCount')} />
      </View>
      <LabelledRow label="Frames a second">
        <Choice
          label="Frames a second"
          options={frameRateOptions}
          value={fps}
          onChange={setFps}
        />
      </LabelledRow>
    </Dialog>
  );
}
