import {View} from 'react-native';

import {Button} from '../../../controls';
import {INSET, row} from '../../../controls/theme';
import PopoverHeading from './PopoverHeading';

const styles = {
  prompt: {gap: 12, paddingHorizontal: 16, paddingVertical: 12},
  actions: {...row, justifyContent: 'flex-end', gap: INSET},
};

// A form or confirmation inside a popover. `action` is the confirm button's props.
export default function Prompt({
  title,
  action,
  hasFocusedField,
  cancelLabel = 'Cancel',
  onCancel,
  children,
}) {
  return (
    <View style={styles.prompt}>
      <PopoverHeading autoFocus={!hasFocusedField}>{title}</PopoverHeading>
      {children}
      <View style={styles.actions}>
        <Button label={cancelLabel} onPress={onCancel} />
        <Button tone="primary" {...action} />
      </View>
    </View>
  );
}
