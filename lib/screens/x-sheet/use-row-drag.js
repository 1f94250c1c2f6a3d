import {useEffect, useRef} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';

import {clamp} from '../../ink/measure';
import {getFrameAtY, ROW_HEIGHT} from './layout';
import {useGesturesEnabled, useSheet} from './sheet-context';

// Below the touch slop of the native ScrollViews (8 dp on Android, 10 pt on
// iOS), so the drag activates first and cancels the scroll.
const DRAG_ACTIVATION = {activeOffsetY: [-5, 5]};

const AUTO_SCROLL_ZONE = 24;
// Points per millisecond, for each point that the pointer is into the zone.
const AUTO_SCROLL_GAIN = 0.025;

function getAutoScrollVelocity({startY, pointerY}, viewportHeight) {
  // A drag that starts inside a zone scrolls only once it moves further out.
  const minY = Math.min(AUTO_SCROLL_ZONE, startY);
  const maxY = Math.max(viewportHeight - AUTO_SCROLL_ZONE, startY);
  return (pointerY - clamp(pointerY, minY, maxY)) * AUTO_SCROLL_GAIN;
}

// Returns a vertical pan gesture for a view at `top` in the scroll content.
// onChange and onCommit receive {startFrame, frame, frameOffset}: the rows first
// and now under the pointer, and the distance dragged rounded to rows.
export default function useRowDrag({
  top,
  activation = DRAG_ACTIVATION,
  canAutoScroll = true,
  onChange,
  onCommit,
  onCancel,
}) {
  const {rows, canAcceptInput, startDrag, endDrag} = useSheet();
  const enabled = useGesturesEnabled();
  // startY and pointerY are relative to the viewport.
  const drag = useRef({isActive: false}).current;

  function updatePosition() {
    const y = rows.getOffset() + clamp(drag.pointerY, 0, rows.getSize() - 1);
    const position = {
      startFrame: getFrameAtY(drag.startContentY),
      frame: getFrameAtY(y),
      frameOffset: Math.round((y - drag.startContentY) / ROW_HEIGHT),
    };
    const hasChanged =
      position.frame !== drag.position?.frame ||
      position.frameOffset !== drag.position.frameOffset;
    drag.position = position;
    if (hasChanged) onChange(position);
  }

  function autoScroll(time, previousTime = time) {
    const velocity = getAutoScrollVelocity(drag, rows.getSize());
    if (velocity !== 0) {
      rows.scrollTo(rows.getOffset() + velocity * (time - previousTime));
    }
    updatePosition();
    drag.frameRequest = requestAnimationFrame((next) => autoScroll(next, time));
  }

  useEffect(
    () => () => {
      cancelAnimationFrame(drag.frameRequest);
      if (drag.isActive) endDrag();
    },
    [drag, endDrag],
  );

  return usePanGesture({
    ...activation,
    enabled,
    maxPointers: 1,

    onBegin({y, absoluteY}) {
      drag.startContentY = top + y;
      drag.startY = drag.startContentY - rows.getOffset();
      drag.viewportTop = absoluteY - drag.startY;
      drag.position = null;
    },

    onActivate({absoluteY}) {
      drag.isActive = canAcceptInput();
      if (!drag.isActive) return;
      startDrag();
      drag.pointerY = absoluteY - drag.viewportTop;
      updatePosition();
      if (canAutoScroll) drag.frameRequest = requestAnimationFrame(autoScroll);
    },

    onUpdate({absoluteY}) {
      drag.pointerY = absoluteY - drag.viewportTop;
      if (drag.isActive) updatePosition();
    },

    onDeactivate({canceled}) {
      if (!drag.isActive) return;
      drag.isActive = false;
      cancelAnimationFrame(drag.frameRequest);
      if (canceled) onCancel?.();
      else onCommit(drag.position);
      endDrag();
    },
  });
}
