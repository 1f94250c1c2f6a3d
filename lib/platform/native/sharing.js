import {findNodeHandle, Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

import {ignoreDismissal, saveDocument} from './document-dialogs';

// `anchor` is the view that an iPad's popover points at; iOS crashes if it is not
// mounted yet. React Native's own Share cannot send a file on Android.
const shareFile = ({uri, mimeType, anchor}) =>
  Platform.OS === 'ios'
    ? Share.share({url: uri}, {anchor: findNodeHandle(anchor) ?? undefined})
    : FileShare.open({url: uri, type: mimeType, failOnCancel: false});

// Without `copy`, iOS moves the file, and it cannot be shared afterwards.
const saveFile = ({uri, name, mimeType}) =>
  saveDocument(uri, {fileName: name, mimeType, copy: true}).catch(
    ignoreDismissal,
  );

export default {
  savesByDownload: false,
  send: shareFile,
  saveFile,
  shareFile,
  canShare: () => true,
};
