import { useTranslation } from 'react-i18next';

import { ActionButton } from '../buttons/ActionButton';
import { StatusBanner } from '../feedback/StatusBanner';
import { Text } from '../text/Text';
import { Sheet } from './Sheet';

/** Stays open after `onConfirm`, so that it can show `isLoading` and then `errorMessage`. */
export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  isDestructive,
  isLoading,
  errorMessage,
  children,
  ...sheetProps
}) {
  const { t } = useTranslation();

  return (
    <Sheet
      tone={isDestructive ? 'error' : 'brand'}
      isDismissible={!isLoading}
      onClose={onClose}
      footer={
        <>
          <ActionButton
            variant={isDestructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            isLoading={isLoading}
            onPress={() => onConfirm()}
          />
          <ActionButton
            variant="textMuted"
            label={cancelLabel ?? t('actions.cancel')}
            isDisabled={isLoading}
            onPress={() => onClose()}
          />
        </>
      }
      {...sheetProps}
    >
      <Text variant="bodyLarge" tone="muted">
        {message}
      </Text>
      {children}
      {Boolean(errorMessage) && <StatusBanner tone="error" title={errorMessage} />}
    </Sheet>
  );
}
