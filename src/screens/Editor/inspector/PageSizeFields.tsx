import { memo, type ReactElement, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { NumberField } from '@/components/fields/NumberField';
import { SelectField } from '@/components/fields/SelectField';
import { FieldButton } from '@/components/liveForm/FieldButton';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { useLiveForm } from '@/components/liveForm/useLiveForm';
import { PAGE_SIZE_PRESETS, pageSizeSchema, resizePage } from '@/core/editor/edits/pageEdits';
import { useEditorSession, useSessionState } from '../editorSession';

const PRESET_OPTIONS = PAGE_SIZE_PRESETS.map((preset) => ({
  value: preset,
  label: preset.name,
  description: `${preset.width} × ${preset.height}`,
  icon: preset.name.startsWith('Tablet') ? ('tablet' as const) : ('cellphone' as const),
}));

/** A typed size waits for Resize, because "12" on the way to "120" would shrink every module. */
export const PageSizeFields = memo(function PageSizeFields(): ReactElement {
  const { runEdit } = useEditorSession();
  const { id, width, height } = useSessionState(
    useShallow(({ page }) => ({ id: page.id, width: page.width, height: page.height }))
  );
  const form = useLiveForm({
    value: useMemo(() => ({ width, height }), [width, height]),
    schema: pageSizeSchema,
    fieldSchemas: pageSizeSchema.shape,
    onChange: () => undefined,
  });
  const typedSize = pageSizeSchema.safeParse(form.values).data;
  const isChanged =
    typedSize !== undefined && (typedSize.width !== width || typedSize.height !== height);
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
        <NumberField label="Width" style={formStyles.cell} {...form.bindField('width')} />
        <NumberField label="Height" style={formStyles.cell} {...form.bindField('height')} />
        <FieldButton
          label="Resize"
          isDisabled={!isChanged}
          onPress={() => runEdit(resizePage(id, form.values))}
        />
      </FieldRow>
    </>
  );
});
