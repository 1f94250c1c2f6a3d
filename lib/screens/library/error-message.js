import {StorageFull} from '../../services/errors';

export default function getErrorMessage(error) {
  return error instanceof StorageFull
    ? 'Not enough storage. Free some space or delete a scene, then try again.'
    : error.message;
}
