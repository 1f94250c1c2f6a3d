import {memo, useEffect, useMemo} from 'react';
import {Animated, Platform, View} from 'react-native';

import {colors, TARGET} from '../../controls/theme';
import {getExposureRange} from '../../scene/retiming';
import {useEditorState} from '../session';
import Grid from './Grid';
import HoldHandle from './HoldHandle';
import {COLUMN_WIDTH, getRangeBox} from './layout';
import {useDisplayedState, useScrollAxis, useSheet} from './sheet-context';

// The header follows the scroll on the UI thread. The web has no native driver.
const USE_NATIVE_DRIVER = Platform.select({web: false, default: true});

const styles = {
  // The margin is the width of the header's Add level button.
  scrollView: {flex: 1, marginRight: TARGET},
  gridLine: {position: 'absolute', width: 1, backgroundColor: colors.rule},
  exposure: {
    position: 'absolute',
    width: COLUMN_WIDTH,
    backgroundColor: colors.accentWash,
  },
};

// The horizontal ScrollView. It is only as tall as the mounted rows.
function Columns({levels, mountedRange}) {
  const {columns, scrollX} = useSheet();
  const {startIndex, endIndex, size} = useScrollAxis(columns);
  const mountedLevels = useMemo(
    () => levels.slice(startIndex, endIndex),
    [levels, startIndex, endIndex],
  );
  const levelId = useEditorState(({cell}) => cell.levelId);
  const levelIndex = levels.findIndex(({id}) => id === levelId);
  const levelLeft = levelIndex * COLUMN_WIDTH;
  const exposureRange = useDisplayedState(({scene, cell}) =>
    getExposureRange(scene, cell),
  );
  const exposureBox = exposureRange && getRangeBox(exposureRange, mountedRange);
  const mountedBox = getRangeBox(mountedRange, mountedRange);
  const onScroll = useMemo(
    () =>
      Animated.event([{nativeEvent: {contentOffset: {x: scrollX}}}], {
        useNativeDriver: USE_NATIVE_DRIVER,
        listener: columns.onScroll,
      }),
    [columns, scrollX],
  );

  useEffect(
    () => columns.scrollIntoView(levelIndex),
    [columns, levelIndex, size],
  );

  return (
    <Animated.ScrollView
      ref={columns.ref}
      horizontal
      bounces={false}
      overScrollMode="never"
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={1}
      onScroll={onScroll}
      onLayout={columns.onLayout}
      // A new level can be scrolled to only after the content has grown.
      onContentSizeChange={() => columns.scrollIntoView(levelIndex)}
      style={styles.scrollView}
      contentContainerStyle={{width: levels.length * COLUMN_WIDTH}}>
      {exposureBox && (
        <View style={[styles.exposure, exposureBox, {left: levelLeft}]} />
      )}
      {mountedLevels.map(({id}, index) => (
        <View
          key={id}
          style={[
            styles.gridLine,
            mountedBox,
            {left: (startIndex + index + 1) * COLUMN_WIDTH - 1},
          ]}
        />
      ))}
      <Grid
        levels={mountedLevels}
        mountedRange={mountedRange}
        style={{marginLeft: startIndex * COLUMN_WIDTH}}
      />
      {exposureRange && !levels[levelIndex].locked && (
        <HoldHandle
          levelId={levelId}
          range={exposureRange}
          left={levelLeft}
          firstMountedFrame={mountedRange.from}
        />
      )}
    </Animated.ScrollView>
  );
}

export default memo(Columns);
