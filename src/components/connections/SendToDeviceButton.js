import Watch from 'lucide-react-native/icons/watch';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '..';

export function SendToDeviceButton({ onPress }) {
  const { t } = useTranslation('connections');

  return (
    <ActionButton variant="secondary" icon={Watch} label={t('send.title')} onPress={onPress} />
  );
}
