import { expect, test } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import type { Datagram } from '@dev/network/virtualLan';
import { formatHex } from '@/core/protocols/midi/hex';
import { advanceTime } from '@tests/networkTime';
import { createTestPeers } from '@tests/rtpMidiPeers';

const RAW_IPV4_LINK_TYPE = 228;
const UDP_PROTOCOL = 17;
const IP_HEADER_LENGTH = 20;
const UDP_HEADER_LENGTH = 8;

function encodeCaptureRecord({ bytes, sender, destination }: Datagram): Buffer {
  const headers = Buffer.alloc(IP_HEADER_LENGTH + UDP_HEADER_LENGTH);
  const packetLength = headers.length + bytes.length;
  headers.writeUInt8(0x45, 0);
  headers.writeUInt16BE(packetLength, 2);
  headers.set([64, UDP_PROTOCOL], 8);
  headers.set(`${sender.host}.${destination.host}`.split('.').map(Number), 12);
  headers.writeUInt16BE(sender.port, IP_HEADER_LENGTH);
  headers.writeUInt16BE(destination.port, IP_HEADER_LENGTH + 2);
  headers.writeUInt16BE(UDP_HEADER_LENGTH + bytes.length, IP_HEADER_LENGTH + 4);
  const recordHeader = Buffer.from(Uint32Array.of(0, 0, packetLength, packetLength).buffer);
  return Buffer.concat([recordHeader, headers, bytes]);
}

/** Records a whole session in which the tablet sends `messages`. Returns a reader of its fields. */
async function captureSession(messages: string[]) {
  const { clock, lan, tablet, connect } = await createTestPeers();
  const datagrams: Datagram[] = [];
  lan.listDelaysMs = (datagram) => (datagrams.push(datagram), [1]);
  await connect();
  tablet.send(...messages);
  await advanceTime(clock, 1000);
  tablet.leave();

  const path = test.info().outputPath('session.pcap');
  const fileHeader = Uint32Array.of(0xa1b2c3d4, 0x00040002, 0, 0, 65535, RAW_IPV4_LINK_TYPE);
  const records = datagrams.map(encodeCaptureRecord);
  writeFileSync(path, Buffer.concat([Buffer.from(fileHeader.buffer), ...records]));

  function readFields(displayFilter: string, ...fields: string[]): string[] {
    const fieldArguments = fields.flatMap((field) => ['-e', field]);
    const commandArguments = [
      '-n',
      '-r',
      path,
      '-Y',
      displayFilter,
      '-T',
      'fields',
      ...fieldArguments,
    ];
    const output = execFileSync('tshark', commandArguments, { encoding: 'utf8', stdio: 'pipe' });
    return output.split('\n').filter((line) => line !== '');
  }
  return { datagramCount: datagrams.length, readFields };
}

const createNotes = (status: number, notes: number[]) =>
  notes.map((note) => formatHex([status, note, 100]));

const createRange = (length: number) => Array.from({ length }, (_, index) => index);

test('tshark decodes every packet of a session, and finds none malformed', async () => {
  const { datagramCount, readFields } = await captureSession([
    // tshark 4.0 overreads a final chapter N that has a Note Off and more than 16 logs, so the
    // chord is that large at most, and the 128 notes come later on a channel that is not the last.
    ...createNotes(0x90, createRange(15)),
    ...createNotes(0x80, [3, 64, 127]),
    ...createRange(16).flatMap((channelIndex) => [
      ...createNotes(0x90 | channelIndex, [60, 62]),
      formatHex([0xb0 | channelIndex, 7, channelIndex]),
      formatHex([0xe0 | channelIndex, 1, channelIndex]),
      ...createNotes(0x80 | channelIndex, [60]),
    ]),
    ...createNotes(0x90, createRange(128)),
    'C0 05',
    'F8',
    'F0 7F 7F 06 02 F7',
    `F0 7D ${'2A '.repeat(1200)}F7`,
  ]);
  expect(readFields('_ws.malformed || _ws.expert.severity >= warning', 'frame.number')).toEqual([]);
  expect(readFields('applemidi || rtpmidi', 'frame.number')).toHaveLength(datagramCount);
  const commands = new Set(readFields('applemidi', 'applemidi.command'));
  expect(commands).toEqual(new Set(['0x494e', '0x4f4b', '0x434b', '0x5253', '0x4259']));
});

test('tshark reads the state of the sender from the journal of a guard packet', async () => {
  const { readFields } = await captureSession(['92 3C 64', '82 3E 00', 'B2 07 21', 'E2 08 64']);
  const [fields] = readFields(
    'rtpmidi.cmd_length_short == 0',
    'rtpmidi.chanjour_channel',
    'rtpmidi.cj_chapter_c_number',
    'rtpmidi.cj_chapter_c_value',
    'rtpmidi.cj_chapter_w_first',
    'rtpmidi.cj_chapter_w_second',
    'rtpmidi.cj_chapter_n_log_note',
    'rtpmidi.cj_chapter_n_log_velocity',
    'rtpmidi.cj_chapter_n_low',
    'rtpmidi.cj_chapter_n_log_octet'
  );
  expect(fields?.split('\t').map(Number)).toEqual([2, 7, 0x21, 0x08, 0x64, 0x3c, 0x64, 7, 0x02]);
});

test('tshark reads the program, bank and pressures from the journal of a guard packet', async () => {
  const { readFields } = await captureSession([
    'B2 00 03',
    'B2 20 04',
    'C2 05',
    'D2 30',
    'A2 3C 11',
  ]);
  const [fields] = readFields(
    'rtpmidi.cmd_length_short == 0',
    'rtpmidi.cj_chapter_p_program',
    'rtpmidi.cj_chapter_p_bank_msb',
    'rtpmidi.cj_chapter_p_bank_lsb',
    'rtpmidi.cj_chapter_t_pressure',
    'rtpmidi.cj_chapter_a_log_note',
    'rtpmidi.cj_chapter_a_log_pressure'
  );
  expect(fields?.split('\t').map(Number)).toEqual([5, 3, 4, 0x30, 0x3c, 0x11]);
});
