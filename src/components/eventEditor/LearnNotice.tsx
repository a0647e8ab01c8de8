import type { ReactElement } from 'react';

import { useAppStore } from '@/hooks/useAppContext';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import type { LearnState } from './useLearn';

interface LearnNoticeProps {
  controllerId: string;
  /** Absent where no RPN or NRPN is learned. */
  learn?: LearnState;
  /** Only an input of this protocol counts. Absent: either. */
  protocol?: 'midi' | 'osc';
  /** Replaces the request to move a control. */
  prompt?: string;
}

/** Says what to do while Learn is listening, or why nothing can arrive. */
export function LearnNotice({
  controllerId,
  learn,
  protocol,
  prompt,
}: LearnNoticeProps): ReactElement {
  const navigation = useAppNavigation();
  const status = useAppStore('runtime', ({ statuses }) => statuses.get(controllerId));
  const controller = useAppStore(
    'library',
    ({ documents }) => documents.get(controllerId)?.controller
  );
  const canReceive = controller?.destinations.some(
    (destination) =>
      status?.destinations.get(destination.id)?.status === 'connected' &&
      (protocol ?? destination.protocol) === destination.protocol &&
      (destination.protocol === 'osc' || destination.midiInPort !== undefined)
  );
  if (canReceive && learn?.reselectionRequest) {
    const { dataEntry, otherParameter } = learn.reselectionRequest;
    return (
      <NoticeBanner
        icon="ear-hearing"
        message={
          otherParameter
            ? 'Now move the first knob again.'
            : 'That knob sent no parameter number. Move another knob, then this one again.'
        }
        action={{
          label: `Use CC ${dataEntry.number}`,
          onPress: () => learn.finishLearning(dataEntry),
        }}
      />
    );
  }
  if (canReceive) {
    const source = protocol === 'midi' ? 'synthesizer' : 'instrument or computer';
    const message = learn?.isReadingSysex
      ? 'That is SysEx. Turn it from one end to the other, then let go.'
      : `Listening. Move a control on your ${source}.`;
    return <NoticeBanner icon="ear-hearing" message={prompt ?? message} />;
  }
  return (
    <NoticeBanner
      tone="warning"
      message={
        protocol
          ? `This needs a connected ${protocol.toUpperCase()} input.`
          : 'Learn needs a connected MIDI or OSC input.'
      }
      action={{
        label: 'Choose an input',
        onPress: () => navigation.navigate('ControllerConnections', { controllerId }),
      }}
    />
  );
}
