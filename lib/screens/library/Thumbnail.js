import {useEffect, useState} from 'react';
import {Image, View} from 'react-native';

import {colors, cover} from '../../controls/theme';
import {useSession} from '../session';

export const ASPECT_RATIO = 16 / 9;

const styles = {
  container: {
    aspectRatio: ASPECT_RATIO,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.well,
  },
};

const formatInset = (fraction) => `${50 * (1 - Math.min(fraction, 1))}%`;

// Centres the paper in the container at its own aspect ratio.
function getPaperStyle({width, height, paperColor}) {
  const widthFraction = width / height / ASPECT_RATIO;
  const insetX = formatInset(widthFraction);
  const insetY = formatInset(1 / widthFraction);
  return {
    position: 'absolute',
    top: insetY,
    right: insetX,
    bottom: insetY,
    left: insetX,
    backgroundColor: paperColor,
  };
}

export default function Thumbnail({project}) {
  const {thumbnails} = useSession();
  const [uri, setUri] = useState(null);

  useEffect(() => {
    const controller = new AbortController();
    thumbnails
      .getThumbnailUri(project, controller.signal)
      // On failure the card shows blank paper and the scene can still be opened.
      .catch(() => null)
      .then((thumbnailUri) => {
        if (!controller.signal.aborted) setUri(thumbnailUri);
      });
    return () => controller.abort();
  }, [thumbnails, project]);

  return (
    <View aria-hidden style={styles.container}>
      <View style={getPaperStyle(project)}>
        {uri && <Image source={{uri}} resizeMode="stretch" style={cover} />}
      </View>
    </View>
  );
}
