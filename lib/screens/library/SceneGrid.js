import {useState} from 'react';
import {FlatList, useWindowDimensions} from 'react-native';

import {usePagePadding} from '../../controls';
import SceneCard from './SceneCard';

const GAP = 20;
const NARROWEST_CARD = 280;

const styles = {gaps: {gap: GAP}};

export default function SceneGrid({projects, menuItemsFor, onOpen}) {
  const padding = usePagePadding();
  const {width: windowWidth} = useWindowDimensions();
  // A desktop's scroll bar takes some of the window.
  const [contentWidth, setContentWidth] = useState(windowWidth);
  const margins = padding.paddingLeft + padding.paddingRight - GAP;
  const columns = Math.max(
    Math.floor((windowWidth - margins) / (NARROWEST_CARD + GAP)),
    1,
  );
  const cardWidth =
    (Math.min(contentWidth, windowWidth) - margins) / columns - GAP;
  return (
    <FlatList
      key={columns}
      data={projects}
      numColumns={columns}
      initialNumToRender={4}
      maxToRenderPerBatch={1}
      windowSize={5}
      onContentSizeChange={(width) => setContentWidth(width)}
      contentContainerStyle={[padding, styles.gaps]}
      columnWrapperStyle={columns > 1 ? styles.gaps : undefined}
      renderItem={({item}) => (
        <SceneCard
          project={item}
          width={cardWidth}
          menuItems={menuItemsFor(item)}
          onOpen={() => onOpen(item)}
        />
      )}
    />
  );
}
