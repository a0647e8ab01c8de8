import { getControlHue } from '@/core/common/color';
import type { CreateId } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_EVENTS_PER_MODULE, MAX_KEYSWITCH_ENTRIES } from '@/core/common/limits';
import type { KeyswitchEntry } from '@/core/document/moduleSchema';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { CHANNEL_COUNT, MAX_7_BIT } from '@/core/protocols/midi/messages';
import { addReportEntry, createReport, type ImportReport, type ReportEntry } from '../importReport';
import type { ImportOptions, ImportSource } from '../importSource';
import { isIntegerInRange } from '../importText';
import type { Articulation, SwitchMessage } from './articulation';
import { BANK_HUE_INDEX, createBankPage } from './bankPage';

interface ArticulationBank extends Pick<ImportSource, 'formatName' | 'name' | 'defaultOptions'> {
  articulations: Articulation[];
  unusedSettings: ReportEntry[];
}

function describeMessageProblem(
  { type, number, value, channel = 1 }: SwitchMessage,
  index: number
): string | undefined {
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
  { name, messages, remoteKey, adjustments }: Articulation,
  { keyswitchTarget }: ImportOptions,
  report: ImportReport,
  createId: CreateId
): KeyswitchEntry | undefined {
  const isRemote = keyswitchTarget === 'remote';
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

function checkArticulationCount(count: number): void {
  if (count === 0) throw new FileProblemError('This file has no articulations.');
  if (count > MAX_KEYSWITCH_ENTRIES) {
    throw new FileProblemError(
      `This file has ${count} articulations. A keyswitch bank holds up to ${MAX_KEYSWITCH_ENTRIES}.`
    );
  }
}

export function createBankSource(bank: ArticulationBank): ImportSource {
  const { articulations, unusedSettings, ...description } = bank;
  checkArticulationCount(articulations.length);
  const colorKeys = [...new Set(articulations.map(({ colorKey }) => colorKey))];
  // A color for every key would group nothing.
  const hasFamilies = colorKeys.length <= articulations.length * 0.75;
  return {
    ...description,
    itemNoun: 'articulation',
    sections: [],
    async convertPages(options, { createId, task }) {
      const report = createReport(unusedSettings);
      const entries: KeyswitchEntry[] = [];
      for (const [index, articulation] of articulations.entries()) {
        const entry = convertArticulation(articulation, options, report, createId);
        const color = getControlHue(BANK_HUE_INDEX + colorKeys.indexOf(articulation.colorKey));
        if (entry) entries.push(hasFamilies ? { ...entry, color } : entry);
        await task.reportProgress(index / articulations.length);
      }
      if (entries.length > 0) return { pages: [createBankPage(entries, createId)], report };
      throw new FileProblemError(
        options.keyswitchTarget === 'remote'
          ? 'No sound slot in this map has a remote key. Choose Direct output, or assign remote keys in Cubase.'
          : 'No articulation in this file has a note, CC or program change to send.'
      );
    },
  };
}
