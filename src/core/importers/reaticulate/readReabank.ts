import { getControlHue, mixColors } from '@/core/common/color';
import { MAX_KEYSWITCH_ENTRIES } from '@/core/common/limits';
import { createSubtask, type SlicedTask } from '@/core/common/slicedTask';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import {
  type Articulation,
  type ArticulationBank,
  getFamilyKey,
} from '../articulations/articulation';
import { checkBankCount, createBankSource } from '../articulations/createBankSource';
import type { ReportEntry } from '../importReport';
import type { ImportSource } from '../importSource';
import { cleanText, isIntegerInRange } from '../importText';
import { decodeText } from '../reading/decodeText';
import {
  type Attributes,
  parseReabank,
  type ReabankBank,
  type ReabankProgram,
} from './parseReabank';
import { readProgramOutput } from './reabankOutputs';

const GROUP_COUNT = 4;
const NOTE_ATTRIBUTES = ['transpose', 'velocity', 'pitchrange', 'velrange'];
/** The index in CONTROL_HUES of each of Reaticulate's color names. */
const HUE_INDEXES = new Map([
  ['fx', 0],
  ['legato', 3],
  ['long', 5],
  ['short', 6],
  ['textured', 7],
  ['default', 8],
]);
const SHADES = new Map([
  ['light', '#FFFFFF'],
  ['dark', '#000000'],
]);
const SHADE_RATIO = 0.25;

/** `text` is #RRGGBB, or a name such as `long` or `long-dark`. */
function readColor(text: string): string | undefined {
  if (/^#[0-9a-f]{6}$/.test(text)) return text.toUpperCase();
  const [name = '', shadeName = ''] = text.split('-');
  const hueIndex = HUE_INDEXES.get(name);
  if (hueIndex === undefined) return undefined;
  const shade = SHADES.get(shadeName);
  return shade ? mixColors(getControlHue(hueIndex), shade, SHADE_RATIO) : getControlHue(hueIndex);
}

function hasFlag(attributes: Attributes, flag: string): boolean {
  return (attributes.get('f') ?? '').split(',').includes(flag);
}

function getDisplayName({ name, attributes }: ReabankBank | ReabankProgram): string {
  return cleanText(attributes.get('n') ?? '') || name;
}

function describeProgramProblem({ number, attributes }: ReabankProgram): string | undefined {
  if (number > MAX_7_BIT) return 'Its program number is outside the MIDI range.';
  return hasFlag(attributes, 'hidden') ? 'It is hidden in Reaticulate.' : undefined;
}

function readProgram(
  program: ReabankProgram,
  programsByNumber: ReadonlyMap<number, ReabankProgram>
): Articulation {
  const { number, attributes } = program;
  const name = getDisplayName(program) || `Program ${number}`;
  const colorText = attributes.get('c')?.toLowerCase() ?? '';
  const groupNumber = Number(attributes.get('g'));
  const { messages, routesNotes } = readProgramOutput(program, programsByNumber);
  return {
    name,
    colorKey: colorText || getFamilyKey(name),
    color: readColor(colorText),
    groupNumber: isIntegerInRange(groupNumber, 1, GROUP_COUNT) ? groupNumber : 1,
    messages,
    remoteKey: { type: 'programChange', number: 0, value: number },
    problem: describeProgramProblem(program),
    adjustments: [
      routesNotes && 'Only Reaticulate can move the notes you play to its channel or bus.',
      NOTE_ATTRIBUTES.some((key) => attributes.has(key)) &&
        'Only Reaticulate can apply its transposition, velocity and range to the notes you play.',
    ].filter((adjustment) => adjustment !== false),
  };
}

/** A clone names its source by id, or by group and name. */
function findCloneSource(
  bank: ReabankBank,
  banks: readonly ReabankBank[]
): ReabankBank | undefined {
  const reference = bank.attributes.get('clone');
  if (!reference) return undefined;
  return banks.find(
    (other) =>
      other.attributes.get('id') === reference ||
      `${other.attributes.get('g')}/${other.attributes.get('n') ?? other.name}` === reference
  );
}

/** The bank's own programs, then those of the banks that it clones, unless it has their numbers. */
function listPrograms(bank: ReabankBank, banks: readonly ReabankBank[]): ReabankProgram[] {
  const programs = [...bank.programs];
  const visitedBanks = new Set([bank]);
  let source = findCloneSource(bank, banks);
  while (source && !visitedBanks.has(source) && programs.length <= MAX_KEYSWITCH_ENTRIES) {
    visitedBanks.add(source);
    const takenNumbers = new Set(programs.map(({ number }) => number));
    programs.push(...source.programs.filter(({ number }) => !takenNumbers.has(number)));
    source = findCloneSource(source, banks);
  }
  return programs;
}

function listUnusedSettings(
  bank: ReabankBank,
  programs: readonly ReabankProgram[],
  banks: readonly ReabankBank[]
): ReportEntry[] {
  const isUsed = (key: string): boolean =>
    [bank, ...programs].some(({ attributes }) => attributes.has(key));
  const lacksSource = bank.attributes.has('clone') && !findCloneSource(bank, banks);
  return [
    lacksSource && { name: 'Clone', reason: 'The bank that it clones is not in the same file.' },
    isUsed('i') && { name: 'Icons', reason: 'Reaticulate’s notation icons are not available.' },
    isUsed('m') && { name: 'Messages', reason: 'Reaticulate’s usage notes are not kept.' },
    isUsed('spacer') && { name: 'Spacers', reason: 'The keys of a bank have no gaps.' },
    ...programs
      .filter(({ attributes }) => hasFlag(attributes, 'toggle'))
      .map((program) => ({
        name: getDisplayName(program),
        reason: 'A second tap sends it again, but its key stays lit.',
      })),
  ].flatMap((setting) => (setting ? { category: 'setting', ...setting } : []));
}

function readBank(bank: ReabankBank, banks: readonly ReabankBank[]): ArticulationBank {
  const programs = listPrograms(bank, banks);
  const programsByNumber = new Map(programs.map((program) => [program.number, program]));
  return {
    name: getDisplayName(bank),
    fallbackName: bank.name,
    host: 'Reaticulate',
    articulations: programs.map((program) => readProgram(program, programsByNumber)),
    unusedSettings: listUnusedSettings(bank, programs, banks),
  };
}

/** Runs before clones are expanded, which multiplies the programs. */
function checkProgramCount({ name, programs }: ReabankBank): void {
  if (programs.length <= MAX_KEYSWITCH_ENTRIES) return;
  throw new FileProblemError(
    `“${name}” has ${programs.length} articulations. A keyswitch bank holds up to ${MAX_KEYSWITCH_ENTRIES}.`
  );
}

export async function readReabank(bytes: Uint8Array, task: SlicedTask): Promise<ImportSource> {
  let text = '';
  await decodeText([bytes], createSubtask(task, 0, 0.1), (part) => (text += part));
  const { banks: parsedBanks, notes } = await parseReabank(text, createSubtask(task, 0.1, 0.5));
  checkBankCount(parsedBanks.length);
  parsedBanks.forEach(checkProgramCount);
  const banks: ArticulationBank[] = [];
  for (const bank of parsedBanks) {
    banks.push(readBank(bank, parsedBanks));
    await task.reportProgress(0.5 + (0.5 * banks.length) / parsedBanks.length);
  }
  if (banks.every(({ articulations }) => articulations.length === 0)) {
    throw new FileProblemError(
      parsedBanks.some(({ attributes }) => attributes.has('clone'))
        ? 'This file only clones banks of another file. Put them in one file.'
        : 'This file has no “Bank” line with articulations below it.'
    );
  }
  const name = banks.length === 1 ? (banks[0]?.name ?? '') : '';
  return createBankSource({ formatName: 'Reaticulate bank', name, banks, notes });
}
