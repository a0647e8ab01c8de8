// The packets were recorded from AbletonOSC, commit 0ca6821, running against stubs of Live's API.

import { createDemoLiveServer } from '@dev/hosts/live/demoLiveSet';
import { createDemoSong, createDemoTrack } from '@dev/hosts/live/liveObjects';
import { createManualClock } from '@tests/manualClock';
import { decodeOscPacket, encodeOscMessage } from '../../osc/oscPackets';
import { encodeValueChange, LIVE_COMMANDS } from '../commands';
import { MAX_REQUEST_BYTES, packBundles } from '../packBundles';
import { createLiveMessage, createTrackStatesQuery, SLOT_QUERIES, TRACK_QUERIES } from '../queries';

const RECORDINGS = {
  trackData: [
    '2F6C6976652F736F6E672F6765742F747261636B5F646174610000002C696973730000000000000000000002747261636B2E6E616D650000636C69702E6E616D65000000',
    '2F6C6976652F736F6E672F6765742F747261636B5F646174610000002C73734E734E73004472756D7300000042656174000000004261737300000000436166C3A9000000',
  ],
  clipNames: [
    '2F6C6976652F747261636B2F6765742F636C6970732F6E616D6500002C69000000000001',
    '2F6C6976652F747261636B2F6765742F636C6970732F6E616D6500002C694E730000000000000001436166C3A9000000',
  ],
  clipColor: [
    '2F6C6976652F636C69702F6765742F636F6C6F72000000002C6969000000000000000000',
    '2F6C6976652F636C69702F6765742F636F6C6F72000000002C69696900000000000000000000000000FF3636',
  ],
  unknownAddress: [
    '2F6C6976652F78002C000000',
    '2F6C6976652F6572726F72002C730000556E6B6E6F776E204F534320616464726573733A202F6C6976652F7800000000',
  ],
};

const formatPacket = (packet) => Buffer.from(packet).toString('hex').toUpperCase();
const parsePacket = (hex) => Uint8Array.from(Buffer.from(hex, 'hex'));
const decodeArguments = (hex) => decodeOscPacket(parsePacket(hex))[0].args;

test.each([
  ['clipNames', TRACK_QUERIES.clipNames(1)],
  ['clipColor', SLOT_QUERIES.rgb(0, 0)],
])('encodes the recorded %s request', (name, query) => {
  expect(formatPacket(encodeOscMessage(query.createMessage()))).toBe(RECORDINGS[name][0]);
});

test('encodes the recorded track_data request', () => {
  const properties = ['track.name', 'clip.name'].map((value) => ({ type: 's', value }) as const);
  const message = createLiveMessage('song/get/track_data', [0, 2], ...properties);
  expect(formatPacket(encodeOscMessage(message))).toBe(RECORDINGS.trackData[0]);
});

test('reads an empty slot and a UTF-8 name from the recorded clip names', () => {
  const args = decodeArguments(RECORDINGS.clipNames[1]);
  expect(TRACK_QUERIES.clipNames(1).parse(args.slice(1))).toEqual([null, 'Café']);
});

test('reads the recorded clip color', () => {
  const args = decodeArguments(RECORDINGS.clipColor[1]);
  expect(SLOT_QUERIES.rgb(0, 0).parse(args.slice(2))).toBe(0xff3636);
});

test('refuses a track_data reply that has other properties than were requested', () => {
  const args = decodeArguments(RECORDINGS.trackData[1]);
  expect(createTrackStatesQuery(0, 2).parse(args)).toBeUndefined();
});

test.each(Object.entries(RECORDINGS))('the demo set gives the recorded %s reply', (_, packets) => {
  const tracks = [
    createDemoTrack('Drums', 0, ['Beat', '']),
    createDemoTrack('Bass', 1, ['', 'Café']),
  ];
  tracks[0].clips[0].color = 0xff3636;
  const clock = createManualClock();
  const replies = [];
  const song = createDemoSong(tracks, ['', '']);
  createDemoLiveServer(clock, (packet) => replies.push(packet), song).receive(
    parsePacket(packets[0])
  );
  clock.advance(100);
  expect(replies.map(formatPacket)).toEqual([packets[1]]);
});

test('encodes a launch with integer indexes', () => {
  expect(formatPacket(LIVE_COMMANDS.fireSlot(2, 5))).toBe(
    '2F6C6976652F636C69705F736C6F742F66697265000000002C6969000000000200000005'
  );
});

test('writes a value to the address of its query, with "set" for "get"', () => {
  expect(formatPacket(encodeValueChange(TRACK_QUERIES.send(1, 0), 0.5))).toBe(
    '2F6C6976652F747261636B2F7365742F73656E64000000002C6969660000000000000001000000003F000000'
  );
});

test('packs requests, in order, into bundles that are not fragmented', () => {
  const messages = Array.from({ length: 100 }, (_, index) =>
    SLOT_QUERIES.name(0, index).createMessage()
  );
  const bundles = packBundles(messages.map(encodeOscMessage));
  expect(bundles.flatMap(decodeOscPacket)).toEqual(messages);
  expect(Math.max(...bundles.map(({ length }) => length))).toBeLessThanOrEqual(MAX_REQUEST_BYTES);
});
