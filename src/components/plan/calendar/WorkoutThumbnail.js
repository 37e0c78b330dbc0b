import Dumbbell from 'lucide-react-native/icons/dumbbell';
import { View } from 'react-native';

import { IconTile, IntervalChart, useIsNarrowScreen } from '../..';

const CHART_WIDTH = 76;
const NARROW_CHART_WIDTH = 52;

export function WorkoutThumbnail({ type, steps, isMuted }) {
  const width = useIsNarrowScreen() ? NARROW_CHART_WIDTH : CHART_WIDTH;

  return (
    <View aria-hidden>
      {type === 'strength' ? (
        <IconTile icon={Dumbbell} tone={isMuted ? 'muted' : 'brand'} />
      ) : (
        <IntervalChart steps={steps} size="row" width={width} isMuted={isMuted} />
      )}
    </View>
  );
}
