import { useState } from 'react';

/** Returns the size of the view that receives `onLayout`. Both dimensions start at 0. */
export function useMeasuredSize() {
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  const onLayout = ({ nativeEvent: { layout } }) => {
    // A view in a hidden screen reports a zero width. Its last size still applies on return.
    if (layout.width > 0) {
      setWidth(layout.width);
      setHeight(layout.height);
    }
  };

  return { width, height, onLayout };
}
