import { type PageRule, pageRuleSchema } from '@/core/document/pageRuleSchema';
import { getMessageChannel, getMessageType } from '@/core/protocols/midi/messages';
import { decodeOscPacket, type OscValue } from '@/core/protocols/osc/oscPackets';
import { RULE_MESSAGE_TYPES } from '@/core/controllers/modular/pages/pageRuleIndex';
import { isLearnableMessage } from './learnMidi';
import { CONTROLLERS } from '@/core/protocols/midi/controllerNumbers';

const BANK_SELECT_NUMBERS: readonly number[] = [CONTROLLERS.bankMsb, CONTROLLERS.bankLsb];

/** A note's velocity is not part of the rule. Bank Select is skipped, as its program follows. */
export function learnMidiRule(message: Uint8Array): PageRule | undefined {
  const [messageType] =
    Object.entries(RULE_MESSAGE_TYPES).find(([, type]) => type === getMessageType(message)) ?? [];
  const [, number = 0, value] = message;
  if (!isLearnableMessage(message)) return undefined;
  if (messageType === 'cc' && BANK_SELECT_NUMBERS.includes(number)) return undefined;
  return pageRuleSchema.safeParse({
    kind: 'midi',
    messageType,
    channel: getMessageChannel(message),
    number,
    value: messageType === 'note' ? undefined : value,
  }).data;
}

function hasText([first]: readonly OscValue[]): boolean {
  return typeof first?.value === 'string' && first.value.trim() !== '';
}

/**
 * Takes the first message of `packet` that has a text. `address` narrows that to one address,
 * because a host sends many strings when a track is selected.
 */
export function learnOscRule(packet: Uint8Array, address?: string): PageRule | undefined {
  const message = decodeOscPacket(packet).find(
    (candidate) => hasText(candidate.args) && (address ?? candidate.address) === candidate.address
  );
  const rule = { kind: 'osc', address: message?.address, text: message?.args[0]?.value };
  return pageRuleSchema.safeParse(rule).data;
}
