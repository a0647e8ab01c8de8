import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { type PortRole, sharesHostPort, supportsRole } from '@/core/runtime/destinationPorts';
import { usePorts } from '@/hooks/connections/usePorts';
import type { PortSelection } from '../Ports/usePortSelection';
import { createPortOption } from './portOptions';

const NO_PORT = '';

interface PortSelectProps {
  label: string;
  role: PortRole;
  selection: PortSelection;
}

export function PortSelect({ label, role, selection }: PortSelectProps): ReactElement {
  const { controller, destination, missingPorts } = selection;
  const ports = usePorts().filter((port) => supportsRole(port, role));
  const missingName = missingPorts.find(({ roles }) => roles.includes(role))?.reference.name;
  const sharingProblem = sharesHostPort(controller, destination, role)
    ? 'The other eight strips use this port. Choose another.'
    : undefined;

  function choosePort(portId: string): void {
    const port = ports.find(({ id }) => id === portId);
    if (port && role === 'midiOut') selection.assignOutput(port);
    else selection.assignPort([role], port);
  }

  return (
    <SelectField
      label={label}
      options={[
        ...ports.map((port) => createPortOption(selection, role, port)),
        { value: NO_PORT, label: 'None', icon: 'cancel' },
      ]}
      value={missingName === undefined ? (selection.portIds[role] ?? NO_PORT) : undefined}
      placeholder={missingName}
      error={missingName ? 'Missing. Plug it in, or choose another port.' : sharingProblem}
      onChange={choosePort}
    />
  );
}
