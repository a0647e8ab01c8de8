import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { IconButton } from '@/components/common/IconButton';
import { MenuSheet } from '@/components/sheets/MenuSheet';
import { StatusDot } from '@/components/common/StatusDot';
import { createPeerPort, type NetworkPeer } from '@/core/runtime/network/peers';
import type { SessionListEntry } from '@/core/runtime/network/rtpMidi/sessionList';
import type { PortStatus } from '@/core/runtime/ports';
import { useAppStore } from '@/hooks/useAppContext';
import { ActionRow } from '../ActionRow';
import { RoleToggles } from '../Ports/RoleToggles';
import type { PortSelection } from '../Ports/usePortSelection';
import { useJoinSession } from './useJoinSession';

interface SessionRowProps {
  entry: SessionListEntry;
  selection: PortSelection | undefined;
}

function describeEntry({ status, isNearby }: SessionListEntry): [PortStatus, string] {
  if (status?.state === 'connected') {
    const { roundTripMs } = status;
    if (roundTripMs === undefined) return ['connected', 'connected'];
    return ['connected', `${Math.max(1, Math.round(roundTripMs))}\u00a0ms`];
  }
  if (status?.failure === 'refused') return ['lost', 'refused'];
  if (status?.failure) return ['lost', 'retrying…'];
  if (status?.state === 'joining') return ['connecting', 'joining…'];
  return ['closed', isNearby ? 'available' : 'saved'];
}

function PeerMenu({
  peer,
  isConnected,
}: {
  peer: NetworkPeer;
  isConnected: boolean;
}): ReactElement {
  const leaveSession = useAppStore('network', (state) => state.leaveSession);
  const forgetPeer = useAppStore('network', (state) => state.forgetPeer);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="dots-vertical"
        label={`Options for ${peer.name}`}
        variant="plain"
        style={styles.menuButton}
        onPress={() => setIsOpen(true)}
      />
      <MenuSheet
        isVisible={isOpen}
        title={peer.name}
        subtitle={`${peer.host}, port ${peer.port}`}
        items={[
          isConnected && {
            label: 'Leave session',
            icon: 'lan-disconnect',
            onSelect: () => leaveSession(peer.id),
          },
          {
            label: 'Forget this computer',
            description: 'It has to ask before it can connect again.',
            icon: 'delete-outline',
            isDestructive: true,
            onSelect: () => forgetPeer(peer.id),
          },
        ]}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

function SessionAction({ entry, selection }: SessionRowProps): ReactElement | null {
  const { joinSession } = useJoinSession(selection);
  const leaveSession = useAppStore('network', (state) => state.leaveSession);
  const { address, peer, status } = entry;
  if (peer && status?.state === 'connected') {
    return selection ? <RoleToggles port={createPeerPort(peer)} selection={selection} /> : null;
  }
  if (peer && status?.state === 'joining') {
    return (
      <ActionButton
        label="Cancel"
        aria-label={`Cancel joining ${address.name}`}
        onPress={() => leaveSession(peer.id)}
      />
    );
  }
  return (
    <ActionButton
      label="Join"
      aria-label={`Join ${address.name}`}
      onPress={() => joinSession(address)}
    />
  );
}

export function SessionRow({ entry, selection }: SessionRowProps): ReactElement {
  const [dotStatus, statusText] = describeEntry(entry);
  return (
    <ActionRow
      title={entry.address.name}
      subtitle={`${entry.address.host} · ${statusText}`}
      leading={<StatusDot status={dotStatus} />}
      trailing={
        <View style={styles.actions}>
          {entry.peer && <PeerMenu peer={entry.peer} isConnected={dotStatus === 'connected'} />}
          <SessionAction entry={entry} selection={selection} />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', alignItems: 'center' },
  menuButton: { marginLeft: -20 },
});
