import { memo, type ReactElement } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { NumberField } from '@/components/fields/NumberField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SelectField } from '@/components/fields/SelectField';
import { TextField } from '@/components/fields/TextField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { useLiveFields, useLiveValue } from '@/components/liveForm/useLiveFields';
import { type ModuleKind, type ModuleStyle, STYLES_BY_KIND } from '@/core/document/moduleSchema';
import { useFeatureGate, useHasFeature } from '@/hooks/useFeature';
import { BackgroundFields } from './BackgroundFields';
import { ColorField } from './ColorField';
import type { ModuleFieldsProps } from './useModuleForm';

const STYLE_NAMES: Record<ModuleStyle, string> = {
  standard: 'Standard',
  slim: 'Slim',
  ladder: 'Ladder',
  segmented: 'Segmented',
  dot: 'Dot',
  outline: 'Outline',
  round: 'Round',
};

/** The kinds that have a caption, and what each shows without one. */
const CAPTION_PLACEHOLDERS: Partial<Record<ModuleKind, string>> = {
  button: 'None',
  panel: 'None',
  pad: 'The name of its note',
  display: 'Its value',
};

const FRAME_LABELS = { x: 'X', y: 'Y', w: 'Width', h: 'Height' } as const;

function LabelFields({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['kind', 'label', 'style', 'caption', 'axisLabels']);
  const { kind, axisLabels = ['X', 'Y'] } = form.values;
  const captionPlaceholder = CAPTION_PLACEHOLDERS[kind];
  const styleOptions = STYLES_BY_KIND[kind]?.map((style) => ({
    value: style,
    label: STYLE_NAMES[style],
    feature: style === 'standard' ? undefined : ('controlStyles' as const),
  }));
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <TextField
          label="Label"
          selectTextOnFocus
          returnKeyType="done"
          style={formStyles.cell}
          {...form.bindField('label')}
        />
        {styleOptions && (
          <SelectField
            label="Style"
            options={styleOptions}
            style={formStyles.cell}
            {...form.bindField('style')}
          />
        )}
      </FieldRow>
      {captionPlaceholder !== undefined && (
        <TextField
          label="Caption"
          placeholder={captionPlaceholder}
          {...form.bindField('caption')}
          onChange={(text) => form.setValues({ caption: text || undefined })}
        />
      )}
      {kind === 'xy' && (
        <FieldRow>
          <TextField
            label="X label"
            value={axisLabels[0]}
            error={form.getError('axisLabels.0')}
            style={formStyles.cell}
            onChange={(text) => form.setValues({ axisLabels: [text, axisLabels[1]] })}
          />
          <TextField
            label="Y label"
            value={axisLabels[1]}
            error={form.getError('axisLabels.1')}
            style={formStyles.cell}
            onChange={(text) => form.setValues({ axisLabels: [axisLabels[0], text] })}
          />
        </FieldRow>
      )}
    </>
  );
}

function ModuleColorField({ control }: ModuleFieldsProps): ReactElement {
  return <ColorField {...useLiveFields(control, ['color']).bindField('color')} />;
}

export const LookFields = memo(function LookFields({ control }: ModuleFieldsProps): ReactElement {
  const isPanel = useLiveValue(control, ({ kind }) => kind === 'panel');
  return (
    <>
      <LabelFields control={control} />
      <ModuleColorField control={control} />
      {isPanel && <BackgroundFields control={control} />}
    </>
  );
});

/** Also how a screen reader user moves and resizes a module. */
export const FrameFields = memo(function FrameFields({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['x', 'y', 'w', 'h']);
  return (
    <>
      <SectionHeader title="Position and size" />
      <FieldRow>
        {(['x', 'y', 'w', 'h'] as const).map((key) => (
          <NumberField
            key={key}
            label={FRAME_LABELS[key]}
            style={formStyles.cell}
            {...form.bindField(key)}
          />
        ))}
      </FieldRow>
    </>
  );
});

export const HelpTextField = memo(function HelpTextField({
  control,
}: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['helpText']);
  const hasNotes = useHasFeature('notes');
  const requireFeature = useFeatureGate();
  const label = 'Help text for collaborators';
  if (!hasNotes) {
    return (
      <ListRow
        title={label}
        icon="file-document-outline"
        feature="notes"
        trailing={null}
        onPress={() => requireFeature('notes')}
      />
    );
  }
  return (
    <TextField
      label={label}
      placeholder="What it does, and when to use it"
      multiline
      minInputHeight={56}
      {...form.bindField('helpText')}
      onChange={(text) => form.setValues({ helpText: text || undefined })}
    />
  );
});
