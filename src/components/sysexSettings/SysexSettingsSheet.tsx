import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { listSchemaIssues, useFieldBindings } from '@/components/liveForm/useFieldBindings';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { getDestinationName } from '@/core/document/destinations/destinations';
import {
  type MidiDestination,
  midiDestinationSchema,
} from '@/core/document/destinations/destinationSchema';
import { formatHexByte } from '@/core/protocols/midi/hex';
import { useAppStore } from '@/hooks/useAppContext';
import { useFocusRefusedField } from '@/hooks/usePendingInput';
import { spacing } from '@/theme/tokens';
import { PatchDumpFields } from './PatchDumpFields';

interface SysexSettingsSheetProps {
  controllerId: string;
  destination: MidiDestination;
  onClose: () => void;
}

/** Each change is stored at once, like the device's ports. */
export function SysexSettingsSheet({
  controllerId,
  destination,
  onClose,
}: SysexSettingsSheetProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const focusRefusedField = useFocusRefusedField();
  const form = useFieldBindings({
    values: destination,
    listRefusals: (candidate) => listSchemaIssues(midiDestinationSchema, candidate),
    onChange: (changes) => void configurePorts(controllerId, changes, destination.id),
  });
  const deviceIdBinding = form.bindValue(
    'sysexDeviceId',
    (destination.sysexDeviceId ?? 0) + 1,
    (number = 1) => ({
      sysexDeviceId: number - 1,
    })
  );
  return (
    <ModalSheet
      isVisible
      title="SysEx settings"
      subtitle={getDestinationName(destination)}
      maxWidth={560}
      contentGap={spacing.sm}
      onClose={onClose}
      footer={
        <ActionButton
          label="Done"
          variant="primary"
          style={formStyles.cell}
          onPress={() => focusRefusedField() ?? onClose()}
        />
      }
    >
      <FieldRow largeTextColumnCount={1}>
        <BufferedNumberField
          label="SysEx device id"
          hint={`${formatHexByte(form.previewValues.sysexDeviceId ?? 0)} in hex. Roland’s default is 17.`}
          style={formStyles.cell}
          {...deviceIdBinding}
          validate={(number) => deviceIdBinding.validate(number) && 'Choose an id from 1 to 128.'}
        />
        <BufferedNumberField
          label="SysEx interval in ms"
          hint="Raise it if an older synth misses changes."
          placeholder="0"
          style={formStyles.cell}
          {...form.bindField('sysexIntervalMs')}
        />
      </FieldRow>
      <PatchDumpFields
        patchDump={destination.patchDump}
        onChange={(patchDump) => form.setValues({ patchDump })}
      />
    </ModalSheet>
  );
}
