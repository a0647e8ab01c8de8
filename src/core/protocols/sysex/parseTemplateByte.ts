/** Parses the terms between one pair of braces. */

import { CHECKSUM_ALGORITHMS } from './checksums';
import { type BitField, getFieldMask, MAX_VALUE_BIT_COUNT, type TemplateByte } from './template';

/** Its message is for the user. */
export class TemplateSyntaxError extends Error {}

const FIELD_PATTERN = /^(?:v|@([\w-]+)):(\d+)-(\d+)(?:<<(\d+))?$/i;

function parseField(term: string, bitsPerByte: number): BitField {
  const [, moduleId, low, high, shift = '0'] = FIELD_PATTERN.exec(term) ?? [];
  if (low === undefined) {
    throw new TemplateSyntaxError(
      `“${term}” is not known. Between { } use a hex byte, id, ch, bits such as v:0-6, negsum, sum or xor.`
    );
  }
  const field = { lowBit: Number(low), highBit: Number(high), shift: Number(shift) };
  if (field.lowBit > field.highBit) {
    throw new TemplateSyntaxError(`In ${term}, write the lower bit first.`);
  }
  if (field.highBit >= MAX_VALUE_BIT_COUNT) {
    throw new TemplateSyntaxError(`A value has bits 0 to ${MAX_VALUE_BIT_COUNT - 1}.`);
  }
  if (field.highBit - field.lowBit + field.shift >= bitsPerByte) {
    throw new TemplateSyntaxError(`${term} does not fit into the ${bitsPerByte} bits of a byte.`);
  }
  return moduleId === undefined ? field : { moduleId, ...field };
}

function addTerm(byte: TemplateByte, term: string, bitsPerByte: number): TemplateByte {
  const keyword = term.toLowerCase();
  if (/^[0-9a-f]{2}$/.test(keyword)) {
    return { ...byte, constant: (byte.constant + Number.parseInt(keyword, 16)) & 0xff };
  }
  const checksum = CHECKSUM_ALGORITHMS.find((algorithm) => algorithm === keyword);
  if (checksum && !byte.checksum) return { ...byte, checksum };
  if (keyword === 'id' && !byte.hasDeviceId) return { ...byte, hasDeviceId: true };
  if (keyword === 'ch' && !byte.hasChannel) return { ...byte, hasChannel: true };
  if (checksum ?? ['id', 'ch'].includes(keyword)) {
    throw new TemplateSyntaxError(
      `A byte can have ${checksum ? 'a checksum' : keyword} only once.`
    );
  }
  const field = parseField(keyword === 'vv' ? 'v:0-6' : term, bitsPerByte);
  if (byte.fields.some((other) => getFieldMask(other) & getFieldMask(field))) {
    throw new TemplateSyntaxError(`${term} overlaps other bits of its byte. Move it with <<.`);
  }
  return { ...byte, fields: [...byte.fields, field] };
}

/** `text` excludes the braces. Throws a TemplateSyntaxError. */
export function parseTemplateByte(text: string, bitsPerByte: number): TemplateByte {
  const terms = text.replace(/\s/g, '').split('+');
  if (terms.includes('')) throw new TemplateSyntaxError(`Something is missing in {${text}}.`);
  const byte = terms.reduce<TemplateByte>((sum, term) => addTerm(sum, term, bitsPerByte), {
    constant: 0,
    fields: [],
  });
  if (byte.checksum && byte.fields.length > 0) {
    throw new TemplateSyntaxError('A checksum cannot share its byte with a value.');
  }
  return byte;
}
