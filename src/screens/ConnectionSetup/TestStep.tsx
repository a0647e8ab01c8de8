import { type ReactElement, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { ListRow } from '@/components/common/ListRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { StatusDot } from '@/components/common/StatusDot';
import { CONTROLLER_TYPE_VIEWS } from '@/components/controllerTypeViews';
import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import type { TrafficFilter } from '@/core/monitor/trafficFilter';
import { getTargetName } from '@/core/runtime/connectionSummary';
import { useTrafficMonitor } from '@/hooks/connections/useTrafficMonitor';
import { spacing } from '@/theme/tokens';
import { useDeviceSummaries } from '@/screens/Connections/Devices/useDeviceSummaries';
import { PortNotices } from '@/screens/Connections/Ports/PortNotices';
import { TestNoteRow } from '@/screens/Connections/Ports/TestNoteRow';
import type { PortSelection } from '@/screens/Connections/Ports/usePortSelection';
import { ActivityGraph } from '@/screens/Monitor/ActivityGraph';
import { MessageRow } from '@/screens/Monitor/MessageRow';
import { StepColumns } from './StepColumns';

const INCOMING_FILTER: TrafficFilter = { direction: 'in', hiddenCategories: [], searchText: '' };

function IncomingTest({ selection }: { selection: PortSelection }): ReactElement {
  const { controller, destination } = selection;
  const filter = useMemo(
    () => ({ ...INCOMING_FILTER, destinationId: destination.id }),
    [destination.id]
  );
  const traffic = useTrafficMonitor(controller.id, filter, { skipsHistory: true });
  const [latestMessage] = traffic.messages;
  const instruction = CONTROLLER_TYPE_VIEWS[controller.type].inputTestInstruction;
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
  const { controller, destination } = selection;
  const summary = useDeviceSummaries(controller).find((other) => other.destination === destination);
  const status = summary?.status ?? 'closed';
  return (
    <>
      <PortNotices selection={selection} />
      <StepColumns>
        <OutlinedCard style={styles.status}>
          <ListRow
            title={getTargetName(destination) ?? 'No port'}
            subtitle={status === 'connected' ? 'Connected' : 'Not connected'}
            leading={<StatusDot status={status} />}
          />
          {/* To a DAW or clip host, a note is a button press. */}
          {!CONTROLLER_TYPES[selection.controller.type].hasHost && (
            <TestNoteRow selection={selection} />
          )}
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
