import fc from 'fast-check';

import { BUTTON_IDS } from '@/core/protocols/dawSurface/buttonIds';
import { createControllerDocument, createPage } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import { dawTemplateIdSchema } from '@/core/document/dawStateSchema';
import { controllerTypeSchema, themeIdSchema } from '@/core/document/documentSchema';
import { eventTypeSchema } from '@/core/eventTypes/eventSchema';
import { createGridState } from '@/core/document/gridStateSchema';
import { moduleKindSchema } from '@/core/moduleKinds/moduleSchema';
import { getModuleDefinition } from '@/core/moduleKinds/moduleDefinitions';
import { changeController } from './changeController';

export const IMAGE_URI = 'images/backdrop.png';
/** A PNG of one pixel. */
export const IMAGE_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABAQMAAAAl21bKAAAAA1BMVEV6Ohom1/dfAAAACklEQVQI12NgAAAAAgAB4iG8MwAAAABJRU5ErkJggg==';

const id = fc.uuid();
const text = fc.string({ unit: 'binary', maxLength: 18 });
const name = text.map((suffix) => `N${suffix}`);
const color = fc.nat(0xffffff).map((packed) => `#${packed.toString(16).padStart(6, '0')}`);
const channel = fc.integer({ min: 1, max: 16 });
const listById = <TItem extends { id: string }>(item: fc.Arbitrary<TItem>, minLength = 0) =>
  fc.uniqueArray(item, { selector: (value) => value.id, minLength, maxLength: 3 });

function createEventArbitrary(trigger) {
  const fields = fc.record(
    {
      channel,
      number: fc.nat(95),
      curve: fc.constantFrom('linear', 'exponential', 'logarithmic'),
      isInverted: fc.boolean(),
      delayMs: fc.nat(10_000),
      receives: fc.boolean(),
    },
    { requiredKeys: [] }
  );
  return fc
    .tuple(id, fc.constantFrom(...eventTypeSchema.options), fields)
    .map(([eventId, type, values]) => createEvent(eventId, type, { ...values, trigger }));
}

const moduleArbitrary = fc.constantFrom(...moduleKindSchema.options).chain((kind) => {
  const [trigger] = getModuleDefinition(kind).triggers;
  const entries = listById(
    fc.record({ id, label: text, events: listById(createEventArbitrary('press')) })
  );
  const fields = fc.record(
    {
      x: fc.nat(30),
      y: fc.nat(30),
      label: text,
      color,
      helpText: text,
      ...(trigger && { events: listById(createEventArbitrary(trigger)) }),
      ...(kind === 'panel' && { imageUri: fc.constant(IMAGE_URI) }),
      ...(kind === 'keyswitch' && {
        keyswitch: fc.record({ mode: fc.constant('latch'), entries }),
      }),
    },
    { requiredKeys: [] }
  );
  return fc.tuple(id, fields).map(([moduleId, values]) => createModule(moduleId, kind, values));
});

const page = fc.tuple(id, name, listById(moduleArbitrary)).map(([pageId, pageName, modules]) => ({
  ...createPage(pageId, pageName),
  modules: modules.map((module) => ({ ...module, id: `${pageId.slice(-20)}-${module.id}` })),
}));

const preset = fc.record({
  id,
  slot: fc.integer({ min: 1, max: 128 }),
  name,
  values: fc.dictionary(id, fc.array(fc.nat(127), { maxLength: 4 }), { maxKeys: 3 }),
});

const customButtons = fc.dictionary(
  fc.constantFrom(...BUTTON_IDS),
  fc.record({ label: text, color, events: listById(createEventArbitrary('press')) }),
  { maxKeys: 3 }
);

const billboardMessage = fc.record({
  id,
  text: name,
  speed: fc.integer({ min: 1, max: 7 }),
  color,
  look: fc.constantFrom('solid', 'rainbow'),
  loop: fc.boolean(),
});

const PARTS_BY_TYPE = {
  modular: fc.record({
    pages: listById(page, 1),
    presets: listById(preset).filter(
      (list) => new Set(list.map(({ slot }) => slot)).size === list.length
    ),
  }),
  daw: fc.record({ daw: fc.record({ customButtons }) }),
  grid: listById(billboardMessage).map((billboardMessages) => ({
    grid: { ...createGridState(), billboardMessages },
  })),
};

/** Valid documents of all three types. A panel may use IMAGE_URI. */
export const documentArbitrary = fc.constantFrom(...controllerTypeSchema.options).chain((type) =>
  fc
    .record({
      options: fc.record({
        name,
        themeId: fc.constantFrom(...themeIdSchema.options),
        templateId: fc.constantFrom(...dawTemplateIdSchema.options),
      }),
      fields: fc.record(
        { id, baseChannel: channel, notes: text, midiOutPort: text, oscHost: fc.ipV4() },
        { requiredKeys: ['id'] }
      ),
      parts: PARTS_BY_TYPE[type],
    })
    .map(({ options, fields, parts }) => {
      const timestamp = '2026-05-04T03:02:01.000Z';
      const document = createControllerDocument({
        ...options,
        type,
        createId: () => 'id',
        timestamp,
      });
      return { ...document, ...parts, controller: changeController(document.controller, fields) };
    })
);
