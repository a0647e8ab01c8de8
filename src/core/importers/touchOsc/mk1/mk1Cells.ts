import { clamp } from '@/core/common/math';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Rect } from '@/core/surface/geometry';
import { parseNumber } from '../../importText';
import type { XmlElement } from '../../reading/parseXml';
import { cleanCaption } from '../captionText';
import { getCellRect, isDescriptiveName, MAX_COORDINATE, type PartKind } from '../layoutModel';
import { decodeAttribute, type Mk1Cell } from './mk1Messages';

const MAX_CELLS_PER_SIDE = 64;
export const MK1_GRAY = '#B2B2B2';

const MK1_COLORS = new Map([
  ['red', '#FF4545'],
  ['green', '#75CC26'],
  ['blue', '#00C4A8'],
  ['yellow', '#FFED00'],
  ['purple', '#AA7FAA'],
  ['orange', '#F9A01C'],
  ['brown', '#A67B5B'],
  ['pink', '#FF66C4'],
]);

/** A `vertical` layout is stored rotated by a quarter turn. */
export interface Canvas {
  isRotated: boolean;
  storedWidth: number;
}

function toDisplayRect(rect: Rect, { isRotated, storedWidth }: Canvas): Rect {
  if (!isRotated) return rect;
  return {
    x: rect.y,
    y: storedWidth - rect.x - rect.width,
    width: rect.height,
    height: rect.width,
  };
}

export function getBaseType(type: string): string {
  return type === 'multixy'
    ? type
    : type.replace(/^multi/, '').replace(/^(fader|rotary|label|time|battery)[hv]$/, '$1');
}

function getFields(
  { attributes }: XmlElement,
  baseType: string,
  { isRotated }: Canvas
): Partial<ControlModule> {
  const centered = attributes.centered === 'true' && { isBipolar: true, defaultValues: [64] };
  switch (baseType) {
    case 'toggle':
      return { buttonMode: 'toggle' };
    case 'encoder':
      return { isEndless: true };
    case 'rotary':
      return { ...centered };
    case 'fader': {
      const isHorizontal = attributes.type?.endsWith('h') !== isRotated;
      return { ...centered, isHorizontal, jumpsToTouch: attributes.response !== 'relative' };
    }
    default:
      return {};
  }
}

/** The stored column and row counts. A multifader is one row or one column. */
function getCellCounts({ attributes }: XmlElement): [number, number] {
  const readCount = (text?: string): number =>
    clamp(Math.round(parseNumber(text) ?? 1), 1, MAX_CELLS_PER_SIDE);
  if (attributes.type === 'multifaderv') return [readCount(attributes.number), 1];
  if (attributes.type === 'multifaderh') return [1, readCount(attributes.number)];
  return [readCount(attributes.number_x), readCount(attributes.number_y)];
}

export function listCells(
  control: XmlElement,
  kind: PartKind,
  canvas: Canvas,
  groupName: string
): Mk1Cell[] {
  const {
    type = '',
    x,
    y,
    w,
    h,
    color = '',
    name,
    text,
    ex_mode: isExclusive,
  } = control.attributes;
  const readLength = (value?: string, min = 0): number =>
    clamp(parseNumber(value) ?? 0, min, MAX_COORDINATE);
  const frame = {
    x: readLength(x),
    y: readLength(y),
    width: readLength(w, 1),
    height: readLength(h, 1),
  };
  const [columnCount, rowCount] = getCellCounts(control);
  const isMulti = type.startsWith('multi');
  const ownName =
    isDescriptiveName(decodeAttribute(name)) && !isMulti && type !== 'led' ? name : '';
  const fields = {
    ...getFields(control, getBaseType(type), canvas),
    ...(isExclusive === 'true' && { exclusiveGroup: groupName }),
  };
  return Array.from({ length: columnCount * rowCount }, (_, index) => {
    const [column, row] = [index % columnCount, Math.floor(index / columnCount)];
    const cellPath = kind === 'fader' ? `/${index + 1}` : `/${column + 1}/${row + 1}`;
    return {
      addressSuffix: isMulti ? cellPath : '',
      part: {
        kind,
        frame: toDisplayRect(getCellRect(frame, column, row, columnCount, rowCount), canvas),
        color: MK1_COLORS.get(color) ?? MK1_GRAY,
        text: cleanCaption(decodeAttribute(kind === 'display' ? text : ownName)),
        fields,
      },
    };
  });
}
