import { memo, type ReactElement, useState } from 'react';

import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { describeModules } from '@/core/editor/moduleDescriptions';
import { getSelectionTarget } from '@/core/editor/table/tableRows';
import { useLayoutSize } from '@/hooks/window/useLayoutSize';
import { TableSheet } from '../../table/TableSheet';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { useSelectionActions } from '../../useSelectionActions';
import { RowDialog } from './RowDialog';

interface SelectionMenuProps {
  onMakeRow: () => void;
  onEditTable: () => void;
  onClose: () => void;
}

function SelectionMenu({ onMakeRow, onEditTable, onClose }: SelectionMenuProps): ReactElement {
  const selectedModules = useWorkspaceState((state) => state.selectedModules);
  const actions = useSelectionActions();
  return (
    <MenuSheet
      isVisible
      title={describeModules(selectedModules)}
      onClose={onClose}
      items={[
        selectedModules.length === 1 && {
          label: 'Make a row',
          description: 'Repeats it in a row or a grid, with ascending numbers',
          icon: 'view-column-outline',
          onSelect: onMakeRow,
        },
        {
          label: 'Edit as a table',
          description: 'Labels, colors and numbers, also from a spreadsheet',
          icon: 'table-edit',
          onSelect: onEditTable,
        },
        selectedModules.some((module) => module.kind === 'panel') && {
          label: 'Select with contents',
          description: 'To color or delete the panel with everything on it',
          icon: 'select-group',
          onSelect: actions.selectContents,
        },
        { label: 'Duplicate', icon: 'content-duplicate', onSelect: actions.duplicateSelection },
        { label: 'Copy', icon: 'content-copy', onSelect: actions.copySelection },
        { label: 'Cut', icon: 'content-cut', onSelect: actions.cutSelection },
        {
          label: 'Bring to front',
          icon: 'arrange-bring-to-front',
          onSelect: () => actions.restackSelection('front'),
        },
        {
          label: 'Send to back',
          icon: 'arrange-send-to-back',
          onSelect: () => actions.restackSelection('back'),
        },
      ]}
    />
  );
}

export const SelectionButtons = memo(function SelectionButtons(): ReactElement {
  const actions = useSelectionActions();
  const { getState } = useWorkspace();
  const isRegular = useLayoutSize().sizeClass === 'regular';
  const [openSheet, setOpenSheet] = useState<'menu' | 'row' | 'table'>();
  const closeSheet = (): void => setOpenSheet(undefined);
  return (
    <>
      {isRegular && (
        <IconButton
          icon="content-duplicate"
          label="Duplicate"
          variant="plain"
          onPress={actions.duplicateSelection}
        />
      )}
      <IconButton
        icon="trash-can-outline"
        label="Delete"
        isDestructive
        variant="plain"
        onPress={actions.deleteSelection}
      />
      <IconButton
        icon="dots-horizontal"
        label="More actions"
        variant="plain"
        onPress={() => setOpenSheet('menu')}
      />
      {openSheet === 'menu' && (
        <SelectionMenu
          onMakeRow={() => setOpenSheet('row')}
          onEditTable={() => setOpenSheet('table')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'row' && <RowDialog onClose={closeSheet} />}
      {openSheet === 'table' && (
        <TableSheet
          initialTarget={getSelectionTarget(getState().selectedModules)}
          onClose={closeSheet}
        />
      )}
    </>
  );
});
