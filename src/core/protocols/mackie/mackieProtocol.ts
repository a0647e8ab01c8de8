import type { UnitProtocol } from '../dawSurface/UnitProtocol';
import { MAX_14_BIT, SYSEX_START } from '../midi/messages';
import { decodeHostMessage } from './decoder';
import {
  encodeButtonPress,
  encodeButtonRelease,
  encodeFaderValue,
  encodeJogRotation,
  encodeVpotRotation,
} from './encoder';
import { encodeConnectionQuery, getHandshakeReply, type SurfaceIdentity } from './handshake';
import { findNote } from './buttonNoteNumbers';
import { FADER_TOUCH_BASE_NOTE } from './protocol';

function encodeNote(note: number | undefined, isOn: boolean): Uint8Array[] {
  if (note === undefined) return [];
  return [isOn ? encodeButtonPress(note) : encodeButtonRelease(note)];
}

export function createMackieProtocol(identity: SurfaceIdentity): UnitProtocol {
  return {
    faderValueMask: MAX_14_BIT,
    encodeButton: (id, isPressed) => encodeNote(findNote(id), isPressed),
    encodeFaderTouch: (faderIndex, isTouched) =>
      encodeNote(FADER_TOUCH_BASE_NOTE + faderIndex, isTouched),
    encodeFaderValue: (faderIndex, value) => [encodeFaderValue(faderIndex, value)],
    encodeVpotRotation,
    encodeJogRotation,
    encodePowerOn: () => encodeConnectionQuery(identity),
    getReply: (message) =>
      message[0] === SYSEX_START ? getHandshakeReply(message, identity) : undefined,
    decodeMessage: decodeHostMessage,
  };
}
