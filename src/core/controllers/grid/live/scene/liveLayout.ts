import { clamp } from '@/core/common/math';
import type { Rect, Size } from '@/core/surface/geometry';
import { divideRect, splitColumns, splitRows } from '@/core/surface/splitRect';
import type { LivePage, ViewRequest } from '../readView';

export const LIVE_GAP = 4;
export const KEY_SIZE = 44;
const SECTION_GAP = 8;
const SCENE_COLUMN_WIDTH = 2 * KEY_SIZE + LIVE_GAP;
const MAX_COLUMN_COUNT = 8;
const MAX_ROW_COUNT = 12;
const MIN_WIDE_WIDTH = 640;
const MIN_TALL_HEIGHT = 500;
const METER_HEIGHT = 14;

interface CommonAreas extends Size {
  /** Play, Stop, Record, the tempo, the metronome and the quantization. */
  transport: [Rect, Rect, Rect, Rect, Rect, Rect];
  /** The row of the transport. */
  noticeArea: Rect;
  leftButton: Rect;
  rightButton: Rect;
  /** Find in the session, and otherwise the button that pages the knobs. */
  pageButton: Rect;
  headers: Rect[];
  /** Below the headers. */
  body: Rect;
  request: ViewRequest;
}

export interface SessionAreas {
  upButton: Rect;
  downButton: Rect;
  /** Row by row from the top. */
  pads: Rect[];
  scenes: Rect[];
  stopButtons: Rect[];
  stopAllButton: Rect;
  overview: Rect;
  /** Empty where only the Mixer has room for them. */
  footers: { meter: Rect; switches: Rect }[];
}

export interface StripAreas {
  knobs: Rect[];
  fader: Rect;
  meter: Rect;
  switches: Rect;
}

export interface DeviceAreas {
  previousButton: Rect;
  title: Rect;
  nextButton: Rect;
  knobs: Rect[];
}

export type LiveLayout = CommonAreas &
  (
    | ({ page: 'session' } & SessionAreas)
    | { page: 'mixer'; strips: StripAreas[] }
    | ({ page: 'device' } & DeviceAreas)
  );

function countCells(length: number, minCellLength: number, maxCount: number): number {
  return clamp(Math.floor((length + LIVE_GAP) / (minCellLength + LIVE_GAP)), 1, maxCount);
}

const divideRow = (row: Rect, count: number): Rect[] => divideRect(row, count, 1, LIVE_GAP);

/** A wide window has the navigation beside the transport, and a narrow one at its bottom. */
function arrangeBars(area: Rect, needsOverview: boolean) {
  const isWide = area.width >= MIN_WIDE_WIDTH;
  const [topRow, rest] = splitRows(area, [KEY_SIZE, 'fill'], SECTION_GAP);
  const [upperRest, bottomRow] = splitRows(rest, ['fill', KEY_SIZE], SECTION_GAP);
  const navigationWidth = Math.min(area.width * 0.42, needsOverview ? 340 : 260);
  const [left, right] = splitColumns(topRow, ['fill', navigationWidth], 2 * SECTION_GAP);
  const transportRow = isWide ? { ...left, width: Math.min(left.width, 600) } : topRow;
  const key = transportRow.width >= 560 ? 60 : KEY_SIZE;
  const transport = splitColumns(transportRow, [key, key, key, 'fill', key, key + 12], LIVE_GAP);
  const navigation = isWide ? right : bottomRow;
  const [middle, leftButton, rightButton] = splitColumns(
    navigation,
    ['fill', KEY_SIZE, KEY_SIZE],
    LIVE_GAP
  );
  const [overview, findButton] = splitColumns(middle, ['fill', KEY_SIZE], LIVE_GAP);
  const pageButton = needsOverview ? findButton : middle;
  const bars = { transport, noticeArea: topRow, leftButton, rightButton, pageButton };
  return { bars, overview, content: isWide ? rest : upperRest };
}

function arrangeSession(content: Rect, barOverview: Rect | undefined) {
  const hasFooter = barOverview === undefined;
  const [trackArea, sceneColumn] = splitColumns(content, ['fill', SCENE_COLUMN_WIDTH], SECTION_GAP);
  const splitColumn = (column: Rect): [Rect, Rect, Rect, Rect] => {
    const footerHeight = METER_HEIGHT + LIVE_GAP + KEY_SIZE;
    const [upper, footer] = splitRows(column, ['fill', footerHeight], SECTION_GAP);
    return [...splitRows(hasFooter ? upper : column, [KEY_SIZE, 'fill', KEY_SIZE], 6), footer];
  };
  const [headerRow, padArea, stopRow, footerRow] = splitColumn(trackArea);
  const [corner, sceneArea, stopAllButton, footerCorner] = splitColumn(sceneColumn);
  const minColumnWidth = hasFooter ? 124 : content.width >= MIN_WIDE_WIDTH ? 104 : 84;
  const columnCount = countCells(padArea.width, minColumnWidth, MAX_COLUMN_COUNT);
  const rowCount = countCells(padArea.height, hasFooter ? 60 : 52, MAX_ROW_COUNT);
  const [upButton, downButton] = splitColumns(corner, ['fill', 'fill'], LIVE_GAP);
  const footers = divideRow(footerRow, hasFooter ? columnCount : 0).map((footer) => {
    const [meter, switches] = splitRows(footer, [METER_HEIGHT, 'fill'], LIVE_GAP);
    return { meter, switches };
  });
  return {
    page: 'session',
    request: { page: 'session', columnCount, rowCount, knobCount: 0 },
    headers: divideRow(headerRow, columnCount),
    body: { ...padArea, width: content.width },
    upButton,
    downButton,
    pads: divideRect(padArea, columnCount, rowCount, LIVE_GAP),
    scenes: divideRect(sceneArea, 1, rowCount, LIVE_GAP),
    stopButtons: divideRow(stopRow, columnCount),
    stopAllButton,
    overview: barOverview ?? footerCorner,
    footers,
  } as const;
}

/** A strip that is too low for a knob above its fader has one beside it. */
function arrangeStrip(strip: Rect): StripAreas {
  const [upper, switches] = splitRows(strip, ['fill', KEY_SIZE], LIVE_GAP);
  const knobCount = Math.min(3, Math.floor((upper.height - 220) / 100));
  const [knobArea, faderArea] =
    knobCount > 0
      ? splitRows(upper, [knobCount * 100, 'fill'], LIVE_GAP)
      : splitColumns(upper, [upper.width * 0.44, 'fill'], LIVE_GAP);
  const [fader, meter] = splitColumns(faderArea, ['fill', METER_HEIGHT], LIVE_GAP);
  const knobs = divideRect(knobArea, 1, Math.max(1, knobCount), LIVE_GAP);
  return { knobs, fader, meter, switches };
}

function arrangeDevice(body: Rect): DeviceAreas {
  const [titleRow, knobArea] = splitRows(body, [KEY_SIZE, 'fill'], 6);
  const [previousButton, title, nextButton] = splitColumns(
    titleRow,
    [KEY_SIZE, 'fill', KEY_SIZE],
    LIVE_GAP
  );
  const columnCount = countCells(knobArea.width, 112, knobArea.height < 260 ? 6 : 4);
  const knobs = divideRect(knobArea, columnCount, countCells(knobArea.height, 120, 4), LIVE_GAP);
  return { previousButton, title, nextButton, knobs };
}

/** Fits as many tracks, scenes and knobs into `size` as stay readable. */
export function computeLiveLayout(size: Size, page: LivePage): LiveLayout {
  const isTablet = size.width >= MIN_WIDE_WIDTH && size.height >= MIN_TALL_HEIGHT;
  const margin = isTablet ? 12 : 8;
  const area = {
    x: margin,
    y: 2,
    width: size.width - 2 * margin,
    height: size.height - 2 - margin,
  };
  const { bars, overview, content } = arrangeBars(area, page === 'session' && !isTablet);
  const common = { ...size, ...bars };
  const sessionAreas = arrangeSession(content, isTablet ? undefined : overview);
  if (page === 'session') return { ...common, ...sessionAreas };

  const [headerRow, body] = splitRows(content, [KEY_SIZE, 'fill'], 6);
  const columnCount = countCells(content.width, body.height < 360 ? 136 : 120, MAX_COLUMN_COUNT);
  const trackAreas = { ...common, body, headers: divideRow(headerRow, columnCount) };
  // The clips stay polled, so that a return to the session shows them at once.
  const request = { ...sessionAreas.request, page, columnCount };
  if (page === 'mixer') {
    const strips = divideRow(body, columnCount).map(arrangeStrip);
    const knobCount = strips[0]?.knobs.length ?? 0;
    return { ...trackAreas, page, strips, request: { ...request, knobCount } };
  }
  const device = arrangeDevice(body);
  return {
    ...trackAreas,
    ...device,
    page,
    request: { ...request, knobCount: device.knobs.length },
  };
}
