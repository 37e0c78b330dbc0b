import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  DENSE_MAX_FONT_SCALE,
  Icon,
  IconButton,
  TabHeader,
  Text,
  Touchable,
} from '../../components';
import { AddToPlanMenu } from '../../components/plan/calendar/AddToPlanMenu';
import { PriorityMark } from '../../components/plan/PriorityMark';
import { useToday } from '../../data/useToday';
import { formatDate } from '../../format';
import { useStyles } from '../../theme';
import { formatCountdown } from './formatCountdown';
import { PlanMenu } from './PlanMenu';

function GoalLink({ event }) {
  const { t } = useTranslation('plan');
  const navigation = useNavigation();
  const styles = useStyles(createStyles);

  const editorParams = event ? { eventId: event.id } : { priority: 'A' };

  return (
    <Touchable onPress={() => navigation.navigate('EventEditor', editorParams)} style={styles.goal}>
      {event ? (
        <PriorityMark priority={event.priority} />
      ) : (
        <Icon icon={TrendingUp} size={16} strokeWidth={2.5} />
      )}
      <Text
        variant="caption"
        weight="bold"
        numberOfLines={1}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        style={styles.goalName}
      >
        {event ? event.name : t('generalFitness.name')}
      </Text>
      <Text
        variant="caption"
        tone={event ? 'muted' : 'brand'}
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
        style={styles.goalDetail}
      >
        {event ? formatDate(event.date) : t('generalFitness.setTarget')}
      </Text>
    </Touchable>
  );
}

/** `plan` is absent while the plan loads and for a rider without one. */
export function PlanHeader({ plan }) {
  const { t } = useTranslation('plan');
  const today = useToday();
  const styles = useStyles(createStyles);
  const [openMenu, setOpenMenu] = useState(null);

  const titleWithoutGoal = plan ? t('generalFitness.title') : t('title');

  const closeMenu = () => setOpenMenu(null);

  return (
    <View>
      <TabHeader
        title={plan?.goalEvent ? formatCountdown(plan.goalEvent.date, today) : titleWithoutGoal}
        actions={
          <>
            <IconButton
              icon={Plus}
              accessibilityLabel={t('add.title')}
              onPress={() => setOpenMenu('add')}
            />
            <IconButton
              icon={Ellipsis}
              accessibilityLabel={t('menu.title')}
              onPress={() => setOpenMenu('manage')}
            />
          </>
        }
        style={styles.titleRow}
      />
      {plan && <GoalLink event={plan.goalEvent} />}
      <AddToPlanMenu isOpen={openMenu === 'add'} onClose={closeMenu} />
      <PlanMenu isOpen={openMenu === 'manage'} onClose={closeMenu} />
    </View>
  );
}

const createStyles = ({ sizes, spacing }) => ({
  // The goal's touch target overlaps this row, whose buttons take precedence.
  titleRow: { zIndex: 1 },
  goal: {
    minHeight: sizes.minTouchTarget,
    maxWidth: '100%',
    marginVertical: -spacing[12],
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing[6],
  },
  goalName: { flexShrink: 1 },
  goalDetail: { flexShrink: 0 },
});
