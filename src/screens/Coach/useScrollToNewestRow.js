import { useEffect, useRef } from 'react';

import { useReducedMotion } from '../../theme';

const MEASUREMENT_DELAY_MS = 150;

/**
 * Returns the ref for an inverted list, and shows the start of each new row. Without it, a reply
 * that is taller than the list would open on its last line.
 */
export function useScrollToNewestRow(newestRowId) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);

  useEffect(() => {
    const timer = setTimeout(
      () =>
        listRef.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: !isMotionReduced }),
      MEASUREMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isMotionReduced, newestRowId]);

  return listRef;
}
