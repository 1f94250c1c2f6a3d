import {PhotoAccessDenied} from '../../lib/services/errors';

// The photoLibrary service in memory. `isDenied` can be set.
export default function createMemoryPhotoLibrary() {
  const photoLibrary = {
    savedNames: [],
    isDenied: false,

    canSave: ({mimeType}) => mimeType !== 'application/zip',

    async saveFile({name}) {
      if (photoLibrary.isDenied) throw new PhotoAccessDenied();
      photoLibrary.savedNames.push(name);
    },
  };
  return photoLibrary;
}
