import type { ReactElement } from 'react';

import { StatusDot } from '@/components/common/StatusDot';
import type { MissingPort } from '@/core/runtime/midi/resolvePortChoices';
import type { ConnectionSummary } from '@/core/runtime/connectionSummary';
import type { PortInfo } from '@/core/runtime/ports';
import { palette } from '@/theme/tokens';
import { ActionRow } from '../ActionRow';
import { RoleToggles } from './RoleToggles';
import type { PortSelection } from './usePortSelection';

interface PortRowsProps {
  ports: readonly PortInfo[];
  selection: PortSelection | undefined;
}

function describePort(port: PortInfo, selection: PortSelection | undefined): ConnectionSummary {
  const isChosen = Object.values(selection?.portIds ?? {}).includes(port.id);
  if (isChosen && selection?.isPreempted) return { status: 'preempted', text: 'In use' };
  if (port.isBusy) return { status: 'preempted', text: 'In use by another app' };
  return { status: 'connected', text: isChosen ? 'Connected' : 'Available' };
}

export function PortRows({ ports, selection }: PortRowsProps): ReactElement[] {
  return ports.map((port) => {
    const { status, text } = describePort(port, selection);
    return (
      <ActionRow
        key={port.id}
        title={port.name}
        subtitle={text}
        leading={<StatusDot status={status} />}
        trailing={selection ? <RoleToggles port={port} selection={selection} /> : null}
      />
    );
  });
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
