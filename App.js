import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {colors} from './lib/controls/theme';
import Studio from './lib/screens/studio';
import {ServicesContext} from './lib/services/context';

const styles = {desk: {flex: 1, backgroundColor: colors.desk}};

export default function App({services}) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView style={styles.desk}>
        <SafeAreaProvider>
          <Studio />
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
