import { type ReactElement, useState } from 'react';

import { SelectButton } from '@/components/fields/SelectButton';
import { PickerSheet } from '@/components/fields/PickerSheet';
import {
  type ActionTarget,
  type ActionTargetSource,
  describeTargetProblem,
  listActionTargets,
} from '@/core/editor/actionTargets';
import {
  type ActionTargetKind,
  getActionDefinition,
} from '@/core/eventTypes/actions/actionDefinitions';
import type { Action } from '@/core/eventTypes/actions/actionSchema';
import { ModulePickerSheet } from './ModulePickerSheet';

const TARGET_TEXTS: Record<ActionTargetKind, { label: string; emptyText: string }> = {
  module: { label: 'Module', emptyText: 'Add another fader, knob or button first.' },
  panel: { label: 'Panel', emptyText: 'Add a panel first, and put modules on it.' },
  page: { label: 'Page', emptyText: 'Add a page first.' },
  preset: { label: 'Preset', emptyText: 'Store a preset first, under Presets.' },
  song: { label: 'Song', emptyText: 'Add a song first, under Set lists.' },
  controller: { label: 'Controller', emptyText: 'Add another controller to your library first.' },
};

interface TargetFieldProps {
  action: Action;
  source: ActionTargetSource;
  target: ActionTarget | undefined;
  /** The module that has the action, which cannot be its own target. */
  ownerId: string | undefined;
  onChange: (action: Action) => void;
}

export function TargetField({
  action,
  source,
  target,
  ownerId,
  onChange,
}: TargetFieldProps): ReactElement | null {
  const [openSheet, setOpenSheet] = useState<'picture' | 'list'>();
  const { targetKind } = getActionDefinition(action.kind);
  if (!targetKind) return null;
  const { label, emptyText } = TARGET_TEXTS[targetKind];
  const listTargets = (): ActionTarget[] =>
    listActionTargets(targetKind, source).filter(({ id }) => id !== ownerId);
  const closeSheet = (): void => setOpenSheet(undefined);
  const selectTarget = (targetId: string): void =>
    onChange(Object.assign({}, action, { targetId }));
  return (
    <>
      <SelectButton
        label={label}
        valueLabel={target?.name ?? 'Choose'}
        error={describeTargetProblem(action, target)}
        onPress={() => setOpenSheet(listTargets()[0]?.module ? 'picture' : 'list')}
      />
      {openSheet === 'picture' && (
        <ModulePickerSheet
          title={`Tap a ${targetKind}`}
          document={source.document}
          targets={listTargets()}
          value={target?.id}
          nearbyId={target?.id ?? ownerId}
          onChange={selectTarget}
          onShowList={() => setOpenSheet('list')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'list' && (
        <PickerSheet
          title={label}
          emptyText={emptyText}
          options={listTargets().map(({ id, name, detail }) => ({
            value: id,
            label: name,
            description: detail,
          }))}
          value={target?.id ?? ''}
          onChange={selectTarget}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
