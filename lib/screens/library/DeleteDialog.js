import {Dialog} from '../../controls';
import useAsyncAction from './use-async-action';

export default function DeleteDialog({name, onDelete, onClose}) {
  const {runAction, isBusy, error} = useAsyncAction(
    onDelete,
    'The scene could not be deleted.',
  );
  return (
    <Dialog
      title={`Delete “${name}”?`}
      message="The scene and all its drawings will be gone from this device. This cannot be undone."
      error={error}
      isBusy={isBusy}
      actions={[{label: 'Delete', tone: 'danger', onPress: runAction}]}
      onClose={onClose}
    />
  );
}
