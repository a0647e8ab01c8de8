import { expect } from '@playwright/test';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { setImmediate as waitForNextTask } from 'node:timers/promises';

import { formatHex } from '@/core/protocols/midi/hex';
import { LOOPBACK_ADDRESS } from '@tests/loopbackNetwork';

export const INDEPENDENT_PORT = 5104;
export const INDEPENDENT_NAME = 'Node Session';

export function assertLoopbackOnly() {
  if (Object.keys(networkInterfaces()).some((name) => name !== 'lo')) {
    throw new Error(
      'expected only the loopback interface; run these tests with e2e/interop/run.sh'
    );
  }
}

/** A session of the npm package rtpmidi, which shares no code with the app. It binds every interface. */
export async function startIndependentSession() {
  assertLoopbackOnly();
  // run.sh installs the package, so a checkout without it must still lint and list its tests.
  const { Session, logger } = createRequire(__filename)('rtpmidi');
  logger.silent = true;
  const session = new Session(INDEPENDENT_PORT, INDEPENDENT_NAME, INDEPENDENT_NAME);
  const receivedMessages: string[] = [];
  const onMessage = (listener: (message: Uint8Array) => void) =>
    session.on('message', (_deltaTime: number, message: Uint8Array) => listener(message));
  onMessage((message) => receivedMessages.push(formatHex(message)));
  const send = (message: Uint8Array) => session.sendMessage(0, [...message]);
  let pendingSends = Promise.resolve();
  session.start();
  await once(session, 'ready');

  return {
    receivedMessages,
    onMessage,
    /** Messages of one task share a packet. */
    send,
    /**
     * The package applies running status to consecutive SysEx messages, which makes a packet
     * invalid. One message per task avoids that, and lets the receiver keep up with a burst.
     */
    sendSeparately(message: Uint8Array) {
      pendingSends = pendingSends.then(() => send(message)).then(() => waitForNextTask());
    },
    invite: (port: number) => session.connect({ address: LOOPBACK_ADDRESS, port }),
    getStreamCount: () => session.getStreams().length,
    /** The package discards what it is asked to send until its own clock exchange is complete. */
    waitUntilSynchronized: () =>
      expect.poll(() => typeof session.getStreams()[0]?.latency).toBe('number'),
    stop: () => new Promise((resolve) => session.end(resolve)),
  };
}

export type IndependentSession = Awaited<ReturnType<typeof startIndependentSession>>;
