import {ScrollView} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';

import {Label, Mark} from '../../controls';

const styles = {
  screen: {flex: 1},
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 12,
    padding: 24,
  },
  text: {maxWidth: 420, textAlign: 'center'},
};

// A full-screen message under the logo. Without props, it is the splash screen.
export default function Message({title, text, detail, children}) {
  return (
    <SafeAreaView style={styles.screen}>
      <ScrollView contentContainerStyle={styles.content}>
        <Mark size={88} />
        {title && (
          <>
            <Label
              as="heading"
              role="heading"
              aria-level={1}
              style={styles.text}>
              {title}
            </Label>
            <Label role="alert" style={styles.text}>
              {text}
            </Label>
          </>
        )}
        {Boolean(detail) && (
          <Label as="caption" selectable style={styles.text}>
            {detail}
          </Label>
        )}
        {children}
      </ScrollView>
    </SafeAreaView>
  );
}
