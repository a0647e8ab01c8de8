import { createDx7Pages, DX7_SETTINGS } from '@/content/starters/dx7';
import { createFixtureId, createFixtureModule } from '../modularFixtures';
import { startSysexRig } from '../sysexRig';

const createFader = (cc: number, startsUnknown: boolean) =>
  createFixtureModule('fader', 'Level', [cc, 0, 6, 20], { cc, startsUnknown });

async function sendAllValues(...parameters: Parameters<typeof startSysexRig>) {
  const { model, messages } = await startSysexRig(...parameters);
  model.sendAllValues();
  return messages;
}

test('says that nothing was sent before a DX7 voice has been read', async () => {
  expect(await sendAllValues(createDx7Pages(createFixtureId)[0]!.modules, DX7_SETTINGS)).toEqual([
    'Nothing was sent: no value is known yet. Get the patch or move a control first.',
  ]);
});

test('counts the unknown values that it leaves out', async () => {
  expect(await sendAllValues([createFader(20, false), createFader(30, true)])).toEqual([
    'Left out 1 unknown value.',
  ]);
});

test('says that no control keeps a value', async () => {
  const button = createFixtureModule('button', 'Go', [0, 0, 12, 5], { cc: 20 });
  expect(await sendAllValues([button])).toEqual([
    'Nothing was sent: no control here keeps a value.',
  ]);
});

test('says nothing when every value is known', async () => {
  expect(await sendAllValues([createFader(20, false)])).toEqual([]);
});
