import { memo, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useShallow } from 'zustand/react/shallow';

import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { SelectField } from '@/components/fields/SelectField';
import { FieldButton } from '@/components/liveForm/FieldButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { PAGE_SIZE_PRESETS, pageSizeSchema, resizePage } from '@/core/editor/edits/pageEdits';
import { useWorkspace, useWorkspaceState } from '../workspace';

const PRESET_OPTIONS = PAGE_SIZE_PRESETS.map((preset) => ({
  value: preset,
  label: preset.name,
  description: `${preset.width} × ${preset.height}`,
  icon: preset.name.startsWith('Tablet') ? ('tablet' as const) : ('cellphone' as const),
}));

export const PageSizeFields = memo(function PageSizeFields(): ReactElement {
  const { runEdit } = useWorkspace();
  const { id, width, height } = useWorkspaceState(
    useShallow(({ page }) => ({ id: page.id, width: page.width, height: page.height }))
  );
  const form = useFieldBindings({
    values: { width, height },
    listRefusals: (candidate) => listSchemaIssues(pageSizeSchema, candidate),
    onChange: (changes) => runEdit(resizePage(id, { width, height, ...changes })),
  });
  const isChanged = form.previewValues.width !== width || form.previewValues.height !== height;
  return (
    <>
      <SelectField
        label="Made for"
        placeholder="A custom size"
        hint="Play scales the page to fit any screen."
        options={PRESET_OPTIONS}
        value={PAGE_SIZE_PRESETS.find(
          (preset) => preset.width === width && preset.height === height
        )}
        onChange={(preset) => runEdit(resizePage(id, preset))}
      />
      <FieldRow>
        <BufferedNumberField label="Width" style={formStyles.cell} {...form.bindField('width')} />
        <BufferedNumberField label="Height" style={formStyles.cell} {...form.bindField('height')} />
        {/* Like every button, it commits the typed text. */}
        <FieldButton label="Resize" isDisabled={!isChanged} onPress={() => Keyboard.dismiss()} />
      </FieldRow>
    </>
  );
});
