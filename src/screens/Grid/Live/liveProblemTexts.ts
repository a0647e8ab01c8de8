import { formatCount } from '@/core/common/formatCount';
import { MAX_LIVE_SCENE_COUNT, MAX_LIVE_TRACK_COUNT } from '@/core/common/limits';
import type { LiveSnapshot } from '@/core/controllers/grid/live/liveSession';
import { LIVE_REPLY_PORT } from '@/core/protocols/abletonOsc/queries';
import type { OscEndpoint, OscProblem } from '@/core/runtime/ports';

interface ProblemText {
  title: string;
  message: string;
}

export function describeSetSize(trackCount = 0, sceneCount = 0): string {
  return `${formatCount(trackCount, 'track')} and ${formatCount(sceneCount, 'scene')}`;
}

function describeSilence({ host }: OscEndpoint, oscProblem: OscProblem | undefined): ProblemText {
  switch (oscProblem?.type) {
    case 'hostNotFound':
      return {
        title: 'Computer not found',
        message: `No computer on this network is named ${host}. Check the name, or use its IP address.`,
      };
    case 'portInUse':
      return {
        title: `Port ${LIVE_REPLY_PORT} is in use`,
        message:
          'Live replies only to this port, and another app on this device has it. Close that app.',
      };
    case 'unreachable':
      return {
        title: 'No network',
        message: 'Join the computer’s Wi-Fi, and allow Faderloom to use the local network.',
      };
    case 'foreignHost':
      return {
        title: 'Replies from another address',
        message: `Replies come from ${oscProblem.host}, not ${host}. If that is your computer, enter that address.`,
      };
    case undefined:
      return {
        title: 'No reply from Live',
        message: `Nothing answers at ${host}. Check that Live is open with AbletonOSC as a Control Surface, and that the firewall allows it. Pads resume by themselves.`,
      };
  }
}

function describeReplyProblem({
  problemType,
  problemDetail,
}: LiveSnapshot): ProblemText | undefined {
  switch (problemType) {
    case 'malformedReply':
      return {
        title: 'Unreadable reply',
        message: `Live’s reply to ${problemDetail} is malformed. Update AbletonOSC.`,
      };
    case 'unknownAddress':
      return {
        title: 'Update AbletonOSC',
        message: `This version does not know ${problemDetail}.`,
      };
    case 'unansweredRequest':
      return { title: 'Live skips a request', message: `No answer to ${problemDetail}.` };
    case undefined:
      return undefined;
  }
}

/** `isBlocking`: no pad works. */
export function describeLiveProblem(
  snapshot: LiveSnapshot,
  endpoint: OscEndpoint | undefined,
  oscProblem: OscProblem | undefined
): (ProblemText & { isBlocking: boolean }) | undefined {
  if (!endpoint) {
    const message = 'Enter the address of the computer that runs Live to see its clips here.';
    return { title: 'Connect to Live', message, isBlocking: true };
  }
  if (snapshot.connection === 'preempted') {
    const message = `Live replies only to port ${LIVE_REPLY_PORT}, so one controller can be connected at a time.`;
    return { title: 'Live is open in another controller', message, isBlocking: true };
  }
  const replyProblem = describeReplyProblem(snapshot);
  if (snapshot.connection === 'noReply') {
    return { ...(replyProblem ?? describeSilence(endpoint, oscProblem)), isBlocking: true };
  }
  if (snapshot.exceedsLimits) {
    const size = describeSetSize(snapshot.trackCount, snapshot.sceneCount);
    const limit = describeSetSize(MAX_LIVE_TRACK_COUNT, MAX_LIVE_SCENE_COUNT);
    const message = `It has ${size}, and the limit is ${limit}. Load a smaller set, or use the Launchpad mode.`;
    return { title: 'This set is too large', message, isBlocking: true };
  }
  if (snapshot.launchProblem === 'contradicted' && !replyProblem) {
    const message = 'Your tap may have launched another clip.';
    return { title: 'The set had just changed', message, isBlocking: false };
  }
  if (snapshot.launchProblem === 'cancelled' && !replyProblem) {
    const message = 'Live changed or was slow. Tap again.';
    return { title: 'That tap did nothing', message, isBlocking: false };
  }
  return replyProblem && { ...replyProblem, isBlocking: false };
}
