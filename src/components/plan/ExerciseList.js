import { useWindowDimensions, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, ListGroup, ListRow, Text } from '..';
import { useStyles } from '../../theme';

const MAX_REPETITIONS_WIDTH = 88;

export function ExerciseList({ title, exercises }) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <ListGroup title={title}>
      {exercises.map(({ name, cue, repetitions }, index) => (
        <ListRow
          key={name}
          accessible
          leading={
            <View style={styles.number}>
              <Text
                variant="caption"
                weight="extraBold"
                tone="brand"
                maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
              >
                {index + 1}
              </Text>
            </View>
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

const createStyles = ({ colors, radii, spacing }) => ({
  number: {
    minWidth: spacing[24],
    minHeight: spacing[24],
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.brandBackground,
  },
});
