export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Rect extends Point, Size {}

export function containsPoint(rect: Rect, { x, y }: Point): boolean {
  return x >= rect.x && x < rect.x + rect.width && y >= rect.y && y < rect.y + rect.height;
}

/** A negative inset enlarges `rect`. */
export function insetRect(rect: Rect, insetX: number, insetY: number = insetX): Rect {
  return {
    x: rect.x + insetX,
    y: rect.y + insetY,
    width: rect.width - 2 * insetX,
    height: rect.height - 2 * insetY,
  };
}

/** The smallest rectangle with integer edges that contains `rect`. */
export function roundRectOutward(rect: Rect): Rect {
  const x = Math.floor(rect.x);
  const y = Math.floor(rect.y);
  return {
    x,
    y,
    width: Math.ceil(rect.x + rect.width) - x,
    height: Math.ceil(rect.y + rect.height) - y,
  };
}

/** The rectangle of `size` at the origin: a control's frame in its own coordinates. */
export function getBounds({ width, height }: Size): Rect {
  return { x: 0, y: 0, width, height };
}

export function getRectCenter({ x, y, width, height }: Rect): Point {
  return { x: x + width / 2, y: y + height / 2 };
}

export function centerRect(center: Point, width: number, height: number): Rect {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function getDistance(first: Point, second: Point): number {
  return Math.hypot(first.x - second.x, first.y - second.y);
}

/** `angle` is in degrees, clockwise from 12 o'clock. */
export function getPolarPoint(center: Point, radius: number, angle: number): Point {
  const radians = (angle * Math.PI) / 180;
  return { x: center.x + radius * Math.sin(radians), y: center.y - radius * Math.cos(radians) };
}
