import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { type PortRole, supportsRole } from '@/core/runtime/destinationPorts';
import type { PortInfo } from '@/core/runtime/ports';
import { spacing } from '@/theme/tokens';
import type { PortSelection } from './usePortSelection';

const TOGGLES = [
  { role: 'midiIn', label: 'In', description: 'Receive from' },
  { role: 'midiOut', label: 'Out', description: 'Send to' },
] as const;

interface RoleTogglesProps {
  port: PortInfo;
  selection: PortSelection;
}

export function RoleToggles({ port, selection }: RoleTogglesProps): ReactElement {
  function toggleRole(role: PortRole, isChecked: boolean): void {
    if (role === 'midiOut' && !isChecked) selection.assignOutput(port);
    else selection.assignPort([role], isChecked ? undefined : port);
  }

  return (
    <View style={styles.toggles}>
      {TOGGLES.filter(({ role }) => supportsRole(port, role)).map(
        ({ role, label, description }) => {
          const isChecked = selection.portIds[role] === port.id;
          return (
            <ActionButton
              key={role}
              role="checkbox"
              aria-checked={isChecked}
              aria-label={`${description} ${port.name}`}
              label={label}
              variant={isChecked ? 'selected' : 'secondary'}
              style={styles.toggle}
              onPress={() => toggleRole(role, isChecked)}
            />
          );
        }
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toggles: { flexDirection: 'row', gap: 6 },
  toggle: { minWidth: 50, paddingHorizontal: spacing.sm },
});
