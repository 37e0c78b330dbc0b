import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet, TextInput, View } from 'react-native';

import { DENSE_MAX_FONT_SCALE, IconButton, Text } from '../../components';
import { DRAFT_KEY } from '../../data/coachOutbox';
import { zMessageRequest } from '../../data/generated/schemas';
import { usePersistedState } from '../../data/persistedState';
import { useStyles, useTheme } from '../../theme';

const MAX_MESSAGE_LENGTH = zMessageRequest.shape.text.maxLength;
const MAX_LINE_COUNT = 5;
const ZERO_WIDTH_SPACE = '\u200B';

export function Composer({ onSend }) {
  const { t } = useTranslation('coach');
  const { colors, isDark } = useTheme();
  const styles = useStyles(createStyles);
  const [draft, setDraft] = usePersistedState(DRAFT_KEY, '');

  const text = draft.trim();

  const handleSend = () => {
    setDraft('');
    onSend(text);
  };

  return (
    <View style={styles.composer}>
      <View style={styles.box}>
        <View style={styles.field}>
          {/* A hidden copy sizes the input, also when the draft is cleared or restored by code. */}
          <NativeText
            aria-hidden
            numberOfLines={MAX_LINE_COUNT}
            style={[styles.text, styles.hidden]}
          >
            {(draft || t('composer.label')) + ZERO_WIDTH_SPACE}
          </NativeText>
          <TextInput
            multiline
            accessibilityLabel={t('composer.label')}
            placeholder={t('composer.label')}
            value={draft}
            onChangeText={setDraft}
            maxLength={MAX_MESSAGE_LENGTH}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            placeholderTextColor={colors.foregroundMuted}
            cursorColor={colors.brandForeground}
            style={[styles.text, StyleSheet.absoluteFill]}
          />
        </View>
        <IconButton
          variant="primary"
          icon={ArrowUp}
          accessibilityLabel={t('composer.send')}
          isDisabled={text === ''}
          onPress={handleSend}
        />
      </View>
      <Text
        variant="captionSmall"
        weight="medium"
        tone="muted"
        align="center"
        maxFontSizeMultiplier={DENSE_MAX_FONT_SCALE}
      >
        {t('composer.disclaimer')}
      </Text>
    </View>
  );
}

const createStyles = ({ colors, radii, spacing, typography }) => ({
  composer: { gap: spacing[6], marginBottom: -spacing[6] },
  box: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing[8],
    padding: spacing[4],
    paddingLeft: spacing[20],
    borderWidth: 1,
    borderColor: colors.borderInput,
    borderRadius: radii.sheet,
    backgroundColor: colors.backgroundRaised,
  },
  field: { flex: 1 },
  text: {
    ...typography.bodyLarge,
    paddingHorizontal: 0,
    paddingTop: spacing[10],
    paddingBottom: spacing[10],
    color: colors.foregroundDefault,
  },
  hidden: { opacity: 0 },
});
