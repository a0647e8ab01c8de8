import { z } from 'zod';

import type { DawTemplate } from './DawTemplate';
import { createEvent } from '@/core/eventTypes/createEvent';
import { type CustomButton, customButtonSchema } from '@/core/document/dawStateSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { eventSchema } from '@/core/eventTypes/eventValidation';
import { labelSchema } from '@/core/common/fieldSchemas';
import { BUTTON_IDS, type ButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { findNote } from '@/core/protocols/mackie/buttonNoteNumbers';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { encodeEventOff } from '@/core/eventTypes/encodeEvent';
import { getButtonName } from './buttonMap';
import { updateDawState } from './dawSettings';

/** Mackie Control uses channels 1 to 9 and HUI only 1, so the host cannot misread this one. */
const FREE_CHANNEL = 16;

/** What a custom button must satisfy to be saved. */
export const customButtonFormSchema = customButtonSchema.extend({
  label: labelSchema.regex(/\S/, { error: 'Enter a label.' }),
  events: z.array(eventSchema).min(1, { error: 'Add an event for this button to send.' }),
});

/** A starting point that is safe to send: a note number that follows from `id`, on a free channel. */
export function createCustomButton(
  eventId: string,
  template: DawTemplate,
  id: ButtonId
): CustomButton {
  return {
    label: getButtonName(template, id),
    color: template.color,
    events: [
      createEvent(eventId, 'note', {
        channel: FREE_CHANNEL,
        number: findNote(id) ?? BUTTON_IDS.indexOf(id) % (MAX_7_BIT + 1),
        receives: false,
      }),
    ],
  };
}

/** True when the release of `button` sends something, so the receiver reads how long it is held. */
export function hasOffMessage({ events }: CustomButton): boolean {
  const scope = { baseChannel: FREE_CHANNEL, min: 0, max: MAX_7_BIT };
  return events.some(
    (event) =>
      event.sends && (event.trigger === 'release' || encodeEventOff(event, scope).length > 0)
  );
}

/** An undefined `button` returns button `id` to its function in the template. */
export function setCustomButton(
  document: ControllerDocument,
  id: ButtonId,
  button: CustomButton | undefined
): ControllerDocument {
  const customButtons = { ...document.daw?.customButtons };
  if (button) customButtons[id] = button;
  else delete customButtons[id];
  return updateDawState(document, { customButtons });
}
