import { clamp } from '@/core/common/math';
import type { Hold } from '@/core/runtime/output/MessageOutput';
import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import type { ReportChange } from './changes';
import type { HostCommands } from '@/core/protocols/dawSurface/UnitProtocol';
import { MASTER_FADER_INDEX } from './controlIndexes';
import type { HostUnit } from './hostUnit';

export interface FaderControls {
  /** 0..16383. */
  getFaderValue: (faderIndex: number) => number;
  isFaderTouched: (faderIndex: number) => boolean;
  touchFader: (faderIndex: number) => void;
  /** Touches the fader first if necessary, so `releaseFader` must follow. */
  moveFader: (faderIndex: number, value: number) => void;
  releaseFader: (faderIndex: number) => void;
}

export interface Faders extends FaderControls, Pick<HostCommands, 'setFaderValue'> {
  isAnyTouched: () => boolean;
  releaseAll: () => void;
}

interface FaderTouch {
  hold: Hold;
  /** What the host sent since the finger last moved. It applies on release. */
  deferredValue?: number;
}

export function createFaders(
  getUnit: (faderIndex: number) => HostUnit,
  reportChange: ReportChange
): Faders {
  const values = new Uint16Array(MASTER_FADER_INDEX + 1);
  const touches = new Map<number, FaderTouch>();

  function showValue(faderIndex: number, value: number): void {
    if (values[faderIndex] === value) return;
    values[faderIndex] = value;
    reportChange('fader', faderIndex);
  }

  function touchFader(faderIndex: number): FaderTouch {
    const existingTouch = touches.get(faderIndex);
    if (existingTouch) return existingTouch;
    const touch = { hold: getUnit(faderIndex).touchFader(faderIndex) };
    touches.set(faderIndex, touch);
    reportChange('fader', faderIndex);
    return touch;
  }

  function releaseFader(faderIndex: number): void {
    const touch = touches.get(faderIndex);
    if (!touch) return;
    touches.delete(faderIndex);
    // The output sends a throttled last position before this release.
    touch.hold.release();
    if (touch.deferredValue !== undefined) values[faderIndex] = touch.deferredValue;
    reportChange('fader', faderIndex);
  }

  return {
    getFaderValue: (faderIndex) => values[faderIndex] ?? 0,
    isFaderTouched: (faderIndex) => touches.has(faderIndex),
    touchFader,
    releaseFader,
    moveFader(faderIndex, requestedValue) {
      const value = clamp(Math.round(requestedValue), 0, MAX_14_BIT);
      // An echo of an earlier position must not undo this one.
      touchFader(faderIndex).deferredValue = undefined;
      showValue(faderIndex, getUnit(faderIndex).sendFaderValue(faderIndex, value));
    },
    setFaderValue(faderIndex, value) {
      const touch = touches.get(faderIndex);
      if (touch) touch.deferredValue = value;
      else showValue(faderIndex, value);
    },
    isAnyTouched: () => touches.size > 0,
    releaseAll: () => [...touches.keys()].forEach(releaseFader),
  };
}
