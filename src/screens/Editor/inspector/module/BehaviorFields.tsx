import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { SectionHeader } from '@/components/layout/SectionHeader';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { canRandomize } from '@/core/controllers/modular/soundDesign/randomizeRules';
import { hasStoredValue } from '@/core/moduleKinds/moduleProperties';
import { canHaveSource } from '@/core/moduleKinds/moduleSources';
import { canHaveLfo, getMorphPresetCount } from '@/core/moduleKinds/movement';
import { LfoFields } from './LfoFields';
import { MorphFields } from './MorphFields';
import { DisplayRangeFields } from './RangeFields';
import { SourceField } from './SourceField';
import {
  createModuleComparison,
  type ModuleFieldsProps,
  useModuleForm,
} from '../../moduleFields/useModuleForm';
import { getKindEditor } from '../../moduleKinds/kindEditors';

export const BehaviorFields = memo(
  function BehaviorFields({ module }: ModuleFieldsProps): ReactElement {
    const form = useModuleForm(module);
    const { modeFields, switchFields } = getKindEditor(module.kind);
    return (
      <>
        <SectionHeader title="Behavior" />
        {modeFields.map((Fields, index) => (
          <Fields key={index} module={module} />
        ))}
        {canHaveSource(module) && <SourceField module={module} />}
        <View>
          {switchFields.map((Fields, index) => (
            <Fields key={index} module={module} />
          ))}
          {hasStoredValue(module) && (
            <SwitchRow
              title="Leave out of presets"
              feature="presets"
              {...form.bindFlag('isExcludedFromPresets')}
            />
          )}
          {canRandomize(module) && (
            <SwitchRow
              title="Leave out of Randomize"
              feature="synthEditing"
              {...form.bindFlag('isExcludedFromRandomize')}
            />
          )}
          {canHaveLfo(module) && <LfoFields module={module} />}
          {getMorphPresetCount(module) !== undefined && <MorphFields module={module} />}
          <DisplayRangeFields module={module} />
        </View>
      </>
    );
  },
  createModuleComparison(['label', 'color', 'x', 'y'])
);
