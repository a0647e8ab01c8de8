import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { FieldRow, formStyles } from '@/components/liveForm/FieldRow';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { findNoteDestination, getMidiDestination } from '@/core/document/destinations/destinations';
import { FREE_CHANNELS } from '@/core/protocols/launchpad/protocol';
import { CHANNEL_COUNT } from '@/core/protocols/midi/messages';
import { getPortReference, setNoteOutput } from '@/core/runtime/destinationPorts';
import { useAppStore } from '@/hooks/useAppContext';
import { usePorts } from '@/hooks/connections/usePorts';
import type { NoteFieldsProps } from './NoteLayoutFields';

const SAME_PORT = '';
const FIXED_CURVE = 3;
const ALL_CHANNELS = Array.from({ length: CHANNEL_COUNT }, (_, index) => index + 1);
const FIXED_VELOCITIES = [32, 64, 80, 100, 112, 127];
const CURVE_OPTIONS = [
  { value: 0, label: 'Soft', description: 'Louder toward the top of a pad, favoring quiet notes' },
  { value: 1, label: 'Medium', description: 'Louder toward the top of a pad' },
  { value: 2, label: 'Hard', description: 'Louder toward the top of a pad, favoring loud notes' },
  { value: FIXED_CURVE, label: 'Fixed', description: 'The same wherever you tap' },
];

function createNumberOptions(values: Iterable<number>): { value: number; label: string }[] {
  return [...values].map((value) => ({ value, label: `${value}` }));
}

interface NoteOutputFieldsProps {
  snapshot: GridSnapshot;
  /** The clips go over OSC, so the controller's MIDI port carries only notes. */
  isLive: boolean;
  onChange: NoteFieldsProps['onChange'];
}

export function NoteOutputFields({
  snapshot,
  isLive,
  onChange,
}: NoteOutputFieldsProps): ReactElement {
  const { noteSettings, noteChannel, hasNotePort } = snapshot;
  const hasFreePort = hasNotePort || isLive;
  const { controller } = useSurfacePane();
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const noteDestination = findNoteDestination(controller);
  const ports = usePorts().filter(
    ({ id, kind, hasOutput }) =>
      hasOutput && kind !== 'osc' && id !== getMidiDestination(controller).midiOutPort
  );
  const chosenPort =
    hasNotePort && noteDestination ? getPortReference(noteDestination, 'midiOut') : undefined;
  const portOptions = [
    { value: SAME_PORT, label: isLive ? 'The port in Connections' : 'Same port as the clips' },
    ...ports.map(({ id, name }) => ({ value: id, label: name })),
  ];

  function choosePort(portId: string): void {
    const port = ports.find(({ id }) => id === portId);
    void updateDocument(controller.id, (document) => ({
      ...document,
      controller: setNoteOutput(document.controller, port),
    }));
  }

  return (
    <>
      <FieldRow>
        <SelectField
          label="Velocity"
          options={CURVE_OPTIONS}
          value={noteSettings.velocityCurve}
          style={formStyles.cell}
          onChange={(velocityCurve) => onChange({ velocityCurve })}
        />
        {noteSettings.velocityCurve === FIXED_CURVE && (
          <SelectField
            label="Fixed velocity"
            options={createNumberOptions(
              new Set([...FIXED_VELOCITIES, noteSettings.fixedVelocity])
            )}
            value={noteSettings.fixedVelocity}
            style={formStyles.cell}
            onChange={(fixedVelocity) => onChange({ fixedVelocity })}
          />
        )}
      </FieldRow>
      <SelectField
        label="Note output"
        placeholder={chosenPort?.name}
        options={portOptions}
        value={chosenPort?.id ?? SAME_PORT}
        onChange={choosePort}
      />
      <SelectField
        label="Note channel"
        hint={
          hasFreePort
            ? undefined
            : 'Channels that would launch clips are left out. A separate note output allows all 16.'
        }
        options={createNumberOptions(hasFreePort ? ALL_CHANNELS : FREE_CHANNELS)}
        value={noteChannel}
        onChange={(channel) => onChange({ channel })}
      />
    </>
  );
}
