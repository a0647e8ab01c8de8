import { z } from 'zod';

import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import { eventFieldsSchema } from '@/core/eventTypes/eventSchema';
import {
  colorSchema,
  createIntegerSchema,
  createTextSchema,
  dataByteSchema,
  idSchema,
  labelSchema,
  numberSchema,
} from '@/core/common/fieldSchemas';
import {
  MAX_EVENTS_PER_MODULE,
  MAX_HELP_TEXT_LENGTH,
  MAX_KEYSWITCH_ENTRIES,
  MAX_PAGE_SIZE,
  MAX_STEP_LIST_ENTRIES,
} from '@/core/common/limits';
import { MODULE_STYLES, PANEL_TEXTURES } from '@/core/surface/visuals';
import { lfoSchema } from './lfoSchema';
import { hostAddressesSchema, iconSchema } from './appearanceFields';

export const textureSchema = z.enum(PANEL_TEXTURES);

/** A path relative to the document directory. It can name only a file in `images/`. */
export const imageUriSchema = z.string().regex(/^images\/[\w-]{1,64}\.(jpg|png)$/, {
  error: 'An image must be a file in the app\'s own "images" directory.',
});

const rangeValueSchema = createIntegerSchema('a value', 0, MAX_14_BIT);

export const eventListSchema = z.array(eventFieldsSchema).max(MAX_EVENTS_PER_MODULE, {
  error: `A module can have at most ${MAX_EVENTS_PER_MODULE} events.`,
});

const stepSchema = z.object({
  label: labelSchema,
  value: rangeValueSchema,
  color: colorSchema.optional(),
  /** Drawn only by a button. */
  icon: iconSchema.optional(),
});

export const keyswitchEntrySchema = z.object({
  id: idSchema,
  label: labelSchema,
  color: colorSchema.optional(),
  icon: iconSchema.optional(),
  events: eventListSchema,
});

export const keyswitchBankSchema = z.object(
  {
    mode: z.enum(['tap', 'hold', 'latch']),
    /** Absent: as many columns as fit. */
    columnCount: createIntegerSchema('a column count', 1, 32).optional(),
    entries: z.array(keyswitchEntrySchema).max(MAX_KEYSWITCH_ENTRIES, {
      error: `A keyswitch bank can have at most ${MAX_KEYSWITCH_ENTRIES} entries.`,
    }),
  },
  { error: 'The bank is missing.' }
);

export const keyboardKeysSchema = z.object(
  {
    firstNote: dataByteSchema,
    keyCount: createIntegerSchema('a key count', 5, 88),
    hasGlide: z.boolean(),
    hasOctaveButtons: z.boolean(),
  },
  { error: 'The keys are missing.' }
);

/**
 * The fields that every kind accepts. Format version 1 allowed each of them on any kind, and
 * stored modules rely on that, such as a knob with `hasSpringReturn`. Put a new field that
 * belongs to one kind in that kind's schema instead.
 */
export const commonFieldsSchema = z.object({
  id: idSchema,
  x: createIntegerSchema('a position', 0, MAX_PAGE_SIZE),
  y: createIntegerSchema('a position', 0, MAX_PAGE_SIZE),
  w: createIntegerSchema('a width', 1, MAX_PAGE_SIZE),
  h: createIntegerSchema('a height', 1, MAX_PAGE_SIZE),
  label: labelSchema,
  /**
   * Button, pad and panel: a second, smaller text; absent on a pad, the name of its note.
   * Display: what it shows until a value or a string arrives.
   */
  caption: labelSchema.optional(),
  color: colorSchema,
  /** `standard` is in every plan. A kind's definition lists the others that it has. */
  style: z.enum(MODULE_STYLES),
  min: rangeValueSchema,
  max: rangeValueSchema,
  /** In `min`..`max`. XY pad: x, y. Envelope: its four stages. Keyswitch: an entry index. */
  defaultValues: z.array(rangeValueSchema).max(4),
  /** The device's value is not known until something sets it; `defaultValues` is only drawn. */
  startsUnknown: z.boolean().optional(),
  /** What the user reads instead of `min`..`max`. */
  displayRange: z
    .object({
      min: numberSchema,
      max: numberSchema,
      unit: createTextSchema(12),
      isLogarithmic: z.boolean().optional(),
    })
    .optional(),
  /** Quantizes a fader or knob to this many equal steps; the step count of a stepper. */
  steps: createIntegerSchema('a step count', 2, MAX_14_BIT + 1).optional(),
  /** Named values of a fader, knob, button or stepper. Takes precedence over `steps`. */
  stepList: z
    .array(stepSchema)
    .max(MAX_STEP_LIST_ENTRIES, {
      error: `A module can have at most ${MAX_STEP_LIST_ENTRIES} named steps.`,
    })
    .optional(),
  isHorizontal: z.boolean().optional(),
  /** Fader and knob: the value is drawn from the center. */
  isBipolar: z.boolean().optional(),
  /** Fader and XY pad: returns to its default when released. */
  hasSpringReturn: z.boolean().optional(),
  /** Fader: jumps to the finger instead of following it relatively. */
  jumpsToTouch: z.boolean().optional(),
  isEndless: z.boolean().optional(),
  /** Stepper: continues from the other end. */
  wrapsAround: z.boolean().optional(),
  buttonMode: z.enum(['momentary', 'toggle']).optional(),
  /** Toggle buttons with the same group name exclude each other. */
  exclusiveGroup: labelSchema.optional(),
  /** Pad and keyboard: velocity follows the touch position. Otherwise it is `max`. */
  isVelocitySensitive: z.boolean().optional(),
  /** XY pad: the captions of x and y. */
  axisLabels: z.tuple([labelSchema, labelSchema]).optional(),
  keyswitch: keyswitchBankSchema.optional(),
  keyboard: keyboardKeysSchema.optional(),
  /** Display: the module whose value it shows. Absent: it shows the value of its own events. */
  sourceModuleId: idSchema.optional(),
  texture: textureSchema.optional(),
  imageUri: imageUriSchema.optional(),
  effect: z
    .object({
      blur: createIntegerSchema('a blur', 0, 40),
      /** The opacity of the module's color over the background, in percent. */
      tint: createIntegerSchema('a tint', 0, 100),
    })
    .optional(),
  /** Hidden in Play, with its contents, until an action or a host shows it. */
  startsHidden: z.boolean().optional(),
  hostAddresses: hostAddressesSchema.optional(),
  /** Fader, knob, XY pad and envelope. */
  lfo: lfoSchema.optional(),
  /** The two presets of a fader or the four of an XY pad, in the order of `getMorphWeights`. */
  morphPresetIds: z.array(idSchema).max(4).optional(),
  isExcludedFromPresets: z.boolean().optional(),
  isExcludedFromRandomize: z.boolean().optional(),
  helpText: createTextSchema(MAX_HELP_TEXT_LENGTH).optional(),
  events: eventListSchema,
});

export type CommonModuleFields = z.infer<typeof commonFieldsSchema>;
export type ModuleStep = z.infer<typeof stepSchema>;
export type KeyswitchEntry = z.infer<typeof keyswitchEntrySchema>;
export type KeyswitchBank = z.infer<typeof keyswitchBankSchema>;
