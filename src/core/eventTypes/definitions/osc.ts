import { z } from 'zod';

import { listProblemAt } from '@/core/common/fieldProblems';
import { createTextSchema, numberSchema } from '@/core/common/fieldSchemas';
import { MAX_OSC_ARGUMENTS } from '@/core/common/limits';
import { clamp } from '@/core/common/math';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { isOscPattern } from '@/core/protocols/osc/oscAddress';
import { encodeOscMessage, type OscValue } from '@/core/protocols/osc/oscPackets';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition, EventValues } from '../EventTypeDefinition';

const MAX_INT_32 = 2 ** 31 - 1;
const CONTROL_CHARACTER = /[^ -~\u00a0-\uffff]/;

const oscArgumentSchema = z.object({
  /** The OSC type tag. `T` is a boolean, sent as `T` or `F`; `h` has 64 bits; `d` is a double. */
  oscArgType: z.enum(['f', 'i', 's', 'T', 'h', 'd']),
  /** Sent as is. When absent, the argument carries the control's value. */
  constant: z
    .union([numberSchema, createTextSchema(256), z.boolean()], { error: 'Enter a number.' })
    .optional(),
});

export const oscSchema = commonFieldsSchema.extend({
  type: z.literal('osc'),
  oscAddress: createTextSchema(512),
  oscArguments: z.array(oscArgumentSchema).max(MAX_OSC_ARGUMENTS),
  /** An endless knob sends `min` for each counterclockwise tick and `max` for each clockwise one. */
  relativeMode: z.literal('minMax').optional(),
});

export type OscArgument = z.infer<typeof oscArgumentSchema>;
export type OscEvent = z.infer<typeof oscSchema>;

export function describeOscAddressProblem(address: string): string | undefined {
  if (!address.startsWith('/')) return 'Enter an address such as /synth/cutoff.';
  return CONTROL_CHARACTER.test(address)
    ? 'Remove the tab, line break or control character.'
    : undefined;
}

/** For a valid `address` that OSC 1.0 does not define as a plain address. */
export function describeOscAddressHint(address: string): string | undefined {
  if (isOscPattern(address)) return 'With a wildcard it only sends.';
  if (!/[ #]/.test(address)) return undefined;
  return 'Sent as written. Not every program accepts a space or #.';
}

/** 0..127 when the value is sent as an integer, and otherwise 0..1. */
export function getDefaultOscRange(oscArguments: readonly OscArgument[]): {
  min: number;
  max: number;
} {
  const type = oscArguments.find(({ constant }) => constant === undefined)?.oscArgType;
  return { min: 0, max: type === 'i' || type === 'h' ? MAX_7_BIT : 1 };
}

function describeConstantProblem({ oscArgType, constant }: OscArgument): string | false {
  if (constant === undefined) return false;
  if (oscArgType === 's') return String(constant).includes('\0') && 'Remove the null character.';
  if (oscArgType === 'T') return typeof constant !== 'boolean' && 'Choose true or false.';
  if (typeof constant !== 'number') return 'Enter a number.';
  if (oscArgType === 'h') {
    return !Number.isSafeInteger(constant) && 'Enter a whole number below 9,007,199,254,740,992.';
  }
  const isInt32 = Number.isInteger(constant) && Math.abs(constant) <= MAX_INT_32;
  return oscArgType === 'i' && !isInt32 && 'Enter a whole number below 2,147,483,648.';
}

/** A boolean is true unless `value` rounds to 0. */
export function createOscValue(
  type: OscArgument['oscArgType'],
  value: number | string | boolean
): OscValue {
  if (type === 's') return { type, value: String(value) };
  const number = Number(value);
  if (type === 'f' || type === 'd') return { type, value: number };
  const integer = Math.round(number);
  if (type === 'T') return { type, value: integer === 0 ? 0 : 1 };
  const limit = type === 'i' ? MAX_INT_32 : Number.MAX_SAFE_INTEGER;
  return { type, value: clamp(integer, -limit - 1, limit) };
}

/** The arguments without a constant take `values` in order; any further ones repeat the first. */
function listOscValues({ oscArguments }: OscEvent, values: EventValues): OscValue[] {
  let valueIndex = 0;
  return oscArguments.map(({ oscArgType, constant }) =>
    createOscValue(oscArgType, constant ?? values[valueIndex++] ?? values[0])
  );
}

export const oscDefinition: EventTypeDefinition<OscEvent> = {
  name: 'OSC',
  description: 'An address with arguments, over the network',
  protocol: 'osc',
  role: 'parameter',
  requiredFeature: 'osc',
  defaults: { oscAddress: '/control', oscArguments: [{ oscArgType: 'f' }], min: 0, max: 1 },
  listProblems: ({ oscAddress, oscArguments }) => [
    ...listProblemAt(['oscAddress'], describeOscAddressProblem(oscAddress)),
    ...oscArguments.flatMap((argument, index) =>
      listProblemAt(['oscArguments', index, 'constant'], describeConstantProblem(argument))
    ),
  ],
  carriesValue: ({ oscArguments }) => oscArguments.some(({ constant }) => constant === undefined),
  canReceive: ({ oscAddress }) => !isOscPattern(oscAddress),
  getValueLimit: () => Infinity,
  encode: (event, values) => [
    encodeOscMessage({ address: event.oscAddress, args: listOscValues(event, values) }),
  ],
  // Constant arguments often select the parameter, as in `/strip/gain 3 0.5`. The separator
  // cannot occur in an address or a string.
  getAddress: ({ oscAddress, oscArguments }) =>
    [oscAddress, ...oscArguments.map(({ constant }) => constant)].join('\0'),
  describeAddress: ({ oscAddress }) => oscAddress,
};
