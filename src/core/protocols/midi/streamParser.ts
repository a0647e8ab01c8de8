import { getDataLength, MAX_SYSEX_BYTES, SYSEX_END, SYSEX_START, TIMING_CLOCK } from './messages';

export interface MidiStreamParser {
  parse: (bytes: Uint8Array) => void;
  /** Discards the running status and any partial message. */
  reset: () => void;
}

const NO_STATUS = 0;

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
    const message = new Uint8Array(dataLength + 1);
    message[0] = status;
    message[1] = firstDataByte ?? byte;
    message[dataLength] = byte;
    firstDataByte = undefined;
    // Running status applies to channel messages only.
    if (status >= SYSEX_START) status = NO_STATUS;
    onMessage(message);
  }

  return {
    parse(bytes) {
      for (let index = 0; index < bytes.length; index++) {
        const byte = bytes[index] ?? 0;
        if (byte < 0x80) parseDataByte(byte);
        else if (byte < TIMING_CLOCK) parseStatusByte(byte);
        else onMessage(Uint8Array.of(byte));
      }
    },
    reset() {
      status = NO_STATUS;
      firstDataByte = undefined;
      sysexBytes = undefined;
    },
  };
}
