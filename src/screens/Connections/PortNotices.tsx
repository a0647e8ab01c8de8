import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from '../../components/common/ChoiceSheet';
import { NoticeBanner } from '../../components/common/NoticeBanner';
import { findPeerOfPort } from '../../core/network/peers';
import type { MissingPort } from '../../core/network/portChoices';
import { useAppStore } from '../../hooks/useAppContext';
import type { PortSelection } from './usePortSelection';

interface MissingPortProps {
  missingPort: MissingPort;
  selection: PortSelection;
}

function AmbiguousPortNotice({ missingPort, selection }: MissingPortProps): ReactElement {
  const [isChoosing, setIsChoosing] = useState(false);
  const { reference, roles, candidates } = missingPort;
  const title = `Which port is “${reference.name}”?`;
  return (
    <>
      <NoticeBanner
        tone="warning"
        title={title}
        message="A port with a similar name is connected. Nothing is sent until you choose."
        action={{ label: 'Choose port', onPress: () => setIsChoosing(true) }}
      />
      <ChoiceSheet
        isVisible={isChoosing}
        title={title}
        options={candidates.map((port) => ({ value: port, label: port.name }))}
        value={undefined}
        onChange={(port) => selection.assignPort(roles, port)}
        onClose={() => setIsChoosing(false)}
      />
    </>
  );
}

function JoinPortNotice({ missingPort, selection }: MissingPortProps): ReactElement | null {
  const { reference } = missingPort;
  const { controller } = selection;
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const joinPort = useAppStore('network', (state) => state.joinPort);
  const canJoin = useAppStore('network', ({ peers, nearbySessions, sessions }) => {
    const peer = findPeerOfPort(peers, reference);
    if (!peer) return nearbySessions.some(({ name }) => name === reference.name);
    return sessions.get(peer.id)?.state !== 'joining' || !controller.isNetworkMidiEnabled;
  });
  if (!canJoin) return null;

  function joinNetworkPort(): void {
    void configurePorts(controller.id, { isNetworkMidiEnabled: true });
    joinPort(reference);
  }

  return (
    <NoticeBanner
      tone="warning"
      icon="lan-disconnect"
      title={`${controller.name} uses ${reference.name}`}
      message="Join that network session to play."
      action={{ label: `Join ${reference.name} now`, onPress: joinNetworkPort }}
    />
  );
}

/** What keeps the controller from its ports, each with the action that solves it. */
export function PortNotices({ selection }: { selection: PortSelection }): ReactElement {
  const claimPorts = useAppStore('runtime', (state) => state.claimPorts);
  return (
    <>
      {selection.isPreempted && (
        <NoticeBanner
          tone="warning"
          title="Another controller has this port"
          message="A port can serve one DAW or grid controller at a time."
          action={{
            label: 'Use this port here',
            onPress: () => claimPorts(selection.controller.id),
          }}
        />
      )}
      {selection.missingPorts.map((missingPort) => {
        const { reference, kind, candidates } = missingPort;
        const props = { missingPort, selection };
        if (candidates.length > 0) return <AmbiguousPortNotice key={reference.id} {...props} />;
        return kind === 'network' && <JoinPortNotice key={reference.id} {...props} />;
      })}
    </>
  );
}
