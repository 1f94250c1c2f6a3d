import {NativeModules} from 'react-native';

import {PhotoAccessDenied} from '../../services/errors';
import {absolute} from './files';

const MIME_TYPES = ['image/gif', 'video/mp4'];

export default {
  canSave: ({mimeType}) =>
    MIME_TYPES.includes(mimeType) &&
    NativeModules.PhotoLibrary.getConstants().isAvailable,

  async saveFile({path, mimeType}) {
    try {
      await NativeModules.PhotoLibrary.save(absolute(path), mimeType);
    } catch (error) {
      throw error.code === 'denied' ? new PhotoAccessDenied() : error;
    }
  },
};
