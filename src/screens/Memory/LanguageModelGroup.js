import Sparkles from 'lucide-react-native/icons/sparkles';
import { useTranslation } from 'react-i18next';

import { ListGroup, SwitchRow } from '../../components';
import { useLanguageModelConsent } from '../../components/coach/useLanguageModelConsent';

/** Draws nothing unless the server has a language model. */
export function LanguageModelGroup() {
  const { t } = useTranslation('coach');
  const { isAvailable, isGranted, setConsent } = useLanguageModelConsent();

  if (!isAvailable) {
    return null;
  }
  return (
    <ListGroup title={t('languageModel.title')} footnote={t('languageModel.explanation')}>
      <SwitchRow
        icon={Sparkles}
        title={t('languageModel.switch')}
        value={isGranted}
        onChange={setConsent}
      />
    </ListGroup>
  );
}
