import {View} from 'react-native';

import {Label, Mark} from '../../controls';

const styles = {
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  words: {maxWidth: 420, textAlign: 'center'},
};

// The app's mark alone on the screen, with the reason if there is one.
export default function Message({title, text, children}) {
  return (
    <View style={styles.screen}>
      <Mark size={88} />
      {title && (
        <>
          <Label
            as="heading"
            role="heading"
            aria-level={1}
            style={styles.words}>
            {title}
          </Label>
          <Label role="alert" style={styles.words}>
            {text}
          </Label>
        </>
      )}
      {children}
    </View>
  );
}
