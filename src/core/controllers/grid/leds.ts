import type { Led } from '@/core/protocols/launchpad/lightingCommand';
import { getPaletteRgb } from '@/core/protocols/launchpad/palette';

export const UNLIT_LED: Led = { rgb: 0, isPulsing: false };

/** One LED for each note or CC number. */
export function createLedBank(): Led[] {
  return new Array<Led>(128).fill(UNLIT_LED);
}

export function createStaticLed(paletteIndex: number): Led {
  return { rgb: getPaletteRgb(paletteIndex), isPulsing: false };
}

/** `effect` is the offset from the static channel: 0 static, 1 flashing, 2 pulsing. */
export function applyLedEffect(previous: Led, effect: number, paletteIndex: number): Led {
  const rgb = getPaletteRgb(paletteIndex);
  if (effect !== 1) return { rgb, isPulsing: effect === 2 && rgb !== 0 };
  return { ...previous, flashRgb: rgb === previous.rgb && rgb === 0 ? undefined : rgb };
}

/** Keeps the color of `led` and drops the effect that means playing or queued. */
export function stopLedAnimation({ rgb }: Led): Led {
  return { rgb, isPulsing: false };
}

export function isLedLit(led: Led): boolean {
  return led.rgb !== 0 || led.flashRgb !== undefined;
}

export function isLedAnimated(led: Led): boolean {
  return led.isPulsing || led.flashRgb !== undefined;
}

export function isFlashPhase(beatPosition: number): boolean {
  return beatPosition % 1 < 0.5;
}

/** 0.25 on every second beat, rising to 1 in half a beat and falling over the rest. */
export function getPulseLevel(beatPosition: number): number {
  const phase = beatPosition % 2;
  return 0.25 + 0.75 * (phase < 0.5 ? phase / 0.5 : (2 - phase) / 1.5);
}
