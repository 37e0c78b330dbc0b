import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useTextWidth } from './breakpoints';

test.each([
  [1.5, 260],
  [2, 195],
  [3.57, 195],
])(
  'at font scale %p, a window of 390 points is %p text points wide',
  async (fontScale, expected) => {
    Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale } });

    const { result } = await renderHook(useTextWidth);

    expect(result.current).toBe(expected);
  },
);
