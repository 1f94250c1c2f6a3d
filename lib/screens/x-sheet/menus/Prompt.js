import {View} from 'react-native';

import {Button, Label} from '../../../controls';
import {INSET, row} from '../../../controls/theme';

const styles = {
  prompt: {gap: 12, paddingHorizontal: 16, paddingVertical: 12},
  actions: {...row, justifyContent: 'flex-end', gap: INSET},
};

// A form or confirmation inside a popover. `action` is the confirm button's props.
export default function Prompt({title, action, onCancel, children}) {
  return (
    <View style={styles.prompt}>
      <Label as="heading" role="heading" aria-level={2}>
        {title}
      </Label>
      {children}
      <View style={styles.actions}>
        <Button label="Cancel" onPress={onCancel} />
        <Button tone="primary" {...action} />
      </View>
    </View>
  );
}
