import type { z } from 'zod';

import { formatHexByte } from '@/core/protocols/midi/hex';
import { MAX_7_BIT, MAX_SYSEX_BYTES, SYSEX_END, SYSEX_START } from '@/core/protocols/midi/messages';
import { carriesValue, getLsbNumber, getValueLimit, type ValueRange } from './eventProperties';
import { type ControlEvent, eventFieldsSchema, type OscArgument } from './eventSchema';
import { parseSysexTemplate } from './sysexTemplate';

const MAX_INT_32 = 2 ** 31 - 1;

export interface FieldProblem {
  path: (string | number)[];
  /** For the user. */
  message: string;
}

/** One problem at `path`, or none when `message` is false or undefined. */
export function listProblemAt(
  path: FieldProblem['path'],
  message: string | false | undefined
): FieldProblem[] {
  return message ? [{ path, message }] : [];
}

export function prefixProblems(
  prefix: FieldProblem['path'],
  problems: readonly FieldProblem[]
): FieldProblem[] {
  return problems.map(({ path, message }) => ({ path: [...prefix, ...path], message }));
}

export function reportProblems(context: z.RefinementCtx, problems: readonly FieldProblem[]): void {
  for (const problem of problems) context.addIssue({ code: 'custom', ...problem });
}

function describeOscAddressProblem(address = ''): string | undefined {
  if (!address.startsWith('/') || address === '/') return 'Enter an address such as /synth/cutoff.';
  if (/\s/.test(address)) return 'An OSC address cannot contain spaces.';
  const reserved = /[#*,?[\]{}]/.exec(address);
  if (reserved) return `An OSC address cannot contain "${reserved[0]}".`;
  return /[^!-~]/.test(address) ? 'Use only English letters, digits and symbols.' : undefined;
}

function describeOscConstantProblem({ oscArgType, constant }: OscArgument): string | false {
  if (constant === undefined) return false;
  if (oscArgType === 's') return String(constant).includes('\0') && 'Remove the null character.';
  if (typeof constant !== 'number') return 'Enter a number.';
  const isInt32 = Number.isInteger(constant) && Math.abs(constant) <= MAX_INT_32;
  return oscArgType === 'i' && !isInt32 && 'Enter a whole number below 2,147,483,648.';
}

function describeSysexProblem(sysexHex = ''): string | undefined {
  const bytes = parseSysexTemplate(sysexHex);
  if (!bytes) return 'Enter pairs of hex digits, and VV for the value: F0 7D VV F7.';
  if (bytes[0] !== SYSEX_START || bytes.at(-1) !== SYSEX_END)
    return 'Start with F0 and end with F7.';
  if (bytes.length === 2) return 'Enter at least one byte between F0 and F7.';
  if (bytes.length > MAX_SYSEX_BYTES) return 'A SysEx message can have at most 64 kB.';
  const statusByte = bytes.slice(1, -1).find((byte) => byte > MAX_7_BIT);
  if (statusByte === undefined) return undefined;
  return `${formatHexByte(statusByte)} is too high. Bytes between F0 and F7 go up to 7F.`;
}

function listNumberProblems({ number }: ControlEvent, subject: string): FieldProblem[] {
  return listProblemAt(['number'], number > MAX_7_BIT && `Choose ${subject} from 0 to 127.`);
}

function listControlChangeProblems(event: ControlEvent): FieldProblem[] {
  if (!event.isHighResolution) return listNumberProblems(event, 'a CC number');
  const lsbNumber = getLsbNumber(event);
  const isLsbInvalid = lsbNumber > MAX_7_BIT || lsbNumber === event.number;
  return [
    ...listNumberProblems(event, 'a CC number'),
    ...listProblemAt(['lsbNumber'], isLsbInvalid && 'Choose a second, different CC from 0 to 127.'),
    ...listProblemAt(['relativeMode'], event.relativeMode && 'A 14-bit CC cannot be relative.'),
  ];
}

function listAddressProblems(event: ControlEvent): FieldProblem[] {
  switch (event.type) {
    case 'cc':
      return listControlChangeProblems(event);
    case 'note':
      return listNumberProblems(event, 'a note');
    case 'aftertouch':
      return event.isPolyphonic ? listNumberProblems(event, 'a note') : [];
    case 'mmc':
      return listProblemAt(['mmcCommand'], !event.mmcCommand && 'Choose a command.');
    case 'realtime':
      return listProblemAt(['realtimeCommand'], !event.realtimeCommand && 'Choose a message.');
    case 'sysex':
      return listProblemAt(['sysexHex'], describeSysexProblem(event.sysexHex));
    case 'osc':
      return [
        ...listProblemAt(['oscAddress'], describeOscAddressProblem(event.oscAddress)),
        ...(event.oscArguments ?? []).flatMap((argument, index) =>
          listProblemAt(['oscArguments', index, 'constant'], describeOscConstantProblem(argument))
        ),
      ];
    default:
      return [];
  }
}

function listValueProblems(event: ControlEvent, moduleRange: ValueRange): FieldProblem[] {
  if (!carriesValue(event)) return [];
  const limit = getValueLimit(event);
  const describeValueProblem = (value: number): string | false =>
    event.type !== 'osc' &&
    !(Number.isInteger(value) && value >= 0 && value <= limit) &&
    `Choose a whole number from 0 to ${limit}.`;

  if (event.valueMode === 'fixed') {
    const { fixedValue } = event;
    const message = fixedValue === undefined ? 'Enter a value.' : describeValueProblem(fixedValue);
    return listProblemAt(['fixedValue'], message);
  }
  return (['min', 'max'] as const).flatMap((field) => {
    const ownValue = event[field];
    const isRangeEmpty = (event.min ?? moduleRange.min) === (event.max ?? moduleRange.max);
    if (field === 'max' && isRangeEmpty && (event.min ?? event.max) !== undefined) {
      return listProblemAt([field], 'Min and max must differ.');
    }
    if (ownValue !== undefined) return listProblemAt([field], describeValueProblem(ownValue));
    return listProblemAt(
      [field],
      moduleRange[field] > limit &&
        `This message goes up to ${limit}, but the module's ${field} is ${moduleRange[field]}. Give the event its own range.`
    );
  });
}

/** The rules that depend on the type. `moduleRange` is the range that the event inherits. */
export function listEventProblems(
  event: ControlEvent,
  moduleRange: ValueRange = { min: 0, max: MAX_7_BIT }
): FieldProblem[] {
  return [...listAddressProblems(event), ...listValueProblems(event, moduleRange)];
}

/** The fields of an event and the rules of its type, for a module with `moduleRange`. */
export function createEventSchema(moduleRange?: ValueRange): typeof eventFieldsSchema {
  return eventFieldsSchema.superRefine((event, context) =>
    reportProblems(context, listEventProblems(event, moduleRange))
  );
}

/** For events that inherit the range 0..127, such as those of a DAW button. */
export const eventSchema = createEventSchema();
