import {useRef, useState} from 'react';

// For a control that opens a popover: `anchor` is its place in the window while that is open.
export default function useAnchor() {
  const ref = useRef(null);
  const [anchor, setAnchor] = useState(null);
  return {
    ref,
    anchor,
    open: () =>
      ref.current.measureInWindow((x, y, width, height) =>
        setAnchor({x, y, width, height}),
      ),
    close: () => setAnchor(null),
  };
}
