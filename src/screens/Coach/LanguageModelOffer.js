import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ActionButton, ButtonRow, Text, TintedCard } from '../../components';
import { useLanguageModelConsent } from '../../components/coach/useLanguageModelConsent';
import { useStyles } from '../../theme';

/** Draws nothing unless the server has a language model and the rider has not answered yet. */
export function LanguageModelOffer() {
  const { t } = useTranslation('coach');
  const styles = useStyles(createStyles);
  const { isAvailable, isAnswered, isSaving, setConsent } = useLanguageModelConsent();

  if (!isAvailable || isAnswered) {
    return null;
  }
  return (
    <TintedCard icon={Sparkles} overline={t('languageModel.title')}>
      <Text variant="headline">{t('languageModel.offer')}</Text>
      <Text variant="caption" tone="muted">
        {t('languageModel.explanation')} {t('languageModel.changeLater')}
      </Text>
      <ButtonRow style={styles.actions}>
        <ActionButton
          variant="secondary"
          size="medium"
          label={t('languageModel.decline')}
          isDisabled={isSaving}
          onPress={() => setConsent(false)}
        />
        <ActionButton
          size="medium"
          label={t('languageModel.allow')}
          isDisabled={isSaving}
          onPress={() => setConsent(true)}
        />
      </ButtonRow>
    </TintedCard>
  );
}

const createStyles = ({ spacing }) => ({
  actions: { marginTop: spacing[6] },
});
