import fc from 'fast-check';

import { advanceTime } from '@tests/networkTime';
import { createTestPeers } from '@tests/rtpMidiPeers';
import { parseHex } from '@/core/protocols/midi/hex';
import { decodeSessionPacket } from '@/core/protocols/rtpMidi/sessionPackets';

const IGNORING_LISTENER = { onDatagram: () => undefined, onError: () => undefined };

test('exchanges messages in both directions after the handshake', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  tablet.send('B0 07 7F');
  computer.send('90 3C 64');
  await advanceTime(clock, 1000);
  expect(computer.receivedMessages).toEqual(['B0 07 7F']);
  expect(tablet.receivedMessages).toEqual(['90 3C 64']);
});

test('measures the round-trip time in both roles', async () => {
  const { clock, lan, tablet, computer, connect } = await createTestPeers();
  lan.listDelaysMs = () => [4];
  await connect();
  await advanceTime(clock, 1000);
  expect([tablet.getStatus()?.roundTripMs, computer.getStatus()?.roundTripMs]).toEqual([8, 8]);
});

test('stays connected while idle', async () => {
  const { clock, tablet, connect } = await createTestPeers();
  await connect();
  const handlePortChange = jest.fn();
  tablet.endpoint.portProvider.onPortsChanged(handlePortChange);
  await advanceTime(clock, 120_000);
  expect(handlePortChange).not.toHaveBeenCalled();
});

test('completes the handshake when invitations and answers are lost', async () => {
  const { clock, lan, tablet, connect } = await createTestPeers();
  const lossPattern = [true, false, true, false, false, true, false, true];
  lan.listDelaysMs = () => (lossPattern.shift() ? [] : [1]);
  await connect();
  await advanceTime(clock, 5000);
  expect(tablet.getStatus()?.state).toBe('connected');
});

test.each([
  [[5004, 5005], 'noReply'],
  [[5005], 'dataPortBlocked'],
])('reports blocked ports %j as %s', async (blockedPorts, failure) => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  computer.host.blockedPorts = blockedPorts;
  await connect();
  await advanceTime(clock, 5000);
  expect(tablet.getStatus()).toEqual({ state: 'joining', failure });
});

test('reports a host name that does not resolve', async () => {
  const { clock, tablet } = await createTestPeers();
  tablet.join('missing.local');
  await advanceTime(clock, 100);
  expect(tablet.getStatus()).toEqual({ state: 'joining', failure: 'hostNotFound' });
});

test('backs off while a peer stays silent', async () => {
  const { clock, lan, computer, connect } = await createTestPeers();
  computer.host.isOnline = false;
  const inviteTimesMs: number[] = [];
  lan.listDelaysMs = ({ bytes }) => {
    if (decodeSessionPacket(bytes)?.type === 'invite') inviteTimesMs.push(clock.getTimeMs());
    return [];
  };
  await connect();
  await advanceTime(clock, 100_000);
  const gapsMs = inviteTimesMs.slice(1).map((timeMs, index) => timeMs - inviteTimesMs[index]!);
  expect(gapsMs[4]).toBeLessThan(2000);
  expect(Math.max(...gapsMs)).toBeGreaterThan(10_000);
});

test('removes the port of a silent peer', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  computer.host.isOnline = false;
  await advanceTime(clock, 5000);
  expect(tablet.getStatus()).toEqual({ state: 'joining', failure: 'dropped' });
  expect(tablet.endpoint.portProvider.listPorts()).toEqual([]);
});

test('connects two peers whose invitations cross', async () => {
  const { clock, tablet, computer } = await createTestPeers();
  tablet.join(computer.host.address);
  computer.join(tablet.host.address);
  await advanceTime(clock, 60_000);
  expect(tablet.getStatus()?.state).toBe('connected');
});

test('reconnects after an outage, and sends nothing from it', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  computer.host.isOnline = false;
  await advanceTime(clock, 10_000);
  tablet.send('B0 07 01');
  computer.host.isOnline = true;
  await advanceTime(clock, 40_000);
  tablet.send('B0 07 02');
  await advanceTime(clock, 100);
  expect(computer.receivedMessages).toEqual(['B0 07 02']);
});

test('repeats only the releases that were sent before a drop was noticed', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  computer.host.isOnline = false;
  tablet.send('80 3C 00', 'B0 40 00', '90 3E 64', 'B0 07 00');
  await advanceTime(clock, 10_000);
  computer.host.isOnline = true;
  await advanceTime(clock, 40_000);
  expect(computer.receivedMessages).toEqual(['90 3C 00', 'B0 40 00']);
});

test.each([
  ['a pitch wheel', 'E0 7F 7F', 'E0 00 40'],
  ['a momentary CC button', 'B0 50 7F', 'B0 50 00'],
])('repeats the release of %s that an unnoticed drop lost', async (_name, press, release) => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  tablet.send(press);
  await advanceTime(clock, 1_000);
  computer.host.isOnline = false;
  tablet.send(release);
  await advanceTime(clock, 10_000);
  computer.host.isOnline = true;
  await advanceTime(clock, 40_000);
  expect(computer.receivedMessages).toEqual([press, release]);
});

test('repeats no data entry whose parameter selection was lost', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  const firstParameterAtMaximum = ['B0 63 00', 'B0 62 01', 'B0 06 7F'];
  const secondParameterAtZero = ['B0 63 00', 'B0 62 02', 'B0 06 00'];
  tablet.send(...firstParameterAtMaximum);
  await advanceTime(clock, 1_000);
  computer.host.isOnline = false;
  tablet.send(...secondParameterAtZero);
  await advanceTime(clock, 10_000);
  computer.host.isOnline = true;
  await advanceTime(clock, 40_000);
  expect(computer.receivedMessages).toEqual(firstParameterAtMaximum);
});

test('lists no port until a clock exchange has completed', async () => {
  const { lan, tablet, connect } = await createTestPeers();
  lan.listDelaysMs = ({ bytes }) => (decodeSessionPacket(bytes)?.type === 'clockSync' ? [] : [1]);
  await connect();
  expect(tablet.endpoint.portProvider.listPorts()).toEqual([]);
});

test('does not rejoin a session that its initiator ended', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  tablet.leave();
  await advanceTime(clock, 20_000);
  expect(computer.getStatus()).toEqual({ state: 'ended' });
});

test('takes the next free pair of ports', async () => {
  const { tablet } = await createTestPeers();
  tablet.endpoint.stop();
  await tablet.host.openSocket(5005, IGNORING_LISTENER);
  await tablet.endpoint.start();
  expect(tablet.host.listOpenPorts()).toEqual([5005, 5006, 5007]);
});

test('leaves no socket or timer after stop', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  tablet.send('B0 07 7F');
  tablet.endpoint.stop();
  await advanceTime(clock, 1000);
  expect([tablet.host.listOpenPorts(), computer.getStatus()?.state]).toEqual([[], 'ended']);
  expect(clock.getTimerCount()).toBe(0);
});

test('drops a copy of a session packet that another host sends', async () => {
  const { clock, lan, tablet, computer, connect } = await createTestPeers();
  await connect();
  const socket = await lan.addHost('10.0.0.3').openSocket(5005, IGNORING_LISTENER);
  let interceptedPacket: Uint8Array = new Uint8Array();
  lan.listDelaysMs = ({ bytes }) => ((interceptedPacket = bytes), []);
  tablet.send('B0 07 7F');
  lan.listDelaysMs = () => [1];
  socket.send(interceptedPacket, { host: computer.host.address, port: 5005 });
  clock.advance(2);
  expect([computer.receivedMessages, computer.endpoint.getDroppedCount()]).toEqual([[], 1]);
});

test('counts arbitrary datagrams as dropped and keeps the session', async () => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  const socket = await computer.host.openSocket(0, IGNORING_LISTENER);
  const prefixes = fc.constantFrom('', '80 61', 'FF FF 43 4B', 'FF FF 42 59 00 00 00 02');
  const samples = fc.sample(fc.tuple(prefixes, fc.uint8Array({ maxLength: 60 })), 2000);
  for (const [index, [prefix, bytes]] of samples.entries()) {
    const destination = { host: tablet.host.address, port: 5004 + (index % 2) };
    socket.send(Uint8Array.of(...parseHex(prefix), ...bytes), destination);
    clock.advance(1);
  }
  expect(tablet.endpoint.getDroppedCount()).toBe(samples.length);
  expect(tablet.getStatus()?.state).toBe('connected');
});

test.each(['leave', 'stop'])('repeats a lost release after %s and another join', async (action) => {
  const { clock, tablet, computer, connect } = await createTestPeers();
  await connect();
  computer.host.isOnline = false;
  tablet.send('80 3C 00', 'D0 00');
  await advanceTime(clock, 8_000);
  if (action === 'leave') tablet.leave();
  else tablet.endpoint.stop();
  computer.host.isOnline = true;
  await tablet.endpoint.start();
  await connect();
  await advanceTime(clock, 1_000);
  expect(computer.receivedMessages).toEqual(['90 3C 00', 'D0 00']);
});
