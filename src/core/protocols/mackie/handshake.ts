import { isIdentityRequest } from '../midi/identityRequest';
import { SYSEX_END } from '../midi/messages';
import { encodeAscii, encodeMackieSysex } from './encoder';
import { COMMAND_INDEX, isMackieSysex, MODEL_ID_INDEX, SYSEX_COMMANDS } from './protocol';

/** Reaper and Bitwig resend their state only to a serial number with this prefix. */
const SERIAL_PREFIX = 'XYZ';
const SERIAL_SUFFIX_LENGTH = 4;
/** Ardour computes the documented response only when the last byte is 4. */
const CHALLENGE = [0x11, 0x22, 0x33, 0x04];
const FIRMWARE_VERSION = encodeAscii('V1.02');

export interface SurfaceIdentity {
  modelId: number;
  /** Seven ASCII bytes. */
  serialNumber: readonly number[];
}

/** Stable for one `unitId`, and different for a main unit and its extender. */
export function createSerialNumber(unitId: string): number[] {
  const suffix = unitId.slice(-SERIAL_SUFFIX_LENGTH).padStart(SERIAL_SUFFIX_LENGTH, '0');
  return encodeAscii(SERIAL_PREFIX + suffix.toUpperCase());
}

export function encodeConnectionQuery({ modelId, serialNumber }: SurfaceIdentity): Uint8Array {
  const data = [...serialNumber, ...CHALLENGE];
  return encodeMackieSysex(modelId, SYSEX_COMMANDS.connectionQuery, data);
}

function encodeIdentityReply(modelId: number): Uint8Array {
  const header = [0xf0, 0x7e, 0x00, 0x06, 0x02];
  const product = [0x00, 0x00, 0x66, 0x01, 0x00, modelId, 0x00];
  return Uint8Array.of(...header, ...product, ...FIRMWARE_VERSION.slice(1), SYSEX_END);
}

/**
 * The reply that SysEx `message` requires, if any. Logic and Ardour probe several model ids on
 * one port, so only requests for `identity.modelId` are answered.
 */
export function getHandshakeReply(
  message: Uint8Array,
  identity: SurfaceIdentity
): Uint8Array | undefined {
  const { modelId, serialNumber } = identity;
  if (isIdentityRequest(message)) return encodeIdentityReply(modelId);
  if (message[MODEL_ID_INDEX] !== modelId || !isMackieSysex(message)) return undefined;
  switch (message[COMMAND_INDEX]) {
    case SYSEX_COMMANDS.deviceQuery:
    case SYSEX_COMMANDS.reset:
      return encodeConnectionQuery(identity);
    // Any response is accepted, because a connection error makes Ardour deactivate the surface.
    case SYSEX_COMMANDS.connectionReply:
      return encodeMackieSysex(modelId, SYSEX_COMMANDS.connectionConfirmation, serialNumber);
    case SYSEX_COMMANDS.versionRequest:
      return encodeMackieSysex(modelId, SYSEX_COMMANDS.versionReply, FIRMWARE_VERSION);
    case SYSEX_COMMANDS.serialRequest:
      return encodeMackieSysex(modelId, SYSEX_COMMANDS.serialReply, serialNumber);
    default:
      return undefined;
  }
}
