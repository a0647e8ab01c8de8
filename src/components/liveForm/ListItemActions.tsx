import type { ReactElement } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MoveButtons, type MoveButtonsProps } from '@/components/common/MoveButtons';

interface ListItemActionsProps extends MoveButtonsProps {
  onDelete: () => void;
}

/** The reorder and delete buttons of one item of an ordered list. */
export function ListItemActions({ onDelete, ...moveProps }: ListItemActionsProps): ReactElement {
  return (
    <>
      {moveProps.itemCount > 1 && <MoveButtons {...moveProps} />}
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${moveProps.itemName}`}
        variant="plain"
        isDestructive
        onPress={onDelete}
      />
    </>
  );
}
