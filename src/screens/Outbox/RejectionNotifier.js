import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../components';
import { useOutboxItems } from '../../data/outbox';
import { itemRejected } from '../../data/outbox/outboxState';
import { useActionListener } from '../../data/useActionListener';
import { useServices } from '../../ServicesContext';

// The screen that queued an item shows a prompt rejection itself.
const MIN_QUEUED_MS = 30_000;

/** Tells the rider when the server rejects an item that has been waiting. */
export function RejectionNotifier() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { clock } = useServices();
  const showToast = useToast();
  const items = useOutboxItems();

  useActionListener(itemRejected, ({ id }) => {
    const item = items.find(candidate => candidate.id === id);
    if (item && clock.now() - item.createdAt > MIN_QUEUED_MS) {
      showToast({
        tone: 'error',
        message: t('outbox.rejectedToast', { kind: t(`outbox.kinds.${item.kind}`) }),
        action: { label: t('outbox.view'), onPress: () => navigation.navigate('Outbox') },
      });
    }
  });

  return null;
}
