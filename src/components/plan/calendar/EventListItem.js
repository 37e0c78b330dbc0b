import { useNavigation } from '@react-navigation/native';
import Clock from 'lucide-react-native/icons/clock';

import { IconTile, StatusLabel } from '../..';
import { formatTimeAndLoad } from '../formatTimeAndLoad';
import { EVENT_ICONS } from '../planIcons';
import { PriorityMark } from '../PriorityMark';
import { CalendarCard } from './CalendarCard';

export function EventListItem({ event, details = formatTimeAndLoad(event) }) {
  const navigation = useNavigation();

  return (
    <CalendarCard
      title={event.name}
      details={details}
      status={
        <>
          {event.startTime && <StatusLabel icon={Clock} label={event.startTime} />}
          {event.kind !== 'club' && <PriorityMark priority={event.priority} />}
        </>
      }
      trailing={<IconTile icon={EVENT_ICONS[event.kind]} />}
      onPress={() => navigation.navigate('EventEditor', { eventId: event.id })}
    />
  );
}
