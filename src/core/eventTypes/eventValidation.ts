import type { z } from 'zod';

import { type FieldProblem, listProblemAt, reportProblems } from '@/core/common/fieldProblems';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { getEventDefinition } from './eventDefinitions';
import { carriesValue, getValueLimit, isSignedEvent, type ValueRange } from './eventProperties';
import { type ControlEvent, eventFieldsSchema } from './eventSchema';

function listValueProblems(event: ControlEvent, moduleRange: ValueRange): FieldProblem[] {
  if (!carriesValue(event)) return [];
  const limit = isSignedEvent(event) ? getValueLimit(event) >> 1 : getValueLimit(event);
  const lowestValue = isSignedEvent(event) ? -limit - 1 : 0;
  const describeValueProblem = (value: number): string | false =>
    Number.isFinite(limit) &&
    !(Number.isInteger(value) && value >= lowestValue && value <= limit) &&
    `Choose a whole number from ${lowestValue} to ${limit}.`;

  if (event.valueMode === 'fixed') {
    const { fixedValue } = event;
    const message = fixedValue === undefined ? 'Enter a value.' : describeValueProblem(fixedValue);
    return listProblemAt(['fixedValue'], message);
  }
  // The range of a link is clamped to that of its target.
  if (event.type === 'action') return [];
  return (['min', 'max'] as const).flatMap((field) => {
    const ownValue = event[field];
    const isRangeEmpty = (event.min ?? moduleRange.min) === (event.max ?? moduleRange.max);
    if (field === 'max' && isRangeEmpty && (event.min ?? event.max) !== undefined) {
      return listProblemAt([field], 'Min and max must differ.');
    }
    if (ownValue !== undefined) return listProblemAt([field], describeValueProblem(ownValue));
    return listProblemAt(
      [field],
      moduleRange[field] > limit &&
        `This message goes up to ${limit}, but the module's ${field} is ${moduleRange[field]}. Give the event its own range.`
    );
  });
}

/** The rules that depend on the type. `moduleRange` is the range that the event inherits. */
export function listEventProblems(
  event: ControlEvent,
  moduleRange: ValueRange = { min: 0, max: MAX_7_BIT }
): FieldProblem[] {
  return [
    ...getEventDefinition(event.type).listProblems(event),
    ...listValueProblems(event, moduleRange),
  ];
}

/** The fields of an event and the rules of its type, for a module with `moduleRange`. */
export function createEventSchema(moduleRange?: ValueRange): z.ZodType<ControlEvent, ControlEvent> {
  return eventFieldsSchema.superRefine((event, context) =>
    reportProblems(context, listEventProblems(event, moduleRange))
  );
}

/** For events that inherit the range 0..127, such as those of a DAW button. */
export const eventSchema = createEventSchema();
