import { memo } from 'react';
import { View } from 'react-native';

import { Text } from '../../components';
import { useToday } from '../../data/useToday';
import { formatRelativeDate, shiftDate, toIsoDate } from '../../format';
import { useStyles } from '../../theme';
import { CoachMessage } from './CoachMessage';
import { RiderBubble } from './RiderBubble';

function Timestamp({ createdAt }) {
  const today = useToday();

  const isRecent = toIsoDate(createdAt) >= shiftDate(today, -1);

  return (
    <Text variant="captionSmall" tone="muted" align="center">
      {formatRelativeDate(createdAt, today, isRecent ? 'time' : 'dateTime')}
    </Text>
  );
}

export const MessageRow = memo(function MessageRow({ message, hasTimestamp }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.row}>
      {hasTimestamp && <Timestamp createdAt={message.createdAt} />}
      {message.role === 'user' ? (
        <RiderBubble text={message.text} />
      ) : (
        <CoachMessage message={message} />
      )}
    </View>
  );
});

const createStyles = ({ spacing }) => ({
  row: { gap: spacing[10] },
});
