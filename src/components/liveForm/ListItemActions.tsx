import type { ReactElement } from 'react';

import { IconButton } from '../common/IconButton';

interface ListItemActionsProps {
  /** Completes the buttons' labels, as in "event 2". */
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
  onDelete: () => void;
}

/** The reorder and delete buttons of one item of an ordered list. */
export function ListItemActions({
  itemName,
  index,
  itemCount,
  onMove,
  onDelete,
}: ListItemActionsProps): ReactElement {
  return (
    <>
      {itemCount > 1 && (
        <>
          <IconButton
            icon="arrow-up"
            label={`Move ${itemName} up`}
            variant="plain"
            isDisabled={index === 0}
            onPress={() => onMove(index - 1)}
          />
          <IconButton
            icon="arrow-down"
            label={`Move ${itemName} down`}
            variant="plain"
            isDisabled={index === itemCount - 1}
            onPress={() => onMove(index + 1)}
          />
        </>
      )}
      <IconButton
        icon="trash-can-outline"
        label={`Delete ${itemName}`}
        variant="plain"
        onPress={onDelete}
      />
    </>
  );
}
