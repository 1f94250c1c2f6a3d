import {View} from 'react-native';

import {Label} from '../../controls';
import {colors, floating} from '../../controls/theme';

const pegHole = {height: 6, borderRadius: 3, backgroundColor: colors.edge};

const styles = {
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    paddingBottom: 60,
  },
  paper: {
    ...floating,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-evenly',
    width: 144,
    height: 108,
    paddingBottom: 9,
    backgroundColor: colors.paper,
  },
  roundHole: {...pegHole, width: 6},
  slotHole: {...pegHole, width: 18},
};

export default function EmptyState({children}) {
  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.paper}>
        <View style={styles.slotHole} />
        <View style={styles.roundHole} />
        <View style={styles.slotHole} />
      </View>
      <Label as="heading">No scenes yet</Label>
      {children}
    </View>
  );
}
