import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { formStyles } from '@/components/liveForm/FieldRow';
import { formatPresetSlot, sortPresets } from '@/core/controllers/modular/presetEdits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { findMorphPresetIds } from '@/core/moduleKinds/movement';
import { useToast } from '@/hooks/useToast';
import { useWorkspaceState } from '../../workspace';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';

/** In the order of `morphPresetIds`. */
function listPositionNames({ kind, isHorizontal }: ControlModule): string[] {
  if (kind === 'xy') return ['Top left', 'Top right', 'Bottom left', 'Bottom right'];
  return isHorizontal ? ['Left', 'Right'] : ['Bottom', 'Top'];
}

export function MorphFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const showToast = useToast();
  const presets = useWorkspaceState(({ document }) => document.presets);
  const presetIds = findMorphPresetIds(form.values);
  const labels = listPositionNames(module);
  const options = sortPresets(presets).map(({ id, name, slot }) => ({
    value: id,
    label: name,
    description: `Slot ${formatPresetSlot(slot)}`,
  }));

  function setMorphing(isOn: boolean): void {
    if (isOn && options.length < 2) {
      showToast('Store two presets first. A morph moves between them.', { tone: 'warning' });
      return;
    }
    const firstIds = labels.flatMap(
      (_label, index) => options[index % options.length]?.value ?? []
    );
    form.setValues({ morphPresetIds: isOn ? firstIds : undefined });
  }

  return (
    <>
      <SwitchRow
        title="Morph between presets"
        subtitle="Programs and notes stay as they are"
        feature="movement"
        value={presetIds !== undefined}
        onChange={setMorphing}
      />
      {presetIds && (
        <View style={formStyles.column}>
          {labels.map((label, index) => (
            <SelectField
              key={index}
              label={label}
              options={options}
              value={presetIds[index]}
              error={
                options.some(({ value }) => value === presetIds[index])
                  ? undefined
                  : 'This preset was cleared, so nothing morphs. Choose another.'
              }
              onChange={form.bindPart('morphPresetIds', index).onChange}
            />
          ))}
        </View>
      )}
    </>
  );
}
