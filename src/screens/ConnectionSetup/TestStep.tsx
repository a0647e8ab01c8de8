import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { StatusDot } from '@/components/common/StatusDot';
import { encodeNoteOff, encodeNoteOn } from '@/core/protocols/midi/messages';
import type { TrafficFilter } from '@/core/monitor/trafficFilter';
import type { PortProvider } from '@/core/runtime/ports';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppContext } from '@/hooks/useAppContext';
import { useConnectionSummary } from '@/hooks/usePorts';
import { useTrafficMonitor } from '@/hooks/useTrafficMonitor';
import { spacing } from '@/theme/tokens';
import { ActionRow } from '@/screens/Connections/ActionRow';
import { PortNotices } from '@/screens/Connections/PortNotices';
import type { PortSelection } from '@/screens/Connections/usePortSelection';
import { ActivityGraph } from '@/screens/Monitor/ActivityGraph';
import { MessageRow } from '@/screens/Monitor/MessageRow';
import { StepColumns } from './StepColumns';

const TEST_NOTE = 60;
const TEST_VELOCITY = 100;
const INCOMING_FILTER: TrafficFilter = { direction: 'in', hiddenCategories: [], searchText: '' };

const TEST_NOTE_TEXTS = {
  unsent: 'Watch the MIDI input light of your DAW or synth.',
  sent: 'Sent. Did the MIDI input light flash?',
  failed: 'The port is not open. Check the connection.',
};

const LISTENING_TEXTS = {
  modular: 'Send any MIDI to this port from your computer. Skip this if you only send.',
  daw: 'Add this port as a control surface in your DAW, then move a fader there.',
  grid: 'Add this port as a Launchpad X in your DAW, then launch a clip there.',
};

/** The Note Off follows at once, so the test can never leave a note sounding. */
async function sendTestNote(hub: PortProvider, portId: string, channel: number): Promise<void> {
  const output = await hub.openOutput(portId);
  output.send(encodeNoteOn(channel, TEST_NOTE, TEST_VELOCITY));
  output.send(encodeNoteOff(channel, TEST_NOTE));
  output.close();
}

function TestNoteRow({ selection }: { selection: PortSelection }): ReactElement {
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

function IncomingTest({ selection: { controller } }: { selection: PortSelection }): ReactElement {
  const traffic = useTrafficMonitor(controller.id, INCOMING_FILTER, { skipsHistory: true });
  const [latestMessage] = traffic.messages;
  const instruction = LISTENING_TEXTS[controller.type];
  return (
    <OutlinedCard style={styles.activity}>
      {latestMessage ? (
        <NoticeBanner
          tone="success"
          isAnnounced
          title="MIDI is arriving"
          message="The input works."
        />
      ) : (
        <NoticeBanner icon="ear-hearing" title="Listening" message={instruction} />
      )}
      <ActivityGraph {...traffic} />
      {latestMessage && <MessageRow message={latestMessage} />}
    </OutlinedCard>
  );
}

export function TestStep({ selection }: { selection: PortSelection }): ReactElement {
  const { status, text } = useConnectionSummary(selection.controller);
  return (
    <>
      <PortNotices selection={selection} />
      <StepColumns>
        <OutlinedCard style={styles.status}>
          <ListRow
            title={text}
            subtitle={status === 'connected' ? 'Connected' : 'Not connected'}
            leading={<StatusDot status={status} />}
          />
          {/* To a DAW or clip host, a note is a button press. */}
          {selection.controller.type === 'modular' && <TestNoteRow selection={selection} />}
        </OutlinedCard>
        {selection.portIds.midiIn !== undefined && <IncomingTest selection={selection} />}
      </StepColumns>
    </>
  );
}

const styles = StyleSheet.create({
  status: { paddingVertical: spacing.xs },
  activity: { gap: 12 },
});
