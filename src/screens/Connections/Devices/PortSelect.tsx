import type { ReactElement } from 'react';

import { SelectField } from '@/components/fields/SelectField';
import { type PortRole, supportsRole } from '@/core/runtime/destinationPorts';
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
  const { missingPorts } = selection;
  const ports = usePorts().filter((port) => supportsRole(port, role));
  const missingName = missingPorts.find(({ roles }) => roles.includes(role))?.reference.name;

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
      error={missingName && 'Missing. Plug it in, or choose another port.'}
      onChange={choosePort}
    />
  );
}
