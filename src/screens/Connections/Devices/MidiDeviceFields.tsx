import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SysexSettingsRow } from '@/components/sysexSettings/SysexSettingsRow';
import {
  hasSeveralDestinations,
  isHostDestination,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { useAppStore } from '@/hooks/useAppContext';
import { usePorts } from '@/hooks/connections/usePorts';
import { ClockFields } from '../Clock/ClockFields';
import { TestNoteRow } from '../Ports/TestNoteRow';
import { usePortSelection } from '../Ports/usePortSelection';
import { PortSelect } from './PortSelect';
import { ThruFields } from './ThruFields';

const CHANNEL_OPTIONS = Array.from({ length: CHANNEL_COUNT }, (_, index) => ({
  value: index + 1,
  label: `${index + 1}`,
}));

interface MidiDeviceFieldsProps {
  controller: Controller;
  destinationId: string;
}

export function MidiDeviceFields({
  controller,
  destinationId,
}: MidiDeviceFieldsProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const selection = usePortSelection(controller, destinationId);
  const { destination, portIds } = selection;
  const hasOutput = usePorts().some(({ id }) => id === portIds.midiOut);
  const isHost = isHostDestination(controller, destination);
  // To a DAW or clip host, a note is a button press.
  const canPlayNote = hasOutput && !isHost;
  return (
    <>
      <SectionHeader title="Ports" />
      <PortSelect label="Out" role="midiOut" selection={selection} />
      <PortSelect label="In" role="midiIn" selection={selection} />
      <SelectField
        label="Channel"
        hint="For events that have no channel of their own."
        options={CHANNEL_OPTIONS}
        value={destination.baseChannel}
        onChange={(baseChannel) =>
          void configurePorts(controller.id, { baseChannel }, destinationId)
        }
      />
      <SectionHeader
        title={hasSeveralDestinations(controller, 'midi') ? 'Clock and thru' : 'Clock'}
      />
      <ClockFields controller={controller} destination={destination} />
      <ThruFields controller={controller} source={destination} />
      {!isHost && <SysexSettingsRow controller={controller} destinationId={destinationId} />}
      {canPlayNote && <TestNoteRow key={portIds.midiOut} selection={selection} />}
    </>
  );
}
