import {useMemo} from 'react';
import {ScrollView, View} from 'react-native';

import Columns from './Columns';
import Gutter from './Gutter';
import HoldLength from './HoldLength';
import {getRowTop, ROW_HEIGHT} from './layout';
import RowBackgrounds from './RowBackgrounds';
import {
  useDisplayedState,
  useScrollAxis,
  useSheet,
  useSheetState,
} from './sheet-context';

// Empty rows after the last frame, for dragging a hold past the end.
const TRAILING_ROW_COUNT = 3;

const styles = {
  scrollView: {flex: 1},
  mountedRows: {position: 'absolute', width: '100%', flexDirection: 'row'},
};

// The vertical ScrollView. Its content is an empty spacer with one view over
// the mounted rows. That view holds the gutter too, so the two scroll together.
export default function Body({levels}) {
  const {rows} = useSheet();
  const {startIndex, endIndex} = useScrollAxis(rows);
  const frameCount = useDisplayedState(({scene}) => scene.project.frameCount);
  const minFrameCount = useSheetState((state) => state.minFrameCount);
  const rowCount = Math.max(frameCount, minFrameCount) + TRAILING_ROW_COUNT;
  // startIndex exceeds frameCount until a shortened scene's next scroll event.
  const from = Math.min(startIndex + 1, frameCount);
  const to = Math.min(endIndex, frameCount);
  const mountedRange = useMemo(() => ({from, to}), [from, to]);
  const mountedRowCount = Math.min(endIndex - startIndex, rowCount - from + 1);

  return (
    <ScrollView
      ref={rows.ref}
      scrollEventThrottle={1}
      onScroll={rows.onScroll}
      onLayout={rows.onLayout}
      style={styles.scrollView}
      contentContainerStyle={{height: rowCount * ROW_HEIGHT}}>
      <View
        style={[
          styles.mountedRows,
          {top: getRowTop(from), height: mountedRowCount * ROW_HEIGHT},
        ]}>
        <RowBackgrounds mountedRange={mountedRange} />
        <Gutter mountedRange={mountedRange} frameCount={frameCount} />
        <Columns levels={levels} mountedRange={mountedRange} />
        <HoldLength mountedRange={mountedRange} />
      </View>
    </ScrollView>
  );
}
