import { memo, type ReactElement } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { SectionHeader } from '@/components/layout/SectionHeader';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { createFrameSchema } from '@/core/editor/frameSchema';
import { useWorkspaceState } from '../../workspace';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useUpdateModule,
} from '../../moduleFields/useModuleForm';

const FRAME_LABELS = { x: 'X', y: 'Y', w: 'Width', h: 'Height' } as const;

/** Also how a screen reader user moves and resizes a module. */
export const FrameFields = memo(
  function FrameFields({ module }: ModuleFieldsProps): ReactElement {
    const pageSize = useWorkspaceState(
      useShallow(({ page }) => ({ width: page.width, height: page.height }))
    );
    const form = useFieldBindings({
      values: module,
      listRefusals: (candidate) => listSchemaIssues(createFrameSchema(module, pageSize), candidate),
      onChange: useUpdateModule(module.id),
    });
    const renderField = (key: keyof typeof FRAME_LABELS): ReactElement => (
      <BufferedNumberField
        key={key}
        label={FRAME_LABELS[key]}
        style={formStyles.cell}
        {...form.bindField(key)}
      />
    );
    return (
      <>
        <SectionHeader title="Position and size" />
        <FieldRow>{(['x', 'y'] as const).map(renderField)}</FieldRow>
        <FieldRow>{(['w', 'h'] as const).map(renderField)}</FieldRow>
      </>
    );
  },
  createModuleComparison(['label', 'color', 'events'])
);
