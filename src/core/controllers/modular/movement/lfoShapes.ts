import type { LfoShape } from '@/core/moduleKinds/lfoSchema';

/** A repeatable value in 0..1 that looks unrelated to that of its neighbors. */
function hashToUnit(integer: number): number {
  const value = Math.sin(integer * 12.9898) * 43_758.5453;
  return value - Math.floor(value);
}

/**
 * The level in 0..1 after `cycleCount` cycles. A sine and a triangle start at their middle, rising.
 * `seed` makes the random shapes of two modules differ.
 */
export function getLfoLevel(shape: LfoShape, cycleCount: number, seed: number): number {
  const phase = cycleCount % 1;
  switch (shape) {
    case 'sine':
      return 0.5 + Math.sin(phase * 2 * Math.PI) / 2;
    case 'triangle':
      return Math.abs(((phase + 0.75) % 1) * 2 - 1);
    case 'rampUp':
      return phase;
    case 'rampDown':
      return 1 - phase;
    case 'square':
      return phase < 0.5 ? 1 : 0;
    case 'random':
      return hashToUnit(Math.floor(cycleCount) + seed * 1_009);
  }
}
