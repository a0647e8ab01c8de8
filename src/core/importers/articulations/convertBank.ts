import { getControlHue } from '@/core/common/color';
import type { CreateId } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import type { KeyswitchEntry } from '@/core/moduleKinds/moduleSchema';
import { CHANNEL_COUNT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { addReportEntry, type ImportReport } from '../importReport';
import type { ConversionContext, ImportOptions } from '../importSource';
import { isIntegerInRange } from '../importText';
import type { Articulation, ArticulationBank, SwitchMessage } from './articulation';
import { BANK_HUE_INDEX, type KeyswitchGroup } from './bankPage';

function describeMessageProblem(
  { type, number, value, channel = 1, problem }: SwitchMessage,
  index: number
): string | undefined {
  if (problem) return problem;
  if (!type) return 'Only notes, CCs and program changes are converted.';
  if (index >= MAX_EVENTS_PER_MODULE) {
    return `A keyswitch can send at most ${MAX_EVENTS_PER_MODULE} messages.`;
  }
  const isValid =
    isIntegerInRange(number, 0, MAX_7_BIT) &&
    isIntegerInRange(value, 0, MAX_7_BIT) &&
    isIntegerInRange(channel, 1, CHANNEL_COUNT);
  return isValid ? undefined : 'Its number, value or channel is outside the MIDI range.';
}

function convertMessages(
  name: string,
  messages: readonly SwitchMessage[],
  report: ImportReport,
  createId: CreateId
): ControlEvent[] {
  return messages.flatMap((message, index) => {
    const problem = describeMessageProblem(message, index);
    if (problem) addReportEntry(report, 'message', `${name}, message ${index + 1}`, problem);
    const { type, number, value, channel } = message;
    if (problem || !type) return [];
    const isSilentNote = type === 'note' && value === 0;
    if (isSilentNote) {
      addReportEntry(report, 'adjustment', name, 'Velocity 0 would be a Note Off, so 1 is sent.');
    }
    report.convertedMessageCount++;
    return createEvent(createId(), type, {
      trigger: 'press',
      number,
      valueMode: 'fixed',
      fixedValue: isSilentNote ? 1 : value,
      ...(channel !== undefined && { channel }),
    });
  });
}

function convertArticulation(
  { name, messages, remoteKey, adjustments, problem }: Articulation,
  isRemote: boolean,
  report: ImportReport,
  createId: CreateId
): KeyswitchEntry | undefined {
  if (problem) {
    addReportEntry(report, 'item', name, problem);
    return undefined;
  }
  const remoteMessages = remoteKey ? [remoteKey] : [];
  const events = convertMessages(name, isRemote ? remoteMessages : messages, report, createId);
  if (events.length === 0) {
    const reason = isRemote ? 'It has no remote key in Cubase.' : 'It has no message to send.';
    addReportEntry(report, 'item', name, reason);
    return undefined;
  }
  for (const reason of new Set(isRemote ? [] : adjustments)) {
    addReportEntry(report, 'adjustment', name, reason);
  }
  report.convertedItemCount++;
  return { id: createId(), label: name, events };
}

function createColorLookup(
  articulations: readonly Articulation[]
): (articulation: Articulation) => string | undefined {
  const colorKeys = [...new Set(articulations.map(({ colorKey }) => colorKey))];
  // A color for every key would group nothing.
  const hasFamilies = colorKeys.length <= articulations.length * 0.75;
  return ({ color, colorKey }) =>
    color ??
    (hasFamilies ? getControlHue(BANK_HUE_INDEX + colorKeys.indexOf(colorKey)) : undefined);
}

/** A group latches when one of its notes must be held, and then holds the others too. */
function chooseMode(
  articulations: readonly Articulation[],
  report: ImportReport
): KeyswitchGroup['mode'] {
  if (!articulations.some(({ messages }) => messages.some(({ isHeld }) => isHeld))) return 'tap';
  for (const { name, messages } of articulations) {
    if (messages.some(({ type, isHeld }) => type === 'note' && !isHeld)) {
      const reason = 'Its note is held until the next key, as others of its group must be.';
      addReportEntry(report, 'adjustment', name, reason);
    }
  }
  return 'latch';
}

/** The groups of `bank` that have a key, in the order of their numbers. */
export async function convertBank(
  { articulations, host }: ArticulationBank,
  { keyswitchTarget }: ImportOptions,
  report: ImportReport,
  { createId, task }: ConversionContext
): Promise<KeyswitchGroup[]> {
  const isRemote = keyswitchTarget === 'remote' && host !== undefined;
  const findColor = createColorLookup(articulations);
  const keys: { articulation: Articulation; entry: KeyswitchEntry; groupNumber: number }[] = [];
  for (const [index, articulation] of articulations.entries()) {
    const entry = convertArticulation(articulation, isRemote, report, createId);
    const color = findColor(articulation);
    const { groupNumber = 1 } = articulation;
    if (entry) keys.push({ articulation, groupNumber, entry: color ? { ...entry, color } : entry });
    await task.reportProgress(index / articulations.length);
  }
  const groupNumbers = [...new Set(keys.map(({ groupNumber }) => groupNumber))].sort();
  return groupNumbers.map((number) => {
    const members = keys.filter(({ groupNumber }) => groupNumber === number);
    const sources = members.map(({ articulation }) => articulation);
    const mode = isRemote ? 'tap' : chooseMode(sources, report);
    return { number, mode, entries: members.map(({ entry }) => entry) };
  });
}
