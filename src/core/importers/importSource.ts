import { type CreateId, createControllerDocument } from '@/core/document/createDocument';
import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { findModuleCountProblem } from '@/core/document/validation/moduleCount';
import { MAX_NAME_LENGTH } from '@/core/common/limits';
import type { BankCollection } from './articulations/createBankSource';
import type { ImportReport } from './importReport';
import type { SlicedTask } from '@/core/common/slicedTask';
import { cleanText } from './importText';

/** A source's `defaultOptions` has exactly the options that apply to it. */
export interface ImportOptions {
  /** `remote` sends what Cubase or Reaticulate listens for; `direct` sends what they would send. */
  keyswitchTarget?: 'remote' | 'direct';
  /** Indexes into the source's `sections`. */
  excludedSections?: readonly number[];
  /** One page, and only what the Essential plan can edit. */
  isEssential?: boolean;
  /** For a parameter that has both a CC and an NRPN. */
  prefersNrpn?: boolean;
  /** Which data entry controller carries an NRPN value whose range ends at or below 127. */
  shortNrpnByte?: 'msb' | 'lsb';
  /** The CC that TouchOSC gives every new control. */
  keepsDefaultMidi?: boolean;
}

export interface ConversionContext {
  createId: CreateId;
  task: SlicedTask;
}

export interface ConvertedPages {
  pages: ControllerPage[];
  /** Absent: one MIDI destination. */
  destinations?: Destination[];
  report: ImportReport;
}

/** A parsed file of another product. It can be converted repeatedly, with different options. */
export interface ImportSource {
  formatName: string;
  /** Empty when the file stores no name. */
  name: string;
  itemNoun: 'articulation' | 'parameter' | 'sound' | 'control';
  /** The banks of an articulation file, which can be combined with those of others. */
  collection?: BankCollection;
  /** What `excludedSections` chooses from: a chart's sections, a layout's pages or banks. */
  sections: { name: string; itemCount: number }[];
  defaultOptions: ImportOptions;
  /** Rejects with FileProblemError when `options` leave nothing to play or exceed a limit. */
  convertPages: (options: ImportOptions, context: ConversionContext) => Promise<ConvertedPages>;
}

export interface Conversion {
  document: ControllerDocument;
  report: ImportReport;
}

export async function convertSource(
  source: ImportSource,
  options: ImportOptions,
  context: ConversionContext & { timestamp: string }
): Promise<Conversion> {
  const { pages, destinations, report } = await source.convertPages(options, context);
  const countProblem = findModuleCountProblem(pages);
  if (countProblem) throw new FileProblemError(countProblem);
  const document = createControllerDocument({
    name: cleanText(source.name, MAX_NAME_LENGTH) || source.formatName,
    type: 'modular',
    themeId: 'default',
    pages,
    createId: context.createId,
    timestamp: context.timestamp,
  });
  const controller = { ...document.controller, ...(destinations && { destinations }) };
  return { document: { ...document, controller }, report };
}
