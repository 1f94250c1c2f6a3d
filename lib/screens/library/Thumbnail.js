import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';

import {colors, cover} from '../../controls/theme';
import {useSession} from '../session';

const styles = {
  frame: {aspectRatio: 16 / 9, borderBottomWidth: 1, borderColor: colors.rule},
};

export default function Thumbnail({project}) {
  const {thumbnails} = useSession();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const wanted = new AbortController();
    // A scene without its picture shows blank paper, and still opens.
    thumbnails.uriOf(project, wanted.signal).then(
      (found) => wanted.signal.aborted || setUri(found),
      () => setUri(null),
    );
    return () => wanted.abort();
  }, [thumbnails, project]);

  return (
    <View
      aria-hidden
      style={[styles.frame, {backgroundColor: project.paperColor}]}>
      {uri && <Image source={{uri}} resizeMode="contain" style={cover} />}
    </View>
  );
}
