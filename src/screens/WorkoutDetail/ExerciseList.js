import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { ListGroup, ListRow, Text } from '../../components';
import { useStyles } from '../../theme';

const MAX_REPETITIONS_WIDTH = 88;

export function ExerciseList({ exercises }) {
  const { t } = useTranslation('plan');
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();

  return (
    <ListGroup title={t('workout.eachRound')}>
      {exercises.map(({ name, cue, repetitions }, index) => (
        <ListRow
          key={name}
          accessible
          leading={
            <View style={styles.number}>
              <Text variant="caption" weight="extraBold" tone="brand">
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
