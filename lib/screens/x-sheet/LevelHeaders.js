import {useMemo, useRef} from 'react';
import {Animated, Platform, View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';

import {colors} from '../../controls/theme';
import {clamp} from '../../ink/measure';
import {useEditorState} from '../session';
import {COLUMN_WIDTH} from './layout';
import LevelHeader from './LevelHeader';
import {useGesturesEnabled, useScrollAxis, useSheet} from './sheet-context';

const MIN_INDICATOR_WIDTH = 16;
const PAN_THRESHOLD = [-8, 8];

const styles = {
  // A browser scrolls an overflow: hidden element to show its focused child.
  viewport: {overflow: Platform.select({web: 'clip', default: 'hidden'})},
  headers: {position: 'absolute', flexDirection: 'row'},
  indicator: {height: 3, borderRadius: 2, backgroundColor: colors.edge},
};

const createScrollTransform = (scrollX, factor) => ({
  transform: [{translateX: Animated.multiply(scrollX, factor)}],
});

function ScrollIndicator({viewportWidth, contentWidth}) {
  const {scrollX} = useSheet();
  const width = Math.max(
    viewportWidth ** 2 / contentWidth,
    MIN_INDICATOR_WIDTH,
  );
  const factor = (viewportWidth - width) / (contentWidth - viewportWidth);
  const transform = useMemo(
    () => createScrollTransform(scrollX, factor),
    [scrollX, factor],
  );
  return <Animated.View style={[styles.indicator, {width}, transform]} />;
}

// The mounted levels' headers. They follow the horizontal scroll offset, and
// dragging them changes it, which is how a mouse scrolls sideways.
export default function LevelHeaders({levels}) {
  const {columns, scrollX, startDrag, endDrag} = useSheet();
  const {startIndex, endIndex, size} = useScrollAxis(columns);
  const activeLevelId = useEditorState(({cell}) => cell.levelId);
  const transform = useMemo(
    () => createScrollTransform(scrollX, -1),
    [scrollX],
  );
  const contentWidth = levels.length * COLUMN_WIDTH;
  const startContentX = useRef(0);

  const gesture = usePanGesture({
    enabled: useGesturesEnabled(),
    activeOffsetX: PAN_THRESHOLD,
    onBegin({x}) {
      startContentX.current = columns.getOffset() + x;
    },
    onActivate: startDrag,
    // Clamping x keeps the header under the pointer mounted.
    onUpdate: ({x}) =>
      columns.scrollTo(startContentX.current - clamp(x, 0, size)),
    onDeactivate: endDrag,
  });

  return (
    <GestureDetector gesture={gesture}>
      <View style={[styles.viewport, {width: Math.min(contentWidth, size)}]}>
        <Animated.View
          style={[
            styles.headers,
            {left: startIndex * COLUMN_WIDTH},
            transform,
          ]}>
          {levels.slice(startIndex, endIndex).map((level) => (
            <LevelHeader
              key={level.id}
              level={level}
              isActive={level.id === activeLevelId}
            />
          ))}
        </Animated.View>
        {contentWidth > size && (
          <ScrollIndicator viewportWidth={size} contentWidth={contentWidth} />
        )}
      </View>
    </GestureDetector>
  );
}
