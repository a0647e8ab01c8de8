import { truncateText } from '@/core/document/controllerNames';
import { MAX_LABEL_LENGTH } from '@/core/common/limits';

/** `item` is a control, parameter or articulation. `adjustment` was converted with a difference. */
export type ReportCategory =
  'file' | 'line' | 'page' | 'item' | 'message' | 'script' | 'setting' | 'adjustment';

export interface ReportEntry {
  category: ReportCategory;
  name: string;
  /** For the user. It holds no names or numbers, so that equal reasons can be grouped. */
  reason: string;
}

/** Every item and message of a file is either counted as converted or has an entry. */
export interface ImportReport {
  convertedItemCount: number;
  convertedMessageCount: number;
  entries: ReportEntry[];
}

export interface ReportGroup {
  category: ReportCategory;
  reason: string;
  names: string[];
}

const CATEGORY_ORDER: ReportCategory[] = [
  'file',
  'page',
  'item',
  'message',
  'script',
  'line',
  'setting',
  'adjustment',
];

export function createReport(entries: readonly ReportEntry[] = []): ImportReport {
  return { convertedItemCount: 0, convertedMessageCount: 0, entries: [...entries] };
}

export function addReportEntry(
  report: ImportReport,
  category: ReportCategory,
  name: string,
  reason: string
): void {
  report.entries.push({ category, name: truncateText(name, 2 * MAX_LABEL_LENGTH), reason });
}

export function countReportEntries({ entries }: ImportReport, category: ReportCategory): number {
  return entries.filter((entry) => entry.category === category).length;
}

export function groupReportEntries(entries: readonly ReportEntry[]): ReportGroup[] {
  const groups = new Map<string, ReportGroup>();
  for (const { category, name, reason } of entries) {
    const group = groups.get(category + reason) ?? { category, reason, names: [] };
    group.names.push(name);
    groups.set(category + reason, group);
  }
  return CATEGORY_ORDER.flatMap((category) =>
    [...groups.values()].filter((group) => group.category === category)
  );
}
