import { memo, type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import type { ChoiceOption } from '@/components/fields/choiceOption';
import { SelectField } from '@/components/fields/SelectField';
import { BufferedTextField } from '@/components/liveForm/BufferedField';
import { TextField } from '@/components/fields/TextField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';
import type { ModuleStyle } from '@/core/moduleKinds/moduleSchema';
import { useFeatureGate, useHasFeature } from '@/hooks/useFeature';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { ColorField } from './ColorField';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useModuleForm,
  useUpdateModule,
} from '../../moduleFields/useModuleForm';
import { getKindEditor } from '../../moduleKinds/kindEditors';

const STYLE_NAMES: Record<ModuleStyle, string> = {
  standard: 'Standard',
  slim: 'Slim',
  ladder: 'Ladder',
  segmented: 'Segmented',
  dot: 'Dot',
  outline: 'Outline',
  round: 'Round',
  meter: 'Meter',
  bar: 'Level bar',
  fmAlgorithm: 'DX7 algorithm',
};

export function createStyleOption(style: ModuleStyle): ChoiceOption<ModuleStyle> {
  const feature = style === 'standard' ? undefined : 'controlStyles';
  return { value: style, label: STYLE_NAMES[style], feature };
}

function LabelFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const updateModule = useUpdateModule(module.id);
  const { kind } = module;
  const { captionPlaceholder } = getKindEditor(kind);
  const styleOptions = getModuleDefinition(kind).styles.map(createStyleOption);
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        {/* Every text up to `maxLength` is a valid label, so the canvas follows each keystroke. */}
        <TextField
          label="Label"
          maxLength={MAX_LABEL_LENGTH}
          selectTextOnFocus
          returnKeyType="done"
          style={formStyles.cell}
          value={module.label}
          onChange={(label) => updateModule({ label }, 'label')}
        />
        {styleOptions.length > 1 && (
          <SelectField
            label="Style"
            options={styleOptions}
            style={formStyles.cell}
            {...form.bindField('style')}
          />
        )}
      </FieldRow>
      {captionPlaceholder !== undefined && (
        <BufferedTextField
          label="Caption"
          placeholder={captionPlaceholder}
          {...form.bindValue('caption', module.caption, (text: string) => ({
            caption: text || undefined,
          }))}
        />
      )}
    </>
  );
}

const ModuleColorField = memo(
  function ModuleColorField({ module }: ModuleFieldsProps): ReactElement {
    return <ColorField {...useModuleForm(module).bindField('color')} />;
  },
  createModuleComparison(['label', 'x', 'y', 'w', 'h', 'events'])
);

export const LookFields = memo(
  function LookFields({ module }: ModuleFieldsProps): ReactElement {
    return (
      <>
        <LabelFields module={module} />
        <ModuleColorField module={module} />
        {getKindEditor(module.kind).lookFields.map((Fields, index) => (
          <Fields key={index} module={module} />
        ))}
      </>
    );
  },
  createModuleComparison(['x', 'y', 'w', 'h', 'events'])
);

export const HelpTextField = memo(
  function HelpTextField({ module }: ModuleFieldsProps): ReactElement {
    const form = useModuleForm(module);
    const hasNotes = useHasFeature('notes');
    const requireFeature = useFeatureGate();
    const [isFocusRequested, setIsFocusRequested] = useState(false);
    const label = 'Help text for collaborators';
    if (!hasNotes) {
      return (
        <ListRow
          title={label}
          icon="file-document-outline"
          feature="notes"
          trailing={null}
          onPress={() => requireFeature('notes', () => setIsFocusRequested(true))}
        />
      );
    }
    return (
      <BufferedTextField
        label={label}
        placeholder="What it does, and when to use it"
        multiline
        autoFocus={isFocusRequested}
        minInputHeight={56}
        {...form.bindValue('helpText', module.helpText, (text: string) => ({
          helpText: text || undefined,
        }))}
      />
    );
  },
  createModuleComparison(['label', 'color', 'x', 'y', 'w', 'h', 'events'])
);
