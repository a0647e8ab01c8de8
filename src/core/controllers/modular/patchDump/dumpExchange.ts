/** The requests and replies of one device. One request is outstanding at a time. */

import type { CancelTimer, Clock } from '@/core/common/clock';
import type { PatchDump } from '@/core/document/patchDumpSchema';
import { type EventAddress, getEventAddress } from '@/core/eventTypes/eventAddress';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { decodeBase128, type DumpBlock } from '@/core/protocols/sysex/dumpFormat';
import { ROLAND_ID } from '@/core/protocols/sysex/manufacturerIds';
import { createDumpReader, type DumpDamage } from '@/core/protocols/sysex/dumpReader';
import { encodeSysexTemplate } from '@/core/protocols/sysex/encodeTemplate';
import { parseSysexTemplate } from '@/core/protocols/sysex/parseTemplate';
import type { DeviceAddress } from '@/core/protocols/sysex/template';
import type { TimedOutput } from '@/core/runtime/output/MessageOutput';

export const REPLY_TIMEOUT_MS = 2_000;
/** XG pauses 120 ms between the messages of a long reply. */
export const REPLY_GAP_MS = 200;
const CABLE_MS_PER_BYTE = 0.32;

export type DumpFailure = DumpDamage | { kind: 'noReply' } | { kind: 'incomplete' };

export interface DumpListener {
  /** A verified reply, requested or not. It may predate the values of `sentAddresses`. */
  onBlock: (block: DumpBlock, sentAddresses: ReadonlySet<EventAddress>) => void;
  /** Every request was answered, or a whole patch arrived without one. */
  onComplete: (wasRequested: boolean) => void;
  onFailure: (failure: DumpFailure) => void;
}

export interface DumpExchange {
  /** Does nothing while a request is outstanding. */
  requestPatch: () => void;
  receiveSysex: (message: Uint8Array) => void;
  /** `event` has sent a value to the device. Runs on the touch path. */
  handleSent: (event: ControlEvent, baseChannel: number) => void;
  /** Stops waiting, and reports nothing. */
  cancel: () => void;
}

/** A Roland request ends with an address, a size of the same length, a checksum and F7. */
function getRequestedEndOffset(request: Uint8Array, addressLength: number): number {
  const sizeIndex = request.length - 2 - addressLength;
  const address = decodeBase128(request.subarray(sizeIndex - addressLength, sizeIndex));
  return address + decodeBase128(request.subarray(sizeIndex, -2));
}

export function createDumpExchange(
  { requests: requestTexts, replies }: PatchDump,
  deviceAddress: DeviceAddress,
  { clock, output }: { clock: Clock; output: TimedOutput },
  listener: DumpListener
): DumpExchange {
  const reader = createDumpReader(replies, deviceAddress);
  const requests = requestTexts.flatMap((text) => {
    const { template } = parseSysexTemplate(text);
    return template ? [encodeSysexTemplate(template, 0, deviceAddress)] : [];
  });
  const fixedReplies = replies.filter(({ addressLength }) => !addressLength);
  const longestDataLength = Math.max(0, ...fixedReplies.map(({ dataLength = 0 }) => dataLength));
  const timeoutMs = REPLY_TIMEOUT_MS + longestDataLength * CABLE_MS_PER_BYTE;
  const receivedReplyIds = new Set<string>();
  /** Those that got a value after the outstanding request. */
  const sentAddresses = new Set<EventAddress>();
  /** Undefined while no request is outstanding. */
  let requestIndex: number | undefined;
  let hasShortReply = false;
  let cancelTimer: CancelTimer | undefined;

  const hasFixedReplies = (): boolean => fixedReplies.every(({ id }) => receivedReplyIds.has(id));

  function restartTimer(callback: () => void, delayMs: number): void {
    cancelTimer?.();
    cancelTimer = clock.startTimer(callback, delayMs);
  }

  function cancel(): void {
    cancelTimer?.();
    requestIndex = undefined;
    hasShortReply = false;
    receivedReplyIds.clear();
    sentAddresses.clear();
    reader.discardPartialReplies();
  }

  function reportFailure(failure: DumpFailure): void {
    cancel();
    listener.onFailure(failure);
  }

  function handleTimeout(): void {
    const hasPart = reader.discardPartialReplies() || receivedReplyIds.size > 0;
    reportFailure({ kind: hasPart ? 'incomplete' : 'noReply' });
  }

  function finishPatch(): void {
    if (hasShortReply) return reportFailure({ kind: 'incomplete' });
    if (!hasFixedReplies()) return restartTimer(handleTimeout, timeoutMs);
    const wasRequested = requestIndex !== undefined;
    cancel();
    listener.onComplete(wasRequested);
  }

  function sendRequest(index: number): void {
    const request = requests[index];
    if (!request) return finishPatch();
    requestIndex = index;
    sentAddresses.clear();
    restartTimer(handleTimeout, output.getSysexDelayMs() + timeoutMs);
    output.send([request]);
  }

  /** `unknown`: only a pause shows that the reply has ended. `short`: more data was requested. */
  function getReplyStatus(block: DumpBlock, request?: Uint8Array): 'whole' | 'short' | 'unknown' {
    const { addressLength } = replies.find(({ id }) => id === block.replyId) ?? {};
    if (!addressLength) {
      return replies.length <= requests.length || hasFixedReplies() ? 'whole' : 'unknown';
    }
    if (request?.[1] !== ROLAND_ID) return 'unknown';
    const endOffset = block.startOffset + block.data.length;
    return endOffset === getRequestedEndOffset(request, addressLength) ? 'whole' : 'short';
  }

  function handleBlock(block: DumpBlock): void {
    listener.onBlock(block, sentAddresses);
    // Without a request, a reply with an address is a parameter change like any other.
    const isFixed = fixedReplies.some(({ id }) => id === block.replyId);
    if (requestIndex === undefined && !isFixed) return;
    receivedReplyIds.add(block.replyId);
    if (requestIndex === undefined) return finishPatch();
    const nextIndex = requestIndex + 1;
    const status = getReplyStatus(block, requests[requestIndex]);
    if (status === 'whole') return sendRequest(nextIndex);
    restartTimer(() => {
      hasShortReply ||= status === 'short';
      sendRequest(nextIndex);
    }, REPLY_GAP_MS);
  }

  return {
    requestPatch() {
      if (requestIndex !== undefined) return;
      cancel();
      sendRequest(0);
    },
    receiveSysex(message) {
      const result = reader.readMessage(message);
      if (result?.status === 'complete') handleBlock(result.block);
      else if (result?.status === 'damaged') reportFailure(result.damage);
      else if (result) restartTimer(handleTimeout, timeoutMs);
    },
    handleSent(event, baseChannel) {
      if (requestIndex !== undefined) sentAddresses.add(getEventAddress(event, baseChannel));
    },
    cancel,
  };
}
