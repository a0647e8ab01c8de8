import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { ControllerLayout } from '../layout';
import { changeTableRows } from './tableEdit';
import {
  extendTarget,
  readTableRows,
  type TableChanges,
  type TableRow,
  type TableTarget,
} from './tableRows';

/** `rows` are the changed and the added ones. The texts are for the user. */
export type TablePreview = { rows: TableRow[]; notice?: string } | { problem: string };

/** Runs the edit itself and discards the layout, so the preview is what applying it gives. */
export function previewTableEdit(
  layout: ControllerLayout,
  pageId: string,
  target: TableTarget,
  changes: TableChanges,
  destinations: Destination[]
): TablePreview {
  let idCount = 0;
  const createId = (): string => `preview-${idCount++}`;
  // The plan is checked when the edit is applied, where an upgrade can be offered.
  const result = changeTableRows(
    pageId,
    target,
    changes
  )(layout, { plan: 'pro', createId, destinations });
  if (result.status === 'locked') throw new Error(`plan "pro" lacks feature "${result.feature}"`);
  if (result.status === 'refused') return { problem: result.message };
  const { startIndex, rows } = changes;
  const changedRows = result.layout.pages
    .filter(({ id }) => id === pageId)
    .flatMap((page) => readTableRows(page, extendTarget(target, result.addedIds)));
  return { rows: changedRows.slice(startIndex, startIndex + rows.length), notice: result.notice };
}
