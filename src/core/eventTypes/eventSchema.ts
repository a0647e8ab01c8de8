import { z } from 'zod';

import { actionEventSchema } from './definitions/action';
import { aftertouchSchema } from './definitions/aftertouch';
import { ccSchema } from './definitions/cc';
import { mmcSchema } from './definitions/mmc';
import { noteSchema } from './definitions/note';
import { oscSchema } from './definitions/osc';
import { nrpnSchema, rpnSchema } from './definitions/parameter';
import { pitchBendSchema } from './definitions/pitchBend';
import { programChangeSchema } from './definitions/programChange';
import { realtimeSchema } from './definitions/realtime';
import { sysexSchema } from './definitions/sysex';

export type { EventTrigger } from './commonFields';
export type { MmcCommand } from './definitions/mmc';
export type { OscArgument } from './definitions/osc';

/** In the order in which the user is offered the types. */
const eventUnionSchema = z.discriminatedUnion('type', [
  ccSchema,
  noteSchema,
  programChangeSchema,
  pitchBendSchema,
  aftertouchSchema,
  mmcSchema,
  realtimeSchema,
  rpnSchema,
  nrpnSchema,
  oscSchema,
  sysexSchema,
  actionEventSchema,
]);

type EventUnion = z.infer<typeof eventUnionSchema>;
type FieldName<TEvent = EventUnion> = TEvent extends unknown ? keyof TEvent : never;
type WithAbsentFields<TEvent> = TEvent extends unknown
  ? TEvent & { [TName in Exclude<FieldName, keyof TEvent>]?: undefined }
  : never;

/** The fields of other types are typed as absent: they can be read, but not set. */
export type ControlEvent = WithAbsentFields<EventUnion>;
export type EventType = ControlEvent['type'];
export type EventOfType<TType extends EventType> = Extract<ControlEvent, { type: TType }>;
/** Any fields of any types, such as those that an importer or Learn has found. */
export type EventFields = { [TName in FieldName]?: ControlEvent[TName] };

/**
 * The types and absolute ranges of an event's fields, which a draft also satisfies. Parsing drops
 * the fields of other types. The remaining rules are in eventValidation.ts.
 */
export const eventFieldsSchema: z.ZodType<ControlEvent, ControlEvent> = eventUnionSchema;

const SHAPES_BY_TYPE = new Map(
  eventUnionSchema.options.map(({ shape }) => [shape.type.value, shape])
);

export const eventTypeSchema = z.enum([...SHAPES_BY_TYPE.keys()]);

export function hasEventField(type: EventType, fieldName: string): boolean {
  return fieldName in (SHAPES_BY_TYPE.get(type) ?? {});
}
