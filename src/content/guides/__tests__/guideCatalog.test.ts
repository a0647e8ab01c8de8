import { dawTemplateIdSchema } from '@/core/document/dawStateSchema';
import { findGuide, GUIDES, searchGuides } from '../guideCatalog';

const listTitles = (query: string) => searchGuides(query).map(({ title }) => title);

test('has a guide for every transport, host and template', () => {
  const expectedIds = [
    ...['wired', 'network', 'bluetooth'].flatMap((kind) => [`${kind}-mac`, `${kind}-windows`]),
    ...dawTemplateIdSchema.options.map((id) => `daw-${id}`),
    ...[
      'grid-live',
      'grid-live-session',
      'grid-logic',
      'osc',
      'app-ports',
      'first-controller',
      'troubleshooting',
    ],
    'live-rig',
    'edit-a-synthesizer',
    ...['cubase', 'logic', 'reaper'].map((hostId) => `follow-track-${hostId}`),
  ];
  expect(GUIDES.map(({ id }) => id).sort()).toEqual(expectedIds.sort());
});

test('has no section without steps', () => {
  const sections = GUIDES.flatMap((guide) => guide.sections);
  expect(sections.filter(({ steps }) => steps.length === 0)).toEqual([]);
});

test.each(['wired-mac', 'wired-windows'])('%s has steps for iOS and for Android', (guideId) => {
  const platforms = findGuide(guideId)?.sections.map(({ platform }) => platform);
  expect(platforms).toEqual(expect.arrayContaining(['ios', 'android']));
});

test('links only to https addresses', () => {
  const urls = GUIDES.flatMap(({ links }) => links.map(({ url }) => url));
  expect(urls.filter((url) => !/^https:\/\/\S+$/.test(url))).toEqual([]);
});

test('finds a guide by a word in its steps', () => {
  expect(listTitles('bonjour')).toEqual(['Wi-Fi or LAN to Windows']);
});

test('needs every word of the query, in any order', () => {
  expect(listTitles('  WINDOWS  bluetooth ')).toEqual(['Bluetooth to Windows']);
});

test.each(['wifi', 'wi-fi', 'wi fi'])('finds the network guides for "%s"', (query) => {
  expect(listTitles(query)).toContain('Wi-Fi or LAN to a Mac');
});

test.each(['network-mac', 'network-windows'])('%s names the Network MIDI switch', (guideId) => {
  const steps = findGuide(guideId)?.sections.flatMap((section) => section.steps);
  expect(steps).toContainEqual(expect.stringContaining('turn on Network MIDI'));
});
