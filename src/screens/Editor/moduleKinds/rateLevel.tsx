import { type ReactElement, type ReactNode, useState } from 'react';

import { AppText } from '@/components/common/AppText';
import { PickerSheet } from '@/components/fields/PickerSheet';
import { SelectButton } from '@/components/fields/SelectButton';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { getModuleName } from '@/core/document/layout/moduleNames';
import { listModules } from '@/core/editor/layout';
import { canBeStageSource } from '@/core/moduleKinds/definitions/rateLevel';
import type { ControlModule, ModuleOfKind } from '@/core/moduleKinds/moduleSchema';
import { ENVELOPE_STAGE_NAMES } from '@/core/surface/controlGeometry/envelopeGeometry';
import { palette } from '@/theme/tokens';
import { listSourceOptions } from '../moduleFields/sourceOptions';
import { type ModuleFieldsProps, useUpdateModule } from '../moduleFields/useModuleForm';
import { useWorkspaceState } from '../workspace';
import type { KindEditor } from './KindEditor';

const PARTS = [
  { field: 'rateId', name: 'rate' },
  { field: 'levelId', name: 'level' },
] as const;

const NO_SOURCE_OPTION = { value: undefined, label: 'None' };

interface StageSourceFieldProps {
  label: string;
  sourceId: string | undefined;
  onChange: (sourceId: string | undefined) => void;
}

/** `source` is undefined when it has been deleted. */
function describeSource(source: ControlModule | undefined): string {
  if (!source) return 'Deleted';
  return canBeStageSource(source) ? getModuleName(source) : 'Endless: not usable';
}

function StageSourceField({ label, sourceId, onChange }: StageSourceFieldProps): ReactElement {
  const layout = useWorkspaceState((state) => state.layout);
  const [isOpen, setIsOpen] = useState(false);
  const source = listModules(layout).find(({ id }) => id === sourceId);
  return (
    <>
      <SelectButton
        label={label}
        valueLabel={sourceId === undefined ? 'Choose' : describeSource(source)}
        style={formStyles.cell}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet<string | undefined>
          title={label}
          emptyText="Add a fader, knob or stepper for it first."
          options={[
            ...(sourceId === undefined ? [] : [NO_SOURCE_OPTION]),
            ...listSourceOptions(layout, canBeStageSource),
          ]}
          value={sourceId}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function StageFields({ module }: { module: ModuleOfKind<'rateLevel'> }): ReactElement {
  const updateModule = useUpdateModule(module.id);
  const { stages } = module;
  return (
    <>
      <SectionHeader title="Stages" />
      <AppText variant="label" color={palette.textSecondary}>
        The graph shows and moves these controls, which send the messages. They can be on any page.
      </AppText>
      {stages.map((stage, stageIndex) => (
        <FieldRow key={stageIndex} largeTextColumnCount={1}>
          {PARTS.map(({ field, name }) => (
            <StageSourceField
              key={field}
              label={`${ENVELOPE_STAGE_NAMES[stageIndex]} ${name}`}
              sourceId={stage[field]}
              onChange={(sourceId) =>
                updateModule({
                  stages: stages.map((other, index) =>
                    index === stageIndex ? { ...other, [field]: sourceId } : other
                  ),
                })
              }
            />
          ))}
        </FieldRow>
      ))}
    </>
  );
}

export const rateLevelEditor: KindEditor = {
  icon: 'vector-polyline',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [
    ({ module }: ModuleFieldsProps): ReactNode =>
      module.kind === 'rateLevel' && <StageFields module={module} />,
  ],
  modeFields: [],
  switchFields: [],
};
