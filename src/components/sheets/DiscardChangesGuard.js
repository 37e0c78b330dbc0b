import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';

/** Asks for confirmation before its screen is removed while `isDirty`. */
export function DiscardChangesGuard({ isDirty }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  usePreventRemove(isDirty, ({ data }) => setBlockedAction(data.action));

  const handleDiscard = () => {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  };

  return (
    <DiscardChangesSheet
      isOpen={blockedAction !== null}
      onDiscard={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
}
