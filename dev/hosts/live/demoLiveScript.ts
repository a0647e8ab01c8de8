// A stand-in for AbletonOSC, written from its packets and documented faults.

import type { Clock } from '@/core/common/clock';
import { ERROR_ADDRESS } from '@/core/protocols/abletonOsc/queries';
import {
  decodeOscPacket,
  encodeOscMessage,
  type OscMessage,
  type OscValue,
} from '@/core/protocols/osc/oscPackets';
import { createHandlers, findTarget, getProperty, type LiveValue } from './liveAddresses';
import type { DemoSong } from './liveObjects';
import { advancePlayback } from './playback';

const TICK_MS = 100;
/** macOS refuses to send a larger datagram. */
const MAX_REPLY_BYTES = 9_216;

export interface DemoLiveScript {
  /** Queues a datagram for the next tick. */
  receive: (packet: Uint8Array) => void;
  /** Has listeners report what changed in the set. */
  scheduleTick: () => void;
  stop: () => void;
}

/** It keeps the `indexes` that it was started with, wherever its `target` moves. */
interface PropertyListener {
  address: string;
  target: object | null;
  property: string;
  indexes: LiveValue[];
  lastValue?: LiveValue;
}

function createOscValue(value: LiveValue): OscValue {
  if (value === null) return { type: 'other', value: undefined };
  if (typeof value === 'string') return { type: 's', value };
  if (typeof value === 'boolean') return { type: 'T', value: Number(value) };
  return { type: Number.isInteger(value) ? 'i' : 'f', value };
}

export function createDemoLiveScript(
  clock: Clock,
  song: DemoSong,
  firedClipNames: string[],
  send: (packet: Uint8Array) => void
): DemoLiveScript {
  const queue: Uint8Array[] = [];
  const listeners = new Map<string, PropertyListener>();
  let logLevel: LiveValue = 'info';
  let lastTickMs: number | undefined;
  let cancelTick: (() => void) | undefined;
  const handlers: ReturnType<typeof createHandlers> = {
    ...createHandlers(song, firedClipNames),
    'api/get/log_level': () => [logLevel],
    'api/set/log_level': ([level = null]) => void (logLevel = level),
  };

  function sendReply(address: string, values: LiveValue[]): void {
    const packet = encodeOscMessage({ address, args: values.map(createOscValue) });
    if (packet.length > MAX_REPLY_BYTES) throw new RangeError('Message too long');
    send(packet);
  }

  /** Returns false for an address that names no property. */
  function accessProperty(path: string, args: LiveValue[]): boolean {
    const [objectName = '', verb, property = ''] = path.split('/');
    const found = findTarget(song, objectName, args);
    if (!found) return false;
    const { target, indexes } = found;
    const value: LiveValue | undefined = getProperty(target, property);
    if (value === undefined || !target) return false;
    const address = `/live/${objectName}/get/${property}`;
    const key = [address, ...indexes].join(' ');
    const newValue = args[indexes.length];
    if (verb === 'get') sendReply(address, [...indexes, value]);
    else if (verb === 'start_listen') listeners.set(key, { address, target, property, indexes });
    else if (verb === 'stop_listen') listeners.delete(key);
    else Reflect.set(target, property, typeof value === 'boolean' ? Boolean(newValue) : newValue);
    return true;
  }

  function handleMessage({ address, args }: OscMessage): void {
    const path = address.replace('/live/', '');
    const values = args.map(({ value }) => value ?? null);
    const handler = handlers[path];
    const reply = handler?.(values);
    if (reply) sendReply(address, reply);
    if (handler || accessProperty(path, values)) return;
    sendReply(ERROR_ADDRESS, [`Unknown OSC address: ${address}`]);
  }

  function runTick(): void {
    cancelTick = undefined;
    const timeMs = clock.getTimeMs();
    advancePlayback(song, timeMs - (lastTickMs ?? timeMs));
    lastTickMs = timeMs;
    // An error discards the rest of its bundle, and leaves later datagrams to the next tick.
    try {
      for (let packet = queue.shift(); packet; packet = queue.shift()) {
        decodeOscPacket(packet).forEach(handleMessage);
      }
    } catch (error) {
      const reason = error instanceof Error ? error.message : String(error);
      sendReply(ERROR_ADDRESS, [`Error handling OSC message: ${reason}`]);
    }
    for (const listener of listeners.values()) {
      const value = getProperty(listener.target, listener.property);
      if (value !== listener.lastValue) sendReply(listener.address, [...listener.indexes, value]);
      listener.lastValue = value;
    }
    if (queue.length > 0) scheduleTick();
  }

  /** The script ticks all the time. The demo skips idle ticks, so that it leaves no timer. */
  function scheduleTick(): void {
    cancelTick ??= clock.startTimer(runTick, TICK_MS - (clock.getTimeMs() % TICK_MS));
  }

  return {
    scheduleTick,
    receive(packet) {
      queue.push(packet);
      scheduleTick();
    },
    stop: () => cancelTick?.(),
  };
}
