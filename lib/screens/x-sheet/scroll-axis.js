import {createRef} from 'react';
import {createStore} from 'zustand';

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

  const getSize = () => store.getState().size;

  function updateRange(size) {
    const start = Math.max(offset / itemSize - overscan, 0);
    const end = (offset + size) / itemSize + overscan;
    store.setState({
      startIndex: Math.floor(start / batchSize) * batchSize,
      endIndex: Math.ceil(end / batchSize) * batchSize,
      size,
    });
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
      offset = contentOffset[axis];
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
    pageToItem(index) {
      const start = getItemPosition(index);
      if (start < 0 || start + itemSize > getSize()) scrollTo(offset + start);
    },
  };
}
