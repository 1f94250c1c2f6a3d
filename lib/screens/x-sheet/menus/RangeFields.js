import {useState} from 'react';
import {View} from 'react-native';

import {Field} from '../../../controls';
import {parseFrameRange} from '../../scene-fields';

const styles = {
  fields: {flexDirection: 'row', gap: 12, paddingVertical: 8},
  field: {flex: 1},
};

// onChange receives {from, to}, or null while either field is invalid.
export default function RangeFields({initialRange, frameCount, onChange}) {
  const [texts, setTexts] = useState(() => ({
    from: String(initialRange.from),
    to: String(initialRange.to),
  }));
  // For a single frame, `to` mirrors `from` until it is edited.
  const [isLinked, setLinked] = useState(texts.from === texts.to);
  const parsed = parseFrameRange(texts, frameCount);

  function updateTexts(nextTexts) {
    setTexts(nextTexts);
    const {from, to} = parseFrameRange(nextTexts, frameCount);
    onChange(from.error || to.error ? null : {from: from.value, to: to.value});
  }

  return (
    <View style={styles.fields}>
      <Field
        label="From frame"
        inputMode="numeric"
        value={texts.from}
        error={parsed.from.error}
        onChangeText={(from) =>
          updateTexts({from, to: isLinked ? from : texts.to})
        }
        style={styles.field}
      />
      <Field
        label="To frame"
        inputMode="numeric"
        value={texts.to}
        error={isLinked ? undefined : parsed.to.error}
        onChangeText={(to) => {
          setLinked(false);
          updateTexts({...texts, to});
        }}
        style={styles.field}
      />
    </View>
  );
}
