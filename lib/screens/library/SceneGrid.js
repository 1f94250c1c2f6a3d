import {useEffect, useRef, useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';

import {usePagePadding} from '../../controls';
import SceneCard, {getCardHeight} from './SceneCard';

const GAP = 20;
const MIN_CARD_WIDTH = 280;

const styles = {gaps: {gap: GAP}};

export default function SceneGrid({projects, getMenuItems, onOpen}) {
  const padding = usePagePadding();
  const {width: windowWidth, fontScale} = useWindowDimensions();
  // Less than windowWidth where the scroll bar takes up space.
  const [contentWidth, setContentWidth] = useState(windowWidth);
  const margins = padding.paddingLeft + padding.paddingRight - GAP;
  const columnCount = Math.max(
    Math.floor((windowWidth - margins) / (MIN_CARD_WIDTH + GAP)),
    1,
  );
  const cardWidth =
    (Math.min(contentWidth, windowWidth) - margins) / columnCount - GAP;
  const cardHeight = getCardHeight(cardWidth, fontScale);

  // Without this, a fling stops at the last row that has been measured.
  const getRowLayout = (_, index) => ({
    index,
    length: cardHeight,
    offset: padding.paddingTop + index * (cardHeight + GAP),
  });

  // An added or renamed scene sorts first, which may be out of view.
  const listRef = useRef(null);
  const firstProjectId = projects[0].id;
  useEffect(() => {
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }, [firstProjectId]);

  return (
    <FlatList
      ref={listRef}
      key={columnCount}
      data={projects}
      numColumns={columnCount}
      getItemLayout={getRowLayout}
      initialNumToRender={4}
      maxToRenderPerBatch={1}
      windowSize={5}
      onContentSizeChange={(width) => setContentWidth(width)}
      contentContainerStyle={[padding, styles.gaps]}
      columnWrapperStyle={columnCount > 1 ? styles.gaps : undefined}
      renderItem={({item}) => (
        <SceneCard
          project={item}
          width={cardWidth}
          height={cardHeight}
          getMenuItems={getMenuItems}
          onOpen={onOpen}
        />
      )}
    />
  );
}
