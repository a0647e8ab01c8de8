import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getSysexTemplate, type SysexEvent } from '@/core/eventTypes/definitions/sysex';
import { extendSign, getValueBitCount } from '@/core/protocols/sysex/template';
import { createTemplateIndex } from '@/core/protocols/sysex/templateIndex';
import { createOscValue, type OscEvent } from '@/core/eventTypes/definitions/osc';
import { canReceive, getLsbNumber, isSignedEvent } from '@/core/eventTypes/eventProperties';
import { createOscAddressMatcher, isOscPattern } from '@/core/protocols/osc/oscAddress';
import { decodeOscPacket, type OscMessage, type OscValue } from '@/core/protocols/osc/oscPackets';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { type EventAddress, getEventAddress } from '@/core/eventTypes/eventAddress';
import { createMidiValueDecoder } from './midiValueDecoder';

/** Undefined when the message has no value, as with constant OSC arguments. */
export type FeedbackValue = number | string | undefined;

/** `valueIndex` counts the value arguments of an OSC message, and defaults to 0. */
export type FeedbackReceiver = (value: FeedbackValue, valueIndex?: number) => void;

/** A module does not receive what it sends itself. A binding without an owner receives everything. */
type BindingOwner = ModuleState | undefined;

interface Binding<TPayload> {
  owner: BindingOwner;
  receive: (payload: TPayload) => void;
}

/** Finds the receivers of a message by its address, in constant time. */
export interface AddressIndex {
  bind: (owner: BindingOwner, event: ControlEvent, receive: FeedbackReceiver) => void;
  receiveMidi: (message: Uint8Array) => void;
  receiveOsc: (message: OscMessage) => void;
  /** Delivers what `sender` has sent to every other owner on the same address. */
  receiveSent: (
    sender: ModuleState | undefined,
    event: ControlEvent,
    messages: readonly Uint8Array[]
  ) => void;
}

/** OSC floats have 32 bits, so a value does not come back exactly as it was sent. */
export function isSameValue(first: FeedbackValue, second: FeedbackValue): boolean {
  if (typeof first !== 'number' || typeof second !== 'number') return first === second;
  return Math.fround(first) === Math.fround(second);
}

function addBinding<TKey, TBinding>(
  map: Map<TKey, TBinding[]>,
  key: TKey,
  binding: TBinding
): void {
  const bindings = map.get(key);
  if (bindings) bindings.push(binding);
  else map.set(key, [binding]);
}

function createOscReceiver({ oscArguments }: OscEvent, receive: FeedbackReceiver) {
  const constants = oscArguments.flatMap(({ oscArgType, constant }, index) =>
    constant === undefined ? [] : { index, value: createOscValue(oscArgType, constant).value }
  );
  const valueIndexes = oscArguments.flatMap(({ constant }, index) =>
    constant === undefined ? index : []
  );
  const hasConstants = (args: readonly OscValue[]): boolean =>
    constants.every(({ index, value }) => isSameValue(value, args[index]?.value));
  return (args: readonly OscValue[]): void => {
    if (constants.length > 0 && !hasConstants(args)) return;
    if (valueIndexes.length === 0) receive(undefined);
    for (let valueIndex = 0; valueIndex < valueIndexes.length; valueIndex++) {
      const value = args[valueIndexes[valueIndex] ?? 0]?.value;
      if (value !== undefined) receive(value, valueIndex);
    }
  };
}

function createSysexReceiver(event: SysexEvent, receive: FeedbackReceiver) {
  const bitCount = getValueBitCount(getSysexTemplate(event));
  return (value: number): void => {
    if (bitCount === 0) receive(undefined);
    else receive(isSignedEvent(event) ? extendSign(value, bitCount) : value);
  };
}

export function createAddressIndex(baseChannel: number): AddressIndex {
  const midiBindings = new Map<EventAddress, Binding<number>[]>();
  const oscBindings = new Map<string, Binding<readonly OscValue[]>[]>();
  const sysexBindings = createTemplateIndex<Binding<number>>({ deviceId: 0, channel: baseChannel });
  let currentSender: ModuleState | undefined;

  function notifyBindings<TPayload>(
    bindings: Binding<TPayload>[] | undefined,
    payload: TPayload
  ): void {
    if (!bindings) return;
    // Every message passes here. Without a JIT, an iterator costs more than the loop's body.
    for (let index = 0; index < bindings.length; index++) {
      const binding = bindings[index];
      // The output does not send another module's Note Off while `latchHold` has that note.
      const isSkipped =
        currentSender && (binding?.owner === currentSender || binding?.owner?.latchHold);
      if (!isSkipped) binding?.receive(payload);
    }
  }

  function dispatchValue(address: number, value: number): void {
    notifyBindings(midiBindings.get(address), value);
  }

  function dispatchSysex(message: Uint8Array): void {
    sysexBindings.visitMatches(message, (binding, value) => notifyBindings([binding], value));
  }

  // Each direction has its own RPN and NRPN selection.
  const decodeReceived = createMidiValueDecoder(dispatchValue, dispatchSysex);
  const decodeSent = createMidiValueDecoder(dispatchValue, dispatchSysex);

  function receiveOsc({ address, args }: OscMessage): void {
    // No bound address is a pattern, so a hit needs no test for one.
    const bindings = oscBindings.get(address);
    if (bindings) {
      notifyBindings(bindings, args);
    } else if (isOscPattern(address)) {
      const matchesPattern = createOscAddressMatcher(address);
      oscBindings.forEach((candidates, boundAddress) => {
        if (matchesPattern(boundAddress)) notifyBindings(candidates, args);
      });
    }
  }

  function bindChannelMessage(
    owner: BindingOwner,
    event: ControlEvent,
    receive: FeedbackReceiver
  ): void {
    const address = getEventAddress(event, baseChannel);
    const bindAt = (boundAddress: EventAddress, convert: (value: number) => number): void =>
      addBinding(midiBindings, boundAddress, {
        owner,
        receive: (value) => receive(convert(value)),
      });
    const isParameter = event.type === 'rpn' || event.type === 'nrpn';
    if (event.type === 'cc' && event.isHighResolution) {
      const lsbAddress = getEventAddress({ ...event, number: getLsbNumber(event) }, baseChannel);
      let lastMsb = 0;
      // Without an owner: a host may send an LSB alone, after an MSB that `owner` has sent.
      addBinding(midiBindings, address, { owner: undefined, receive: (msb) => (lastMsb = msb) });
      bindAt(address, (msb) => msb << 7);
      bindAt(lsbAddress, (lsb) => (lastMsb << 7) | lsb);
    } else if (isParameter && !event.isHighResolution) {
      bindAt(address, (value) => value >> 7);
    } else {
      addBinding(midiBindings, address, { owner, receive });
    }
  }

  return {
    bind(owner, event, receive) {
      if (!canReceive(event)) return;
      if (event.type === 'osc') {
        const binding = { owner, receive: createOscReceiver(event, receive) };
        addBinding(oscBindings, event.oscAddress, binding);
      } else if (event.type === 'sysex') {
        const binding = { owner, receive: createSysexReceiver(event, receive) };
        sysexBindings.add(getSysexTemplate(event), binding);
      } else {
        bindChannelMessage(owner, event, receive);
      }
    },
    receiveMidi: decodeReceived,
    receiveOsc,
    receiveSent(sender, event, messages) {
      currentSender = sender;
      if (event.type !== 'osc') {
        messages.forEach(decodeSent);
      } else if (oscBindings.get(event.oscAddress)?.some(({ owner }) => owner !== sender)) {
        messages.flatMap(decodeOscPacket).forEach(receiveOsc);
      }
      currentSender = undefined;
    },
  };
}
