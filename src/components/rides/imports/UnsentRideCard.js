import { useNavigation } from '@react-navigation/native';

import { useOutbox } from '../../../data/outbox';
import { Text } from '../..';
import { ImportCard } from './ImportCard';
import { useUploadState } from './useUploadState';

/** A file or ride in the outbox. A ride is the only copy, so it is removed from its own screen. */
export function UnsentRideCard({ item }) {
  const navigation = useNavigation();
  const { discardItem } = useOutbox();
  const { icon, tone, message } = useUploadState(item);

  const actions =
    item.kind === 'ride'
      ? { onPress: () => navigation.navigate('RideDetail', { outboxId: item.id }) }
      : { onRemove: () => discardItem(item.id) };

  return (
    <ImportCard icon={icon} tone={tone} title={item.title} {...actions}>
      <Text variant="caption" tone={tone} aria-live="polite">
        {message}
      </Text>
    </ImportCard>
  );
}
