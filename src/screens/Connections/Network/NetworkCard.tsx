import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { OutlinedCard } from '@/components/common/OutlinedCard';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useHasFeature } from '@/hooks/useFeature';
import { spacing } from '@/theme/tokens';
import { DeviceAddressRow } from '../DeviceAddressRow';
import type { PortCardProps } from '../Ports/SystemPortCards';
import { AddSessionDialog } from './AddSessionDialog';
import { SessionList } from './SessionList';

export function NetworkCard({ selection }: PortCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isEnabled = useAppStore('network', (state) => state.isEnabled);
  const setEnabled = useAppStore('network', (state) => state.setEnabled);
  const localPort = useAppStore('network', (state) => state.localPort);
  const joinsAutomatically = useAppStore('network', (state) => state.joinsAutomatically);
  const setJoinsAutomatically = useAppStore('network', (state) => state.setJoinsAutomatically);
  const hasAutoJoin = useHasFeature('networkAutoJoin');
  const [isAdding, setIsAdding] = useState(false);
  const addButton = (
    <ActionButton
      label="Add"
      aria-label="Add a computer"
      icon="plus"
      variant="text"
      style={styles.addButton}
      onPress={() => setIsAdding(true)}
    />
  );

  return (
    <OutlinedCard title="Network" icon="lan" accessory={addButton}>
      <SwitchRow
        title="Network MIDI"
        subtitle={
          isEnabled ? undefined : 'Finds computers on your Wi-Fi, and lets them see this device.'
        }
        value={isEnabled}
        hasDivider
        onChange={setEnabled}
      />
      <SessionList selection={selection} />
      {isEnabled && <DeviceAddressRow port={localPort} />}
      <SwitchRow
        title="Join automatically"
        subtitle="When Faderloom or Network MIDI starts"
        feature="networkAutoJoin"
        value={joinsAutomatically && hasAutoJoin}
        hasDivider
        style={styles.lastRow}
        onChange={setJoinsAutomatically}
      />
      <NoticeBanner
        message="Windows needs an RTP-MIDI driver."
        action={{
          label: 'Open the guide',
          onPress: () => navigation.navigate('Guide', { guideId: 'network-windows' }),
        }}
      />
      {isAdding && <AddSessionDialog selection={selection} onClose={() => setIsAdding(false)} />}
    </OutlinedCard>
  );
}

const styles = StyleSheet.create({
  addButton: { margin: -spacing.sm },
  lastRow: { marginBottom: spacing.sm },
});
