import type { CancelTimer, Clock } from '@/core/common/clock';
import { SYSEX_END, SYSEX_START } from '../midi/messages';
import { createJournalHistory } from './journalHistory';
import { encodeRtpPacket, joinCommands } from './rtpPacket';
import { createZonePairing } from './zonePairing';

/** With the largest journal, a datagram stays under 1,400 bytes. */
const MAX_SEGMENT_DATA_BYTES = 496;
const FIRST_GUARD_DELAY_MS = 30;
const MAX_GUARD_DELAY_MS = 1_000;
/** After a gap of one packet, a receiver may read only the elements whose S bit is clear. */
const FORCED_GAP_LENGTH = 2;

export interface RtpSenderOptions {
  clock: Clock;
  ssrc: number;
  firstSequenceNumber: number;
  sendDatagram: (bytes: Uint8Array) => void;
}

export interface RtpSender {
  /** Sends one complete MIDI message at once, in a packet of its own. A HUI zone shares its port's. */
  sendMessage: (message: Uint8Array) => void;
  /** Applies the peer's receiver feedback. */
  confirmPacket: (sequenceNumber: number) => void;
  listUnconfirmedReleases: () => Uint8Array[];
  stop: () => void;
}

/** The session clock, in 100 µs units. */
export function getSessionTime(clock: Clock): number {
  return Math.floor(clock.getTimeMs() * 10);
}

/** Splits a SysEx message into `F0 … F0`, `F7 … F0` and `F7 … F7` segments. */
function splitSysex(message: Uint8Array): Uint8Array[] {
  const data = message.subarray(1, -1);
  const segments: Uint8Array[] = [];
  for (let offset = 0; offset < data.length; offset += MAX_SEGMENT_DATA_BYTES) {
    const endOffset = Math.min(offset + MAX_SEGMENT_DATA_BYTES, data.length);
    const segment = new Uint8Array(endOffset - offset + 2);
    segment[0] = offset === 0 ? SYSEX_START : SYSEX_END;
    segment.set(data.subarray(offset, endOffset), 1);
    segment[segment.length - 1] = endOffset === data.length ? SYSEX_END : SYSEX_START;
    segments.push(segment);
  }
  return segments;
}

/**
 * A journal only repairs a loss once a later packet arrives. So when the stream pauses, guard
 * packets that hold only the journal follow at growing intervals until the peer confirms one.
 */
export function createRtpSender(options: RtpSenderOptions): RtpSender {
  const { clock, ssrc, sendDatagram } = options;
  const history = createJournalHistory(options.firstSequenceNumber);
  let nextPacketNumber = options.firstSequenceNumber;
  let lastSendTimeMs = 0;
  let guardDelayMs = FIRST_GUARD_DELAY_MS;
  let cancelGuard: CancelTimer | undefined;

  function sendPacket(commands: readonly Uint8Array[]): void {
    const packetNumber = nextPacketNumber++;
    const header = {
      sequenceNumber: packetNumber & 0xffff,
      timestamp: getSessionTime(clock),
      ssrc,
    };
    const journal = history.encodeForPacket(packetNumber);
    const packet = encodeRtpPacket(header, joinCommands(commands), journal);
    for (const command of commands) history.recordMessage(command, packetNumber);
    lastSendTimeMs = clock.getTimeMs();
    sendDatagram(packet);
  }

  function scheduleGuard(): void {
    cancelGuard = history.isEmpty() ? undefined : clock.startTimer(sendGuardIfIdle, guardDelayMs);
  }

  function sendGuardIfIdle(): void {
    if (!history.isEmpty() && clock.getTimeMs() - lastSendTimeMs >= FIRST_GUARD_DELAY_MS) {
      sendPacket([]);
      guardDelayMs = Math.min(guardDelayMs * 2, MAX_GUARD_DELAY_MS);
    }
    scheduleGuard();
  }

  function restartGuard(): void {
    // A short timer that is running is kept, so a drag does not restart it for every value.
    if (cancelGuard && guardDelayMs === FIRST_GUARD_DELAY_MS) return;
    cancelGuard?.();
    guardDelayMs = FIRST_GUARD_DELAY_MS;
    scheduleGuard();
  }

  /**
   * Sends entries that did not fit into the journal. A receiver reads a journal only after a gap
   * in the sequence, and then applies only the values that it lacks.
   */
  function sendEvictedEntries(): void {
    if (!history.restoreEvicted(nextPacketNumber)) return;
    nextPacketNumber += FORCED_GAP_LENGTH;
    sendPacket([]);
    restartGuard();
  }

  const pairing = createZonePairing((commands) => {
    sendPacket(commands);
    restartGuard();
  });

  return {
    sendMessage(message) {
      if (message.length > MAX_SEGMENT_DATA_BYTES + 2)
        splitSysex(message).forEach(pairing.addMessage);
      else pairing.addMessage(message);
    },
    confirmPacket(sequenceNumber) {
      const lastPacketNumber = nextPacketNumber - 1;
      history.discardThrough(lastPacketNumber - ((lastPacketNumber - sequenceNumber) & 0xffff));
      sendEvictedEntries();
    },
    listUnconfirmedReleases() {
      pairing.flush();
      return history.listReleases();
    },
    stop() {
      pairing.flush();
      cancelGuard?.();
    },
  };
}
