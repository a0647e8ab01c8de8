import { z } from 'zod';

import type { DawTemplate } from './DawTemplate';
import { createEvent } from '@/core/eventTypes/createEvent';
import { type CustomButton, customButtonSchema } from '@/core/document/dawStateSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { eventSchema } from '@/core/eventTypes/eventValidation';
import { labelSchema } from '@/core/common/fieldSchemas';
import { MAX_7_BIT } from '@/core/protocols/midi/messages';
import { encodeEventOff } from '@/core/eventTypes/encodeEvent';
import { getButtonName } from './buttonMap';
import { updateDawState } from './dawSettings';

/** The Mackie Control protocol uses channels 1 to 9, so the host cannot misread this one. */
const FREE_CHANNEL = 16;

/** What a custom button must satisfy to be saved. */
export const customButtonFormSchema = customButtonSchema.extend({
  label: labelSchema.regex(/\S/, { error: 'Enter a label.' }),
  events: z.array(eventSchema).min(1, { error: 'Add an event for this button to send.' }),
});

/** A starting point that is safe to send: the button's own note number, on a free channel. */
export function createCustomButton(
  eventId: string,
  template: DawTemplate,
  note: number
): CustomButton {
  return {
    label: getButtonName(template, note),
    color: template.color,
    events: [
      createEvent(eventId, 'note', { channel: FREE_CHANNEL, number: note, receives: false }),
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

/** An undefined `button` returns `note` to its function in the template. */
export function setCustomButton(
  document: ControllerDocument,
  note: number,
  button: CustomButton | undefined
): ControllerDocument {
  const customButtons = { ...document.daw?.customButtons };
  if (button) customButtons[note] = button;
  else delete customButtons[note];
  return updateDawState(document, { customButtons });
}
