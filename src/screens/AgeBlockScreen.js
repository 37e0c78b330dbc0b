import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { ActionButton, Glow, Screen, ScreenPlaceholder, Wordmark } from '../components';
import { GapIllustration } from '../components/feedback/illustrations';
import { ageBlockChanged } from '../data/session/sessionState';

export function AgeBlockScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();

  return (
    <Screen background={<Glow preset="onboarding" />} header={<Wordmark />}>
      <ScreenPlaceholder
        illustration={<GapIllustration icon={ShieldAlert} tone="warning" />}
        title={t('ageBlock.title')}
        message={t('ageBlock.message')}
      >
        <ActionButton
          variant="secondary"
          label={t('ageBlock.back')}
          onPress={() => dispatch(ageBlockChanged(false))}
        />
      </ScreenPlaceholder>
    </Screen>
  );
}
