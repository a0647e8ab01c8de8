import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { findLfo, isMovableEvent } from '@/core/moduleKinds/movement';
import { findChord, listPadChordNotes } from '@/core/moduleKinds/padChord';
import type { ControlEvent, EventTrigger } from '@/core/eventTypes/eventSchema';
import { isTouchTrigger, KEYSWITCH_ENTRY_TRIGGERS } from '../events/eventTriggers';
import {
  type FieldProblem,
  listProblemAt,
  prefixProblems,
  reportProblems,
} from '@/core/common/fieldProblems';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { type ControlModule, moduleFieldsSchema } from '@/core/moduleKinds/moduleSchema';

/** Reports every item whose key an earlier item has, at `[index, field]`. */
export function listDuplicateProblems<TItem>(
  items: readonly TItem[],
  field: keyof TItem & string,
  message: string
): FieldProblem[] {
  const seenKeys = new Set<unknown>();
  return items.flatMap((item, index) => {
    const isDuplicate = seenKeys.has(item[field]);
    seenKeys.add(item[field]);
    return listProblemAt([index, field], isDuplicate && message);
  });
}

function describeOutOfRange({ min, max }: ControlModule, value: number): string | false {
  return (value < min || value > max) && `Choose a value from ${min} to ${max}.`;
}

function listRangeProblems(module: ControlModule): FieldProblem[] {
  const { min, max, stepList = [] } = module;
  if (min >= max) return listProblemAt(['max'], 'Max must be greater than min.');
  const defaultValues = module.kind === 'keyswitch' ? [] : module.defaultValues;
  return [
    ...defaultValues.flatMap((value, index) =>
      listProblemAt(['defaultValues', index], describeOutOfRange(module, value))
    ),
    ...listProblemAt(['stepList'], stepList.length === 1 && 'Add a second step.'),
    ...prefixProblems(
      ['stepList'],
      [
        ...stepList.flatMap(({ value }, index) =>
          listProblemAt([index, 'value'], describeOutOfRange(module, value))
        ),
        ...listDuplicateProblems(stepList, 'value', 'Another step has this value.'),
      ]
    ),
  ];
}

function describeDisplayRangeProblem({ displayRange }: ControlModule): string | false {
  if (!displayRange) return false;
  const { min, max, isLogarithmic = false } = displayRange;
  if (min === max) return 'The two ends must differ.';
  return isLogarithmic && (min <= 0 || max <= 0) && 'A logarithmic range must stay above 0.';
}

function describeLfoProblem(module: ControlModule): string | false {
  const isRefused = (event: ControlEvent): boolean =>
    !isTouchTrigger(event.trigger) && !isMovableEvent(event);
  return (
    findLfo(module) !== undefined &&
    module.events.some(isRefused) &&
    'An LFO cannot send notes, programs or commands. Remove that event, or turn the LFO off.'
  );
}

function describeChordProblem(module: ControlModule): string | false {
  if (!findChord(module)) return false;
  const notes = listPadChordNotes(module);
  if (notes.length === 0) return 'A chord needs a Note event. Add one, or turn the chord off.';
  return Math.max(...notes) > 127 && 'The top note would be above note 127. Choose a lower octave.';
}

function describeTriggerProblem(
  module: ControlModule,
  event: ControlEvent,
  triggers: readonly EventTrigger[]
): string | false {
  if (!triggers.includes(event.trigger)) return 'Choose a trigger that this module has.';
  const sendsEveryAxis =
    event.trigger === 'change' && getModuleDefinition(module.kind).axisTriggers.length > 0;
  return sendsEveryAxis && event.type !== 'osc' && 'Only OSC can send all values in one message.';
}

function listEventListProblems(
  module: ControlModule,
  events: readonly ControlEvent[],
  triggers: readonly EventTrigger[]
): FieldProblem[] {
  const problems = events.flatMap((event, index) =>
    prefixProblems(
      [index],
      [
        ...listProblemAt(['trigger'], describeTriggerProblem(module, event, triggers)),
        ...listEventProblems(event, module),
      ]
    )
  );
  const duplicates = listDuplicateProblems(events, 'id', 'Another event has this id.');
  return prefixProblems(['events'], [...problems, ...duplicates]);
}

function listKindProblems(module: ControlModule): FieldProblem[] {
  const { kind, style, keyboard, keyswitch } = module;
  const hasStyle = getModuleDefinition(kind).styles.includes(style);
  const lastNote = keyboard ? keyboard.firstNote + keyboard.keyCount - 1 : 0;
  const entries = keyswitch?.entries ?? [];
  return [
    ...listProblemAt(['style'], !hasStyle && 'Choose a style that this module has.'),
    ...listProblemAt(
      ['keyboard', 'keyCount'],
      lastNote > 127 && 'The top key would be above note 127. Use fewer keys or start lower.'
    ),
    ...prefixProblems(
      ['keyswitch', 'entries'],
      [
        ...entries.flatMap(({ events }, index) =>
          prefixProblems([index], listEventListProblems(module, events, KEYSWITCH_ENTRY_TRIGGERS))
        ),
        ...listDuplicateProblems(entries, 'id', 'Another keyswitch has this id.'),
      ]
    ),
  ];
}

/** The rules between a module's fields, and those of all its events. */
export function listModuleProblems(module: ControlModule): FieldProblem[] {
  return [
    ...listRangeProblems(module),
    ...listProblemAt(['displayRange', 'max'], describeDisplayRangeProblem(module)),
    ...listProblemAt(['lfo'], describeLfoProblem(module)),
    ...listProblemAt(['chord'], describeChordProblem(module)),
    ...listKindProblems(module),
    ...listEventListProblems(module, module.events, getModuleDefinition(module.kind).triggers),
  ];
}

export const moduleSchema = moduleFieldsSchema.superRefine((module, context) =>
  reportProblems(context, listModuleProblems(module))
);
