import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { encodeNoteOff, encodeNoteOn } from '@/core/protocols/midi/messages';
import type { PortProvider } from '@/core/runtime/ports';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { ActionRow } from '../ActionRow';
import type { PortSelection } from './usePortSelection';

const TEST_NOTE = 60;
const TEST_VELOCITY = 100;

const TEST_NOTE_TEXTS = {
  unsent: 'Watch the MIDI input light of your DAW or synth.',
  sent: 'Sent. Did the MIDI input light flash?',
  failed: 'The port is not open. Check the connection.',
};

/** The Note Off follows at once, so the test can never leave a note sounding. */
async function sendTestNote(hub: PortProvider, portId: string, channel: number): Promise<void> {
  const output = await hub.openOutput(portId);
  output.send(encodeNoteOn(channel, TEST_NOTE, TEST_VELOCITY));
  output.send(encodeNoteOff(channel, TEST_NOTE));
  output.close();
}

export function TestNoteRow({ selection }: { selection: PortSelection }): ReactElement {
  const { hub } = useAppContext().stores;
  const [result, setResult] = useState<keyof typeof TEST_NOTE_TEXTS>('unsent');
  useAnnouncement(result === 'unsent' ? undefined : TEST_NOTE_TEXTS[result]);
  function runTest(): void {
    sendTestNote(hub, selection.portIds.midiOut ?? '', selection.destination.baseChannel).then(
      () => setResult('sent'),
      () => setResult('failed')
    );
  }
  return (
    <ActionRow
      title="Test the output"
      subtitle={TEST_NOTE_TEXTS[result]}
      trailing={<ActionButton label="Send a note" onPress={runTest} />}
    />
  );
}
