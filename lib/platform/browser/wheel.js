const POINTS_PER_ZOOM = 100;
// A mouse wheel's notch is about a hundred points, where a trackpad's pinch sends a few.
const LARGEST_ZOOM_STEP = 25;

// The wheel pans; with Ctrl, which is also how a trackpad pinches, it zooms.
export default function listenToWheel(element, onWheel, signal) {
  function turn(event) {
    event.preventDefault();
    const {offsetX, offsetY, deltaX, deltaY} = event;
    const pivot = {x: offsetX, y: offsetY};
    if (event.ctrlKey || event.metaKey) {
      const step =
        Math.sign(deltaY) * Math.min(Math.abs(deltaY), LARGEST_ZOOM_STEP);
      onWheel({
        pivot,
        slide: {x: 0, y: 0},
        zoom: Math.exp(-step / POINTS_PER_ZOOM),
      });
    } else {
      onWheel({pivot, slide: {x: -deltaX, y: -deltaY}, zoom: 1});
    }
  }
  element.addEventListener('wheel', turn, {signal, passive: false});
}
