import type { ButtonRow, DawTemplate } from './DawTemplate';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { getButtonName } from './buttonMap';
import type { DawSettings } from './dawSettings';
import {
  BUTTON_GROUPS,
  type ButtonId,
  listButtonEntries,
} from '@/core/protocols/dawSurface/buttonIds';

export interface CheatSheetEntry {
  labels: readonly string[];
  description: string;
  /** What the same buttons do in each layer, such as Shift: Redo. */
  variants: { name: string; text: string }[];
}

export interface CheatSheetSection {
  title: string;
  entries: CheatSheetEntry[];
}

/** A row belongs to the section that has its first button. */
const SECTIONS: { title: string; ids: readonly ButtonId[] }[] = [
  { title: 'V-pot assign', ids: [...BUTTON_GROUPS.assignment, ...BUTTON_GROUPS.routing] },
  { title: 'Banks and display', ids: [...BUTTON_GROUPS.bank, ...BUTTON_GROUPS.display] },
  { title: 'Function', ids: BUTTON_GROUPS.function },
  { title: 'View', ids: [...BUTTON_GROUPS.view, ...BUTTON_GROUPS.window] },
  { title: 'Modifiers', ids: BUTTON_GROUPS.modifier },
  {
    title: 'Auto',
    ids: [
      ...BUTTON_GROUPS.automation,
      ...BUTTON_GROUPS.automationState,
      ...BUTTON_GROUPS.automationEnable,
    ],
  },
  { title: 'Utility', ids: BUTTON_GROUPS.utility },
  { title: 'Edit', ids: BUTTON_GROUPS.edit },
  { title: 'Plug-in', ids: BUTTON_GROUPS.plugin },
  { title: 'Keypad', ids: BUTTON_GROUPS.keypad },
  {
    title: 'Transport',
    ids: [...BUTTON_GROUPS.mode, ...BUTTON_GROUPS.locate, ...BUTTON_GROUPS.transport],
  },
  { title: 'Navigation', ids: [...BUTTON_GROUPS.cursor, ...BUTTON_GROUPS.wheel] },
];

const STRIP_BUTTONS: [string, string][] = [
  ['Rec', 'Arm the track for recording.'],
  ['Solo', 'Solo the track.'],
  ['Mute', 'Mute the track.'],
  ['Sel', 'Select the track.'],
];

const GESTURES: [string, string][] = [
  ['Fader', 'Drag anywhere on it. Move sideways for fine control. Double-tap for 0 dB.'],
  ['V-pot', 'Drag up or down to turn it. Tap to push it.'],
  ['Mute and Solo', 'Swipe along the row to switch several tracks.'],
  ['Modifiers', 'Hold one while you press another button, or tap it to keep it on.'],
  ['Display', 'Swipe it sideways to change the bank.'],
];

const TIMECODE_GESTURE: [string, string] = ['Timecode', 'Tap it to change the time format.'];

function createPlainEntry([label, description]: [string, string]): CheatSheetEntry {
  return { labels: [label], description, variants: [] };
}

function createRowEntry(row: ButtonRow, template: DawTemplate): CheatSheetEntry {
  const rowLabels = listButtonEntries(row.labels).map(([, label]) => label);
  const variants = template.layers.flatMap(({ name, labels }) => {
    const texts = listButtonEntries(labels)
      .filter(([id]) => id in row.labels)
      .map(([id, label]) =>
        rowLabels.length > 1 ? `${getButtonName(template, id)} → ${label}` : label
      );
    return texts.length > 0 ? [{ name, text: texts.join(', ') }] : [];
  });
  return { labels: rowLabels, description: row.description, variants };
}

/** The key map of a template, with the user's own buttons first and the gestures last. */
export function createCheatSheet({
  template,
  customButtons,
  protocolId,
}: DawSettings): CheatSheetSection[] {
  const gestures = protocolId === 'mackie' ? [...GESTURES, TIMECODE_GESTURE] : GESTURES;
  const customEntries = listButtonEntries(customButtons).map(([id, { label }]) => ({
    labels: [label],
    description: `Your own button, in place of ${getButtonName(template, id)}.`,
    variants: [],
  }));
  const buttonSections = SECTIONS.map(({ title, ids }) => {
    const rows = template.rows.filter(({ labels }) =>
      ids.some((id) => id === Object.keys(labels)[0])
    );
    return { title, entries: rows.map((row) => createRowEntry(row, template)) };
  });
  const tipEntries = template.tips.map((description) => ({
    labels: [],
    description,
    variants: [],
  }));
  return [
    { title: 'Your buttons', entries: customEntries },
    ...buttonSections,
    { title: 'Strips', entries: STRIP_BUTTONS.map(createPlainEntry) },
    { title: 'Good to know', entries: tipEntries },
    { title: 'Gestures', entries: gestures.map(createPlainEntry) },
  ].filter((section) => section.entries.length > 0);
}

/** Keeps the entries that contain every word of `query`, with the closest matches first. */
export function searchCheatSheet(
  sections: readonly CheatSheetSection[],
  query: string
): readonly CheatSheetSection[] {
  const queryWords = listWords(query);
  const matchesQuery = createSearchMatcher(query);
  const matchesWordStarts = (text: string): boolean => {
    const words = listWords(text);
    return queryWords.every((queryWord) => words.some((word) => word.startsWith(queryWord)));
  };

  /** 3: words of a label. 2: words of the entry. 1: parts of words. 0: no match. */
  function getScore(title: string, { labels, description, variants }: CheatSheetEntry): number {
    const variantTexts = variants.flatMap(({ name, text }) => [name, text]);
    const text = [title, ...labels, description, ...variantTexts].join(' ');
    if (!matchesQuery(text)) return 0;
    if (matchesWordStarts(labels.join(' '))) return 3;
    return matchesWordStarts(text) ? 2 : 1;
  }

  return sections
    .map(({ title, entries }) => {
      const matches = entries
        .map((entry) => ({ entry, score: getScore(title, entry) }))
        .filter(({ score }) => score > 0)
        .sort((first, second) => second.score - first.score);
      return { title, entries: matches.map(({ entry }) => entry), score: matches[0]?.score ?? 0 };
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => second.score - first.score);
}

function listWords(text: string): string[] {
  return text
    .toLowerCase()
    .split(/[\s/,.]+/)
    .filter(Boolean);
}
