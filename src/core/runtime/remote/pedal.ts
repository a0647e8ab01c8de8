/** Turns the values of a pedal, switch or key into presses and releases. */

import type { PedalPolarity } from '@/core/document/remote/remoteSchema';

// The gap between the two keeps a half-damper pedal that wavers from pressing twice.
const PRESS_DEPTH = 0.5;
const RELEASE_DEPTH = 0.35;

export interface PedalReading {
  edge: 'press' | 'release' | undefined;
  /** How far the pedal is pressed, in 0..1. */
  depth: number;
}

export interface Pedal {
  readPosition: (position: number) => PedalReading;
  /** Call it when the release may have been missed. The polarity stays. */
  lift: () => void;
}

/** A pedal at rest sends nothing, so its first value belongs to a press. */
export function detectPolarity(firstPosition: number): PedalPolarity {
  return firstPosition === 0 ? 'low' : 'high';
}

export function createPedal(knownPolarity: PedalPolarity | undefined): Pedal {
  let polarity = knownPolarity;
  let isPressed = false;
  let sendsReleases = false;
  let lastDepth: number | undefined;

  function findEdge(depth: number): PedalReading['edge'] {
    if (polarity === 'latching') {
      const isSameHalf =
        lastDepth !== undefined && lastDepth >= PRESS_DEPTH === depth >= PRESS_DEPTH;
      return isSameHalf ? undefined : 'press';
    }
    if (depth <= RELEASE_DEPTH) return isPressed ? 'release' : undefined;
    // Some foot controllers send one value for each press, and nothing for the release.
    const isNewPress = !isPressed || (!sendsReleases && depth === lastDepth);
    return depth >= PRESS_DEPTH && isNewPress ? 'press' : undefined;
  }

  return {
    readPosition(position) {
      polarity ??= detectPolarity(position);
      const depth = polarity === 'low' ? 1 - position : position;
      const edge = findEdge(depth);
      if (edge) isPressed = edge === 'press';
      sendsReleases ||= depth <= RELEASE_DEPTH;
      lastDepth = depth;
      return { edge, depth };
    },
    lift() {
      isPressed = false;
    },
  };
}
