import { SECOND_CONTROLLER_OFFSET, ZONE_CONTROLLERS } from '../hui/protocol';
import { CONTROL_CHANGE } from '../midi/messages';
import { CONTROLLERS } from '../midi/controllerNumbers';

const { dataEntryMsb, dataEntryLsb, nrpnMsb, nrpnLsb, rpnMsb, rpnLsb } = CONTROLLERS;
const DATA_INCREMENT = 96;
const DATA_DECREMENT = 97;
const DATA_CONTROLLERS = [dataEntryMsb, dataEntryLsb, DATA_INCREMENT, DATA_DECREMENT];
const SUPERSEDED_BY_NRPN = [...DATA_CONTROLLERS, rpnMsb, rpnLsb];
const SUPERSEDED_BY_RPN = [...DATA_CONTROLLERS, nrpnMsb, nrpnLsb];
const PARAMETER_CONTROLLERS = new Set([...DATA_CONTROLLERS, nrpnMsb, nrpnLsb, rpnMsb, rpnLsb]);
const NO_KEYS: readonly number[] = [];

const SUPERSEDED_CONTROLLERS = new Map<number, readonly number[]>([
  [nrpnMsb, SUPERSEDED_BY_NRPN],
  [nrpnLsb, SUPERSEDED_BY_NRPN],
  [rpnMsb, SUPERSEDED_BY_RPN],
  [rpnLsb, SUPERSEDED_BY_RPN],
  [dataEntryMsb, [dataEntryLsb]],
]);

/** HUI uses only channel 1. */
const HUI_ZONE_KEYS = new Set(
  Object.values(ZONE_CONTROLLERS).map((controller) => (CONTROL_CHANGE << 8) | controller)
);

/** The state key of the port that follows `key`, or `undefined` when `key` is not a HUI zone. */
export function getHuiPortKey(key: number): number | undefined {
  return HUI_ZONE_KEYS.has(key) ? key + SECOND_CONTROLLER_OFFSET : undefined;
}

/**
 * The state keys whose values lose their meaning when `key` is set. Data entry applies to the
 * selected RPN or NRPN, so a replay after the next selection would change the wrong parameter.
 */
export function listSupersededKeys(key: number): readonly number[] {
  if (((key >> 8) & 0xf0) !== CONTROL_CHANGE) return NO_KEYS;
  const controllers = SUPERSEDED_CONTROLLERS.get(key & 0x7f);
  return controllers?.map((controller) => (key & 0xff00) | controller) ?? NO_KEYS;
}

/** True when `key` selects an RPN or NRPN, or sets the value of the selected one. */
export function isParameterKey(key: number): boolean {
  return ((key >> 8) & 0xf0) === CONTROL_CHANGE && PARAMETER_CONTROLLERS.has(key & 0x7f);
}
