// AbletonOSC launches by index and reports no structural change. So a launch first asks Live
// whether its indexes still name what the pad showed, and is sent when every reply agrees.
// A launch that cannot wait takes its questions along, and their replies are checked afterwards.

import type { CancelTimer, Clock } from '@/core/common/clock';
import { packBundles } from '@/core/protocols/abletonOsc/packBundles';
import type { LiveQuery } from '@/core/protocols/abletonOsc/queries';
import { encodeOscMessage, type OscMessage } from '@/core/protocols/osc/oscPackets';
import type { MessageOutput } from '@/core/runtime/output/MessageOutput';
import { findRepliedQuery } from './findRepliedQuery';

const RETRY_INTERVAL_MS = 120;
/** A later launch would surprise the performer. */
const CHECK_TIMEOUT_MS = 1_000;

export interface Expectation {
  query: LiveQuery<unknown>;
  expectedValue: unknown;
}

export interface Launch {
  packet: Uint8Array;
  /** What the pad showed. A query that can fail comes after those that would reveal why. */
  expectations: Expectation[];
  /** False: there is no time for replies, and `packet` is sent as soon as earlier launches are. */
  awaitsReplies: boolean;
}

export interface LaunchQueue {
  addLaunch: (launch: Launch) => void;
  receiveMessage: (message: OscMessage) => void;
  /** Drops the launches that have not been sent. Returns whether there were any. */
  cancelLaunches: () => boolean;
}

interface PendingLaunch extends Launch {
  deadlineMs: number;
  /** By reply key. */
  unanswered: Map<string, Expectation>;
}

interface LaunchQueueDependencies {
  clock: Clock;
  output: MessageOutput;
  /** A reply contradicts an expectation, or CHECK_TIMEOUT_MS passed. Must cancel the launches. */
  onCheckFailure: () => void;
  /** A reply contradicts a launch that was sent without awaiting it. */
  onLateContradiction: () => void;
}

function encodeRequests(expectations: Iterable<Expectation>): Uint8Array[] {
  return [...expectations].map(({ query }) => encodeOscMessage(query.createMessage()));
}

function createPendingLaunch(
  launch: Launch,
  awaited: Expectation[],
  timeMs: number
): PendingLaunch {
  const unanswered = new Map(awaited.map((item) => [item.query.replyKey, item]));
  return { ...launch, deadlineMs: timeMs + CHECK_TIMEOUT_MS, unanswered };
}

/** Removes the expectations that `message` confirms. Returns false when it contradicts one. */
function confirmLaunches(launches: readonly PendingLaunch[], message: OscMessage): boolean {
  for (const { unanswered } of launches) {
    const reply = findRepliedQuery(unanswered, message);
    if (!reply) continue;
    const { query, expectedValue } = reply.item;
    if (query.parse(reply.values) !== expectedValue) return false;
    unanswered.delete(query.replyKey);
  }
  return true;
}

/** Launches are sent in the order of their taps. */
export function createLaunchQueue(dependencies: LaunchQueueDependencies): LaunchQueue {
  const { clock, output, onCheckFailure, onLateContradiction } = dependencies;
  const launches: PendingLaunch[] = [];
  let uncheckedLaunches: PendingLaunch[] = [];
  let cancelRetry: CancelTimer | undefined;

  function sendRequests({ unanswered }: PendingLaunch): void {
    output.send(packBundles(encodeRequests(unanswered.values())));
  }

  function retryRequests(): void {
    if (launches.some(({ deadlineMs }) => clock.getTimeMs() > deadlineMs)) return onCheckFailure();
    launches.forEach(sendRequests);
    cancelRetry = clock.startTimer(retryRequests, RETRY_INTERVAL_MS);
  }

  function sendCheckedLaunches(): void {
    while (launches[0]?.unanswered.size === 0) {
      const launch = launches[0];
      const { expectations, packet } = launch;
      launches.shift();
      if (!launch.awaitsReplies)
        uncheckedLaunches.push(createPendingLaunch(launch, expectations, clock.getTimeMs()));
      // A failing request discards the rest of its bundle, so a slot that became empty or an index
      // that went out of range since the last reply launches nothing.
      output.send(packBundles([...encodeRequests(expectations), packet]));
    }
    if (launches.length === 0) cancelRetry?.();
  }

  function verifySentLaunches(message: OscMessage): void {
    if (uncheckedLaunches.length === 0) return;
    const timeMs = clock.getTimeMs();
    uncheckedLaunches = uncheckedLaunches.filter(({ deadlineMs }) => timeMs <= deadlineMs);
    if (confirmLaunches(uncheckedLaunches, message)) return;
    uncheckedLaunches = [];
    onLateContradiction();
  }

  return {
    addLaunch(launch) {
      const awaited = launch.awaitsReplies ? launch.expectations : [];
      const pendingLaunch = createPendingLaunch(launch, awaited, clock.getTimeMs());
      if (launches.length === 0) cancelRetry = clock.startTimer(retryRequests, RETRY_INTERVAL_MS);
      launches.push(pendingLaunch);
      sendRequests(pendingLaunch);
      sendCheckedLaunches();
    },
    receiveMessage(message) {
      verifySentLaunches(message);
      if (confirmLaunches(launches, message)) sendCheckedLaunches();
      else onCheckFailure();
    },
    cancelLaunches() {
      cancelRetry?.();
      return launches.splice(0).length > 0;
    },
  };
}
