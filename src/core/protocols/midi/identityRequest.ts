import { SYSEX_END, SYSEX_START } from './messages';

/** Addressed to every device id. */
export const IDENTITY_REQUEST = Uint8Array.of(SYSEX_START, 0x7e, 0x7f, 0x06, 0x01, SYSEX_END);

/** True when `message` is an Identity Reply, `F0 7E <device id> 06 02 …`. */
export function isIdentityReply(message: Uint8Array): boolean {
  const [status, universalId, , subId1, subId2] = message;
  return status === SYSEX_START && universalId === 0x7e && subId1 === 0x06 && subId2 === 0x02;
}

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
