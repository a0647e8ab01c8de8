import type { ReactElement } from 'react';

import { IconButton } from './IconButton';

export interface MoveButtonsProps {
  /** Completes the buttons' labels, as in "event 2". */
  itemName: string;
  index: number;
  itemCount: number;
  onMove: (targetIndex: number) => void;
}

/** The up and down buttons of one item of an ordered list. */
export function MoveButtons({
  itemName,
  index,
  itemCount,
  onMove,
}: MoveButtonsProps): ReactElement {
  return (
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
  );
}
