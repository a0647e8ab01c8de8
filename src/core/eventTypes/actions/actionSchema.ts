import { z } from 'zod';

import { createIntegerSchema, idSchema } from '@/core/common/fieldSchemas';

/** Absent until the user has chosen. It may name something that has been deleted since. */
const targetId = idSchema.optional();
const amountPercent = createIntegerSchema('an amount', 1, 100);

/** In the order in which the user is offered the kinds. */
export const actionSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: z.literal('setModule'),
    targetId,
    /** Of an XY pad or an envelope. Absent: the first. */
    axisIndex: createIntegerSchema('an axis', 0, 3).optional(),
  }),
  z.object({
    kind: z.literal('showPanel'),
    targetId,
    /** `follow`: shown while the control is on. `tab`: also hides the panels of the same frame. */
    mode: z.enum(['toggle', 'follow', 'show', 'hide', 'tab']),
  }),
  z.object({ kind: z.literal('goToPage'), targetId }),
  z.object({ kind: z.literal('recallPreset'), targetId }),
  z.object({ kind: z.literal('nextPreset') }),
  z.object({ kind: z.literal('previousPreset') }),
  z.object({ kind: z.literal('nextSong') }),
  z.object({ kind: z.literal('previousSong') }),
  z.object({ kind: z.literal('recallSong'), targetId }),
  z.object({ kind: z.literal('resendSong') }),
  z.object({ kind: z.literal('clock'), command: z.enum(['toggle', 'start', 'stop', 'tap']) }),
  /** Without `destinationId`: from every device that has a patch dump. */
  z.object({ kind: z.literal('getPatch'), destinationId: idSchema.optional() }),
  z.object({ kind: z.literal('compare') }),
  z.object({ kind: z.literal('randomizePage'), targetId, amountPercent }),
  z.object({ kind: z.literal('randomizePanel'), targetId, amountPercent }),
  z.object({ kind: z.literal('undoRandomize') }),
  z.object({ kind: z.literal('openController'), targetId }),
  z.object({ kind: z.literal('panic') }),
]);

export type Action = z.infer<typeof actionSchema>;
export type ActionKind = Action['kind'];
export type ActionOfKind<TKind extends ActionKind> = Extract<Action, { kind: TKind }>;
export type PanelMode = ActionOfKind<'showPanel'>['mode'];

export const ACTION_KINDS: readonly ActionKind[] = actionSchema.options.map(
  ({ shape }) => shape.kind.value
);

export function getActionTargetId(action: Action): string | undefined {
  return 'targetId' in action ? action.targetId : undefined;
}
