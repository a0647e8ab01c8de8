/** What one finger does on a keyboard. Each finger owns one sounding note. */

import type { Point } from '@/core/surface/geometry';
import {
  findPianoKey,
  getKeyVelocity,
  type KeyArea,
  type KeyboardGeometry,
} from '@/core/surface/controlGeometry/keyboardGeometry';
import { createBendReader, getKeyTravel } from '@/core/surface/behaviors/keySlide';
import type { PointerDrag } from '@/core/surface/scene';
import type { ControlContext } from './controlContext';
import type { KeyboardModule } from './definitions/keyboard';
import type { KeyTouch } from './ModuleInput';
import { getFirstNote } from './moduleState';

export interface KeyDrags {
  beginDrag: (key: KeyArea, start: Point) => PointerDrag;
  /** Where the fingers are whose sliding sends expression. */
  listSlidePoints: () => Point[];
}

export function createKeyDrags(
  { model, state, frame, invalidate }: ControlContext<KeyboardModule>,
  geometry: KeyboardGeometry
): KeyDrags {
  const { keyboard, isVelocitySensitive, mpe, slidePressure } = state.module;
  const readBend = mpe && createBendReader(geometry, mpe.roundsPitch);
  const changesKey = keyboard.hasGlide && !mpe;
  const hasExpression = mpe !== undefined || slidePressure !== undefined;
  const pointsByTouch = new Map<KeyTouch, Point>();

  function pressKeyAt(key: KeyArea, point: Point): KeyTouch {
    const velocity = isVelocitySensitive ? getKeyVelocity(key, point) : 1;
    const touch = model.pressKey(state, getFirstNote(state) + key.index, velocity);
    if (hasExpression) pointsByTouch.set(touch, point);
    return touch;
  }

  function beginDrag(firstKey: KeyArea, firstPoint: Point): PointerDrag {
    let heldKey = firstKey;
    let start = firstPoint;
    let touch = pressKeyAt(heldKey, start);

    function end(): void {
      pointsByTouch.delete(touch);
      touch.release();
    }

    function move(point: Point): void {
      const key = changesKey ? findPianoKey(geometry, point) : undefined;
      if (key && key !== heldKey) {
        end();
        heldKey = key;
        start = point;
        touch = pressKeyAt(key, point);
      } else if (hasExpression) {
        const semitones = readBend?.(heldKey, start.x, point.x) ?? 0;
        touch.slide(semitones, getKeyTravel(start, point, frame.height));
        pointsByTouch.set(touch, point);
        invalidate();
      }
    }

    return { move, end };
  }

  return {
    beginDrag,
    listSlidePoints: () =>
      [...pointsByTouch].flatMap(([touch, point]) => (touch.isActive() ? point : [])),
  };
}
