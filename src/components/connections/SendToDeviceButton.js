import Watch from 'lucide-react-native/icons/watch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionButton } from '..';
import { SendToDeviceSheet } from './SendToDeviceSheet';

export function SendToDeviceButton({ workout, style }) {
  const { t } = useTranslation('connections');
  const [isOpen, setIsOpen] = useState(false);

  if (workout.type === 'strength') {
    return null;
  }
  return (
    <>
      <ActionButton
        variant="secondary"
        icon={Watch}
        label={t('send.title')}
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <SendToDeviceSheet workout={workout} isOpen={isOpen} onClose={() => setIsOpen(false)} />
    </>
  );
}
