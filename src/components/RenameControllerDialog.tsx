import type { ReactElement } from 'react';

import { nameSchema } from '@/core/common/fieldSchemas';
import { useAppStore } from '@/hooks/useAppContext';
import { PromptDialog } from '@/components/fields/PromptDialog';

interface RenameControllerDialogProps {
  controllerId: string;
  name: string;
  onClose: () => void;
}

export function RenameControllerDialog({
  controllerId,
  name,
  onClose,
}: RenameControllerDialogProps): ReactElement {
  const renameController = useAppStore('library', (state) => state.renameController);
  return (
    <PromptDialog
      isVisible
      title="Rename controller"
      label="Name"
      initialValue={name}
      schema={nameSchema}
      confirmLabel="Rename"
      onCancel={onClose}
      onSubmit={(newName) => {
        onClose();
        void renameController(controllerId, newName);
      }}
    />
  );
}
