import { type ReactElement, useState } from 'react';

import { ChoiceSheet } from '@/components/fields/ChoiceSheet';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import {
  getDestinationName,
  NOTE_DESTINATION_ID,
  removeDestination,
} from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import type { MissingPort } from '@/core/runtime/midi/resolvePortChoices';
import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useNetworkJoin } from '@/hooks/connections/useNetworkJoin';
import { useConnectionSummary } from '@/hooks/connections/usePorts';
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

function JoinSessionNotice({ controller }: { controller: Controller }): ReactElement | null {
  const join = useNetworkJoin(controller);
  if (!join) return null;
  return (
    <NoticeBanner
      tone="warning"
      icon="lan-disconnect"
      title={`${controller.name} uses ${join.sessionName}`}
      message="Join that network session to play."
      action={{ label: `Join ${join.sessionName} now`, onPress: join.joinSession }}
    />
  );
}

export function NoPortNotice({ controllerId }: { controllerId: string }): ReactElement {
  const navigation = useAppNavigation();
  return (
    <NoticeBanner
      tone="accent"
      icon="midi-port"
      title="No port yet"
      message="Tap Out beside your computer or instrument. Not in the list?"
      action={{
        label: 'Show me how',
        onPress: () => navigation.navigate('ConnectionSetup', { controllerId }),
      }}
    />
  );
}

/** A grid controller's separate note output is chosen on its surface, so no port row shows it. */
export function NoteOutputNotice({ controller }: { controller: Controller }): ReactElement | null {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const lostOutput = useConnectionSummary(controller).unavailableDestinations.find(
    ({ id }) => id === NOTE_DESTINATION_ID
  );
  if (!lostOutput) return null;
  return (
    <NoticeBanner
      tone="warning"
      title={`The note output “${getDestinationName(lostOutput)}” is lost`}
      message="It reconnects when it returns. Until then, Note mode is silent."
      action={{
        label: 'Use the clips’ port',
        onPress: () =>
          void updateDocument(controller.id, (document) => ({
            ...document,
            controller: removeDestination(document.controller, NOTE_DESTINATION_ID),
          })),
      }}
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
      <JoinSessionNotice controller={selection.controller} />
      {selection.missingPorts
        .filter(({ candidates }) => candidates.length > 0)
        .map((missingPort) => (
          <AmbiguousPortNotice
            key={missingPort.reference.id}
            missingPort={missingPort}
            selection={selection}
          />
        ))}
    </>
  );
}
