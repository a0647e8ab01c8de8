import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import type { TableTarget } from '@/core/editor/table/tableRows';
import { TableSheet } from './TableSheet';

export function TableButton({ target }: { target: TableTarget }): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ActionButton label="Edit as a table" icon="table-edit" onPress={() => setIsOpen(true)} />
      {isOpen && <TableSheet initialTarget={target} onClose={() => setIsOpen(false)} />}
    </>
  );
}
