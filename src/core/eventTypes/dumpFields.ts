/** Where in a patch dump an event's value is, and how it is read. */

import { type FieldProblem, listProblemAt } from '@/core/common/fieldProblems';
import {
  decodeBase128,
  type DumpBlock,
  type DumpReplyFormat,
  getBitsPerByte,
  getOffsetCount,
} from '@/core/protocols/sysex/dumpFormat';
import { readTemplateValue } from '@/core/protocols/sysex/matchTemplate';
import { parseBytePattern, type TemplateResult } from '@/core/protocols/sysex/parseTemplate';
import {
  createValueByte,
  extendSign,
  getValueBitCount,
  hasOwnValue,
  isFixedByte,
  type TemplateByte,
} from '@/core/protocols/sysex/template';
import { getSysexTemplate } from './definitions/sysex';
import { isSignedEvent } from './eventProperties';
import type { ControlEvent } from './eventSchema';

/** Roland's and Yamaha's device id, which Yamaha adds to another command in a dump. */
const DEVICE_BYTE_INDEX = 2;

export interface DumpLocation {
  replyId: string;
  offset: number;
  /** Of a number. */
  bytes: readonly TemplateByte[];
  /** Present for a text, which has no `bytes`. */
  textLength?: number;
}

export function findDumpReply(
  replies: readonly DumpReplyFormat[],
  replyId: string | undefined
): DumpReplyFormat | undefined {
  return replyId === undefined ? replies[0] : replies.find(({ id }) => id === replyId);
}

function parseFieldPattern(pattern: string | undefined, reply: DumpReplyFormat): TemplateResult {
  const bitsPerByte = getBitsPerByte(reply);
  if (pattern === undefined) return { template: { bytes: [createValueByte(0, bitsPerByte - 1)] } };
  const result = parseBytePattern(pattern, bitsPerByte);
  const lacksValue = result.template && getValueBitCount(result.template) === 0;
  return lacksValue ? { problem: 'Say where the value is, as in VV or {v:0-2<<3}.' } : result;
}

/** A parameter change names its own address, in the place where `reply` has it. */
function findAddressedLocation(
  event: ControlEvent,
  reply: DumpReplyFormat
): DumpLocation | undefined {
  if (event.type !== 'sysex' || !reply.addressLength) return undefined;
  const header = parseBytePattern(reply.header).template?.bytes ?? [];
  const { bytes } = getSysexTemplate(event);
  const dataIndex = header.length + reply.addressLength;
  const address = bytes.slice(header.length, dataIndex);
  const valueBytes = bytes.slice(dataIndex, bytes.map(hasOwnValue).lastIndexOf(true) + 1);
  const isSameModel = header.every(
    (byte, index) =>
      index === DEVICE_BYTE_INDEX ||
      byte.isWildcard === true ||
      byte.constant === bytes[index]?.constant
  );
  if (!isSameModel || valueBytes.length === 0 || !address.every(isFixedByte)) return undefined;
  const offset = decodeBase128(address.map(({ constant }) => constant));
  return { replyId: reply.id, offset, bytes: valueBytes };
}

/** From `event.dumpField`, or else from the address in the event's own message. */
export function findDumpLocation(
  event: ControlEvent,
  replies: readonly DumpReplyFormat[]
): DumpLocation | undefined {
  if (!event.dumpField) {
    return replies.map((reply) => findAddressedLocation(event, reply)).find(Boolean);
  }
  const { replyId, offset, pattern, textLength } = event.dumpField;
  const reply = findDumpReply(replies, replyId);
  if (reply && textLength) return { replyId: reply.id, offset, bytes: [], textLength };
  const template = reply && parseFieldPattern(pattern, reply).template;
  return template && { replyId: reply.id, offset, bytes: template.bytes };
}

/** Characters outside printable ASCII become spaces. */
function decodeText(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes)
    .replace(/[^ -~]/g, ' ')
    .trim();
}

/** Undefined unless `block` covers the whole of `location`. */
export function readDumpValue(
  event: ControlEvent,
  location: DumpLocation,
  { replyId, startOffset, data }: DumpBlock
): number | string | undefined {
  const index = location.offset - startOffset;
  const endIndex = index + (location.textLength ?? location.bytes.length);
  if (replyId !== location.replyId || index < 0 || endIndex > data.length) return undefined;
  if (location.textLength) return decodeText(data.subarray(index, endIndex));
  const value = readTemplateValue(location.bytes, data, index);
  return isSignedEvent(event) ? extendSign(value, getValueBitCount(location)) : value;
}

/** These depend on the device, which is edited apart from the layout, so they never block a save. */
export function listDumpFieldProblems(
  { dumpField }: ControlEvent,
  replies: readonly DumpReplyFormat[]
): FieldProblem[] {
  if (!dumpField) return [];
  const reply = findDumpReply(replies, dumpField.replyId);
  if (!reply) return listProblemAt(['dumpField', 'replyId'], 'That reply was removed. Choose one.');
  const { template, problem } = parseFieldPattern(dumpField.pattern, reply);
  const length = dumpField.textLength ?? template?.bytes.length ?? 1;
  const offsetCount = getOffsetCount(reply);
  return [
    ...listProblemAt(['dumpField', 'pattern'], problem),
    ...listProblemAt(
      ['dumpField', 'offset'],
      dumpField.offset + length > offsetCount &&
        `This is past the end of the dump, whose last byte is ${offsetCount - 1}.`
    ),
  ];
}
