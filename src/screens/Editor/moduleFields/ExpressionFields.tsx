import type { ReactElement } from 'react';
import { View } from 'react-native';

import { listNamedOptions } from '@/components/eventEditor/eventEditorScope';
import { SelectField } from '@/components/fields/SelectField';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import type { KeyboardModule } from '@/core/moduleKinds/definitions/keyboard';
import { DEFAULT_MPE, type SlidePressure } from '@/core/moduleKinds/keyboardFields';
import { listMemberChannels, type MpeZone } from '@/core/protocols/midi/mpe';
import { useModuleForm } from './useModuleForm';

const ZONE_OPTIONS = listNamedOptions<MpeZone['zone']>({ lower: 'Lower', upper: 'Upper' });

const PRESSURE_OPTIONS = listNamedOptions<SlidePressure | 'none'>({
  none: 'Nothing',
  channel: 'Channel aftertouch',
  polyphonic: 'Polyphonic aftertouch',
});

function describeZone(zone: MpeZone): string {
  const channels = listMemberChannels(zone);
  const range =
    channels.length === 1
      ? `channel ${channels[0]}`
      : `channels ${Math.min(...channels)} to ${Math.max(...channels)}`;
  return `Notes go to ${range}. The zone and bend range are sent on connection.`;
}

/** What a sliding finger sends: MPE, or else aftertouch. */
export function ExpressionFields({ module }: { module: KeyboardModule }): ReactElement {
  const form = useModuleForm(module);
  const { mpe, slidePressure = 'none' } = module;
  return (
    <View style={formStyles.column}>
      <SwitchRow
        title="MPE"
        subtitle="Slide sideways to bend, and along the key for CC 74"
        feature="mpe"
        value={mpe !== undefined}
        onChange={(isOn) => form.setValues({ mpe: isOn ? DEFAULT_MPE : undefined })}
      />
      {mpe ? (
        <>
          <SelectField
            label="Zone"
            hint={describeZone(mpe)}
            options={ZONE_OPTIONS}
            {...form.bindPart('mpe', 'zone')}
          />
          <FieldRow largeTextColumnCount={1}>
            <BufferedNumberField
              label="Channels"
              style={formStyles.cell}
              {...form.bindPart('mpe', 'memberCount')}
            />
            <BufferedNumberField
              label="Bend in semitones"
              style={formStyles.cell}
              {...form.bindPart('mpe', 'bendRange')}
            />
          </FieldRow>
          <SwitchRow
            title="Round the pitch"
            subtitle="A bend settles on the nearest key"
            {...form.bindPart('mpe', 'roundsPitch')}
          />
        </>
      ) : (
        <SelectField<SlidePressure | 'none'>
          label="Sliding along a key sends"
          options={PRESSURE_OPTIONS}
          value={slidePressure}
          onChange={(value) =>
            form.setValues({ slidePressure: value === 'none' ? undefined : value })
          }
        />
      )}
    </View>
  );
}
