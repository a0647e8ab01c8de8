import type { ReactElement } from 'react';

import { ConfirmDialog, type ConfirmDialogProps } from './ConfirmDialog';

/** Asks before a form is closed with unsaved changes. */
export function DiscardDialog(
  props: Pick<ConfirmDialogProps, 'isVisible' | 'onConfirm' | 'onCancel'>
): ReactElement {
  return (
    <ConfirmDialog
      {...props}
      title="Discard your changes?"
      message="They have not been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
    />
  );
}
