import {findNodeHandle, Platform, Share} from 'react-native';
import FileShare from 'react-native-share';

export default {
  // `anchor` is the view that an iPad's popover points at. React Native's own
  // Share cannot send a file on Android.
  send: ({uri, mimeType, anchor}) =>
    Platform.OS === 'ios'
      ? Share.share({url: uri}, {anchor: findNodeHandle(anchor) ?? undefined})
      : FileShare.open({url: uri, type: mimeType, failOnCancel: false}),
};
