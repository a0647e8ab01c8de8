import type { ReactElement } from 'react';

import { StatusDot } from '../../components/common/StatusDot';
import type { MissingPort } from '../../core/network/portChoices';
import type { PortInfo } from '../../core/runtime/ports';
import { palette } from '../../theme/tokens';
import { ActionRow } from './ActionRow';
import { RoleToggles } from './RoleToggles';
import type { PortSelection } from './usePortSelection';

interface PortRowsProps {
  ports: readonly PortInfo[];
  selection: PortSelection | undefined;
}

export function PortRows({ ports, selection }: PortRowsProps): ReactElement[] {
  const chosenIds = Object.values(selection?.portIds ?? {});
  return ports.map((port) => (
    <ActionRow
      key={port.id}
      title={port.name}
      subtitle={chosenIds.includes(port.id) && !selection?.isPreempted ? 'Connected' : 'Available'}
      leading={<StatusDot status="connected" />}
      trailing={selection ? <RoleToggles port={port} selection={selection} /> : null}
    />
  ));
}

interface MissingPortRowProps {
  missingPort: MissingPort;
  selection: PortSelection;
}

/** Keeps the name of a lost port in view. Its toggles can only clear it. */
export function MissingPortRow({ missingPort, selection }: MissingPortRowProps): ReactElement {
  const { reference, kind, roles } = missingPort;
  const hasInput = roles.includes('midiIn');
  const hasOutput = roles.includes('midiOut');
  return (
    <ActionRow
      title={reference.name}
      subtitle={
        kind === 'network' ? 'Not found on this network' : 'Lost. Reconnects when it returns'
      }
      subtitleColor={palette.textError}
      leading={<StatusDot status="lost" />}
      trailing={
        <RoleToggles port={{ ...reference, kind, hasInput, hasOutput }} selection={selection} />
      }
    />
  );
}
