import type { ChartParameter } from './chartParameter';

const DEFAULT_SECTION_NAME = 'General';
const MAX_UNDIVIDED_COUNT = 20;
const MIN_DERIVED_SECTION_SIZE = 3;

export interface ChartSection {
  name: string;
  parameters: ChartParameter[];
}

function groupParameters(
  parameters: readonly ChartParameter[],
  getKey: (parameter: ChartParameter) => string
): ChartParameter[][] {
  const groups = new Map<string, ChartParameter[]>();
  for (const parameter of parameters) {
    const key = getKey(parameter).toLowerCase();
    const group = groups.get(key) ?? [];
    group.push(parameter);
    groups.set(key, group);
  }
  return [...groups.values()];
}

function countSharedWords(words: readonly string[], name: string): number {
  const otherWords = name.toLowerCase().split(' ');
  const index = words.findIndex((word, position) => word.toLowerCase() !== otherWords[position]);
  return index === -1 ? words.length : index;
}

function getSharedPrefix(parameters: readonly ChartParameter[]): string {
  const words = parameters[0]?.name.split(' ') ?? [];
  const wordCount = Math.min(...parameters.map(({ name }) => countSharedWords(words, name)));
  return words.slice(0, wordCount).join(' ');
}

/** "OSC1 Freq", "OSC1 Level" and "OSC1 Shape" become the section "OSC1". */
function deriveSections({ name, parameters }: ChartSection): ChartSection[] {
  const groups = groupParameters(parameters, (parameter) => parameter.name.split(' ')[0] ?? '');
  const remainder = groups.filter((group) => group.length < MIN_DERIVED_SECTION_SIZE).flat();
  return [
    ...groups
      .filter((group) => group.length >= MIN_DERIVED_SECTION_SIZE)
      .map((group) => ({ name: getSharedPrefix(group), parameters: group })),
    ...(remainder.length > 0 ? [{ name, parameters: remainder }] : []),
  ];
}

/** The chart's own sections or, for a long chart without any, sections derived from the names. */
export function listChartSections(parameters: readonly ChartParameter[]): ChartSection[] {
  const sections = groupParameters(
    parameters,
    ({ section }) => section || DEFAULT_SECTION_NAME
  ).map((group) => ({ name: group[0]?.section || DEFAULT_SECTION_NAME, parameters: group }));
  const needsDivision = sections.length === 1 && parameters.length > MAX_UNDIVIDED_COUNT;
  return needsDivision ? sections.flatMap(deriveSections) : sections;
}

/** In the panel "Filter envelope", "Filter envelope attack" is "Attack". */
export function shortenLabel(name: string, sectionName: string): string {
  const words = name.split(' ');
  const label = words.slice(countSharedWords(words, sectionName)).join(' ');
  // What remains of "LFO 2" or "ARP on/off" would say nothing.
  if (!/^[^\d\s-]/.test(label) || /^on\b/i.test(label)) return name;
  return label.replace(/^[a-z]/, (letter) => letter.toUpperCase());
}
