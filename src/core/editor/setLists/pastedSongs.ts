/** Turns a list that was copied from a note, a message or a spreadsheet into songs. */

import { MAX_CUE_LENGTH, MAX_NAME_LENGTH } from '@/core/common/limits';
import { tempoSchema } from '@/core/common/tempo';
import { truncateText } from '@/core/document/controllerNames';
import type { CreateId } from '@/core/document/createDocument';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetListSong } from '@/core/document/setListSchema';
import { listSongs } from '@/core/document/songs';
import { copySong } from './setListEdits';

const LINE_BREAK = /[\r\n\u2028\u2029]+/;
/** A bullet, or a number with punctuation. "99 Luftballons" and "1-2-3" have neither. */
const LIST_MARKER = /^(?:[-*–—]\s+|[•◦·]\s*|\d{1,3}(?:[.)](?=[^\d\s])|[.):]\s+|\s[-–—]\s+))/;
const LEADING_NUMBER = /^(\d{1,3})\s+(?=[^\s\-–—])/;
const KEY_CELL = /^[A-H][#b♯♭]?\s?(?:m|min|minor|maj|major)?$/i;
const TEMPO_CELL = /^(\d{2,3}(?:[.,]\d+)?)\s*(?:bpm)?$/i;

/** The lines that have a title, without their numbers and bullets. */
export function listTitleLines(text: string): string[] {
  const lines = text
    .split(LINE_BREAK)
    .map((line) => line.trim())
    .filter((line) => /[^\s\-*=_•◦·–—]/.test(line));
  const isNumbered =
    lines.length > 1 &&
    lines.every((line, index) => Number(LEADING_NUMBER.exec(line)?.[1]) === index + 1);
  return lines.map((line) => line.replace(isNumbered ? LEADING_NUMBER : LIST_MARKER, '') || line);
}

function parseTempoCell(cell: string): number | undefined {
  return tempoSchema.safeParse(Number(TEMPO_CELL.exec(cell)?.[1]?.replace(',', '.'))).data;
}

/** A cell after the title is the key or the tempo if it reads as one, and otherwise part of the cue. */
function parseLine(line: string): Omit<SetListSong, 'id' | 'events'> {
  const [title = '', ...cells] = line.split('\t').map((cell) => cell.trim());
  const name = truncateText(title, MAX_NAME_LENGTH).trim();
  const key = cells.find((cell) => KEY_CELL.test(cell));
  const tempoCell = cells.find((cell) => parseTempoCell(cell) !== undefined);
  const cueParts = [
    name === title ? '' : title,
    ...cells.filter((cell) => cell !== key && cell !== tempoCell),
  ].filter((part) => part !== '');
  return {
    name,
    ...(key && { key }),
    ...(tempoCell && { tempoBpm: parseTempoCell(tempoCell) }),
    ...(cueParts.length > 0 && { cue: truncateText(cueParts.join(' · '), MAX_CUE_LENGTH) }),
  };
}

const normalizeName = (name: string): string => name.normalize().toLowerCase();

function indexByName<TItem extends { name: string }>(items: readonly TItem[]): Map<string, TItem> {
  return new Map(items.map((item) => [normalizeName(item.name), item]));
}

/** A title that `document` has as a song copies that song, and one that it has as a preset uses it. */
export function createPastedSongs(
  lines: readonly string[],
  document: ControllerDocument,
  createId: CreateId
): SetListSong[] {
  const songsByName = indexByName(listSongs(document));
  const presetsByName = indexByName(document.presets);
  return lines.map(parseLine).map((fields) => {
    const knownSong = songsByName.get(normalizeName(fields.name));
    if (knownSong) return { ...copySong(knownSong, createId), ...fields, name: knownSong.name };
    const preset = presetsByName.get(normalizeName(fields.name));
    return { id: createId(), ...fields, ...(preset && { presetId: preset.id }), events: [] };
  });
}
