import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import type { IconGlyphName } from '@/components/common/Icon';
import { IconButton } from '@/components/common/IconButton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { FieldRow } from '@/components/liveForm/FieldRow';
import {
  type Alignment,
  alignModules,
  distributeModules,
  type LayoutAxis,
} from '@/core/editor/edits/arrangeEdits';
import { updateModules } from '@/core/editor/edits/moduleEdits';
import { formatModuleCount } from '@/core/editor/moduleDescriptions';
import { getSelectionTarget } from '@/core/editor/table/tableRows';
import type { Point } from '@/core/surface/geometry';
import { palette, spacing } from '@/theme/tokens';
import { TableButton } from '../../table/TableButton';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { useSelectionActions } from '../../useSelectionActions';
import { ColorRow } from '../../moduleFields/ColorRow';
import { InspectorHeader } from '../InspectorHeader';
import { InspectorScroll } from '../InspectorScroll';
import { InspectorSections } from '../InspectorSections';
import { SelectionDestinationFields } from './SelectionDestinationFields';
import { SelectionFields } from './SelectionFields';

const ALIGN_BUTTONS: {
  label: string;
  icon: IconGlyphName;
  axis: LayoutAxis;
  alignment: Alignment;
}[] = [
  { label: 'Align left', icon: 'align-horizontal-left', axis: 'x', alignment: 'start' },
  { label: 'Align centers', icon: 'align-horizontal-center', axis: 'x', alignment: 'center' },
  { label: 'Align right', icon: 'align-horizontal-right', axis: 'x', alignment: 'end' },
  { label: 'Align top', icon: 'align-vertical-top', axis: 'y', alignment: 'start' },
  { label: 'Align middles', icon: 'align-vertical-center', axis: 'y', alignment: 'center' },
  { label: 'Align bottom', icon: 'align-vertical-bottom', axis: 'y', alignment: 'end' },
];

const MOVE_BUTTONS: { label: string; icon: IconGlyphName; offset: Point }[] = [
  { label: 'Move left', icon: 'arrow-left', offset: { x: -1, y: 0 } },
  { label: 'Move up', icon: 'arrow-up', offset: { x: 0, y: -1 } },
  { label: 'Move down', icon: 'arrow-down', offset: { x: 0, y: 1 } },
  { label: 'Move right', icon: 'arrow-right', offset: { x: 1, y: 0 } },
];

function ArrangeFields(): ReactElement {
  const { runEdit } = useWorkspace();
  const { page, selectedModules } = useWorkspaceState((state) => state);
  const { moveSelection } = useSelectionActions();
  const ids = selectedModules.map((module) => module.id);
  return (
    <>
      <View style={styles.buttonRow}>
        {ALIGN_BUTTONS.map(({ label, icon, axis, alignment }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            isDisabled={ids.length < 2}
            style={styles.iconButton}
            onPress={() => runEdit(alignModules(page.id, ids, axis, alignment))}
          />
        ))}
      </View>
      <FieldRow largeTextColumnCount={1}>
        {(['x', 'y'] as const).map((axis) => (
          <ActionButton
            key={axis}
            label={axis === 'x' ? 'Space across' : 'Space down'}
            icon={axis === 'x' ? 'distribute-horizontal-center' : 'distribute-vertical-center'}
            isDisabled={ids.length < 3}
            style={styles.distributeButton}
            onPress={() => runEdit(distributeModules(page.id, ids, axis))}
          />
        ))}
      </FieldRow>
      <View style={styles.buttonRow}>
        {MOVE_BUTTONS.map(({ label, icon, offset }) => (
          <IconButton
            key={label}
            icon={icon}
            label={label}
            style={styles.iconButton}
            onPress={() => moveSelection(offset)}
          />
        ))}
      </View>
    </>
  );
}

function GroupColorField(): ReactElement {
  const { runEdit } = useWorkspace();
  const { page, selectedModules } = useWorkspaceState((state) => state);
  const ids = selectedModules.map((module) => module.id);
  const colors = new Set(selectedModules.map((module) => module.color));
  return (
    <>
      <SectionHeader title="Color" />
      <ColorRow
        value={colors.size === 1 ? [...colors][0] : undefined}
        onChange={(color) => runEdit(updateModules(page.id, ids, { color }))}
      />
    </>
  );
}

/** For several modules, and while the user is choosing them. */
export function GroupInspector({ hasColumns }: { hasColumns: boolean }): ReactElement {
  const selectedModules = useWorkspaceState((state) => state.selectedModules);
  const count = selectedModules.length;
  const { selectAll } = useSelectionActions();
  return (
    <>
      <InspectorHeader
        icon="select-multiple"
        hue={palette.accent}
        title={count === 0 ? 'Select several' : formatModuleCount(count)}
        subtitle={count === 0 ? 'Nothing selected' : 'Selected'}
      />
      <InspectorScroll>
        <InspectorSections
          isSideBySide={hasColumns}
          first={
            count > 0 ? (
              <ArrangeFields />
            ) : (
              <AppText color={palette.textSecondary}>
                Tap modules to add them to the selection, or drag a box around them.
              </AppText>
            )
          }
          second={
            <>
              {count > 0 && <TableButton target={getSelectionTarget(selectedModules)} />}
              {count > 0 && <SelectionFields />}
              <SelectionDestinationFields />
              {count > 0 && <GroupColorField />}
              <ActionButton label="Select all" icon="select-all" onPress={selectAll} />
            </>
          }
        />
      </InspectorScroll>
    </>
  );
}

const styles = StyleSheet.create({
  // Six targets fit the narrowest inspector only with this gap.
  buttonRow: { flexDirection: 'row', gap: spacing.xs },
  iconButton: { flexGrow: 1, flexShrink: 1 },
  distributeButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 4 },
});
