import type { CancelTimer, Clock } from '@/core/common/clock';
import {
  type ButtonId,
  findStripButton,
  getStripButtonId,
} from '@/core/protocols/dawSurface/buttonIds';
import type { HostCommands, UnitProtocol } from '@/core/protocols/dawSurface/UnitProtocol';
import { PING_TIMEOUT_MS } from '@/core/protocols/hui/protocol';
import type { Hold, MessageOutput } from '@/core/runtime/output/MessageOutput';
import { createReleaseRepeater } from './releaseRepeater';
import { toUnitIndex } from './unitCommands';

/** The conversation with the host on one port pair. Ids and indexes are those of the whole surface. */
export interface HostUnit {
  /** True from the host's first message on this connection until it goes offline. */
  isOnline: () => boolean;
  pressButton: (id: ButtonId) => Hold;
  touchFader: (faderIndex: number) => Hold;
  /** Returns `value` as the protocol transmits it. */
  sendFaderValue: (faderIndex: number, value: number) => number;
  turnVpot: (vpotIndex: number, tickCount: number) => void;
  turnJog: (tickCount: number) => void;
  requestRefresh: () => void;
  receiveMessage: (message: Uint8Array) => void;
  /** Also stops the unit's timer. */
  setOffline: () => void;
}

export interface HostUnitOptions {
  clock: Clock;
  output: MessageOutput;
  protocol: UnitProtocol;
  commands: HostCommands;
  /** The port can lose packets. A ping shows that it works again, so the recent releases follow each. */
  isLossy: () => boolean;
  onOnlineChange: () => void;
  onPingTimeout: () => void;
}

function toUnitButtonId(id: ButtonId): ButtonId {
  const button = findStripButton(id);
  return button ? getStripButtonId(button.kind, toUnitIndex(button.stripIndex)) : id;
}

export function createHostUnit(options: HostUnitOptions): HostUnit {
  const { clock, output, protocol, commands } = options;
  const repeater = createReleaseRepeater();
  let isOnline = false;
  let cancelPingTimer: CancelTimer | undefined;

  function setOnline(nextIsOnline: boolean): void {
    if (!nextIsOnline) cancelPingTimer?.();
    if (nextIsOnline === isOnline) return;
    isOnline = nextIsOnline;
    options.onOnlineChange();
  }

  function handlePing(): void {
    cancelPingTimer?.();
    cancelPingTimer = clock.startTimer(() => {
      setOnline(false);
      options.onPingTimeout();
    }, PING_TIMEOUT_MS);
    const releaseMessages = repeater.takeReleaseMessages();
    if (options.isLossy()) output.send(releaseMessages);
  }

  return {
    isOnline: () => isOnline,
    setOffline: () => setOnline(false),
    pressButton(id) {
      const unitButtonId = toUnitButtonId(id);
      const releaseMessages = protocol.encodeButton(unitButtonId, false);
      const hold = output.sendHeld(protocol.encodeButton(unitButtonId, true), releaseMessages);
      return repeater.trackHold(id, hold, releaseMessages);
    },
    touchFader(faderIndex) {
      const unitIndex = toUnitIndex(faderIndex);
      const releaseMessages = protocol.encodeFaderTouch(unitIndex, false);
      const hold = output.sendHeld(protocol.encodeFaderTouch(unitIndex, true), releaseMessages);
      return repeater.trackHold(faderIndex, hold, releaseMessages);
    },
    sendFaderValue(faderIndex, requestedValue) {
      const value = requestedValue & protocol.faderValueMask;
      output.sendAbsolute(faderIndex, protocol.encodeFaderValue(toUnitIndex(faderIndex), value));
      return value;
    },
    turnVpot(vpotIndex, tickCount) {
      output.sendRelative(`vpot ${vpotIndex}`, tickCount, (sum) =>
        protocol.encodeVpotRotation(toUnitIndex(vpotIndex), sum)
      );
    },
    turnJog: (tickCount) => output.sendRelative('jog', tickCount, protocol.encodeJogRotation),
    requestRefresh: () => output.send([protocol.encodePowerOn()]),
    receiveMessage(message) {
      const reply = protocol.getReply(message);
      if (reply) output.send([reply]);
      const result = protocol.decodeMessage(message, commands);
      if (result === 'ping') handlePing();
      if (result !== 'ignored') setOnline(result !== 'offline');
    },
  };
}
