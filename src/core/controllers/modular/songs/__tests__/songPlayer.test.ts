import { createTestContext } from '@tests/modelContext';
import {
  createModularDocument,
  createModuleRow,
  createWidePage,
  openPageWindow,
} from '@tests/modularHarness';
import { createActionEvent } from '@/core/eventTypes/actionEvents';
import { createEvent } from '@/core/eventTypes/createEvent';
import { DEFAULT_MIDI_ROUTE_ID } from '@/core/runtime/routes/routeIds';
import { createModularModel } from '../../modularModel';
import { clearPreset, movePreset } from '../../presetEdits';

const createPressEvent = (type, fixedValue: number, fields = {}) =>
  createEvent(`${type}-${fixedValue}`, type, {
    trigger: 'press',
    valueMode: 'fixed',
    fixedValue,
    ...fields,
  });
const createActionButton = (label: string, action) =>
  [
    'button',
    label,
    { events: [createActionEvent('action', action, { trigger: 'press' })] },
  ] as const;

function playShow(firstSongFields = {}) {
  const modules = createModuleRow([
    ['fader', 'Level', { cc: 7 }],
    ['setList', 'Set list'],
    createActionButton('Advance', { kind: 'nextSong' }),
    createActionButton('Go back', { kind: 'previousSong' }),
    createActionButton('Encore', { kind: 'recallSong', targetId: 'encore' }),
  ]);
  const pages = [createWidePage(modules), createWidePage([])];
  const songs = [
    { id: 'one', name: 'One', presetId: 'soft', events: [], ...firstSongFields },
    { id: 'two', name: 'Two', presetId: 'loud', pageId: pages[1].id, tempoBpm: 96, events: [] },
    { id: 'three', name: 'Three', events: [] },
  ];
  const document = {
    ...createModularDocument(pages),
    presets: [
      { id: 'soft', slot: 1, name: 'Soft', values: { [modules[0].id]: [16] } },
      { id: 'loud', slot: 2, name: 'Loud', values: { [modules[0].id]: [112] } },
    ],
    setLists: [
      { id: 'tour', name: 'Tour', songs },
      { id: 'extras', name: 'Extras', songs: [{ id: 'encore', name: 'Encore', events: [] }] },
    ],
  };
  const { context, clock, sentMidi } = createTestContext();
  const model = createModularModel(document, context);
  return {
    ...openPageWindow(model, clock, pages[0]),
    ...{ context, clock, sentMidi, model, document },
    getReadout: model.songs.getReadout,
    setSongs: (changed) =>
      model.setDocument({ ...document, setLists: [{ ...document.setLists[0], songs: changed }] }),
    songs,
  };
}

test('no song is current before one was sent', () => {
  const { getText, sentMidi } = playShow();
  expect(getText('Set list')).toBe('Ready. Next · 1: One.');
  expect(sentMidi).toEqual([]);
});

test('a song recalls its preset, shows its page and sets its tempo', () => {
  const { model, document, sentMidi } = playShow();
  model.songs.selectSong('two');
  expect(sentMidi).toEqual(['B0 07 70']);
  expect(model.getLastPageId()).toBe(document.pages[1].id);
  expect(model.midiClock.getState().tempoBpm).toBe(96);
});

test('a Program Change goes before the preset, and later events after it', () => {
  const events = [createPressEvent('programChange', 5), createPressEvent('cc', 1, { number: 20 })];
  const { tap, sentMidi } = playShow({ events });
  tap('Next song');
  expect(sentMidi).toEqual(['C0 05', 'B0 07 10', 'B0 14 01']);
});

test('a note of a song is ended at once', () => {
  const events = [createPressEvent('note', 100, { number: 60 })];
  const { tap, sentMidi } = playShow({ presetId: undefined, events });
  tap('Next song');
  expect(sentMidi).toEqual(['90 3C 64', expect.stringMatching(/^[89]0 3C/)]);
});

test('the next song drops the delayed events of the last one', () => {
  const { model, clock, sentMidi } = playShow({
    events: [createPressEvent('programChange', 5, { delayMs: 500 })],
  });
  model.songs.stepSong(1);
  model.songs.stepSong(1);
  clock.advance(1_000);
  expect(sentMidi).not.toContain('C0 05');
});

test('a second finger on Next skips no song', () => {
  const { press, getReadout } = playShow();
  press('Next song', 0.4, 0.5, 0);
  press('Next song', 0.6, 0.5, 1);
  expect(getReadout().now.title).toBe('One');
});

test('Next stops at the end of the set', () => {
  const { model, tap, getText } = playShow();
  model.songs.selectSong('three');
  tap('Next song');
  expect(getText('Set list')).toBe('Now: Three. Next: End of set.');
});

test('the actions step forward and back', () => {
  const { tap, getReadout } = playShow();
  for (const label of ['Advance', 'Advance', 'Advance', 'Go back']) tap(label);
  expect(getReadout().now.title).toBe('Two');
});

test('recalling a song of another set list switches to that list', () => {
  const { tap, getReadout } = playShow();
  tap('Encore');
  expect(getReadout()).toMatchObject({ setListName: 'Extras', songNumber: 1 });
});

describe('edits', () => {
  test('a song follows its moved preset', () => {
    const { model, document, sentMidi } = playShow();
    model.setDocument(movePreset(document, 1, 2));
    model.songs.selectSong('one');
    expect(sentMidi).toEqual(['B0 07 10']);
  });

  test('the current preset follows its move', () => {
    const { model, document } = playShow();
    model.recallPreset(1);
    model.setDocument(movePreset(document, 1, 40));
    expect(model.getPresetSlot()).toBe(40);
  });

  test('a song whose preset was cleared says so, and sets the rest', () => {
    const { model, document, getReadout } = playShow();
    model.setDocument(clearPreset(document, 2));
    model.songs.selectSong('two');
    expect(getReadout().problem).toBe('The preset of “Two” was cleared.');
    expect(model.midiClock.getState().tempoBpm).toBe(96);
  });

  test('a song whose preset was cleared is not offered for sending again', () => {
    const { model, document } = playShow();
    model.setDocument(clearPreset(document, 2));
    model.songs.selectSong('two');
    expect(model.songs.needsResend()).toBe(false);
  });

  test('a song whose page was deleted says so, and sends the rest', () => {
    const { model, document, getReadout, sentMidi } = playShow();
    model.setDocument({ ...document, pages: document.pages.slice(0, 1) });
    model.songs.selectSong('two');
    expect(getReadout().problem).toBe('The page of “Two” was deleted.');
    expect(sentMidi).toEqual(['B0 07 70']);
  });

  test('reordering keeps the current song', () => {
    const { model, songs, setSongs, getText } = playShow();
    model.songs.selectSong('one');
    setSongs([songs[1], songs[0], songs[2]]);
    expect(getText('Set list')).toBe('Now: One. Next · 3: Three.');
  });

  test('deleting the current song leaves none current, and keeps the next', () => {
    const { model, songs, setSongs, getText } = playShow();
    model.songs.selectSong('two');
    setSongs([songs[0], songs[2]]);
    expect(getText('Set list')).toBe('Ready. Next · 2: Three.');
  });

  test('a current song that gets another preset is not shown as sent', () => {
    const { model, songs, setSongs, getReadout } = playShow();
    model.songs.selectSong('one');
    setSongs([{ ...songs[0], presetId: 'loud' }]);
    expect(getReadout()).toMatchObject({
      now: { heading: '' },
      problem: 'Changed since it was sent.',
    });
  });
});

describe('delivery', () => {
  test('a song for a disconnected device is not shown as sent', () => {
    const { context, tap, getText } = playShow();
    context.midi.setConnected(false);
    tap('Next song');
    expect(getText('Set list')).toBe('One. Next · 2: Two. Not sent to MIDI.');
  });

  test('sending again after the reconnect clears the problem', () => {
    const { context, model, getReadout } = playShow();
    context.midi.setConnected(false);
    model.songs.stepSong(1);
    context.midi.setConnected(true);
    model.songs.resendSong();
    expect(getReadout().problem).toBe('');
  });

  test.each([
    ['Panic', (model) => model.releaseAll()],
    ['a lost port', (model) => model.cancelScheduledOutput(DEFAULT_MIDI_ROUTE_ID)],
  ])('%s before a delayed event marks the song as not sent', (_name, interrupt) => {
    const { model, getReadout } = playShow({
      events: [createPressEvent('programChange', 5, { delayMs: 500 })],
    });
    model.songs.stepSong(1);
    interrupt(model);
    expect(getReadout().problem).toBe('Not sent to MIDI.');
  });

  test('Panic during the fade of its preset marks the song as not sent', () => {
    const { model, document, getReadout } = playShow();
    model.setDocument({ ...document, presets: [{ ...document.presets[0], fadeMs: 2_000 }] });
    model.songs.stepSong(1);
    model.releaseAll();
    expect(getReadout().problem).toBe('Not sent to MIDI.');
  });

  test('Panic after everything was sent changes nothing', () => {
    const { model, getReadout } = playShow();
    model.songs.stepSong(1);
    model.releaseAll();
    expect(getReadout().problem).toBe('');
  });

  test('the current song survives a restart, which sends nothing', () => {
    const { model, document } = playShow();
    model.songs.selectSong('two');
    const { context, sentMidi } = createTestContext();
    const restarted = createModularModel(document, context);
    restarted.restoreLiveState(JSON.parse(JSON.stringify(model.getLiveState())));
    expect(restarted.songs.getReadout().now).toMatchObject({ heading: 'Now', title: 'Two' });
    expect(sentMidi).toEqual([]);
  });
});

test('a song does not show its own tempo while the controller follows a clock', () => {
  const { model, document, getReadout } = playShow();
  const destinations = document.controller.destinations.map((destination) => ({
    ...destination,
    isClockSource: true,
  }));
  model.setDocument({ ...document, controller: { ...document.controller, destinations } });
  model.songs.selectSong('two');
  expect(getReadout().now.tempo).toBe('Ext. clock');
});
