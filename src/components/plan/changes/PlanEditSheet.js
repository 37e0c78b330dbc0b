import { Sheet, StatusBanner } from '../..';
import { PlanChangeSheet } from './PlanChangeSheet';
import { useProposal } from './useProposal';

/**
 * A sheet whose content proposes an edit. `children` is a function of the result of useProposal.
 * The proposal opens above the sheet, so declining it returns to the same input.
 */
export function PlanEditSheet({ onClose, children, ...sheetProps }) {
  const proposal = useProposal({ onApplied: onClose });

  const handleClose = () => {
    proposal.clearError();
    onClose();
  };

  return (
    <>
      <Sheet
        onClose={handleClose}
        footer={proposal.error && <StatusBanner tone="error" title={proposal.error.message} />}
        {...sheetProps}
      >
        {sheetProps.isOpen && children(proposal)}
      </Sheet>
      <PlanChangeSheet {...proposal.sheetProps} />
    </>
  );
}
