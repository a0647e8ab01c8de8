import type { ReactElement } from 'react';
import { View } from 'react-native';

import { StatusDot } from '@/components/common/StatusDot';
import { SwitchRow } from '@/components/fields/SwitchRow';
import type { DestinationSettings } from '@/core/document/destinations/destinations';
import type { OscDestination } from '@/core/document/destinations/destinationSchema';
import { getShownStatus, type ShownStatus } from '@/core/runtime/connectionSummary';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';
import { useAppStore } from '@/hooks/useAppContext';
import { getOscHint } from '../connectionHints';
import { DeviceAddressRow } from '../DeviceAddressRow';
import { HintBanner } from '../HintBanner';
import { OscForm } from './OscForm';

const STATUS_TEXTS: Record<ShownStatus, string> = {
  closed: 'Off. Nothing is sent or received',
  connecting: 'Starting…',
  unconfirmed: 'On. No reply from this address yet',
  connected: 'On. This address has replied',
  lost: 'Not working. Retrying…',
};

interface OscSwitchesProps {
  controllerId: string;
  destination: OscDestination;
  onChange: (settings: DestinationSettings) => void;
}

function OscSwitches({ controllerId, destination, onChange }: OscSwitchesProps): ReactElement {
  const destinationStatus = useAppStore('runtime', ({ statuses }) =>
    statuses.get(controllerId)?.destinations.get(destination.id)
  );
  const status = getShownStatus(destinationStatus);
  const endpoint = getOscEndpoint(destination);
  const midiControlPort = useAppStore('network', (state) => state.localPort);
  const problem = destinationStatus?.oscProblem;
  return (
    <>
      <SwitchRow
        title="Use OSC"
        subtitle={STATUS_TEXTS[status]}
        leading={<StatusDot status={status} />}
        value={destination.isOscEnabled ?? false}
        hasDivider
        onChange={(isOscEnabled) => onChange({ isOscEnabled })}
      />
      {endpoint && problem && <HintBanner hint={getOscHint(problem, endpoint, midiControlPort)} />}
      <SwitchRow
        title="Accept from any computer"
        subtitle="Anyone on this network could move your controls."
        value={destination.oscAcceptsAnyHost ?? false}
        hasDivider
        onChange={(oscAcceptsAnyHost) => onChange({ oscAcceptsAnyHost })}
      />
    </>
  );
}

interface OscSettingsProps {
  controllerId: string;
  /** Absent: saving the form adds the controller's first OSC destination. */
  destination: OscDestination | undefined;
  isReadOnly?: boolean;
}

export function OscSettings({
  controllerId,
  destination,
  isReadOnly = false,
}: OscSettingsProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const saveSettings = (settings: DestinationSettings): void =>
    void configurePorts(controllerId, settings, destination?.id);
  return (
    <View>
      <OscForm
        controllerId={controllerId}
        destination={destination}
        isReadOnly={isReadOnly}
        onSave={saveSettings}
      />
      {destination?.oscHost !== undefined && (
        <OscSwitches
          controllerId={controllerId}
          destination={destination}
          onChange={saveSettings}
        />
      )}
      <DeviceAddressRow port={destination?.oscReceivePort} />
    </View>
  );
}
