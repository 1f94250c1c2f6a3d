import {createRef} from 'react';
import {createStore} from 'zustand';

// Mounting a whole page in one display frame would make playback skip frames.
const PAGING_ITEMS_PER_FRAME = 6;

// Tracks one ScrollView of equally sized items. `store` holds the index range to
// mount, rounded outwards to batchSize so that most scroll events render nothing.
export default function createScrollAxis({
  axis,
  itemSize,
  overscan,
  batchSize,
}) {
  const ref = createRef();
  const store = createStore(() => ({startIndex: 0, endIndex: 0, size: 0}));
  let offset = 0;
  let isPaging = false;

  const getSize = () => store.getState().size;

  // Returns the largest endIndex that may be mounted in this display frame.
  function getEndIndexLimit(startIndex) {
    if (!isPaging) return Infinity;
    const mounted = store.getState();
    const firstUnmountedIndex =
      startIndex < mounted.startIndex
        ? startIndex
        : Math.max(startIndex, mounted.endIndex);
    return firstUnmountedIndex + PAGING_ITEMS_PER_FRAME;
  }

  function updateRange(size) {
    const start = Math.max(offset / itemSize - overscan, 0);
    const end = (offset + size) / itemSize + overscan;
    const startIndex = Math.floor(start / batchSize) * batchSize;
    const targetEndIndex = Math.ceil(end / batchSize) * batchSize;
    const endIndex = Math.min(targetEndIndex, getEndIndexLimit(startIndex));
    isPaging = endIndex < targetEndIndex;
    if (isPaging) requestAnimationFrame(() => updateRange(getSize()));
    store.setState({startIndex, endIndex, size});
  }

  const scrollTo = (nextOffset) =>
    ref.current.scrollTo({[axis]: Math.max(nextOffset, 0), animated: false});

  // Relative to the start of the viewport.
  const getItemPosition = (index) => index * itemSize - offset;

  return {
    ref,
    store,
    getSize,
    getItemPosition,
    scrollTo,
    getOffset: () => offset,

    onLayout: ({nativeEvent: {layout}}) =>
      updateRange(axis === 'x' ? layout.width : layout.height),

    onScroll({nativeEvent: {contentOffset}}) {
      // Rounded, because native offsets snap to device pixels.
      offset = Math.round(contentOffset[axis]);
      updateRange(getSize());
    },

    // If the item is not fully visible, scrolls until it is `padding` inside.
    scrollIntoView(index, padding = 0) {
      if (getSize() === 0) return;
      const start = getItemPosition(index);
      const overflow = start + itemSize - getSize();
      if (start < 0) scrollTo(offset + start - padding);
      else if (overflow > 0) scrollTo(offset + overflow + padding);
    },

    // Moves the item to the start of the viewport if it is not fully visible.
    // The new page mounts over several display frames.
    pageToItem(index) {
      const start = getItemPosition(index);
      if (start >= 0 && start + itemSize <= getSize()) return;
      isPaging = true;
      scrollTo(offset + start);
    },
  };
}
