// Polls AbletonOSC in rounds. The script answers in order, so a round ends with a request for the
// log level: when that is answered, whatever else is unanswered was lost or failed. Until then only
// that request is repeated, so no backlog builds up in front of a launch.
//
// No listener is started, because a listener keeps its index when tracks or scenes move.

import type { CancelTimer, Clock } from '@/core/common/clock';
import { LIVE_COMMANDS, QUIET_LOG_LEVEL } from '@/core/protocols/abletonOsc/commands';
import { ERROR_ADDRESS, SONG_QUERIES } from '@/core/protocols/abletonOsc/queries';
import { parseText } from '@/core/protocols/abletonOsc/replyValues';
import {
  decodeOscPacket,
  encodeOscMessage,
  type OscMessage,
} from '@/core/protocols/osc/oscPackets';
import type { MessageOutput } from '@/core/runtime/output/MessageOutput';
import type { ReplyCache } from './replyCache';

export const REPLY_TIMEOUT_MS = 1_500;
/** Below the script's 100 ms, so that each of its ticks finds one round. */
const MIN_ROUND_INTERVAL_MS = 70;
/** Lets replies arrive that the end of the round has overtaken. */
const ROUND_GAP_MS = 10;
const RETRY_INTERVAL_MS = 150;
const SILENT_RETRY_INTERVAL_MS = 500;
/** How long a malformed reply or an unknown address is reported after its last occurrence. */
const PROBLEM_DURATION_MS = 3_000;
const UNKNOWN_ADDRESS_PREFIX = 'Unknown OSC address: ';
const END_OF_ROUND_PACKET = encodeOscMessage(SONG_QUERIES.logLevel.createMessage());

export interface ReplyProblem {
  type: 'malformedReply' | 'unknownAddress' | 'unansweredRequest';
  /** The address concerned, or the script's own error text. */
  detail: string;
}

export interface Poller {
  setRunning: (isRunning: boolean) => void;
  receivePacket: (packet: Uint8Array) => void;
  getConnection: () => 'connecting' | 'connected' | 'noReply';
  getProblem: () => ReplyProblem | undefined;
}

interface PollerDependencies {
  clock: Clock;
  output: MessageOutput;
  cache: ReplyCache;
  /** Called before each round and retry, to read the cache and collect the queries. */
  onPoll: () => void;
  /** Indexes may mean something else now: the set changed, or the script restarted or was silent. */
  onStructureChange: () => void;
  /** Called with each reply to a query, after the cache has it. */
  onReply: (message: OscMessage) => void;
}

export function createPoller(dependencies: PollerDependencies): Poller {
  const { clock, output, cache, onPoll, onStructureChange, onReply } = dependencies;
  let phase: 'stopped' | 'waiting' | 'answered' = 'stopped';
  let cancelTimer: CancelTimer | undefined;
  let roundStartMs = 0;
  let lastReplyMs = 0;
  let hasReply = false;
  let isLoggingLimited = false;
  let lastErrorText: string | undefined;
  let lastProblem: { problem: ReplyProblem; timeMs: number } | undefined;

  const isSilent = (): boolean => clock.getTimeMs() - lastReplyMs > REPLY_TIMEOUT_MS;

  function setTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function sendAndWait(datagrams: Uint8Array[]): void {
    phase = 'waiting';
    setTimer(retryEndOfRound, isSilent() ? SILENT_RETRY_INTERVAL_MS : RETRY_INTERVAL_MS);
    output.send([...datagrams, END_OF_ROUND_PACKET]);
  }

  function retryEndOfRound(): void {
    if (isSilent()) cache.markUnconfirmed();
    onPoll();
    sendAndWait([]);
  }

  function startRound(): void {
    roundStartMs = clock.getTimeMs();
    onPoll();
    const setup = isLoggingLimited ? [] : [LIVE_COMMANDS.limitLogging()];
    sendAndWait([...setup, ...cache.takeDueDatagrams()]);
  }

  function reportProblem(type: ReplyProblem['type'], detail: string): void {
    lastProblem = { problem: { type, detail }, timeMs: clock.getTimeMs() };
  }

  function endRound(logLevel: string): void {
    const hasRestarted = isLoggingLimited && logLevel !== QUIET_LOG_LEVEL;
    isLoggingLimited = logLevel === QUIET_LOG_LEVEL;
    const wasSilent = isSilent();
    lastReplyMs = clock.getTimeMs();
    hasReply = true;
    if (hasRestarted || wasSilent) onStructureChange();
    if (phase !== 'waiting') return;
    phase = 'answered';
    const remainingMs = roundStartMs + MIN_ROUND_INTERVAL_MS - lastReplyMs;
    setTimer(startRound, Math.max(ROUND_GAP_MS, remainingMs));
  }

  function receiveError(text: string): void {
    lastErrorText = text;
    cache.expireGuards();
    if (!text.startsWith(UNKNOWN_ADDRESS_PREFIX)) return;
    reportProblem('unknownAddress', text.slice(UNKNOWN_ADDRESS_PREFIX.length));
  }

  function receiveMessage(message: OscMessage): void {
    const { address, args } = message;
    if (address === ERROR_ADDRESS || address === SONG_QUERIES.logLevel.replyKey) {
      const text = parseText(args);
      if (text === undefined) return reportProblem('malformedReply', address);
      return address === ERROR_ADDRESS ? receiveError(text) : endRound(text);
    }
    const result = cache.applyReply(message);
    if (result === 'malformed') reportProblem('malformedReply', address);
    else if (result === 'moved') onStructureChange();
    onReply(message);
  }

  return {
    setRunning(isRunning) {
      if (isRunning === (phase !== 'stopped')) return;
      cancelTimer?.();
      cache.markUnconfirmed();
      phase = isRunning ? 'waiting' : 'stopped';
      lastReplyMs = clock.getTimeMs();
      hasReply = false;
      isLoggingLimited = false;
      lastProblem = undefined;
      if (isRunning) startRound();
    },
    receivePacket(packet) {
      if (phase === 'stopped') return;
      const messages = decodeOscPacket(packet);
      if (messages.length === 0) reportProblem('malformedReply', 'a request');
      messages.forEach(receiveMessage);
    },
    getConnection() {
      if (phase !== 'stopped' && isSilent()) return 'noReply';
      return hasReply ? 'connected' : 'connecting';
    },
    getProblem() {
      if (lastProblem && clock.getTimeMs() - lastProblem.timeMs < PROBLEM_DURATION_MS) {
        return lastProblem.problem;
      }
      const key = cache.findUnansweredKey();
      if (key === undefined) return undefined;
      const detail = lastErrorText === undefined ? key : `${key} (${lastErrorText})`;
      return { type: 'unansweredRequest', detail };
    },
  };
}
