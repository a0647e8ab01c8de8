import type { ControllerDocument } from '@/core/document/documentSchema';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createFixtureId } from '../../modularFixtures';
import { createModuleRow, createWidePage } from '../../modularHarness';

const SONG_COUNT = 6;

const createSongButton = (label: string, action) =>
  ['button', label, { events: [{ type: 'action', trigger: 'press', action }] }] as const;

function createSongEvent(type, fields) {
  return createEvent(createFixtureId(), type, {
    trigger: 'press',
    valueMode: 'fixed',
    fixedValue: 100,
    ...fields,
  });
}

/** A controller whose songs strike notes, also delayed ones, and end a latched note by their preset. */
export function createSongShow() {
  const modules = createModuleRow([
    ['setList', 'Set list'],
    createSongButton('Next', { kind: 'nextSong' }),
    createSongButton('Previous', { kind: 'previousSong' }),
    createSongButton('Reset', { kind: 'resendSong' }),
    createSongButton('Opener', { kind: 'recallSong', targetId: 'song-0' }),
    ['button', 'Drone', { buttonMode: 'toggle', events: [{ type: 'note', number: 70 }] }],
    ['pad', 'Hit', { events: [{ type: 'note', number: 71 }] }],
  ]);
  const [drone, hit] = modules.slice(-2);
  const page = createWidePage(modules);
  const songs = Array.from({ length: SONG_COUNT }, (_, index) => ({
    id: `song-${index}`,
    name: `Song ${index + 1}`,
    presetId: index === SONG_COUNT - 1 ? 'cleared' : 'quiet',
    pageId: page.id,
    tempoBpm: 80 + 10 * index,
    events: [
      createSongEvent('programChange', { fixedValue: index }),
      createSongEvent('note', { number: 71 }),
      createSongEvent('note', { number: 72, delayMs: 150 * index }),
      createSongEvent('action', { action: { kind: 'setModule', targetId: hit.id }, delayMs: 50 }),
    ],
  }));
  return {
    type: 'modular' as const,
    pages: [page],
    completeDocument: (document: ControllerDocument) => ({
      ...document,
      presets: [{ id: 'quiet', slot: 10, name: 'Quiet', values: { [drone.id]: [0] } }],
      setLists: [{ id: 'show', name: 'Show', songs }],
    }),
  };
}
