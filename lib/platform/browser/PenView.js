import {useEffect, useRef} from 'react';

import listenToPointers from './pointers';
import listenToWheel from './wheel';

const styles = {
  view: {
    position: 'absolute',
    inset: 0,
    touchAction: 'none',
    cursor: 'crosshair',
  },
};

export default function PenView({label, onPen, onWheel}) {
  const ref = useRef(null);

  useEffect(() => {
    const listening = new AbortController();
    listenToPointers(ref.current, onPen, listening.signal);
    if (onWheel) listenToWheel(ref.current, onWheel, listening.signal);
    return () => listening.abort();
  }, [onPen, onWheel]);

  return <div ref={ref} role="img" aria-label={label} style={styles.view} />;
}
