import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useController, useForm } from 'react-hook-form';

import { ConfirmDialog } from '@/components/sheets/ConfirmDialog';
import { FieldFrame } from '@/components/fields/FieldFrame';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { NumberField } from '@/components/fields/NumberField';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { addModuleRow, type RowOptions, rowOptionsSchema } from '@/core/editor/edits/rowEdit';
import { ascendsOnlyByChannel, listRepeatedEventTypes } from '@/core/editor/edits/rowMessages';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { useAppStore } from '@/hooks/useAppContext';
import { useFeatureGate } from '@/hooks/useFeature';
import { useWorkspace, useWorkspaceState } from '../../workspace';
import { getSingleModule } from '../../workspaceStore';

const ASCENDING_OPTIONS = [
  { value: 'number', label: 'Next numbers' },
  { value: 'channel', label: 'Next channels' },
] as const;

interface RowFormProps {
  module: ControlModule;
  onClose: () => void;
}

function RowForm({ module, onClose }: RowFormProps): ReactElement {
  const { controllerId, getState, updateView } = useWorkspace();
  const applyEdit = useAppStore('editor', (state) => state.applyEdit);
  const requireFeature = useFeatureGate();
  const [refusal, setRefusal] = useState<string>();
  const { control, handleSubmit } = useForm<RowOptions>({
    resolver: zodResolver(rowOptionsSchema),
    defaultValues: {
      count: 8,
      rowCount: 1,
      ascending: ascendsOnlyByChannel(module) ? 'channel' : 'number',
    },
  });
  const count = useController({ control, name: 'count' });
  const rowCount = useController({ control, name: 'rowCount' });
  const { field: ascending } = useController({ control, name: 'ascending' });
  const repeatedNames = listRepeatedEventTypes(module, ascending.value).map(
    (type) => getEventDefinition(type).name
  );

  function addRow(options: RowOptions): void {
    const result = applyEdit(controllerId, addModuleRow(getState().page.id, module.id, options));
    if (result.status === 'refused') return setRefusal(result.message);
    if (result.status === 'locked') return requireFeature(result.feature, () => addRow(options));
    onClose();
    updateView({ selectedIds: [module.id, ...(result.addedIds ?? [])] });
  }

  return (
    <ConfirmDialog
      isVisible
      title="Make a row or a grid"
      message={`Repeats ${getModuleName(module)}. Labels, CC numbers, notes and OSC addresses count up.`}
      confirmLabel={(rowCount.field.value ?? 1) > 1 ? 'Make grid' : 'Make row'}
      onConfirm={() => void handleSubmit(addRow)()}
      onCancel={onClose}
    >
      <FieldFrame error={refusal}>
        <FieldRow largeTextColumnCount={1}>
          {[
            { label: 'Modules in the row', ...count },
            { label: 'Rows', ...rowCount },
          ].map(({ label, field, fieldState }) => (
            <NumberField
              key={label}
              label={label}
              value={field.value}
              error={fieldState.error?.message}
              style={formStyles.cell}
              onChange={(value) => {
                setRefusal(undefined);
                field.onChange(value ?? Number.NaN);
              }}
            />
          ))}
        </FieldRow>
      </FieldFrame>
      <SegmentedControl
        label="What counts up"
        options={ASCENDING_OPTIONS}
        value={ascending.value}
        onChange={ascending.onChange}
      />
      {repeatedNames.length > 0 && (
        <NoticeBanner
          tone="warning"
          message={`${repeatedNames.join(' and ')} events don’t count up. Every copy does the same until you edit it.`}
        />
      )}
    </ConfirmDialog>
  );
}

/** Repeats the selected module. */
export function RowDialog({ onClose }: { onClose: () => void }): ReactElement | undefined {
  const module = useWorkspaceState(getSingleModule);
  return module && <RowForm module={module} onClose={onClose} />;
}
