import type { PortInfo } from '../../core/runtime/ports';
import type { PortSelection } from '../Connections/usePortSelection';

/** Assigns `output`, and the input among `ports` that belongs to the same device. */
export function assignOutput(
  selection: PortSelection,
  ports: readonly PortInfo[],
  output: PortInfo
): void {
  // Some systems list the two directions of a device as separate ports with one name.
  const input = output.hasInput
    ? output
    : ports.find(({ name, hasInput }) => hasInput && name === output.name);
  selection.assignPort(['midiOut'], output);
  selection.assignPort(['midiIn'], input);
}
