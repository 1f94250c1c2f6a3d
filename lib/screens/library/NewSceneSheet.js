import {useState} from 'react';
import {View} from 'react-native';

import {Dialog, Field, useForm} from '../../controls';
import {DEFAULT_PROJECT} from '../../scene/records';
import FrameRateChoice from '../FrameRateChoice';
import {sceneFields} from '../scene-fields';
import {useSetting} from '../session';
import useAsyncAction from './use-async-action';

const styles = {
  numbers: {flexDirection: 'row', gap: 10},
  number: {flex: 1},
};

export default function NewSceneSheet({name, onCreate, onClose}) {
  const [fps, setFps] = useState(useSetting('defaultFps').value);
  const {runAction, isBusy, error} = useAsyncAction(
    onCreate,
    'The scene could not be created.',
  );
  const {getFieldProps, submitForm, isDirty} = useForm(
    sceneFields,
    {...DEFAULT_PROJECT, name},
    (values) => runAction({...values, fps}),
  );
  const getNumberFieldProps = (fieldName) => ({
    ...getFieldProps(fieldName),
    inputMode: 'numeric',
    style: styles.number,
  });
  return (
    <Dialog
      title="New Scene"
      error={error}
      isBusy={isBusy}
      isDirty={isDirty}
      onClose={onClose}
      actions={[{label: 'Create', onPress: submitForm}]}>
      <Field label="Name" {...getFieldProps('name')} />
      <View style={styles.numbers}>
        <Field label="Width" {...getNumberFieldProps('width')} />
        <Field label="Height" {...getNumberFieldProps('height')} />
        <Field
          label="Length"
          unit="frames"
          {...getNumberFieldProps('frameCount')}
        />
      </View>
      <FrameRateChoice value={fps} onChange={setFps} />
    </Dialog>
  );
}
