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

const hasSameBehavior = createModuleComparison(['label', 'color', 'x', 'y']);
const hasSameBehaviorExceptEvents = createModuleComparison(['label', 'color', 'x', 'y', 'events']);

const KindSwitches = memo(function KindSwitches({ module }: ModuleFieldsProps): ReactElement[] {
  const { switchFields } = getKindEditor(module.kind);
  return switchFields.map((Fields, index) => <Fields key={index} module={module} />);
}, hasSameBehaviorExceptEvents);

const MorphAndDisplayFields = memo(function MorphAndDisplayFields({
  module,
}: ModuleFieldsProps): ReactElement {
  return (
    <>
      {getMorphPresetCount(module) !== undefined && <MorphFields module={module} />}
      <DisplayRangeFields module={module} />
    </>
  );
}, hasSameBehaviorExceptEvents);

export const BehaviorFields = memo(
  function BehaviorFields({ module }: ModuleFieldsProps): ReactElement {
    const form = useModuleForm(module);
    const { modeFields } = getKindEditor(module.kind);
    return (
      <>
        <SectionHeader title="Behavior" />
        {modeFields.map((Fields, index) => (
          <Fields key={index} module={module} />
        ))}
        {canHaveSource(module) && <SourceField module={module} />}
        <View>
          <KindSwitches module={module} />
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
          <MorphAndDisplayFields module={module} />
        </View>
      </>
    );
  },
  // A label such as "Volume" keeps a module out of Randomize.
  (previous, next) =>
    hasSameBehavior(previous, next) && canRandomize(previous.module) === canRandomize(next.module)
);
