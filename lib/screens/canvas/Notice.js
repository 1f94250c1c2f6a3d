import {useEffect, useState} from 'react';
import {AccessibilityInfo, View} from 'react-native';

import {Appear, Label} from '../../controls';
import {colors, floating} from '../../controls/theme';
import {useEditor} from '../session';

const SHORTEST_MS = 1200;
const MS_PER_LETTER = 55;

const styles = {
  place: {pointerEvents: 'none'},
  notice: {
    ...floating,
    maxWidth: 560,
    paddingVertical: 8,
    paddingHorizontal: 14,
    backgroundColor: colors.text,
  },
};

// What the editor says, for about as long as it takes to read.
export default function Notice() {
  const {store} = useEditor();
  const [notice, setNotice] = useState(null);

  useEffect(
    () =>
      store.subscribe(
        (now, was) => now.notice !== was.notice && setNotice(now.notice),
      ),
    [store],
  );

  useEffect(() => {
    if (!notice) return undefined;
    AccessibilityInfo.announceForAccessibility(notice.text);
    const timer = setTimeout(
      () => setNotice(null),
      SHORTEST_MS + notice.text.length * MS_PER_LETTER,
    );
    return () => clearTimeout(timer);
  }, [notice]);

  return (
    <View role="status" style={styles.place}>
      {notice && (
        <Appear style={styles.notice}>
          <Label color={colors.onDark}>{notice.text}</Label>
        </Appear>
      )}
    </View>
  );
}
