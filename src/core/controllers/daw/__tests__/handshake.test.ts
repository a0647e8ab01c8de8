import { createDawDocument, createTestDaw } from '@tests/mackieHost';

const SERIAL = '58 59 5A 30 30 30 31';
const formatQuery = (modelId: string) => `F0 00 00 66 ${modelId} 01 ${SERIAL} 11 22 33 04 F7`;

test.each([
  ['generic', {}, '14'],
  ['logic', {}, '10'],
  ['logic', { model: 'mackieControl' }, '14'],
  ['generic', { isExtender: true }, '15'],
  ['logic', { isExtender: true }, '11'],
] as const)('%s with %j answers only the device query for id %s', (templateId, daw, modelId) => {
  const { receive, sentMidi } = createTestDaw(templateId, daw);
  receive(...['14', '15', '10', '11', '17'].map((id) => `F0 00 00 66 ${id} 00 F7`));
  expect(sentMidi).toEqual([formatQuery(modelId)]);
});

test.each([
  ['any challenge response', `02 ${SERIAL} 00 00 00 00`, `03 ${SERIAL}`],
  ['the version request', '13 00', '14 56 31 2E 30 32'],
  ["Cakewalk's serial number request", '1A 00', `1B ${SERIAL}`],
  ['a reset', '63', `01 ${SERIAL} 11 22 33 04`],
])('answers %s at once', (_description, request, expectedReply) => {
  const { receive, sentMidi } = createTestDaw();
  receive(`F0 00 00 66 14 ${request} F7`);
  expect(sentMidi).toEqual([`F0 00 00 66 14 ${expectedReply} F7`]);
});

test('answers the universal identity request', () => {
  const { receive, sentMidi } = createTestDaw();
  receive('F0 7E 7F 06 01 F7');
  expect(sentMidi).toEqual(['F0 7E 00 06 02 00 00 66 01 00 14 00 31 2E 30 32 F7']);
});

test('asks for a refresh when the port connects', () => {
  const { model, sentMidi } = createTestDaw();
  model.handleConnect!();
  expect(sentMidi).toEqual([formatQuery('14')]);
});

test('does not answer its own query on a looped port', () => {
  const { receive, sentMidi } = createTestDaw();
  receive(formatQuery('14'));
  expect(sentMidi).toEqual([]);
});

test('announces a changed model id', () => {
  const { model, sentMidi } = createTestDaw();
  model.setDocument(createDawDocument('generic', { isExtender: true }));
  expect(sentMidi).toEqual([formatQuery('15')]);
});
