import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {Pressable, View} from 'react-native';

import {Button, Label, Menu, useAnchor} from '../../controls';
import {floating, RADIUS, TARGET} from '../../controls/theme';
import {countOf, formatDate} from '../words';
import Thumbnail from './Thumbnail';

const styles = {
  openButton: {borderRadius: RADIUS, overflow: 'hidden'},
  pressed: {opacity: 0.7},
  labels: {paddingVertical: 12, paddingLeft: 14, paddingRight: TARGET},
  // A right-to-left name would otherwise align away from its caption.
  name: {textAlign: 'left'},
  menuButton: {position: 'absolute', right: 0, bottom: 10},
};

export default function SceneCard({project, width, menuItems, onOpen}) {
  const {name, frameCount, fps, updatedAt} = project;
  const menu = useAnchor();
  return (
    <View style={[floating, {width}]}>
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        onPress={onOpen}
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
          items={menuItems}
          onClose={menu.close}
        />
      )}
    </View>
  );
}
