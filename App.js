import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import {colors} from './lib/controls/theme';
import Studio from './lib/screens/studio';
import {ServicesContext} from './lib/services/context';

// Without metrics the provider's first render is blank. A browser supplies none.
const INITIAL_METRICS = initialWindowMetrics ?? {
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const styles = {desk: {flex: 1, backgroundColor: colors.desk}};

export default function App({services}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.desk}>
        <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
          <Studio />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
