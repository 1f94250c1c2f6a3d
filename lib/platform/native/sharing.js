import {errorCodes, saveDocuments} from '@react-native-documents/picker';
import {findNodeHandle, Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

// `anchor` is the view that an iPad's popover points at; iOS crashes if it is not
// mounted yet. React Native's own Share cannot send a file on Android.
const shareFile = ({uri, mimeType, anchor}) =>
  Platform.OS === 'ios'
    ? Share.share({url: uri}, {anchor: findNodeHandle(anchor) ?? undefined})
    : FileShare.open({url: uri, type: mimeType, failOnCancel: false});

async function saveFile({uri, name, mimeType}) {
  try {
    const [{error}] = await saveDocuments({
      sourceUris: [uri],
      fileName: name,
      mimeType,
      // Otherwise iOS moves the file, and it cannot be shared afterwards.
      copy: true,
    });
    if (error) throw new Error(error);
  } catch (error) {
    if (error.code !== errorCodes.OPERATION_CANCELED) throw error;
  }
}

export default {
  savesByDownload: false,
  send: shareFile,
  saveFile,
  shareFile,
  canShare: () => true,
};
