import {useEffect, useRef} from 'react';
import {View} from 'react-native';

import {Label} from '../../../controls';

const styles = {container: {flexGrow: 1, outlineWidth: 0}};

// Takes the focus when a popover's content is replaced, so that keyboard and
// screen reader users continue from the new content.
export default function PopoverHeading({autoFocus = true, children}) {
  const ref = useRef(null);

  useEffect(() => {
    if (autoFocus) ref.current.focus();
  }, [autoFocus]);

  return (
    <View ref={ref} tabIndex={-1} style={styles.container}>
      <Label as="strong" role="heading" aria-level={2}>
        {children}
      </Label>
    </View>
  );
}
