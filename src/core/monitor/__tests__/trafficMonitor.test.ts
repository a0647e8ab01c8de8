import fc from 'fast-check';

import { createManualClock } from '@tests/manualClock';
import { formatHex, parseHex } from '@/core/protocols/midi/hex';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import type { TrafficEntry } from '@/core/runtime/ports';
import { describeMessage } from '../describeMessage';
import {
  createMessagePredicate,
  DEFAULT_TRAFFIC_FILTER,
  type TrafficFilter,
} from '../trafficFilter';
import { createTrafficLog, MAX_LOGGED_BYTES, MAX_LOGGED_COUNT } from '../trafficLog';
import { createTrafficMonitor } from '../trafficMonitor';

function describeBytes(bytes: Uint8Array, protocol: TrafficEntry['protocol'] = 'midi') {
  const entry = { controllerId: 'a', direction: 'in', protocol, bytes } as const;
  return describeMessage({ ...entry, timeMs: 0, byteCount: bytes.length }, 'C3');
}

function createTestMonitor() {
  const clock = createManualClock();
  const log = createTrafficLog(clock);
  const monitor = createTrafficMonitor(clock, log);
  monitor.start();
  return {
    log,
    clock,
    monitor,
    record(hex: string, direction: TrafficEntry['direction'] = 'in') {
      log.recordEntry({ controllerId: 'a', direction, protocol: 'midi', bytes: parseHex(hex) });
    },
    setFilter(changes: Partial<TrafficFilter>) {
      monitor.setPredicate(createMessagePredicate({ ...DEFAULT_TRAFFIC_FILTER, ...changes }, 'C3'));
    },
    listShownMessages() {
      clock.advance(125);
      return monitor.getSnapshot().messages.map(({ bytes }) => formatHex(bytes));
    },
  };
}

test.each([
  ['B1 4A 64', 'CC 74', '100 · ch 2'],
  ['90 3C 60', 'Note on', 'C3 (60) · velocity 96 · ch 1'],
  ['90 3C 00', 'Note off', 'C3 (60) · ch 1'],
  ['E0 00 40', 'Pitch bend', 'center · ch 1'],
  ['F0 7F 7F 06 02 F7', 'MMC', 'Play'],
  ['F0 7F 7F 06 7E F7', 'MMC', '6 bytes'],
  ['FA', 'Start', ''],
])('describes %s', (hex, title, detail) => {
  expect(describeBytes(parseHex(hex))).toEqual({ title, detail });
});

test('describes an OSC message', () => {
  const packet = encodeOscMessage({ address: '/gain', args: [{ type: 'f', value: 0.5 }] });
  expect(describeBytes(packet, 'osc')).toEqual({ title: '/gain', detail: '0.5' });
});

test('describes arbitrary bytes without throwing', () => {
  fc.assert(
    fc.property(fc.uint8Array(), fc.constantFrom('midi', 'osc'), (bytes, protocol) => {
      expect(() => describeBytes(bytes, protocol)).not.toThrow();
    })
  );
});

test('publishes at most 8 snapshots for 5,000 messages in a second', () => {
  const { clock, monitor, record } = createTestMonitor();
  const handleChange = jest.fn();
  monitor.subscribe(handleChange);
  for (let index = 0; index < 5000; index++) {
    record('B0 07 01');
    if (index % 5 === 4) clock.advance(1);
  }
  expect(handleChange).toHaveBeenCalledTimes(8);
  expect(monitor.getSnapshot().messagesPerSecond).toEqual({ in: 5000, out: 0 });
});

test('keeps only the newest messages', () => {
  const { record, listShownMessages } = createTestMonitor();
  for (let index = 0; index < 5 * MAX_LOGGED_COUNT; index++) record('B0 07 01');
  record('B0 07 02');
  const messages = listShownMessages();
  expect([messages.length, messages[0]]).toEqual([MAX_LOGGED_COUNT, 'B0 07 02']);
});

test('keeps only the start of a long message', () => {
  const { clock, monitor, record } = createTestMonitor();
  record(`F0 ${'01'.repeat(5000)} F7`);
  clock.advance(125);
  const [message] = monitor.getSnapshot().messages;
  expect([message?.bytes.length, message?.byteCount]).toEqual([MAX_LOGGED_BYTES, 5002]);
});

test('logs nothing while paused', () => {
  const { monitor, record, listShownMessages } = createTestMonitor();
  record('B0 07 01');
  monitor.setPaused(true);
  record('B0 07 02');
  expect(listShownMessages()).toEqual(['B0 07 01']);
});

test.each<[Partial<TrafficFilter>, string[]]>([
  [{}, ['90 3C 64', 'B0 07 01']],
  [{ direction: 'out' }, ['B0 07 01']],
  [{ hiddenCategories: ['notes', 'controllers'] }, ['F8']],
  [{ searchText: 'note ON' }, ['90 3C 64']],
  [{ searchText: 'b0 07' }, ['B0 07 01']],
])('filters logged messages by %j', (filter, expectedMessages) => {
  const { record, setFilter, listShownMessages } = createTestMonitor();
  record('B0 07 01', 'out');
  record('90 3C 64');
  record('F8');
  listShownMessages();
  setFilter(filter);
  expect(listShownMessages()).toEqual(expectedMessages);
});

test('does not let hidden messages displace a shown one', () => {
  const { record, setFilter, listShownMessages } = createTestMonitor();
  setFilter({});
  record('B0 07 01');
  for (let index = 0; index < 3 * MAX_LOGGED_COUNT; index++) record('F8');
  expect(listShownMessages()).toEqual(['B0 07 01']);
});

test('runs no timer once the traffic has left the graph', () => {
  const { clock, record } = createTestMonitor();
  record('B0 07 01');
  clock.advance(10_000);
  expect(clock.getTimerCount()).toBe(0);
});

describe('messages from before the monitor was shown', () => {
  function createHiddenMonitor() {
    const testMonitor = createTestMonitor();
    testMonitor.monitor.stop();
    return testMonitor;
  }

  test('appear once, in order', () => {
    const { monitor, record, listShownMessages } = createTestMonitor();
    record('B0 07 01', 'out');
    monitor.stop();
    record('B0 07 02', 'out');
    record('B0 07 03');
    monitor.start();
    expect(listShownMessages()).toEqual(['B0 07 03', 'B0 07 02', 'B0 07 01']);
  });

  test('are recorded without a timer', () => {
    const { clock, record } = createHiddenMonitor();
    record('B0 07 01');
    expect(clock.getTimerCount()).toBe(0);
  });

  test('are bounded, and incoming ones displace no outgoing one', () => {
    const { log, record } = createHiddenMonitor();
    record('B0 07 01', 'out');
    for (let index = 0; index < 3 * MAX_LOGGED_COUNT; index++) record('D0 0C');
    const messages = log.listMessagesAfter(0);
    expect([messages.length, messages[0]?.direction]).toEqual([MAX_LOGGED_COUNT + 1, 'out']);
  });

  test.each([
    ['a', []],
    ['b', ['B0 07 01']],
  ])('after clearing controller %s are %j', (controllerId, expectedMessages) => {
    const { log, monitor, record, listShownMessages } = createHiddenMonitor();
    record('B0 07 01');
    log.clearMessages(controllerId);
    monitor.start();
    expect(listShownMessages()).toEqual(expectedMessages);
  });

  test('are left out of a live test', () => {
    const { clock, log, record } = createHiddenMonitor();
    record('B0 07 01');
    const monitor = createTrafficMonitor(clock, log, { skipsHistory: true });
    monitor.start();
    expect(monitor.getSnapshot().messages).toEqual([]);
  });
});
