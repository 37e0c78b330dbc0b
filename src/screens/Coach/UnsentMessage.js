import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import Pencil from 'lucide-react-native/icons/pencil';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { Chip, StatusLabel, Text } from '../../components';
import { moveToDraft } from '../../data/coachOutbox';
import { useIsOnline } from '../../data/connectivity';
import { useOutbox } from '../../data/outbox';
import { useStyles } from '../../theme';
import { RiderBubble } from './RiderBubble';

export function UnsentMessage({ item }) {
  const { t } = useTranslation('coach');
  const dispatch = useDispatch();
  const styles = useStyles(createStyles);
  const isOnline = useIsOnline();
  const { retryItem } = useOutbox();

  const isWaiting = item.status === 'queued' && (!isOnline || item.error !== null);

  return (
    <View style={styles.message}>
      <RiderBubble text={item.meta.text} />
      {isWaiting && <StatusLabel icon={Clock} tone="warning" label={t('thread.waiting')} />}
      {item.status === 'rejected' && (
        <>
          <StatusLabel icon={CircleAlert} tone="error" label={t('thread.notSent')} />
          <Text variant="caption" tone="muted" align="right">
            {item.error.message}
          </Text>
          <View style={styles.actions}>
            <Chip
              icon={Pencil}
              label={t('common:actions.edit')}
              onPress={() => dispatch(moveToDraft(item))}
            />
            <Chip
              icon={RotateCw}
              label={t('common:actions.retry')}
              onPress={() => retryItem(item.id)}
            />
          </View>
        </>
      )}
    </View>
  );
}

const createStyles = ({ spacing }) => ({
  message: { alignItems: 'flex-end', gap: spacing[6] },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
});
