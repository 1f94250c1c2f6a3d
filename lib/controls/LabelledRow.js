import {View} from 'react-native';

import Label from './Label';
import {row, TARGET} from './theme';

const styles = {
  row: {...row, columnGap: 12, minHeight: TARGET},
  words: {flex: 1},
};

export default function LabelledRow({label, caption, children}) {
  return (
    <View style={styles.row}>
      <View style={styles.words}>
        <Label>{label}</Label>
        {caption && <Label as="caption">{caption}</Label>}
      </View>
      {children}
    </View>
  );
}
