import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { BufferedNumberField, BufferedTextField } from '@/components/liveForm/BufferedField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { NoteField } from '@/components/eventEditor/NoteField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { scalePosition } from '@/core/common/math';
import { createIntegerSchema } from '@/core/document/fieldSchemas';
import type { ControlModule, ModuleKind } from '@/core/document/moduleSchema';
import { hasStoredValue } from '@/core/moduleKinds/moduleProperties';
import { DisplayRangeFields } from './RangeFields';
import { SourceField } from './SourceField';
import { createModuleComparison, type ModuleFieldsProps, useModuleForm } from './useModuleForm';

interface FlagField {
  key: keyof ControlModule;
  kinds: ModuleKind[];
  title: string;
  subtitle: string;
}

const FLAG_FIELDS: FlagField[] = [
  {
    key: 'hasSpringReturn',
    kinds: ['fader', 'xy'],
    title: 'Spring return',
    subtitle: 'Goes back to its default when released',
  },
  {
    key: 'jumpsToTouch',
    kinds: ['fader'],
    title: 'Jump to touch',
    subtitle: 'Otherwise it moves from where it is',
  },
  {
    key: 'isEndless',
    kinds: ['knob'],
    title: 'Endless',
    subtitle: 'Its events can send relative steps',
  },
  {
    key: 'wrapsAround',
    kinds: ['stepper'],
    title: 'Wrap around',
    subtitle: 'Continues from the other end',
  },
  {
    key: 'isVelocitySensitive',
    kinds: ['pad', 'keyboard'],
    title: 'Velocity from position',
    subtitle: 'Otherwise every hit sends the max',
  },
];

const ORIENTATION_OPTIONS = listNamedOptions({ vertical: 'Vertical', horizontal: 'Horizontal' });
const BUTTON_MODE_OPTIONS = listNamedOptions({ momentary: 'Momentary', toggle: 'Toggle' });
const KEYSWITCH_MODE_OPTIONS = [
  { value: 'tap', label: 'Tap', description: 'Sends a short note and stays selected' },
  { value: 'hold', label: 'Hold', description: 'The note sounds while you press' },
  { value: 'latch', label: 'Latch', description: 'The note sounds until you choose another' },
] as const;

function OrientationField({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { isHorizontal = false, w, h } = form.values;
  return (
    <SegmentedControl
      label="Orientation"
      options={ORIENTATION_OPTIONS}
      value={isHorizontal ? 'horizontal' : 'vertical'}
      onChange={(orientation) => {
        const isNowHorizontal = orientation === 'horizontal';
        if (isNowHorizontal !== isHorizontal)
          form.setValues({ isHorizontal: isNowHorizontal, w: h, h: w });
      }}
    />
  );
}

function BipolarField({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { min, max, defaultValues, isBipolar = false } = form.values;
  // A pitch wheel or a pan knob must rest at the center, unless the user chose another default.
  const centeredDefault = defaultValues[0] === min && {
    defaultValues: [scalePosition(0.5, min, max)],
  };
  return (
    <SwitchRow
      title="Bipolar"
      subtitle="Draws the value from the center"
      value={isBipolar}
      onChange={(isOn) => form.setValues({ isBipolar: isOn, ...(isOn && centeredDefault) })}
    />
  );
}

function ButtonFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { buttonMode = 'momentary', min, max, defaultValues } = form.values;
  return (
    <>
      <SegmentedControl
        label="Mode"
        options={BUTTON_MODE_OPTIONS}
        value={buttonMode}
        onChange={(mode) => form.setValues({ buttonMode: mode, defaultValues: [min] })}
      />
      {buttonMode === 'toggle' && (
        <>
          <BufferedTextField
            label="Exclusive group"
            placeholder="None"
            hint="Of the buttons with the same group name, only one is on."
            {...form.bindValue('exclusiveGroup', module.exclusiveGroup, (name: string) => ({
              exclusiveGroup: name || undefined,
            }))}
          />
          <SwitchRow
            title="On by default"
            value={(defaultValues[0] ?? min) > min}
            onChange={(isOn) =>
              form.setValues({ defaultValues: [isOn ? max : min], startsUnknown: undefined })
            }
          />
        </>
      )}
    </>
  );
}

function KeyboardFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  return (
    <>
      <FieldRow>
        <NoteField label="Lowest note" {...form.bindPart('keyboard', 'firstNote')} />
        <BufferedNumberField
          label="Keys"
          style={formStyles.cell}
          {...form.bindPart('keyboard', 'keyCount')}
        />
      </FieldRow>
      <View>
        <SwitchRow
          title="Glide"
          subtitle="A sliding finger plays each key"
          {...form.bindPart('keyboard', 'hasGlide')}
        />
        <SwitchRow title="Octave buttons" {...form.bindPart('keyboard', 'hasOctaveButtons')} />
      </View>
    </>
  );
}

function KeyswitchBankFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const [defaultIndex = 0] = module.defaultValues;
  const entryCount = module.keyswitch?.entries.length ?? 0;
  const entryNumberSchema = createIntegerSchema('an entry', 1, Math.max(1, entryCount));
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Mode"
          options={KEYSWITCH_MODE_OPTIONS}
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'mode')}
        />
        <BufferedNumberField
          label="Columns"
          placeholder="Automatic"
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'columnCount')}
        />
      </FieldRow>
      {form.values.keyswitch?.mode === 'tap' && (
        <BufferedNumberField
          label="Entry selected at first"
          {...form.bindValue('defaultValues.0', defaultIndex + 1, (number = Number.NaN) => ({
            defaultValues: [number - 1],
          }))}
          validate={(number) => entryNumberSchema.safeParse(number).error?.issues[0]?.message}
        />
      )}
    </>
  );
}

export const BehaviorFields = memo(
  function BehaviorFields({ module }: ModuleFieldsProps): ReactElement {
    const form = useModuleForm(module);
    const { kind, stepList } = form.values;
    return (
      <>
        <SectionHeader title="Behavior" />
        {kind === 'fader' && <OrientationField module={module} />}
        {kind === 'button' && !stepList && <ButtonFields module={module} />}
        {kind === 'keyboard' && <KeyboardFields module={module} />}
        {kind === 'keyswitch' && <KeyswitchBankFields module={module} />}
        {kind === 'display' && <SourceField module={module} />}
        <View>
          {(kind === 'fader' || kind === 'knob') && <BipolarField module={module} />}
          {FLAG_FIELDS.filter(({ kinds }) => kinds.includes(kind)).map(
            ({ key, title, subtitle }) => (
              <SwitchRow key={key} title={title} subtitle={subtitle} {...form.bindFlag(key)} />
            )
          )}
          {hasStoredValue(module) && (
            <SwitchRow
              title="Leave out of presets"
              feature="presets"
              {...form.bindFlag('isExcludedFromPresets')}
            />
          )}
          <DisplayRangeFields module={module} />
        </View>
      </>
    );
  },
  createModuleComparison(['label', 'color', 'x', 'y'])
);
