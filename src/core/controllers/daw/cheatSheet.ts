import type { ButtonRow, DawTemplate } from './DawTemplate';
import { createSearchMatcher } from '@/core/common/createSearchMatcher';
import { getButtonName, isRowNote } from './buttonMap';
import type { DawSettings } from './dawSettings';
import { NOTES } from '@/core/protocols/mackie/protocol';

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

/** Each section runs up to the next one's first note. */
const SECTION_STARTS = [
  { title: 'V-pot assign', firstNote: NOTES.firstAssignment },
  { title: 'Banks and display', firstNote: NOTES.bankLeft },
  { title: 'Function', firstNote: NOTES.firstFunction },
  { title: 'View', firstNote: NOTES.firstView },
  { title: 'Modifiers', firstNote: NOTES.firstModifier },
  { title: 'Auto', firstNote: NOTES.firstAutomation },
  { title: 'Utility', firstNote: NOTES.firstUtility },
  { title: 'Transport', firstNote: NOTES.marker },
  { title: 'Navigation', firstNote: NOTES.up },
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
  ['Timecode', 'Tap it to change the time format.'],
];

function createPlainEntry([label, description]: [string, string]): CheatSheetEntry {
  return { labels: [label], description, variants: [] };
}

function createRowEntry(row: ButtonRow, template: DawTemplate): CheatSheetEntry {
  const variants = template.layers.flatMap(({ name, labels }) => {
    const texts = Object.entries(labels)
      .filter(([note]) => isRowNote(row, Number(note)))
      .map(([note, label]) =>
        row.labels.length > 1 ? `${getButtonName(template, Number(note))} → ${label}` : label
      );
    return texts.length > 0 ? [{ name, text: texts.join(', ') }] : [];
  });
  return { labels: row.labels, description: row.description, variants };
}

/** The key map of a template, with the user's own buttons first and the gestures last. */
export function createCheatSheet({ template, customButtons }: DawSettings): CheatSheetSection[] {
  const customEntries = Object.entries(customButtons).map(([note, { label }]) => ({
    labels: [label],
    description: `Your own button, in place of ${getButtonName(template, Number(note))}.`,
    variants: [],
  }));
  const buttonSections = SECTION_STARTS.map(({ title, firstNote }, index) => {
    const endNote = SECTION_STARTS[index + 1]?.firstNote ?? Infinity;
    const rows = template.rows.filter(({ note }) => note >= firstNote && note < endNote);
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
    { title: 'Gestures', entries: GESTURES.map(createPlainEntry) },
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
