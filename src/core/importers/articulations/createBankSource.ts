import { formatCount } from '@/core/common/formatCount';
import { MAX_KEYSWITCH_ENTRIES, MAX_PAGE_COUNT } from '@/core/common/limits';
import { divideTask } from '@/core/common/slicedTask';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { addReportEntry, createReport, type ReportEntry } from '../importReport';
import type {
  ConversionContext,
  ConvertedPages,
  ImportOptions,
  ImportSource,
} from '../importSource';
import type { ArticulationBank } from './articulation';
import { createBankPage } from './bankPage';
import { convertBank } from './convertBank';
import { type ConvertedBank, createTemplatePages, nameBanks } from './templatePages';

/** The banks of one file or of several. */
export interface BankCollection extends Pick<ImportSource, 'formatName' | 'name'> {
  banks: ArticulationBank[];
  /** What was left out of the files, apart from their banks. */
  notes?: ReportEntry[];
}

export function checkBankCount(bankCount: number): void {
  if (bankCount <= MAX_PAGE_COUNT) return;
  throw new FileProblemError(
    `There are ${formatCount(bankCount, 'bank')}, and a controller holds up to ${MAX_PAGE_COUNT} pages. Import fewer at a time.`
  );
}

function checkBanks(banks: readonly ArticulationBank[]): void {
  checkBankCount(banks.length);
  const counts = banks.map(({ articulations }) => articulations.length);
  if (counts.every((count) => count === 0))
    throw new FileProblemError('This file has no articulations.');
  const smallestCount = Math.min(...counts);
  if (smallestCount > MAX_KEYSWITCH_ENTRIES) {
    throw new FileProblemError(
      `This file has ${smallestCount} articulations. A keyswitch bank holds up to ${MAX_KEYSWITCH_ENTRIES}.`
    );
  }
}

/** For the user: why the bank at `index` gets no page, after `pageCount` others did. */
function describeExclusion(
  { articulations }: ArticulationBank,
  index: number,
  pageCount: number,
  options: ImportOptions
): string | undefined {
  if (options.excludedSections?.includes(index)) return 'You left out its page.';
  if (options.isEssential && pageCount > 0)
    return 'The Essential version has one page: the first that you chose.';
  return articulations.length > MAX_KEYSWITCH_ENTRIES
    ? 'Its bank has more articulations than a page can hold.'
    : undefined;
}

function describeEmptyResult(banks: readonly ArticulationBank[], options: ImportOptions): string {
  if (options.excludedSections?.length === banks.length) return 'Choose at least one page.';
  return options.keyswitchTarget === 'remote' && banks.some(({ host }) => host === 'Cubase')
    ? 'No sound slot in this map has a remote key. Choose Direct output, or assign remote keys in Cubase.'
    : 'No articulation in this file has a note, CC or program change to send.';
}

async function convertBanks(
  { banks, notes }: BankCollection,
  options: ImportOptions,
  { createId, task }: ConversionContext
): Promise<ConvertedPages> {
  const report = createReport(notes);
  const createBankTask = divideTask(task, banks.length);
  const converted: ConvertedBank[] = [];
  for (const [index, bank] of banks.entries()) {
    const exclusion = describeExclusion(bank, index, converted.length, options);
    const bankTask = createBankTask();
    const bankReport = createReport(exclusion ? [] : bank.unusedSettings);
    if (exclusion) {
      for (const { name } of bank.articulations)
        addReportEntry(bankReport, 'item', name, exclusion);
    } else {
      const groups = await convertBank(bank, options, bankReport, { createId, task: bankTask });
      if (groups.length > 0) converted.push({ name: bank.name, groups });
      else addReportEntry(report, 'page', bank.name, 'None of its articulations was converted.');
    }
    report.convertedItemCount += bankReport.convertedItemCount;
    report.convertedMessageCount += bankReport.convertedMessageCount;
    for (const { category, name, reason } of bankReport.entries)
      addReportEntry(report, category, banks.length > 1 ? `${bank.name} › ${name}` : name, reason);
  }
  const [first] = converted;
  if (!first) throw new FileProblemError(describeEmptyResult(banks, options));
  const pages =
    converted.length > 1
      ? createTemplatePages(converted, report, createId)
      : [createBankPage(first.groups, createId)];
  return { pages, report };
}

export function createBankSource(collection: BankCollection): ImportSource {
  checkBanks(collection.banks);
  const banks = nameBanks(collection.banks);
  const hostedBanks = banks.filter(({ host }) => host);
  const hasAllRemoteKeys = hostedBanks.every(({ articulations }) =>
    articulations.every(({ remoteKey }) => remoteKey)
  );
  const isTemplate = banks.length > 1;
  return {
    formatName: collection.formatName,
    name: collection.name,
    itemNoun: 'articulation',
    collection,
    sections: isTemplate
      ? banks.map(({ name, articulations }) => ({ name, itemCount: articulations.length }))
      : [],
    defaultOptions: {
      ...(hostedBanks.length > 0 && { keyswitchTarget: hasAllRemoteKeys ? 'remote' : 'direct' }),
      ...(isTemplate && { excludedSections: [], isEssential: false }),
    },
    convertPages: (options, context) => convertBanks({ ...collection, banks }, options, context),
  };
}
