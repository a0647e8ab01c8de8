import fc from 'fast-check';

import { type BankingOptions, connectBankingHost } from '@tests/bankingHost';
import { parseHex } from '@/core/protocols/midi/hex';
import { searchTracks } from '../tracks/searchTracks';

const createNames = (count: number) => Array.from({ length: count }, (_, index) => `T${index + 1}`);

async function scanHost(options: Partial<BankingOptions> = {}) {
  const rig = connectBankingHost({ names: createNames(40), ...options });
  await rig.finish(rig.finder.scan());
  return rig;
}

describe('a scan', () => {
  test('reads every name and returns, whatever the size, bank style and start', async () => {
    const hosts = fc.record({
      count: fc.integer({ min: 17, max: 70 }),
      start: fc.nat(),
      stripCount: fc.constantFrom(8, 16),
      style: fc.constantFrom('fill' as const, 'align' as const),
      movesByUnit: fc.boolean(),
    });
    await fc.assert(
      fc.asyncProperty(hosts, async ({ count, start, stripCount, style, movesByUnit }) => {
        const names = createNames(count);
        const firstIndex =
          start %
          (style === 'fill'
            ? count - stripCount + 1
            : Math.floor((count - 1) / stripCount) * stripCount + 1);
        const { finder, host } = await scanHost({
          names,
          firstIndex,
          stripCount,
          style,
          bankStep: movesByUnit ? 8 : stripCount,
        });
        expect(finder.getState()).toMatchObject({ list: { names }, problem: undefined });
        expect([host.firstIndex, finder.getOffset()]).toEqual([firstIndex, firstIndex]);
      }),
      { seed: 21, numRuns: 80 }
    );
  });

  test.each([
    [
      'across a bank boundary',
      [...createNames(7), 'Gtr', 'Gtr', 'A', 'B', 'C', 'D', 'E', 'F', 'G'],
    ],
    ['in the overlap of the last bank', [...createNames(5), 'Gtr', 'Gtr', 'Gtr', 'Gtr', 'Gtr']],
  ])('counts repeated names %s', async (_description, names) => {
    expect((await scanHost({ names })).finder.getState().list?.names).toEqual(names);
  });

  test('lists a project that is smaller than the surface', async () => {
    const { finder } = await scanHost({ names: createNames(3) });
    expect(finder.getState()).toMatchObject({
      list: { names: createNames(3) },
      problem: undefined,
    });
  });

  test('sends only Bank and Channel', async () => {
    const { host } = await scanHost({ firstIndex: 11 });
    expect(host.received.filter((hex) => !/^90 (2E|2F|30|31) (7F|00)$/.test(hex))).toEqual([]);
  });

  test.each([
    ['recording', (model) => model.receiveMidi(parseHex('90 5F 7F'))],
    ['controlHeld', (model) => model.faders.touchFader(0)],
    ['controlHeld', (model) => model.buttons.pressButton('shift')],
    ['noNames', (model) => model.receiveMidi(parseHex('90 29 7F'))],
    ['offline', (model) => model.handleDisconnect()],
  ])('is refused with %s and sends nothing', async (problem, prepare) => {
    const { model, finder, host } = connectBankingHost({ names: createNames(40) });
    prepare(model);
    host.received.length = 0;
    await finder.scan();
    expect([finder.getState().problem, host.received]).toEqual([problem, []]);
  });

  test.each([
    ['recording', (model) => model.receiveMidi(parseHex('90 5F 7F'))],
    ['interrupted', (model) => model.releaseAll()],
    ['offline', (model) => model.handleDisconnect()],
  ])('stops at once with %s', async (problem, interrupt) => {
    const { model, finder, host, finish } = connectBankingHost({
      names: createNames(40),
      firstIndex: 32,
    });
    const scan = finder.scan();
    interrupt(model);
    await finish(scan);
    expect([finder.getState().problem, host.received]).toEqual([problem, ['90 2E 7F', '90 2E 00']]);
  });

  test('keeps faders, V-pots and strip buttons from reaching a passing track', async () => {
    const { model, finder, host, finish } = connectBankingHost({ names: createNames(40) });
    const scan = finder.scan();
    model.faders.moveFader(0, 100);
    model.turnVpot(0, 1);
    model.buttons.pressButton('mute1');
    expect(host.received).toEqual(['90 2E 7F', '90 2E 00']);
    await finish(scan);
  });

  test.each([1, 21, 25])('returns when it is canceled after %i ticks', async (cancelTick) => {
    const { finder, host, finish } = connectBankingHost({ names: createNames(80), firstIndex: 19 });
    await finish(finder.scan(), (tickCount) => tickCount === cancelTick && finder.cancel());
    expect(host.firstIndex).toBe(19);
    expect(finder.getState()).toMatchObject({ list: undefined, problem: undefined });
  });

  test('of a silent host says so, and claims no track numbers', async () => {
    const { finder, host, finish } = connectBankingHost({ names: createNames(40), firstIndex: 8 });
    host.remainingAnswerCount = 0;
    await finish(finder.scan());
    expect([finder.getState().problem, finder.getOffset()]).toEqual(['singleBank', undefined]);
  });

  test.each([1, 2, 3, 4, 5, 6, 7])(
    'ends with a message when the host stops after %i answers',
    async (answerCount) => {
      const { finder, host, finish } = connectBankingHost({
        names: createNames(40),
        firstIndex: 8,
      });
      host.remainingAnswerCount = answerCount;
      await finish(finder.scan());
      expect(finder.getState()).toMatchObject({
        activity: 'idle',
        list: undefined,
        problem: 'noAnswer',
      });
    }
  );

  describe.each([0, 8, 11, 32])(
    'from track index %i, when the host ignores one press,',
    (firstIndex) => {
      const names = createNames(40).with(32, 'T32');

      async function scanWithEachIgnoredPress() {
        const { pressCount } = (await scanHost({ names, firstIndex })).host;
        const rigs = [];
        for (let index = 0; index < pressCount; index++) {
          const rig = connectBankingHost({ names, firstIndex });
          rig.host.ignoredPressIndex = index;
          await rig.finish(rig.finder.scan());
          rigs.push(rig);
        }
        return rigs;
      }

      test('gives the whole list or a message', async () => {
        for (const { finder } of await scanWithEachIgnoredPress()) {
          const { list, problem } = finder.getState();
          if (problem) expect(list?.isComplete).toBeFalsy();
          else expect(list.names).toEqual(names);
        }
      });

      test('returns', async () => {
        for (const { host } of await scanWithEachIgnoredPress())
          expect(host.firstIndex).toBe(firstIndex);
      });
    }
  );

  test.each([0, 16, 32])(
    'from track index %i never takes a pause of 2 s for an end',
    async (firstIndex) => {
      const names = createNames(40);
      for (let answerCount = 0; answerCount < 16; answerCount++) {
        const { finder, host, clock, finish } = connectBankingHost({ names, firstIndex });
        host.remainingAnswerCount = answerCount;
        let cancelPause;
        await finish(finder.scan(), () => {
          if (host.remainingAnswerCount < 0)
            cancelPause ??= clock.startTimer(() => (host.remainingAnswerCount = Infinity), 2_000);
        });
        const { list } = finder.getState();
        expect(list?.isComplete ? list.names : names).toEqual(names);
      }
    }
  );

  test('returns when the host answers again after a pause', async () => {
    const { finder, host, finish } = connectBankingHost({ names: createNames(40), firstIndex: 24 });
    host.remainingAnswerCount = 1;
    await finish(
      finder.scan(),
      (tickCount) => tickCount === 25 && (host.remainingAnswerCount = Infinity)
    );
    expect([finder.getState().problem, host.firstIndex]).toEqual(['noAnswer', 24]);
  });

  test('refuses more than 2,000 tracks and returns', async () => {
    const { finder, host } = await scanHost({ names: createNames(2001), stripCount: 16 });
    expect([finder.getState().problem, host.firstIndex]).toEqual(['tooManyTracks', 0]);
  });
});

describe('selecting', () => {
  test.each([8, 16])('banks to track 31 and selects it with %i strips', async (stripCount) => {
    const { model, finder, host, finish } = await scanHost({ stripCount });
    await finish(finder.selectTrack(30));
    expect([host.selectedIndex, model.getSelectedTrackName()]).toEqual([30, 'T31']);
  });

  test('does not press Select for a track that is selected', async () => {
    const { finder, host, finish } = await scanHost();
    await finish(finder.selectTrack(2));
    host.received.length = 0;
    expect([await finish(finder.selectTrack(2)), host.received]).toEqual([2, []]);
  });

  test('selects nothing when a track was inserted before the target', async () => {
    const { finder, host, finish } = await scanHost();
    host.names = [...host.names.slice(0, 27), 'New', ...host.names.slice(27)];
    await finish(finder.selectTrack(30));
    expect([finder.getState().problem, host.selectedIndex]).toEqual(['sessionChanged', -1]);
  });
});

test('track numbers stay unknown on every bank after the session has changed', async () => {
  const { finder, host, sendStrips, finish } = await scanHost();
  host.names = [...host.names.slice(0, 11), 'New', ...host.names.slice(11)];
  await finish(finder.selectTrack(30));
  host.firstIndex = 24;
  sendStrips();
  expect(finder.getOffset()).toBeUndefined();
});

test('track numbers are unknown while a name differs from the scan', async () => {
  const { finder, host, sendStrips } = await scanHost();
  host.names = ['Renamed', ...host.names.slice(1)];
  sendStrips();
  expect(finder.getOffset()).toBeUndefined();
});

test.each([
  ['tromb', ['Tromb1', 'Tromb2', 'BTromb']],
  ['Trombone', ['Tromb1', 'Tromb2']],
  ['trombone 2', ['Tromb2']],
  ['Lead Vocal Double', ['LdVclD']],
  ['vocal', ['LdVclD']],
  ['flûte', ['Flute']],
  ['5', ['Flute']],
  ['harp', []],
  ['(', []],
])('"%s" finds %j', (query, expectedNames) => {
  const names = ['BTromb', 'Tromb1', 'Tromb2', 'LdVclD', 'Flute', ''];
  expect(searchTracks(names, query).map(({ name }) => name)).toEqual(expectedNames);
});
