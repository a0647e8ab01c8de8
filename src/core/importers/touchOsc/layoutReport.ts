import { addReportEntry, createReport, type ImportReport } from '../importReport';
import type { ImportOptions } from '../importSource';
import type { SlicedTask } from '@/core/common/slicedTask';
import {
  type LayoutItem,
  type LayoutMessage,
  listMessageEvents,
  type TouchOscLayout,
} from './layoutModel';
import type { Placement } from './placement/placement';

const AUTOMATIC_LABEL_ADDRESS = /\/(label|text)\d+$/;

/** What became of the items. One that is on several pages is converted if it is on any. */
export interface LayoutOutcome {
  convertedItems: Set<LayoutItem>;
  convertedMessages: Set<LayoutMessage>;
  problems: Map<LayoutItem, string>;
  /** Local messages whose target is not in the result. */
  unresolvedMessages: Set<LayoutMessage>;
}

export function recordPlacements(outcome: LayoutOutcome, placements: readonly Placement[]): void {
  for (const { item, status, problem = '', mappings, hostMappings } of placements) {
    if (status === 'dropped') outcome.problems.set(item, problem);
    else outcome.convertedItems.add(item);
    if (status !== 'module') continue;
    for (const { message } of [...mappings, ...hostMappings])
      outcome.convertedMessages.add(message);
  }
}

/** For the user: why `message` is left out: its own problem, `options` or the kind of its item. */
export function describeExclusion(
  message: LayoutMessage,
  item: LayoutItem,
  options: ImportOptions
): string | undefined {
  if (message.problem) return message.problem;
  const [event] = listMessageEvents(message);
  if (options.isEssential && event?.action?.kind === 'goToPage')
    return 'The Essential version has one page.';
  const isOsc = event?.type === 'osc' || message.hostAddresses !== undefined;
  if (options.isEssential && (isOsc || event?.type === 'sysex')) {
    return 'OSC and SysEx are not in the Essential version.';
  }
  if (message.isDefaultMidi && options.keepsDefaultMidi === false)
    return 'You left out TouchOSC’s default CCs.';
  const isCaption =
    item.parts[0]?.kind === 'display' && AUTOMATIC_LABEL_ADDRESS.test(event?.oscAddress ?? '');
  return isCaption
    ? 'This label has only its automatic address, so it became fixed text.'
    : undefined;
}

/** For the user: why a message that could be converted is on no module. */
function describeLostMessage(isItemConverted: boolean, { parts: [part] }: LayoutItem): string {
  if (!isItemConverted) return 'Its control was not converted.';
  if (part?.kind === 'display') return 'Its label became the fixed caption of a control.';
  if (part?.kind === 'panel') return 'Its panel was left out.';
  return 'Its control has more messages or devices than a module can hold.';
}

export async function createLayoutReport(
  { items, notes }: TouchOscLayout,
  { convertedItems, convertedMessages, problems, unresolvedMessages }: LayoutOutcome,
  options: ImportOptions,
  task: SlicedTask
): Promise<ImportReport> {
  const report = createReport(notes);
  for (const [index, item] of items.entries()) {
    const isConverted = convertedItems.has(item) || (item.role === 'container' && !item.problem);
    const text = item.parts[0]?.kind === 'display' ? item.parts[0].text : '';
    const name = text === '' ? item.name : `${item.name} “${text}”`;
    if (item.role !== 'synthetic') {
      if (isConverted) report.convertedItemCount++;
      else
        addReportEntry(
          report,
          'item',
          name,
          item.problem ?? problems.get(item) ?? 'It is on no page.'
        );
    }
    if (item.hasScript) addReportEntry(report, 'script', name, 'Scripts are never run.');

    for (const message of item.messages) {
      const messageName = `${item.name}: ${message.name}`;
      if (convertedMessages.has(message)) {
        report.convertedMessageCount++;
        if (message.adjustment)
          addReportEntry(report, 'adjustment', messageName, message.adjustment);
        continue;
      }
      const fallback = unresolvedMessages.has(message)
        ? 'Its target was not converted.'
        : describeLostMessage(isConverted, item);
      addReportEntry(
        report,
        'message',
        messageName,
        describeExclusion(message, item, options) ?? fallback
      );
    }
    await task.reportProgress(index / items.length);
  }
  return report;
}
