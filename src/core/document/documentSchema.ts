import { z } from 'zod';

import { dawStateSchema, dawTemplateIdSchema } from './dawStateSchema';
import { destinationListSchema } from './destinations/destinationSchema';
import {
  createIntegerSchema,
  createTextSchema,
  idSchema,
  isId,
  nameSchema,
  timestampSchema,
} from '@/core/common/fieldSchemas';
import { gridStateSchema } from './gridStateSchema';
import {
  MAX_FADE_MS,
  MAX_MODULES_PER_PAGE,
  MAX_NOTES_LENGTH,
  MAX_PAGE_COUNT,
  MAX_PAGE_SIZE,
  MAX_PRESET_SLOT,
} from '@/core/common/limits';
import { type ControlModule, moduleFieldsSchema } from '@/core/moduleKinds/moduleSchema';
import { isJsonObject } from './migrations/rawDocument';
import { remoteMappingListSchema } from './remote/remoteSchema';
import { setListArraySchema } from './setListSchema';
import { pageRuleListSchema } from './pageRuleSchema';
import { eventListSchema } from '@/core/moduleKinds/commonFields';

export const controllerTypeSchema = z.enum(['modular', 'daw', 'grid']);
export const themeIdSchema = z.enum(['default', 'minimal', 'modern', 'retro']);

export const controllerSchema = z.object({
  id: idSchema,
  name: nameSchema,
  type: controllerTypeSchema,
  themeId: themeIdSchema,
  templateId: dawTemplateIdSchema.optional(),
  destinations: destinationListSchema,
  /** What an incoming Program Change on a MIDI destination's `baseChannel` selects. */
  programChangeTarget: z.enum(['page', 'preset']).optional(),
  remoteMappings: remoteMappingListSchema.optional(),
  notes: createTextSchema(MAX_NOTES_LENGTH).optional(),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
  order: z.int(),
});

function createModuleListSchema<TModule extends z.ZodType>(
  moduleSchema: TModule
): z.ZodArray<TModule> {
  return z.array(moduleSchema).max(MAX_MODULES_PER_PAGE, {
    error: `A page can have at most ${MAX_MODULES_PER_PAGE} modules.`,
  });
}

export const pageSchema = z.object({
  id: idSchema,
  name: nameSchema,
  /** In grid units. */
  width: createIntegerSchema('a width', 8, MAX_PAGE_SIZE),
  height: createIntegerSchema('a height', 8, MAX_PAGE_SIZE),
  /** Back to front. */
  modules: createModuleListSchema(moduleFieldsSchema),
  /** Any of these shows the page. */
  rules: pageRuleListSchema.optional(),
  /** Pressed and released when the page opens. Their trigger is `press`, their range 0..127. */
  events: eventListSchema.optional(),
});

const validModules = new WeakSet<ControlModule>();

/** Marks the modules of `page`, a result of `pageSchema`, so that `memoizedPageSchema` skips them. */
export function markModulesValid(page: ControllerPage): void {
  for (const module of page.modules) validModules.add(module);
}

/** `pageSchema` for a page in memory: it parses each module object once, however often it is saved. */
export const memoizedPageSchema = pageSchema.extend({
  // One check of the list, because a check for each module costs more than the lookup.
  modules: createModuleListSchema(z.any()).superRefine((modules: ControlModule[], context) => {
    modules.forEach((module, index) => {
      if (validModules.has(module)) return;
      const { error } = moduleFieldsSchema.safeParse(module);
      if (!error) validModules.add(module);
      for (const { path, message } of error?.issues ?? []) {
        context.addIssue({ code: 'custom', path: [index, ...path], message });
      }
    });
  }),
});

/** In the units of the module's `defaultValues`. For a keyswitch bank, the selected entry's id. */
export type StoredValues = (number | string)[];

const MAX_STORED_VALUE = 16_383;
const MAX_STORED_VALUE_COUNT = 4;

function isStoredValue(value: unknown): boolean {
  return typeof value === 'number' ? value >= 0 && value <= MAX_STORED_VALUE : isId(value);
}

function isStoredValueList(values: unknown): boolean {
  return (
    Array.isArray(values) && values.length <= MAX_STORED_VALUE_COUNT && values.every(isStoredValue)
  );
}

/** By module id. `z.record` would take 14 times as long, and presets are stored during a show. */
export const valuesByModuleSchema = z.custom<Record<string, StoredValues>>(
  (record) =>
    isJsonObject(record) &&
    Object.keys(record).every((id) => isId(id) && isStoredValueList(record[id])),
  {
    error: `Give each control up to ${MAX_STORED_VALUE_COUNT} values from 0 to ${MAX_STORED_VALUE}.`,
  }
);

export const presetSchema = z.object({
  id: idSchema,
  slot: createIntegerSchema('a slot', 1, MAX_PRESET_SLOT),
  name: nameSchema,
  /** How long a recall takes to reach the values. Absent: it sends them at once. */
  fadeMs: createIntegerSchema('a fade time', 0, MAX_FADE_MS).optional(),
  /** By module id. Unknown ids are ignored. */
  values: valuesByModuleSchema,
});

function createPageListSchema<TPage extends z.ZodType>(schema: TPage): z.ZodArray<TPage> {
  return z.array(schema).max(MAX_PAGE_COUNT, {
    error: `A controller can have at most ${MAX_PAGE_COUNT} pages.`,
  });
}

/**
 * A controller with everything it owns. Nesting expresses ownership and array order expresses
 * the page index. Documents are immutable: an edit replaces only the objects on its path.
 */
export const controllerDocumentSchema = z.object({
  controller: controllerSchema,
  /** At least one for a modular controller; otherwise empty. */
  pages: createPageListSchema(pageSchema),
  presets: z.array(presetSchema).max(MAX_PRESET_SLOT),
  setLists: setListArraySchema.optional(),
  daw: dawStateSchema.optional(),
  grid: gridStateSchema.optional(),
});

export const memoizedDocumentSchema = controllerDocumentSchema.extend({
  pages: createPageListSchema(memoizedPageSchema),
});

export type ControllerType = z.infer<typeof controllerTypeSchema>;
export type ThemeId = z.infer<typeof themeIdSchema>;
export type Controller = z.infer<typeof controllerSchema>;
export type ControllerPage = z.infer<typeof pageSchema>;
export type Preset = z.infer<typeof presetSchema>;
export type ControllerDocument = z.infer<typeof controllerDocumentSchema>;
