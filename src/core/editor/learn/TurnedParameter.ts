import type { ValueRange } from '@/core/eventTypes/eventProperties';
import type { LearnedMessage } from './LearnedMessage';

/** What one knob of a synthesizer has sent so far. */
export interface TurnedParameter {
  /** Stays the same while the inference improves. */
  id: number;
  /** Its `value` is the last one. */
  message: LearnedMessage;
  /** The lowest and the highest value. */
  range: ValueRange;
  distinctValueCount: number;
}

export function createTurnedParameter(
  id: number,
  message: LearnedMessage,
  values: readonly number[]
): TurnedParameter {
  return {
    id,
    message: { ...message, value: values.at(-1) },
    range: { min: Math.min(...values), max: Math.max(...values) },
    distinctValueCount: new Set(values).size,
  };
}

/** Later values of a parameter are ignored. A knob sends at most about 100 per second. */
export const MAX_SAMPLE_COUNT = 20_000;

/** Sorts the messages of one kind, from one destination, into parameters. */
export interface ParameterCollector {
  receiveMessage: (message: Uint8Array, timeMs: number) => void;
  /** Returns the same object for a parameter that has sent nothing since the last call. */
  listParameters: () => TurnedParameter[];
  /** The parameter starts anew with its next message. */
  removeParameter: (id: number) => void;
}
