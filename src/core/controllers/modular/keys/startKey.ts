/** Addresses a keyboard's events to one finger, and sends what that finger's sliding changes. */

import type { Hold } from '@/core/common/Hold';
import { clamp } from '@/core/common/math';
import { bindEventToNote } from '@/core/eventTypes/bindEventToNote';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getMidiAddress } from '@/core/eventTypes/midiAddress';
import type { KeyboardModule } from '@/core/moduleKinds/definitions/keyboard';
import type { MpeSettings } from '@/core/moduleKinds/keyboardFields';
import type { KeyTouch } from '@/core/moduleKinds/ModuleInput';
import {
  encodeChannelPressure,
  encodeControlChange,
  encodePitchBend,
  encodePolyPressure,
  MAX_7_BIT,
} from '@/core/protocols/midi/messages';
import { getBendValue, TIMBRE_CENTER, TIMBRE_CONTROLLER } from '@/core/protocols/midi/mpe';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import type { MessageOutput } from '@/core/runtime/output/MessageOutput';
import { getEventRouteId, type RouteId } from '@/core/runtime/routes/routeIds';
import type { ChannelLease, MpeChannels } from './mpeChannels';

export interface KeyDependencies {
  context: ModelContext;
  mpeChannels: MpeChannels;
}

/** Release it before the notes of `events` end. */
export interface KeyExpression extends Hold, Pick<KeyTouch, 'slide'> {}

export interface StartedKey {
  events: ControlEvent[];
  expressions: KeyExpression[];
}

const isSentNote = ({ type, sends }: ControlEvent): boolean => type === 'note' && sends;

export function listNoteRouteIds(events: readonly ControlEvent[]): RouteId[] {
  return [...new Set(events.filter(isSentNote).map(getEventRouteId))];
}

/** Returns a function that sends a value through the throttle when it differs from the last one. */
function createChangeSender(
  output: MessageOutput,
  address: ReturnType<typeof getMidiAddress>,
  initialValue: number,
  encode: (value: number) => Uint8Array
): (value: number) => void {
  let lastValue = initialValue;
  return (value) => {
    if (value !== lastValue) output.sendAbsolute(address, [encode(value)]);
    lastValue = value;
  };
}

function createMpeExpression(
  output: MessageOutput,
  { channel, release }: ChannelLease,
  { bendRange }: MpeSettings
): KeyExpression {
  const sendBend = createChangeSender(
    output,
    getMidiAddress('pitchBend', channel),
    getBendValue(0, bendRange),
    (value) => encodePitchBend(channel, value)
  );
  const sendTimbre = createChangeSender(
    output,
    getMidiAddress('cc', channel, TIMBRE_CONTROLLER),
    TIMBRE_CENTER,
    (value) => encodeControlChange(channel, TIMBRE_CONTROLLER, value)
  );
  return {
    slide(semitones, travel) {
      sendBend(getBendValue(semitones, bendRange));
      sendTimbre(clamp(Math.round(TIMBRE_CENTER * (1 + travel)), 0, MAX_7_BIT));
    },
    release,
  };
}

/** Polyphonic pressure on `note`, or channel pressure without one. */
function createPressureExpression(
  output: MessageOutput,
  channel: number,
  note: number | undefined
): KeyExpression {
  const encode = (value: number): Uint8Array =>
    note === undefined
      ? encodeChannelPressure(channel, value)
      : encodePolyPressure(channel, note, value);
  const type = note === undefined ? 'channelPressure' : 'polyPressure';
  const sendPressure = createChangeSender(output, getMidiAddress(type, channel, note), 0, encode);
  let hold: Hold | undefined;
  return {
    slide(_semitones, travel) {
      const pressure = Math.round(Math.abs(travel) * MAX_7_BIT);
      if (pressure > 0) hold ??= output.sendHeld([], [encode(0)]);
      sendPressure(pressure);
    },
    release: () => hold?.release(),
  };
}

/** With MPE it acquires and resets a channel on each route, so press the returned events next. */
export function startKey(
  { context, mpeChannels }: KeyDependencies,
  { events, mpe, slidePressure }: KeyboardModule,
  note: number,
  baseChannel: number
): StartedKey {
  const keyEvents = events.map((event) => bindEventToNote(event, note));
  if (!mpe) {
    const pressureNote = slidePressure === 'polyphonic' ? note : undefined;
    const expressions = (slidePressure ? keyEvents.filter(isSentNote) : []).map((event) => {
      const output = context.getOutput(getEventRouteId(event));
      return createPressureExpression(output, event.channel ?? baseChannel, pressureNote);
    });
    return { events: keyEvents, expressions };
  }
  const leases = new Map(
    listNoteRouteIds(events).map((routeId) => [
      routeId,
      mpeChannels.acquireChannel(routeId, mpe, note),
    ])
  );
  return {
    events: keyEvents.map((event) =>
      event.type === 'note'
        ? { ...event, channel: leases.get(getEventRouteId(event))?.channel }
        : event
    ),
    expressions: [...leases].map(([routeId, lease]) =>
      createMpeExpression(context.getOutput(routeId), lease, mpe)
    ),
  };
}
