import {
  CHANNEL_COUNT,
  CHANNEL_PRESSURE,
  CONTROL_CHANGE,
  decodePitchBend,
  getMessageChannel,
  getMessageType,
  MAX_7_BIT,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
  SYSEX_START,
} from '@/core/protocols/midi/messages';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import { getMidiAddress } from '@/core/eventTypes/eventAddress';

const { nrpnLsb, nrpnMsb, rpnMsb, dataEntryMsb, dataEntryLsb } = CONTROLLERS;

/** The parameter that CC 6 and CC 38 change on one channel. */
interface ParameterSelection {
  type?: 'rpn' | 'nrpn';
  number: number;
  valueMsb: number;
}

export type MidiValueListener = (address: number, value: number) => void;

/**
 * Turns the channel messages of one stream into addressed values. Both forms of Note Off give 0.
 * An RPN or NRPN gives a 14-bit value at its data MSB and again at its data LSB. `onSysex` receives
 * each SysEx message as it is.
 */
export function createMidiValueDecoder(
  onValue: MidiValueListener,
  onSysex: (message: Uint8Array) => void
): (message: Uint8Array) => void {
  const selections = Array.from({ length: CHANNEL_COUNT }, (): ParameterSelection => ({
    number: 0,
    valueMsb: 0,
  }));

  function followParameter(channel: number, controller: number, value: number): void {
    const selection = selections[channel - 1];
    if (!selection) return;
    if (controller >= nrpnLsb && controller <= rpnMsb) {
      const isMsb = controller === nrpnMsb || controller === rpnMsb;
      selection.type = controller <= nrpnMsb ? 'nrpn' : 'rpn';
      selection.number = isMsb
        ? (value << 7) | (selection.number & MAX_7_BIT)
        : (selection.number & ~MAX_7_BIT) | value;
    } else if (selection.type && (controller === dataEntryMsb || controller === dataEntryLsb)) {
      if (controller === dataEntryMsb) selection.valueMsb = value;
      const valueLsb = controller === dataEntryLsb ? value : 0;
      const address = getMidiAddress(selection.type, channel, selection.number);
      onValue(address, (selection.valueMsb << 7) | valueLsb);
    }
  }

  return (message) => {
    const channel = getMessageChannel(message);
    const data1 = message[1] ?? 0;
    const data2 = message[2] ?? 0;
    switch (getMessageType(message)) {
      case CONTROL_CHANGE:
        followParameter(channel, data1, data2);
        return onValue(getMidiAddress('cc', channel, data1), data2);
      case NOTE_ON:
        return onValue(getMidiAddress('note', channel, data1), data2);
      case NOTE_OFF:
        return onValue(getMidiAddress('note', channel, data1), 0);
      case PITCH_BEND:
        return onValue(getMidiAddress('pitchBend', channel), decodePitchBend(message));
      case PROGRAM_CHANGE:
        return onValue(getMidiAddress('programChange', channel), data1);
      case CHANNEL_PRESSURE:
        return onValue(getMidiAddress('channelPressure', channel), data1);
      case POLY_PRESSURE:
        return onValue(getMidiAddress('polyPressure', channel, data1), data2);
      case SYSEX_START:
        return onSysex(message);
    }
  };
}
