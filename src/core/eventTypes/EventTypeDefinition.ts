import type { FieldProblem } from '@/core/common/fieldProblems';
import type { MiddleC } from '@/core/protocols/midi/noteNames';
import type { CommonEventFields } from './commonFields';
import type { EventAddress } from './midiAddress';
import type { ModuleValueGetter } from '@/core/protocols/sysex/encodeTemplate';

/** The keys of FEATURES that an event can require. */
export type EventFeature =
  'osc' | 'advancedMidi' | 'multiplePages' | 'presets' | 'setLists' | 'synthEditing';

/**
 * What a message does at its receiver. A `parameter` holds a value, and returns to the start of
 * its range when a button turns off. A `program` replaces every other value. A `note` sounds until
 * it is sent with the value 0. A `command` leaves no state.
 */
export type EventRole = 'parameter' | 'program' | 'note' | 'command';

/** One value for each axis of the control, already scaled to the event's range. */
export type EventValues = readonly [number, ...number[]];

/** Everything in `core` that depends on an event's type. */
export interface EventTypeDefinition<TEvent> {
  /** The name and the one-line description that the user reads. */
  name: string;
  description: string;
  /** Undefined for an action, which has no destination. */
  protocol: 'midi' | 'osc' | undefined;
  role: EventRole;
  requiredFeature: EventFeature | undefined;
  /** The fields of a new event. */
  defaults: Omit<TEvent, keyof CommonEventFields | 'type'> & Partial<CommonEventFields>;
  /** The rules of the type's own fields that a draft may break. */
  listProblems: (event: TEvent) => FieldProblem[];
  /** False when the bytes are the same at every value. */
  carriesValue: (event: TEvent) => boolean;
  /** False when no incoming message can match `event`. */
  canReceive: (event: TEvent) => boolean;
  /** The largest integer that the message holds. Infinity: any number, also a fraction. */
  getValueLimit: (event: TEvent) => number;
  /** The messages of a valid `event`, to be sent as one unit. */
  encode: (
    event: TEvent,
    values: EventValues,
    baseChannel: number,
    getModuleValue?: ModuleValueGetter
  ) => Uint8Array[];
  getAddress: (event: TEvent, baseChannel: number) => EventAddress;
  /** As in "CC 74". Undefined when the type and the channel say everything. */
  describeAddress: (event: TEvent, middleC: MiddleC) => string | undefined;
}
