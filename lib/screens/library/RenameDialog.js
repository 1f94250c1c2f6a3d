import {Dialog, Field, useForm} from '../../controls';
import {sceneFields} from '../scene-fields';
import useAsyncAction from './use-async-action';

const schemas = {name: sceneFields.name};

export default function RenameDialog({name, onRename, onClose}) {
  const {runAction, isBusy, error} = useAsyncAction(
    onRename,
    'The scene could not be renamed.',
  );
  const {getFieldProps, submitForm, isDirty} = useForm(
    schemas,
    {name},
    (values) => (values.name === name ? onClose() : runAction(values.name)),
  );
  return (
    <Dialog
      title="Rename scene"
      error={error}
      isBusy={isBusy}
      isDirty={isDirty}
      onClose={onClose}
      actions={[{label: 'Rename', onPress: submitForm}]}>
      <Field label="Name" autoFocus {...getFieldProps('name')} />
    </Dialog>
  );
}
