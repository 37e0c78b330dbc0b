import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { difference, sumBy } from 'lodash-es';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import Flame from 'lucide-react-native/icons/flame';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, SwitchRow } from '../../components';
import { useRiderSettings } from '../../components/account/useRiderSettings';
import { zTargetMode } from '../../data/generated/schemas';
import { formatDuration } from '../../format';
import { ChoiceRow } from './ChoiceRow';

const HARD_DAY_COUNTS = [2, 3];

export function PlanSettingsGroup() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const [rider, saveSettings] = useRiderSettings({ successMessage: t('you.planSettingSaved') });

  const weeklyS = sumBy(rider.availability, 'maxMinutes') * secondsInMinute;

  return (
    <ListGroup title={t('you.planSettings')}>
      <ListRow
        icon={CalendarClock}
        title={t('you.availability')}
        value={
          weeklyS > 0
            ? t('you.weeklyDuration', { duration: formatDuration(weeklyS) })
            : t('you.notSet')
        }
        onPress={() => navigation.navigate('Availability')}
      />
      <ChoiceRow
        icon={Target}
        overline={t('you.planSettings')}
        translationKey="targetMode"
        values={zTargetMode.options}
        disabledValues={difference(zTargetMode.options, rider.targetModes)}
        value={rider.targetMode}
        onChange={preferredTargetMode => saveSettings({ preferredTargetMode })}
      />
      <ChoiceRow
        icon={Flame}
        overline={t('you.planSettings')}
        translationKey="hardDays"
        values={HARD_DAY_COUNTS}
        value={rider.maxHardDays}
        onChange={maxHardDays => saveSettings({ maxHardDays })}
      />
      <SwitchRow
        icon={Dumbbell}
        title={t('you.strength')}
        subtitle={t('you.strengthDescription')}
        value={rider.strengthEnabled}
        onChange={strengthEnabled => saveSettings({ strengthEnabled })}
      />
    </ListGroup>
  );
}
