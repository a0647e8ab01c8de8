import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { NoticeBanner } from '@/components/notices/NoticeBanner';

/** Says what to do while Learn is listening, or why nothing can arrive. */
export function LearnNotice({ controllerId }: { controllerId: string }): ReactElement {
  const navigation = useAppNavigation();
  const status = useAppStore('runtime', ({ statuses }) => statuses.get(controllerId));
  const hasMidiInput = useAppStore('library', ({ documents }) =>
    Boolean(documents.get(controllerId)?.controller.midiInPort)
  );
  if ((hasMidiInput && status?.midi === 'connected') || status?.osc === 'connected') {
    return (
      <NoticeBanner
        icon="ear-hearing"
        message="Listening. Move a control on your instrument or computer."
      />
    );
  }
  return (
    <NoticeBanner
      tone="warning"
      message="Learn needs a connected MIDI or OSC input."
      action={{
        label: 'Choose an input',
        onPress: () => navigation.navigate('ControllerConnections', { controllerId }),
      }}
    />
  );
}
