import createScrollAxis from '../../lib/screens/x-sheet/scroll-axis';

jest.useFakeTimers();

// A viewport of 20 items whose ScrollView reports each scroll synchronously.
function createTestAxis() {
  const axis = createScrollAxis({
    axis: 'y',
    itemSize: 10,
    overscan: 2,
    batchSize: 1,
  });
  axis.ref.current = {
    scrollTo: (contentOffset) => axis.onScroll({nativeEvent: {contentOffset}}),
  };
  axis.onLayout({nativeEvent: {layout: {height: 200}}});
  return axis;
}

test.each([
  ['does not scroll to a visible item', 19, 0],
  ['scrolls a later item to the padding', 20, 15],
])('scrollIntoView %s', (_, index, expectedOffset) => {
  const axis = createTestAxis();
  axis.scrollIntoView(index, 5);
  expect(axis.getOffset()).toBe(expectedOffset);
});

test('a scroll mounts the whole viewport at once', () => {
  const axis = createTestAxis();
  axis.scrollTo(1000);
  expect(axis.store.getState()).toMatchObject({startIndex: 98, endIndex: 122});
});

test('pageToItem mounts the page over several display frames', () => {
  const axis = createTestAxis();
  axis.pageToItem(100);
  expect(axis.store.getState()).toMatchObject({startIndex: 98, endIndex: 104});
  jest.runAllTimers();
  expect(axis.store.getState()).toMatchObject({startIndex: 98, endIndex: 122});
});
