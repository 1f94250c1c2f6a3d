import {Dialog, Field, useForm} from '../controls';
import {sceneFields} from './scene-fields';

const fields = {name: sceneFields.name};

export default function RenameDialog({title, name, onRename, onClose}) {
  const {field, submit} = useForm(fields, {name}, (typed) =>
    onRename(typed.name),
  );
  return (
    <Dialog
      title={title}
      onClose={onClose}
      actions={[{label: 'Rename', onPress: submit}]}>
      <Field label="Name" autoFocus {...field('name')} />
    </Dialog>
  );
}
