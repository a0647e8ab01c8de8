import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { NumberField } from '@/components/fields/NumberField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { TextField } from '@/components/fields/TextField';
import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { NoteField } from '@/components/eventEditor/NoteField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { useLiveFields, useLiveValue } from '@/components/liveForm/useLiveFields';
import { scalePosition } from '@/core/common/math';
import type { ControlModule, ModuleKind } from '@/core/document/moduleSchema';
import { isMomentary } from '@/core/controllers/modular/moduleValues';
import { DisplayRangeFields } from './RangeFields';
import { SourceField } from './SourceField';
import type { ModuleFieldsProps } from './useModuleForm';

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

function OrientationField({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['isHorizontal', 'w', 'h']);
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

function BipolarField({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['isBipolar', 'min', 'max', 'defaultValues']);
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

function ButtonFields({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, [
    'buttonMode',
    'exclusiveGroup',
    'min',
    'max',
    'defaultValues',
  ]);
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
          <TextField
            label="Exclusive group"
            placeholder="None"
            hint="Of the buttons with the same group name, only one is on."
            {...form.bindField('exclusiveGroup')}
            onChange={(name) => form.setValues({ exclusiveGroup: name || undefined })}
          />
          <SwitchRow
            title="On by default"
            value={(defaultValues[0] ?? min) > min}
            onChange={(isOn) => form.setValues({ defaultValues: [isOn ? max : min] })}
          />
        </>
      )}
    </>
  );
}

function KeyboardFields({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['keyboard']);
  return (
    <>
      <FieldRow>
        <NoteField label="Lowest note" {...form.bindPart('keyboard', 'firstNote')} />
        <NumberField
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

function KeyswitchBankFields({ control }: ModuleFieldsProps): ReactElement {
  const form = useLiveFields(control, ['keyswitch', 'defaultValues']);
  const [defaultIndex = 0] = form.values.defaultValues;
  return (
    <>
      <FieldRow largeTextColumnCount={1}>
        <SelectField
          label="Mode"
          options={KEYSWITCH_MODE_OPTIONS}
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'mode')}
        />
        <NumberField
          label="Columns"
          placeholder="Automatic"
          style={formStyles.cell}
          {...form.bindPart('keyswitch', 'columnCount')}
        />
      </FieldRow>
      {form.values.keyswitch?.mode === 'tap' && (
        <NumberField
          label="Entry selected at first"
          value={defaultIndex + 1}
          error={form.getError('defaultValues.0') && 'Enter the number of an entry, from 1.'}
          onChange={(number = Number.NaN) => form.setValues({ defaultValues: [number - 1] })}
        />
      )}
    </>
  );
}

export const BehaviorFields = memo(function BehaviorFields({
  control,
}: ModuleFieldsProps): ReactElement {
  const flagKeys = FLAG_FIELDS.map(({ key }) => key);
  const form = useLiveFields(control, ['kind', 'stepList', 'isExcludedFromPresets', ...flagKeys]);
  const hasStoredValue = !useLiveValue(control, isMomentary);
  const { kind, stepList } = form.values;
  return (
    <>
      <SectionHeader title="Behavior" />
      {kind === 'fader' && <OrientationField control={control} />}
      {kind === 'button' && !stepList && <ButtonFields control={control} />}
      {kind === 'keyboard' && <KeyboardFields control={control} />}
      {kind === 'keyswitch' && <KeyswitchBankFields control={control} />}
      {kind === 'display' && <SourceField control={control} />}
      <View>
        {(kind === 'fader' || kind === 'knob') && <BipolarField control={control} />}
        {FLAG_FIELDS.filter(({ kinds }) => kinds.includes(kind)).map(({ key, title, subtitle }) => (
          <SwitchRow key={key} title={title} subtitle={subtitle} {...form.bindFlag(key)} />
        ))}
        {hasStoredValue && (
          <SwitchRow
            title="Leave out of presets"
            feature="presets"
            {...form.bindFlag('isExcludedFromPresets')}
          />
        )}
        <DisplayRangeFields control={control} />
      </View>
    </>
  );
});
