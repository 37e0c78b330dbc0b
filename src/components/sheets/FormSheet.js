import { useState } from 'react';

import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Sheet } from './Sheet';

/** A Sheet that asks for confirmation before it closes while `isDirty`. */
export function FormSheet({ isOpen, isDirty, onClose, ...sheetProps }) {
  const [isConfirming, setIsConfirming] = useState(false);

  const handleDiscard = () => {
    setIsConfirming(false);
    onClose();
  };

  return (
    <>
      <Sheet
        isOpen={isOpen}
        onClose={onClose}
        onCloseRequest={isDirty ? () => setIsConfirming(true) : undefined}
        {...sheetProps}
      />
      <DiscardChangesSheet
        isOpen={isConfirming}
        onDiscard={handleDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
