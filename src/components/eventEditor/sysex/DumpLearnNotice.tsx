import type { ReactElement } from 'react';

import { NoticeBanner } from '@/components/notices/NoticeBanner';
import { describeDumpDamage } from '@/core/protocols/sysex/dumpReader';
import { type DumpLearnStatus, useDumpLearning } from './useDumpLearning';

type DumpLearnNoticeProps = Parameters<typeof useDumpLearning>[0];

function describeStatus(learnStatus: DumpLearnStatus, isText: boolean): string {
  switch (learnStatus.status) {
    case 'waiting':
      return isText
        ? 'Get the patch, or send it from the synthesizer.'
        : 'On the synthesizer, set this parameter to its lowest value. Then get the patch, or send it from there.';
    case 'first':
      return isText
        ? 'Got it. Now change the first and last letter of its name, and get it again.'
        : 'Got it. Now set the parameter to its highest value, and get the patch again.';
    case 'same':
      return 'Nothing changed. Change it on the synthesizer, and get the patch again.';
    case 'ambiguous':
      return `${learnStatus.changedByteCount} bytes changed. Move only this parameter, from one end to the other, and get the patch again.`;
    case 'damaged':
      return `The patch ${describeDumpDamage(learnStatus.damage)}. Try again.`;
    case 'failed':
      return learnStatus.message;
  }
}

/** Listens while it is shown, and says what to do next. */
export function DumpLearnNotice(props: DumpLearnNoticeProps): ReactElement {
  const { learnStatus, requestPatch } = useDumpLearning(props);
  const isProblem = learnStatus.status !== 'waiting' && learnStatus.status !== 'first';
  const hasRequest = Boolean(props.destination.patchDump?.requests.length);
  return (
    <NoticeBanner
      tone={isProblem ? 'warning' : 'info'}
      icon={isProblem ? undefined : 'ear-hearing'}
      message={describeStatus(learnStatus, props.isText)}
      isAnnounced
      action={hasRequest ? { label: 'Get patch', onPress: requestPatch } : undefined}
    />
  );
}
