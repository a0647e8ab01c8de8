import type { Clock } from '@/core/common/clock';
import { createClockSync } from '@/core/protocols/rtpMidi/clockSync';
import type { RtpMidiPacket } from '@/core/protocols/rtpMidi/rtpPacket';
import { createRtpReceiver } from '@/core/protocols/rtpMidi/rtpReceiver';
import { createRtpSender } from '@/core/protocols/rtpMidi/rtpSender';
import {
  type ClockSyncPacket,
  encodeSessionPacket,
  type FeedbackPacket,
} from '@/core/protocols/rtpMidi/sessionPackets';
import type { SocketRole } from './socketPair';

export interface PeerConnectionOptions {
  clock: Clock;
  ssrc: number;
  isInitiator: boolean;
  sendDatagram: (role: SocketRole, bytes: Uint8Array) => void;
  onMessage: (message: Uint8Array) => void;
  /** Called once, when the peer has completed a clock exchange or sent MIDI. */
  onReady: () => void;
  onRoundTrip: (roundTripMs: number) => void;
  onTimeout: () => void;
}

/** The MIDI streams and the keep-alive of a session whose handshake is complete. */
export interface PeerConnection {
  sendMessage: (message: Uint8Array) => void;
  /** Returns false when the packet is dropped. */
  receivePacket: (packet: RtpMidiPacket | ClockSyncPacket | FeedbackPacket) => boolean;
  sendProbe: () => void;
  listUnconfirmedReleases: () => Uint8Array[];
  stop: () => void;
}

/** For SSRCs, tokens and sequence numbers, which have to be distinct but not secret. */
export function createRandomUint32(): number {
  return Math.floor(Math.random() * 2 ** 32);
}

export function createPeerConnection(options: PeerConnectionOptions): PeerConnection {
  const { clock, ssrc, sendDatagram } = options;
  const sender = createRtpSender({
    clock,
    ssrc,
    firstSequenceNumber: createRandomUint32() & 0xffff,
    sendDatagram: (bytes) => sendDatagram('data', bytes),
  });
  const receiver = createRtpReceiver({
    clock,
    onMessage: options.onMessage,
    sendFeedback: (sequenceNumber) =>
      sendDatagram('control', encodeSessionPacket({ type: 'feedback', ssrc, sequenceNumber })),
  });
  const clockSync = createClockSync({
    ...options,
    sendTimestamps: (timestamps) =>
      sendDatagram('data', encodeSessionPacket({ type: 'clockSync', ssrc, timestamps })),
  });
  let isReady = false;

  function markReady(): void {
    if (isReady) return;
    isReady = true;
    options.onReady();
  }

  return {
    sendMessage: sender.sendMessage,
    sendProbe: clockSync.sendProbe,
    listUnconfirmedReleases: sender.listUnconfirmedReleases,
    receivePacket(packet) {
      clockSync.markAlive();
      if (packet.type === 'midi') {
        markReady();
        return receiver.receivePacket(packet);
      }
      if (packet.type === 'feedback') {
        sender.confirmPacket(packet.sequenceNumber);
      } else {
        clockSync.receiveTimestamps(packet.timestamps);
        if (packet.timestamps.length > 1) markReady();
      }
      return true;
    },
    stop() {
      for (const part of [sender, receiver, clockSync]) part.stop();
    },
  };
}
