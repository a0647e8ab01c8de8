import { getControlHue } from '@/core/common/color';
import type { CreateId } from '@/core/document/createDocument';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { FileProblemError } from '@/core/document/file/FileProblemError';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { addReportEntry, createReport, type ImportReport } from '../importReport';
import type {
  ConversionContext,
  ConvertedPages,
  ImportOptions,
  ImportSource,
} from '../importSource';
import { createSubtask } from '@/core/common/slicedTask';
import type { ChartParameter, ParameterAddress } from './chartParameter';
import { type ChartSection, listChartSections, shortenLabel } from './chartSections';
import { layOutPanels } from './layOutPanels';
import type { PanelContent } from './packPanel';
import {
  createParameterControl,
  createSoundControl,
  type ParameterControl,
} from './parameterModule';

const TRANSACTION_CONTROLLERS = [6, 38, 96, 97, 98, 99, 100, 101];
const TRANSACTION_NAME = /^data (entry|inc|dec)|^n?rpn\b/i;
const NRPN_SUFFIX = / \(NRPN\)$/i;
/** The last of the control hues is gray. */
const SECTION_HUE_COUNT = 8;

function getDuplicateKey({ name }: ChartParameter): string {
  return name.replace(NRPN_SUFFIX, '').toLowerCase();
}

/** Some charts give a parameter's CC and its NRPN a row each. Returns the rows that are listed twice. */
function findDuplicateRows(parameters: readonly ChartParameter[]): Set<ChartParameter> {
  const ccRows = parameters.filter(({ cc, nrpn }) => cc && !nrpn);
  const nrpnRows = parameters.filter(({ cc, nrpn }) => nrpn && !cc);
  const ccKeys = new Set(ccRows.map(getDuplicateKey));
  const nrpnKeys = new Set(nrpnRows.map(getDuplicateKey));
  return new Set([
    ...ccRows.filter((row) => nrpnKeys.has(getDuplicateKey(row))),
    ...nrpnRows.filter((row) => ccKeys.has(getDuplicateKey(row))),
  ]);
}

/** The address to send, or for the user the reason why the row gets no control. */
function chooseAddress(
  { name, cc, nrpn, addressProblems }: ChartParameter,
  isDuplicate: boolean,
  { isEssential, prefersNrpn }: ImportOptions
): ParameterAddress | string {
  const usesNrpn = prefersNrpn === true && !isEssential;
  const address = usesNrpn ? (nrpn ?? cc) : (cc ?? nrpn);
  if (!address) return addressProblems[0] ?? 'The chart gives it no CC or NRPN number.';
  const isNrpn = address.type === 'nrpn';
  if (isDuplicate && isNrpn !== usesNrpn) {
    return `The chart lists it twice. Its ${usesNrpn ? 'NRPN' : 'CC'} row has the control.`;
  }
  if (isNrpn && isEssential) return 'It has only an NRPN, which is not in the Essential version.';
  if (!isNrpn && TRANSACTION_CONTROLLERS.includes(address.number) && TRANSACTION_NAME.test(name)) {
    return 'It is one part of an RPN or NRPN message, not a sound parameter.';
  }
  return address;
}

function listAddressAdjustments(parameter: ChartParameter, { type }: ParameterAddress): string[] {
  if (!parameter.cc || !parameter.nrpn) return parameter.addressProblems;
  return [`It has both a CC and an NRPN. The ${type.toUpperCase()} is sent.`];
}

/** Yields one result per parameter: its control, or undefined after reporting why it has none. */
function* createSectionControls(
  section: ChartSection,
  options: ImportOptions,
  report: ImportReport,
  createId: CreateId
): Generator<(ParameterControl & { name: string }) | undefined> {
  const duplicateRows = findDuplicateRows(section.parameters);
  for (const parameter of section.parameters) {
    const { name } = parameter;
    if (parameter.note !== undefined) {
      yield { name, ...createSoundControl(parameter, parameter.note, options, createId) };
      continue;
    }
    const address = chooseAddress(parameter, duplicateRows.has(parameter), options);
    if (typeof address === 'string') {
      addReportEntry(report, 'item', name, address);
      yield undefined;
      continue;
    }
    const { module, adjustments } = createParameterControl(parameter, address, options, createId);
    const label = shortenLabel(name.replace(NRPN_SUFFIX, ''), section.name);
    adjustments.push(...listAddressAdjustments(parameter, address));
    yield { name, module: { ...module, label }, adjustments };
  }
}

async function convertSections(
  sections: readonly ChartSection[],
  options: ImportOptions,
  { createId, task }: ConversionContext
): Promise<ConvertedPages> {
  const report = createReport();
  const controls: (ParameterControl & { name: string })[] = [];
  const panels: PanelContent[] = [];
  for (const [index, section] of sections.entries()) {
    if (options.excludedSections?.includes(index)) {
      for (const { name } of section.parameters) {
        addReportEntry(report, 'item', name, 'You left out its section.');
      }
      continue;
    }
    const modules: ControlModule[] = [];
    for (const control of createSectionControls(section, options, report, createId)) {
      if (control) controls.push(control);
      if (control) modules.push(control.module);
      await task.reportProgress((0.5 * index) / sections.length);
    }
    const color = getControlHue(panels.length % SECTION_HUE_COUNT);
    if (modules.length > 0) panels.push({ title: section.name, color, modules });
  }
  if (panels.length === 0) {
    throw new FileProblemError(
      options.excludedSections?.length
        ? 'Choose at least one section that has a control.'
        : 'No row of this chart has a CC, NRPN or note number that can be used.'
    );
  }

  const isSinglePage = options.isEssential === true;
  const pages = await layOutPanels(panels, isSinglePage, {
    createId,
    task: createSubtask(task, 0.5, 1),
  });
  const placedIds = new Set(pages.flatMap((page) => page.modules.map(({ id }) => id)));
  for (const { name, module, adjustments } of controls) {
    if (!placedIds.has(module.id)) {
      addReportEntry(
        report,
        'item',
        name,
        'There is no room left. Leave out other sections to make some.'
      );
      continue;
    }
    report.convertedItemCount++;
    for (const reason of adjustments) addReportEntry(report, 'adjustment', name, reason);
  }
  return { pages, report };
}

function getDefaultOptions(
  parameters: readonly ChartParameter[],
  sections: readonly ChartSection[]
): ImportOptions {
  const nrpnMaxima = parameters.flatMap(({ nrpn }) => nrpn?.max ?? []);
  const hasBothAddresses =
    parameters.some(({ cc, nrpn }) => cc && nrpn) ||
    sections.some((section) => findDuplicateRows(section.parameters).size > 0);
  // A device that needs 14 bits for some values reads all of them as 14-bit numbers.
  const shortNrpnByte = nrpnMaxima.some((max) => max > MAX_7_BIT) ? 'lsb' : 'msb';
  return {
    ...(sections.length > 1 && { excludedSections: [] }),
    ...(parameters.some(({ cc, note }) => (cc ?? note) !== undefined) && { isEssential: false }),
    ...(hasBothAddresses && { prefersNrpn: false }),
    ...(nrpnMaxima.some((max) => max <= MAX_7_BIT) && { shortNrpnByte }),
  };
}

export function createChartSource(
  parameters: readonly ChartParameter[],
  itemNoun: 'parameter' | 'sound'
): ImportSource {
  const sections = listChartSections(parameters);
  return {
    formatName: 'Device chart',
    name:
      parameters.find(({ cc, nrpn, note }) => (cc ?? nrpn ?? note) !== undefined)?.deviceName ?? '',
    itemNoun,
    sections: sections.map((section) => ({
      name: section.name,
      itemCount: section.parameters.length,
    })),
    defaultOptions: getDefaultOptions(parameters, sections),
    convertPages: (options, context) => convertSections(sections, options, context),
  };
}
