import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';

import {
  ListGroup,
  ListRow,
  Logo,
  Screen,
  StackHeader,
  StatusBanner,
  SwitchRow,
} from '../components';
import { ReminderSettings } from '../components/account/ReminderSettings';
import { useNoticePreference } from '../data/preferences';
import { useRider } from '../data/rider';
import { formatDate } from '../format';
import { useReminders } from './Notifications/useReminders';

export function NotificationsScreen() {
  const { t } = useTranslation('account');
  const { externalPlan } = useRider();
  const nextReminder = useReminders()?.[0];
  const [areNoticesEnabled, setAreNoticesEnabled] = useNoticePreference();

  return (
    <Screen header={<StackHeader title={t('notifications.title')} />}>
      {externalPlan && (
        <StatusBanner
          title={t('notifications.pausedTitle')}
          message={t('notifications.pausedMessage')}
        />
      )}
      <ReminderSettings />
      {nextReminder && (
        <ListGroup
          title={t('notifications.next', {
            time: formatDate(new Date(nextReminder.timestamp), 'dateTime'),
          })}
        >
          <ListRow
            leading={<Logo size={20} />}
            title={nextReminder.title}
            subtitle={nextReminder.body}
          />
        </ListGroup>
      )}
      <ListGroup footnote={t('notifications.noticesFootnote')}>
        <SwitchRow
          icon={MessageCircle}
          title={t('notifications.notices')}
          subtitle={t('notifications.noticesDescription')}
          value={areNoticesEnabled}
          onChange={setAreNoticesEnabled}
        />
      </ListGroup>
    </Screen>
  );
}
