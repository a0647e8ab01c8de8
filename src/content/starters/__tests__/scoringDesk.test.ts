import { composePage } from '@/core/document/layout/composePage';
import { createFixtureId } from '@tests/modularFixtures';
import { playPages } from '@tests/modularHarness';
import { encodeOscMessage } from '@/core/protocols/osc/oscPackets';
import { isIconName } from '@/components/common/iconCatalog';
import { createScoringDeskPages } from '../scoringDesk';

const pages = createScoringDeskPages(createFixtureId);

test('every page shows the same two faders', () => {
  const faderIds = pages.map((page) =>
    composePage(pages, page).modules.flatMap(({ kind, id }) => (kind === 'fader' ? id : []))
  );
  expect(faderIds[0]).toHaveLength(2);
  expect(faderIds).toEqual(pages.map(() => faderIds[0]));
});

test('every command has a bundled icon', () => {
  const buttons = pages.at(-1).modules.filter(({ kind }) => kind === 'button');
  expect(buttons.filter(({ icon }) => isIconName(icon))).toHaveLength(24);
});

test('every articulation has a bundled icon', () => {
  const entries = pages.flatMap(({ modules }) =>
    modules.flatMap((module) => module.keyswitch?.entries ?? [])
  );
  expect(entries.filter(({ icon }) => !isIconName(icon))).toEqual([]);
});

test('the track name on a DAW surface shows its page', () => {
  const { model } = playPages(pages);
  model.receiveTrackName('Flutes');
  expect(model.getLastPageId()).toBe(pages[2].id);
});

test('the track name from Reaper shows its page', () => {
  const { model } = playPages(pages);
  const args = [{ type: 's', value: 'Horns' } as const];
  model.receiveOsc(encodeOscMessage({ address: '/track/name', args }));
  expect(model.getLastPageId()).toBe(pages[3].id);
});

test('a preset holds the faders and no bank', () => {
  const { model } = playPages(pages);
  const kinds = Object.keys(model.getPresetValues()).map(
    (id) => model.findModuleState(id).module.kind
  );
  expect(kinds).toEqual(['fader', 'fader']);
});

test('Send all values sends the articulation of the open page only', () => {
  const { model, clock, sentMidi } = playPages(pages);
  model.receiveTrackName('Flutes');
  model.sendAllValues();
  clock.advance(500);
  expect(sentMidi.filter((message) => message.startsWith('9'))).toHaveLength(1);
});
