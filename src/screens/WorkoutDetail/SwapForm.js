import { groupBy } from 'lodash-es';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ListGroup, ListRow, QueryContent, Text } from '../../components';
import { WorkoutThumbnail } from '../../components/plan/calendar/WorkoutThumbnail';
import { formatTimeAndLoad } from '../../components/plan/formatTimeAndLoad';
import { useListAlternativesQuery } from '../../data/plan';
import { planEdits } from '../../data/planEdits';
import { useTheme } from '../../theme';

function AlternativeOption({ alternative, workoutId, proposal }) {
  const { colors } = useTheme();

  const edit = planEdits.swapWorkout(workoutId, alternative.structureKey);

  return (
    <ListRow
      title={alternative.name}
      subtitle={formatTimeAndLoad(alternative)}
      accessibilityHint={alternative.purpose}
      trailing={
        proposal.isProposing(edit) ? (
          <ActivityIndicator color={colors.brandForeground} />
        ) : (
          <WorkoutThumbnail type={alternative.type} steps={alternative.profile} />
        )
      }
      hasChevron={false}
      onPress={() => proposal.proposeEdit(edit)}
    />
  );
}

export function SwapForm({ workout, proposal }) {
  const { t } = useTranslation('plan');
  const query = useListAlternativesQuery(workout.id);

  const renderGroup = ([type, alternatives]) => (
    <ListGroup key={type} title={t(`common:workoutTypes.${type}`)}>
      {alternatives.map(alternative => (
        <AlternativeOption
          key={alternative.structureKey}
          alternative={alternative}
          workoutId={workout.id}
          proposal={proposal}
        />
      ))}
    </ListGroup>
  );

  return (
    <QueryContent query={query} errorTitle={t('edit.swap.errorTitle')}>
      {({ items }) =>
        items.length > 0 ? (
          Object.entries(groupBy(items, 'type')).map(renderGroup)
        ) : (
          <Text tone="muted">{t('edit.swap.empty')}</Text>
        )
      }
    </QueryContent>
  );
}
