import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { Chip, SkeletonGroup, Text } from '../../components';
import { useListSuggestionsQuery } from '../../data/coach';
import { useIsOnline } from '../../data/connectivity';
import { useIsNextItem } from '../../data/outbox';
import { useToday } from '../../data/useToday';
import { toIsoDate } from '../../format';
import { useStyles } from '../../theme';
import { CoachLabel } from './CoachLabel';
import { LanguageModelOffer } from './LanguageModelOffer';

function ReplyIndicator() {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);

  return (
    <View style={styles.indicator}>
      <CoachLabel />
      <SkeletonGroup>
        <Text variant="bodyLarge" tone="muted">
          {t('thread.thinking')}
        </Text>
      </SkeletonGroup>
    </View>
  );
}

/** Only the server recognises a warning symptom, so a delayed message comes with a caution. */
function PendingReply({ item }) {
  const { t } = useTranslation('coach');
  const isOnline = useIsOnline();
  const isNext = useIsNextItem(item);

  if (isOnline && isNext && !item.error) {
    return <ReplyIndicator />;
  }
  return (
    <Text variant="caption" tone="muted">
      {t('thread.delayed')}
    </Text>
  );
}

function Suggestions({ onSend }) {
  const styles = useStyles(createStyles);
  const { data: suggestions } = useListSuggestionsQuery();

  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.suggestions}
      contentContainerStyle={styles.suggestionsContent}
    >
      {suggestions?.items.map(text => (
        <Chip key={text} label={text} onPress={() => onSend(text)} />
      ))}
    </ScrollView>
  );
}

/** Follows the newest message: the pending reply, the Coach's options, or suggestions when idle. */
export function ThreadFooter({ newestMessage, unsentItems, onSend }) {
  const styles = useStyles(createStyles);
  const today = useToday();

  const queuedItem = unsentItems.find(item => item.status === 'queued');

  if (queuedItem) {
    return <PendingReply item={queuedItem} />;
  }
  if (newestMessage?.options.length > 0) {
    return (
      <View style={styles.options}>
        {newestMessage.options.map(text => (
          <Chip key={text} label={text} onPress={() => onSend(text)} style={styles.option} />
        ))}
      </View>
    );
  }
  const isIdle =
    newestMessage?.initiatedBy !== 'user' || toIsoDate(newestMessage.createdAt) < today;
  return (
    <View style={styles.idle}>
      <LanguageModelOffer />
      {isIdle && <Suggestions onSend={onSend} />}
    </View>
  );
}

const createStyles = ({ colors, radii, spacing }) => ({
  indicator: { gap: spacing[6] },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing[8] },
  option: {
    maxWidth: '100%',
    borderWidth: 1,
    borderColor: colors.brandForeground,
    borderRadius: radii.hero,
    backgroundColor: colors.backgroundBase,
  },
  idle: { gap: spacing[16] },
  suggestions: { flexGrow: 0, marginHorizontal: -spacing.screenInset },
  suggestionsContent: {
    gap: spacing[8],
    paddingHorizontal: spacing.screenInset,
  },
});
