import { createUniqueName } from '@/core/document/controllerNames';
import type { CreateId } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import { DEFAULT_PAGE_HEIGHT, DEFAULT_PAGE_WIDTH, MAX_PAGE_COUNT } from '@/core/common/limits';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { LayoutFrame } from '@/core/document/layout/layoutFrames';
import type { ConversionContext } from '../importSource';
import { listPackings, listPanelCells, type PackedPanel, type PanelContent } from './packPanel';

// A page is a stack of shelves, and a shelf is a row of panels of one height. Heights count the
// rows of packPanel. Fewer columns across the page give larger controls.

const MIN_PAGE_COLUMNS = 4;
const DEFAULT_PAGE_COLUMNS = 10;
/** With more, a page would shrink its controls below the size of a finger. */
const MAX_PAGE_COLUMNS = 13;
const ROWS_PER_COLUMN = 1.24;
const MAX_ROW_STRETCH = 1.2;
const MIN_PANEL_COLUMNS = 2;
const MAX_PANEL_MODULES = 24;
/** A panel's title and padding. */
const CHROME_ROWS = 0.8;
/** In grid units. */
const TITLE_HEIGHT = 3;
const PANEL_PADDING = 1;
const MAX_SWITCH_HEIGHT = 5;
const KNOB_CAPTION_HEIGHT = 3;
/** The few controls of a short chart do not grow to fill the page. */
const MAX_CONTROL_WIDTH = DEFAULT_PAGE_WIDTH / MIN_PAGE_COLUMNS;

interface Shelf {
  panels: PackedPanel[];
  rowCount: number;
}

/** Divides a long section into equal parts, so that each fits on a page. */
function splitPanel(panel: PanelContent): PanelContent[] {
  const partCount = Math.ceil(panel.modules.length / MAX_PANEL_MODULES);
  const size = Math.ceil(panel.modules.length / partCount);
  return Array.from({ length: partCount }, (_, index) => ({
    ...panel,
    modules: panel.modules.slice(index * size, (index + 1) * size),
  })).filter(({ modules }) => modules.length > 0);
}

/** `packings` holds, per panel, its packing at each column count in ascending order. */
function fitShelf(
  packings: readonly PackedPanel[][],
  pageColumns: number,
  maxRows: number
): Shelf | undefined {
  for (let rowCount = 1; rowCount <= maxRows; rowCount++) {
    const panels = packings.map((choices) => choices.find((packed) => packed.rowCount <= rowCount));
    if (!panels.every((panel) => panel !== undefined)) continue;
    const columnCount = panels.reduce((count, panel) => count + panel.columnCount, 0);
    if (columnCount <= pageColumns) return { panels, rowCount };
  }
  return undefined;
}

function getFillRatio({ panels, rowCount }: Shelf): number {
  return panels.reduce((area, { cellArea }) => area + cellArea, 0) / (rowCount + CHROME_ROWS);
}

/** The fullest shelf that begins with the first of `packings` and is at most `freeRows` high. */
function findBestShelf(
  packings: readonly PackedPanel[][],
  pageColumns: number,
  freeRows: number
): Shelf | undefined {
  let best: Shelf | undefined;
  for (let panelCount = 1; panelCount <= packings.length; panelCount++) {
    const shelf = fitShelf(packings.slice(0, panelCount), pageColumns, freeRows - CHROME_ROWS);
    if (!shelf) break;
    if (!best || getFillRatio(shelf) >= getFillRatio(best)) best = shelf;
  }
  return best;
}

/** Fills one page with as many panels of `packings`, from the first on, as fit. */
function fillPage(packings: readonly PackedPanel[][], pageColumns: number): Shelf[] {
  const shelves: Shelf[] = [];
  let freeRows = pageColumns * ROWS_PER_COLUMN;
  for (let start = 0; ;) {
    const candidates = packings.slice(start, start + Math.floor(pageColumns / MIN_PANEL_COLUMNS));
    const shelf = findBestShelf(candidates, pageColumns, freeRows);
    if (!shelf) return shelves;
    shelves.push(shelf);
    freeRows -= shelf.rowCount + CHROME_ROWS;
    start += shelf.panels.length;
  }
}

function countPanels(shelves: readonly Shelf[]): number {
  return shelves.reduce((count, shelf) => count + shelf.panels.length, 0);
}

/** Divides `length` in proportion to `weights`, in whole units without gaps. */
function divideLength(
  length: number,
  weights: readonly number[]
): { start: number; size: number }[] {
  const total = weights.reduce((sum, weight) => sum + weight, 0);
  let covered = 0;
  return weights.map((weight) => {
    const start = Math.round((length * covered) / total);
    covered += weight;
    return { start, size: Math.round((length * covered) / total) - start };
  });
}

/** `shelfRowCount` keeps a panel with few rows from spreading them over the whole shelf. */
function placePanel(
  panel: PackedPanel,
  frame: LayoutFrame,
  shelfRowCount: number,
  createId: CreateId
): ControlModule[] {
  const { title, color } = panel.content;
  const cells = listPanelCells(panel);
  const usedColumns = Math.max(...cells.map((cell) => cell.frame.x + cell.frame.w));
  const columnWidth = (frame.w - 2 * PANEL_PADDING) / usedColumns;
  const controlWidth = Math.min(columnWidth, MAX_CONTROL_WIDTH);
  const bodyHeight = frame.h - TITLE_HEIGHT - PANEL_PADDING;
  const rowHeight = bodyHeight / Math.max(panel.rowCount, shelfRowCount / MAX_ROW_STRETCH);
  const tallHeight = Math.floor(Math.min(2 * rowHeight, controlWidth + KNOB_CAPTION_HEIGHT));
  const controls = cells.map(({ module, frame: cell }) => {
    // Sizes are rounded down, so that equal cells give equal controls.
    const w = Math.floor(cell.w * controlWidth);
    const h = cell.h === 2 ? tallHeight : Math.min(Math.floor(rowHeight), MAX_SWITCH_HEIGHT);
    const x = frame.x + PANEL_PADDING + Math.round((cell.x + cell.w / 2) * columnWidth - w / 2);
    const y = frame.y + TITLE_HEIGHT + Math.round((cell.y + cell.h / 2) * rowHeight - h / 2);
    return { ...module, color, x, y, w, h };
  });
  return [createModule(createId(), 'panel', { label: title, color, ...frame }), ...controls];
}

function createShelfPage(
  shelves: readonly Shelf[],
  pageColumns: number,
  createId: CreateId
): Omit<ControllerPage, 'name'> {
  const scale = Math.max(1, pageColumns / DEFAULT_PAGE_COLUMNS);
  const width = Math.round(DEFAULT_PAGE_WIDTH * scale);
  const height = Math.round(DEFAULT_PAGE_HEIGHT * scale);
  const rows = divideLength(
    height,
    shelves.map(({ rowCount }) => rowCount + CHROME_ROWS)
  );
  const modules = shelves.flatMap(({ panels, rowCount }, shelfIndex) => {
    const { start: y = 0, size: h = height } = rows[shelfIndex] ?? {};
    const columns = divideLength(
      width,
      panels.map(({ columnCount }) => columnCount)
    );
    return panels.flatMap((panel, panelIndex) => {
      const { start: x = 0, size: w = width } = columns[panelIndex] ?? {};
      return placePanel(panel, { x, y, w, h }, rowCount, createId);
    });
  });
  return { id: createId(), width, height, modules };
}

/**
 * Arranges `contents` in order. Each page uses the largest controls at which it holds as many
 * panels as it can. Panels that fit on no page are left out.
 */
export async function layOutPanels(
  contents: readonly PanelContent[],
  isSinglePage: boolean,
  { createId, task }: ConversionContext
): Promise<ControllerPage[]> {
  const panels = contents.flatMap(splitPanel);
  const maxColumns = isSinglePage ? MAX_PAGE_COLUMNS : DEFAULT_PAGE_COLUMNS;
  let packings: PackedPanel[][] = [];
  for (const panel of panels) {
    packings.push(listPackings(panel, MIN_PANEL_COLUMNS, maxColumns));
    await task.reportProgress((0.5 * packings.length) / panels.length);
  }
  const pages: ControllerPage[] = [];
  while (packings.length > 0 && pages.length < (isSinglePage ? 1 : MAX_PAGE_COUNT)) {
    let best = { shelves: [] as Shelf[], pageColumns: 0 };
    for (let pageColumns = MIN_PAGE_COLUMNS; pageColumns <= maxColumns; pageColumns++) {
      const shelves = fillPage(packings, pageColumns);
      if (countPanels(shelves) > countPanels(best.shelves)) best = { shelves, pageColumns };
      await task.reportProgress(1 - (0.5 * packings.length) / panels.length);
    }
    // Page tabs are narrow, so a page takes the first word of a title and any number after it.
    const [shortTitle = ''] = /^\S+( \d+)?/.exec(packings[0]?.[0]?.content.title ?? '') ?? [];
    const name = createUniqueName(
      shortTitle,
      pages.map((page) => page.name)
    );
    pages.push({ ...createShelfPage(best.shelves, best.pageColumns, createId), name });
    packings = packings.slice(countPanels(best.shelves));
  }
  return pages;
}
