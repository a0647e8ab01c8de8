import type { ReactElement } from 'react';

import { EmptyState } from '@/components/notices/EmptyState';
import type { Controller } from '@/core/document/documentSchema';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { RemoteSource } from '@/core/document/remote/remoteSchema';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppStore } from '@/hooks/useAppContext';
import { useRemoteLearn } from './useRemoteLearn';

const TITLE = 'Press your pedal or key';

interface LearnPromptProps {
  controller: Controller;
  onLearn: (source: RemoteSource) => void;
  onCancel: () => void;
}

/** Part of the screen, because on Android a sheet is a window of its own and takes the keys. */
export function LearnPrompt({ controller, onLearn, onCancel }: LearnPromptProps): ReactElement {
  const status = useAppStore('runtime', ({ statuses }) => statuses.get(controller.id));
  useRemoteLearn(controller.id, onLearn);
  useAnnouncement(TITLE);
  const inputNames = controller.destinations
    .filter(({ id }) => status?.destinations.get(id)?.status === 'connected')
    .filter((destination) => destination.protocol === 'osc' || destination.midiInPort)
    .map(getDestinationName);
  return (
    <EmptyState
      icon="ear-hearing"
      title={TITLE}
      message={
        inputNames.length > 0
          ? `Listening to ${inputNames.join(', ')} and any keyboard or page turner.`
          : 'Listening to any keyboard or page turner. For a MIDI pedal, choose an In port in Connections first.'
      }
      secondaryAction={{ label: 'Cancel', onPress: onCancel }}
    />
  );
}
