import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { SegmentedControl } from '@/components/fields/SegmentedControl';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { formatCount } from '@/core/common/formatCount';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import { DEFAULT_LFO, type Lfo, type LfoShape } from '@/core/moduleKinds/lfoSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { ENVELOPE_STAGE_NAMES } from '@/core/surface/controlGeometry/envelopeGeometry';
import { type ModuleFieldsProps, useModuleForm } from '../../moduleFields/useModuleForm';

const SHAPE_OPTIONS = listNamedOptions<LfoShape>({
  sine: 'Sine',
  triangle: 'Triangle',
  rampUp: 'Ramp up',
  rampDown: 'Ramp down',
  square: 'Square',
  random: 'Random',
});

const RATE_MODE_OPTIONS = listNamedOptions<Lfo['rateMode']>({ hertz: 'Hz', beats: 'Beats' });

const BEAT_OPTIONS = [
  ...[8, 4, 3, 2].map((divisor) => ({ value: 1 / divisor, label: `1/${divisor} beat` })),
  ...[1, 2, 3, 4, 6, 8, 12, 16, 32, 64].map((value) => ({
    value,
    label: formatCount(value, 'beat'),
  })),
];

function listAxisNames({ kind, axisLabels = ['X', 'Y'] }: ControlModule): readonly string[] {
  if (kind === 'envelope') return ENVELOPE_STAGE_NAMES;
  return kind === 'xy' ? axisLabels : [];
}

export function LfoFields({ module }: ModuleFieldsProps): ReactElement {
  const form = useModuleForm(module);
  const { lfo } = form.values;
  // The form leaves out the events, which this rule is about.
  const problem = listModuleProblems(module).find(({ path }) => path[0] === 'lfo')?.message;
  const axisOptions = listAxisNames(module).map((label, value) => ({ label, value }));
  return (
    <>
      <SwitchRow
        title="LFO"
        subtitle="Moves by itself, until a finger takes over"
        feature="movement"
        value={lfo !== undefined}
        onChange={(isOn) => form.setValues({ lfo: isOn ? DEFAULT_LFO : undefined })}
      />
      {lfo && (
        <View style={formStyles.column}>
          {problem !== undefined && <NoticeBanner tone="error" message={problem} />}
          <FieldRow largeTextColumnCount={1}>
            <SelectField
              label="Shape"
              options={SHAPE_OPTIONS}
              style={formStyles.cell}
              {...form.bindPart('lfo', 'shape')}
            />
            <BufferedNumberField
              label="Depth in %"
              style={formStyles.cell}
              {...form.bindPart('lfo', 'depth')}
            />
          </FieldRow>
          <SegmentedControl
            label="Rate in"
            options={RATE_MODE_OPTIONS}
            value={lfo.rateMode}
            onChange={form.bindPart('lfo', 'rateMode').onChange}
          />
          {lfo.rateMode === 'hertz' ? (
            <BufferedNumberField
              label="Rate in Hz"
              allowsDecimal
              {...form.bindPart('lfo', 'rateHz')}
            />
          ) : (
            <SelectField
              label="One cycle"
              hint="At this controller's tempo."
              options={BEAT_OPTIONS}
              placeholder={`${lfo.beatCount} beats`}
              {...form.bindPart('lfo', 'beatCount')}
            />
          )}
          {axisOptions.length > 0 && (
            <SelectField
              label="Moves"
              options={axisOptions}
              value={lfo.axisIndex ?? 0}
              onChange={form.bindPart('lfo', 'axisIndex').onChange}
            />
          )}
        </View>
      )}
    </>
  );
}
