import { SYSEX_END } from './messages';

/** True when SysEx `message` is the universal Identity Request, `F0 7E <any device id> 06 01 F7`. */
export function isIdentityRequest(message: Uint8Array): boolean {
  return (
    message.length === 6 &&
    message[1] === 0x7e &&
    message[3] === 0x06 &&
    message[4] === 0x01 &&
    message[5] === SYSEX_END
  );
}
