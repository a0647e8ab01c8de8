import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getSysexTemplate } from '@/core/eventTypes/definitions/sysex';
import { hasOwnValue } from '@/core/protocols/sysex/template';
import {
  CHANNEL_PRESSURE,
  getMessageChannel,
  getMessageType,
  NOTE_OFF,
  NOTE_ON,
  PITCH_BEND,
  POLY_PRESSURE,
  PROGRAM_CHANGE,
} from '@/core/protocols/midi/messages';
import { formatNoteName, type MiddleC } from '@/core/protocols/midi/noteNames';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';
import { hasChannel } from '@/core/eventTypes/eventProperties';

export interface AnnotatedByte {
  byte: number;
  caption?: string;
  /** The byte changes with the control. */
  isValue?: boolean;
}

const SELECTOR_CAPTIONS: Record<number, string | undefined> = {
  [CONTROLLERS.bankMsb]: 'bank MSB',
  [CONTROLLERS.bankLsb]: 'bank LSB',
  [CONTROLLERS.nrpnMsb]: 'NRPN MSB',
  [CONTROLLERS.nrpnLsb]: 'NRPN LSB',
  [CONTROLLERS.rpnMsb]: 'RPN MSB',
  [CONTROLLERS.rpnLsb]: 'RPN LSB',
};

const DATA_ENTRY_CAPTIONS: Record<number, string | undefined> = {
  [CONTROLLERS.dataEntryMsb]: 'data MSB',
  [CONTROLLERS.dataEntryLsb]: 'data LSB',
};

function annotateChannelMessage(
  event: ControlEvent,
  message: Uint8Array,
  middleC: MiddleC
): AnnotatedByte[] {
  const [status = 0, first = 0, second = 0] = message;
  const annotateStatus = (name: string): AnnotatedByte => ({
    byte: status,
    caption: `${name}, ch ${getMessageChannel(message)}`,
  });
  const annotateValue = (name: string, byte: number): AnnotatedByte => ({
    byte,
    caption: `${name} ${byte}`,
    isValue: true,
  });
  const note = { byte: first, caption: formatNoteName(first, middleC) };
  switch (getMessageType(message)) {
    case NOTE_ON:
      return [annotateStatus('On'), note, annotateValue('velocity', second)];
    case NOTE_OFF:
      return [annotateStatus('Off'), note, annotateValue('velocity', second)];
    case POLY_PRESSURE:
      return [annotateStatus('Poly'), note, annotateValue('value', second)];
    case CHANNEL_PRESSURE:
      return [annotateStatus('Pressure'), annotateValue('value', first)];
    case PROGRAM_CHANGE:
      return [annotateStatus('Program'), annotateValue('no.', first)];
    case PITCH_BEND:
      return [annotateStatus('Bend'), annotateValue('LSB', first), annotateValue('MSB', second)];
    default: {
      const selector = event.type === 'cc' ? undefined : SELECTOR_CAPTIONS[first];
      const dataEntry = event.type === 'cc' ? undefined : DATA_ENTRY_CAPTIONS[first];
      return [
        annotateStatus('CC'),
        { byte: first, caption: selector ?? dataEntry ?? `no. ${first}` },
        selector ? { byte: second, caption: `${second}` } : annotateValue('value', second),
      ];
    }
  }
}

/** Captions the bytes of `messages`, which `event` has sent. */
export function annotateMessages(
  event: ControlEvent,
  messages: readonly Uint8Array[],
  middleC: MiddleC
): AnnotatedByte[][] {
  if (hasChannel(event)) {
    return messages.map((message) => annotateChannelMessage(event, message, middleC));
  }
  const valueFlags = event.type === 'sysex' ? getSysexTemplate(event).bytes.map(hasOwnValue) : [];
  return messages.map((message) =>
    Array.from(message, (byte, index) => ({
      byte,
      isValue: valueFlags[index] === true,
    }))
  );
}
