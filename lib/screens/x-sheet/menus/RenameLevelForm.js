import * as v from 'valibot';

import {Field, useForm} from '../../../controls';
import {sceneFields} from '../../scene-fields';
import Prompt from './Prompt';

// Names are unique ignoring case, because labels and export paths use them.
const createNameSchema = (otherLevels) =>
  v.pipe(
    sceneFields.name,
    v.check(
      (typedName) =>
        otherLevels.every(
          ({name}) => name.toUpperCase() !== typedName.toUpperCase(),
        ),
      'Another level has this name.',
    ),
  );

export default function RenameLevelForm({level, levels, onSubmit, onCancel}) {
  const name = createNameSchema(levels.filter(({id}) => id !== level.id));
  const {getFieldProps, submitForm} = useForm({name}, level, onSubmit);
  return (
    <Prompt
      title="Rename level"
      action={{label: 'Rename', onPress: submitForm}}
      onCancel={onCancel}>
      <Field label="Name" autoFocus {...getFieldProps('name')} />
    </Prompt>
  );
}
