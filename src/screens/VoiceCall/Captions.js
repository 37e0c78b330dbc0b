import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import { Text, useIsNarrowScreen } from '../../components';
import { useStyles } from '../../theme';

const MAX_LARGE_CAPTION_LENGTH = 100;

/** `children` scroll with the captions, which take precedence on a small phone. */
export function Captions({ riderText, coachText, children }) {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const isNarrowScreen = useIsNarrowScreen();

  const isLarge = !isNarrowScreen && coachText.length <= MAX_LARGE_CAPTION_LENGTH;

  return (
    // The key resets the scroll position for each reply.
    <ScrollView key={coachText} style={styles.captions} contentContainerStyle={styles.content}>
      {riderText !== '' && (
        <Text tone="muted" align="center">
          {t('call.riderCaption', { text: riderText })}
        </Text>
      )}
      <Text variant={isLarge ? 'title2' : 'bodyLarge'} weight="semiBold" align="center">
        {coachText}
      </Text>
      {children}
    </ScrollView>
  );
}

const createStyles = ({ spacing }) => ({
  captions: { flex: 1 },
  content: { flexGrow: 1, gap: spacing[8], paddingBottom: spacing[12] },
});
