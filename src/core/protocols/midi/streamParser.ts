import { getDataLength, MAX_SYSEX_BYTES, SYSEX_END, SYSEX_START, TIMING_CLOCK } from './messages';

export interface MidiStreamParser {
  parse: (bytes: Uint8Array) => void;
  /** Discards the running status and any partial message. */
  reset: () => void;
}

const NO_STATUS = 0;
const STATUS_BIT = 0x80;

/**
 * Splits a MIDI 1.0 byte stream into complete messages. It restores running status, joins SysEx
 * across chunks and passes realtime bytes through at once. Truncated messages and SysEx above
 * MAX_SYSEX_BYTES are dropped.
 */
export function createStreamParser(onMessage: (message: Uint8Array) => void): MidiStreamParser {
  let status = NO_STATUS;
  let dataLength = 0;
  let firstDataByte: number | undefined;
  let sysexBytes: number[] | undefined;

  function parseStatusByte(byte: number): void {
    const completeSysex = byte === SYSEX_END ? sysexBytes : undefined;
    sysexBytes = byte === SYSEX_START ? [byte] : undefined;
    firstDataByte = undefined;
    dataLength = getDataLength(byte);
    status = dataLength > 0 ? byte : NO_STATUS;
    if (completeSysex) {
      completeSysex.push(byte);
      onMessage(new Uint8Array(completeSysex));
    } else if (byte === 0xf6) {
      // Tune Request is the only system common message without data.
      onMessage(Uint8Array.of(byte));
    }
  }

  /** Of a message with one data byte, both `firstByte` and `lastByte` are that byte. */
  function emitMessage(firstByte: number, lastByte: number): void {
    const message = new Uint8Array(dataLength + 1);
    message[0] = status;
    message[1] = firstByte;
    message[dataLength] = lastByte;
    firstDataByte = undefined;
    // Running status applies to channel messages only.
    if (status >= SYSEX_START) status = NO_STATUS;
    onMessage(message);
  }

  function parseDataByte(byte: number): void {
    if (sysexBytes) {
      sysexBytes.push(byte);
      if (sysexBytes.length >= MAX_SYSEX_BYTES) sysexBytes = undefined;
      return;
    }
    if (status === NO_STATUS) return;
    if (dataLength === 2 && firstDataByte === undefined) {
      firstDataByte = byte;
      return;
    }
    emitMessage(firstDataByte ?? byte, byte);
  }

  /** Returns the byte count of the channel message at `index`, or 0 if it is interrupted. */
  function parseWholeChannelMessage(bytes: Uint8Array, index: number, statusByte: number): number {
    const length = getDataLength(statusByte);
    const firstByte = bytes[index + 1] ?? STATUS_BIT;
    const lastByte = bytes[index + length] ?? STATUS_BIT;
    if ((firstByte | lastByte) >= STATUS_BIT) return 0;
    status = statusByte;
    dataLength = length;
    sysexBytes = undefined;
    emitMessage(firstByte, lastByte);
    return length + 1;
  }

  /** Returns the byte count of the SysEx at `index`, or 0 if it is interrupted or too long. */
  function parseWholeSysex(bytes: Uint8Array, index: number): number {
    let endIndex = index + 1;
    while ((bytes[endIndex] ?? STATUS_BIT) < STATUS_BIT) endIndex++;
    if (bytes[endIndex] !== SYSEX_END || endIndex - index >= MAX_SYSEX_BYTES) return 0;
    reset();
    onMessage(new Uint8Array(bytes.subarray(index, endIndex + 1)));
    return endIndex + 1 - index;
  }

  function parseByte(byte: number): void {
    if (byte < STATUS_BIT) parseDataByte(byte);
    else if (byte < TIMING_CLOCK) parseStatusByte(byte);
    else onMessage(Uint8Array.of(byte));
  }

  function reset(): void {
    status = NO_STATUS;
    firstDataByte = undefined;
    sysexBytes = undefined;
  }

  return {
    parse(bytes) {
      let index = 0;
      while (index < bytes.length) {
        const byte = bytes[index] ?? 0;
        // Most messages arrive whole, and without a JIT a call per byte would double their cost.
        let byteCount = 0;
        if (byte === SYSEX_START) byteCount = parseWholeSysex(bytes, index);
        else if (byte >= STATUS_BIT && byte < SYSEX_START)
          byteCount = parseWholeChannelMessage(bytes, index, byte);
        if (byteCount === 0) parseByte(byte);
        index += byteCount || 1;
      }
    },
    reset,
  };
}
