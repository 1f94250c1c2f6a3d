import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {memo} from 'react';
import {Pressable, View} from 'react-native';

import {Button, Label, Menu, useAnchor} from '../../controls';
import {LARGEST_TEXT_SCALE} from '../../controls/Label';
import {floating, RADIUS, TARGET, type} from '../../controls/theme';
import {countOf, formatDate} from '../words';
import Thumbnail, {ASPECT_RATIO} from './Thumbnail';

const TEXT_HEIGHT = type.heading.lineHeight + type.caption.lineHeight;
const TEXT_PADDING = 12;

const styles = {
  openButton: {flex: 1, borderRadius: RADIUS, overflow: 'hidden'},
  pressed: {opacity: 0.7},
  labels: {
    flex: 1,
    justifyContent: 'center',
    paddingLeft: 14,
    paddingRight: TARGET,
  },
  // A right-to-left name would otherwise align away from its caption.
  name: {textAlign: 'left'},
  menuButton: {position: 'absolute', right: 0, bottom: 10},
};

export const getCardHeight = (width, fontScale) =>
  Math.ceil(
    width / ASPECT_RATIO +
      TEXT_HEIGHT * Math.min(fontScale, LARGEST_TEXT_SCALE) +
      2 * TEXT_PADDING,
  );

function SceneCard({project, width, height, getMenuItems, onOpen}) {
  const {name, frameCount, fps, updatedAt} = project;
  const menu = useAnchor();
  return (
    <View style={[floating, {width, height}]}>
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        onPress={() => onOpen(project)}
        style={({pressed}) => [styles.openButton, pressed && styles.pressed]}>
        <Thumbnail project={project} />
        <View style={styles.labels}>
          <Label as="heading" numberOfLines={1} style={styles.name}>
            {name}
          </Label>
          <Label as="caption" numberOfLines={1}>
            {countOf(frameCount, 'frame')} · {fps} fps · {formatDate(updatedAt)}
          </Label>
        </View>
      </Pressable>
      <Button
        ref={menu.ref}
        label={`More for ${name}`}
        icon={Ellipsis}
        onPress={menu.open}
        style={styles.menuButton}
      />
      {menu.anchor && (
        <Menu
          label={name}
          anchor={menu.anchor}
          items={getMenuItems(project)}
          onClose={menu.close}
        />
      )}
    </View>
  );
}

// A multi-column FlatList re-renders every row when its window moves.
export default memo(SceneCard);
