import { z } from 'zod';

import { MAX_LABEL_LENGTH, MAX_NAME_LENGTH } from './limits';

/** An integer in `min`..`max`. `subject` completes the sentence "Choose …", as in "a channel". */
export function createIntegerSchema(subject: string, min: number, max: number): z.ZodNumber {
  const error = `Choose ${subject} from ${min} to ${max}.`;
  return z.number({ error }).int({ error }).min(min, { error }).max(max, { error });
}

export function createTextSchema(maxLength: number): z.ZodString {
  return z.string().max(maxLength, { error: `Use at most ${maxLength} characters.` });
}

/** Ids become parts of storage keys, links and file names, so their alphabet is restricted. */
const ID_PATTERN = /^[A-Za-z0-9][\w-]{0,63}$/;
/** Ids are also the keys of plain objects, where "constructor" would find an inherited value. */
const isUnreserved = (id: string): boolean => !(id in Object.prototype);

export const idSchema = z
  .string()
  .regex(ID_PATTERN, { error: 'Use up to 64 letters, digits, "-" or "_".' })
  .refine(isUnreserved, { error: 'This id is reserved.' });

export function isId(value: unknown): value is string {
  return typeof value === 'string' && ID_PATTERN.test(value) && isUnreserved(value);
}

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).regex(/\S/, { error: 'Enter a name.' });
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH);
export const numberSchema = z.number({ error: 'Enter a number.' });
export const channelSchema = createIntegerSchema('a channel', 1, 16);
export const dataByteSchema = createIntegerSchema('a number', 0, 127);
export const udpPortSchema = createIntegerSchema('a port', 1, 65535);
export const timestampSchema = z.iso.datetime({ offset: true });

export const colorSchema = z
  .string()
  .regex(/^#[0-9A-Fa-f]{6}$/, { error: 'Enter a color such as #FF7A33.' });

export const hostSchema = z.string().regex(/^[\w.:%-]{1,253}$/, {
  error: 'Enter an address such as 192.168.1.20 or studio.local.',
});
