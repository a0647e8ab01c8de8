import { convertFile } from '@tests/convertFile';
import { playFile } from './playFile';

const PARAMETER_HEADER =
  'manufacturer,device,section,parameter_name,cc_msb,cc_lsb,nrpn_msb,nrpn_lsb,cc_default_value';
const NOTE_HEADER =
  'manufacturer,device,section,sound_name,sound_description,midi_channel,note_number_min_value,' +
  'note_number_max_value,note_number_default_value,comments,velocity_usage';

describe('a chart typed by its user', () => {
  test.each([
    ['two columns', 'Parameter,CC\nCutoff,74', 'B0 4A 7F'],
    ['the number first', 'CC#;Name\n74;Cutoff', 'B0 4A 7F'],
    ['a prefix in the cell', 'Function\tMIDI CC\nCutoff\tCC 74', 'B0 4A 7F'],
    ['a description as the name', 'CC No.,Description\n74,Cutoff', 'B0 4A 7F'],
    ['a title with a quotation mark', 'My 19" rack\nName,CC\nCutoff,74', 'B0 4A 7F'],
    ['a channel', 'Parameter,CC,Channel\nCutoff,74,3', 'B2 4A 7F'],
    ['a minimum and a maximum', 'Parameter,CC,Min,Max\nCutoff,74,0,99', 'B0 4A 63'],
    ['a range', 'Parameter,CC,Range\nCutoff,74,0-99', 'B0 4A 63'],
    ['a column of comments named Note', 'Parameter,CC,Note\nCutoff,74,Bright', 'B0 4A 7F'],
  ])('with %s sends its CC', async (_, chart, expected) => {
    const { dragToEnd, sentMidi } = await playFile(chart);
    dragToEnd('Cutoff');
    expect(sentMidi.at(-1)).toBe(expected);
  });

  test.each(['160', '1:32'])('reads the NRPN %s from one column', async (number) => {
    const { dragToEnd, sentMidi } = await playFile(`Parameter,NRPN\nCutoff,${number}`);
    dragToEnd('Cutoff');
    expect(sentMidi.slice(-3)).toEqual(['B0 63 01', 'B0 62 20', 'B0 06 7F']);
  });

  test.each([
    'Name,CC,Default\nVolume,7,\nPan,10,64',
    `${PARAMETER_HEADER}\nAcme,Synth,Amp,Volume,7,,,,\nAcme,Synth,Amp,Pan,10,,,,64`,
  ])('sends only the values that it gives with Send all values (%#)', async (chart) => {
    const { model, clock, sentMidi } = await playFile(chart);
    model.sendAllValues();
    clock.advance(100);
    expect(sentMidi).toEqual(['B0 0A 40']);
  });

  test('with one row has a knob no larger than a quarter of the page', async () => {
    const { findModule, document } = await convertFile('Parameter,CC\nCutoff,74');
    expect(findModule('Cutoff').w).toBeLessThanOrEqual(document.pages[0].width / 4);
  });

  test('reports a row whose channel does not exist', async () => {
    const { report } = await convertFile('Name,CC,Channel\nCutoff,74,17\nLevel,7,1');
    expect(report.entries).toEqual([
      { category: 'item', name: 'Cutoff', reason: 'Its channel is not one number from 1 to 16.' },
    ]);
  });
});

describe('a chart of notes', () => {
  test.each([
    ['a numbered channel', `${NOTE_HEADER}\nAcme,Drum,Kit,Kick,,10,36,36,36,,`, '89 24 00'],
    ['the basic channel', `${NOTE_HEADER}\nAcme,Drum,Kit,Kick,,basic,36,36,36,,`, '80 24 00'],
    ['every note', `${NOTE_HEADER}\nAcme,Drum,Kit,Kick,,2,0,127,,,`, '81 3C 00'],
    ['two columns', 'Sound,Note\nKick,0', '80 00 00'],
  ])('with %s has a named pad', async (_, chart, expectedNoteOff) => {
    const { tap, sentMidi } = await playFile(chart);
    tap('Kick');
    expect(sentMidi.at(-1)).toBe(expectedNoteOff);
  });

  test('has a pad for each note of a short range', async () => {
    const { modules } = await convertFile(`${NOTE_HEADER}\nAcme,Drum,Kit,Tom,,omni,41,43,,,`);
    const labels = modules.filter(({ kind }) => kind === 'pad').map(({ label }) => label);
    expect(labels).toEqual(['Tom 1', 'Tom 2', 'Tom 3']);
  });

  test('reports that a pad plays one note of a long range', async () => {
    const { report } = await convertFile(`${NOTE_HEADER}\nAcme,Drum,Kit,Bass,,2,12,96,,,`);
    expect(report.entries).toMatchObject([{ category: 'adjustment', name: 'Bass' }]);
  });
});
