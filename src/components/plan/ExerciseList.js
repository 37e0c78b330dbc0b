import { useWindowDimensions } from 'react-native';

import { ListGroup, ListRow, NumberBadge, Text } from '..';
import { useTheme } from '../../theme';

const MAX_REPETITIONS_WIDTH = 88;

export function ExerciseList({ title, exercises }) {
  const { brand } = useTheme().tones;
  const { fontScale } = useWindowDimensions();

  return (
    <ListGroup title={title}>
      {exercises.map(({ name, cue, repetitions }, index) => (
        <ListRow
          key={name}
          accessible
          leading={
            <NumberBadge
              number={index + 1}
              color={brand.foreground}
              backgroundColor={brand.background}
            />
          }
          title={name}
          subtitle={cue}
          trailing={
            <Text
              variant="headline"
              align="right"
              style={{ maxWidth: MAX_REPETITIONS_WIDTH * fontScale }}
            >
              {repetitions}
            </Text>
          }
        />
      ))}
    </ListGroup>
  );
}
