import { z } from 'zod';

import { type FieldProblem, listProblemAt } from '@/core/common/fieldProblems';
import { getActionDefinition } from '../actions/actionDefinitions';
import { actionSchema, getActionTargetId } from '../actions/actionSchema';
import { commonFieldsSchema } from '../commonFields';
import type { EventTypeDefinition } from '../EventTypeDefinition';

/** For `setModule`, `min`, `max` and `fixedValue` are in the target's range, which is the default. */
export const actionEventSchema = commonFieldsSchema.extend({
  type: z.literal('action'),
  action: actionSchema,
});

type ActionEvent = z.infer<typeof actionEventSchema>;

function listProblems({ action }: ActionEvent): FieldProblem[] {
  const { targetKind } = getActionDefinition(action.kind);
  const lacksTarget = targetKind !== undefined && getActionTargetId(action) === undefined;
  return listProblemAt(['action', 'targetId'], lacksTarget && `Choose a ${targetKind}.`);
}

export const actionDefinition: EventTypeDefinition<ActionEvent> = {
  name: 'Action',
  description: 'Set a module, show a panel, go to a page, Panic',
  protocol: undefined,
  role: 'command',
  requiredFeature: undefined,
  defaults: { action: { kind: 'panic' }, receives: false },
  listProblems,
  carriesValue: ({ action }) => action.kind === 'setModule',
  canReceive: () => false,
  getValueLimit: () => Infinity,
  encode: () => [],
  getAddress: ({ id }) => `action ${id}`,
  describeAddress: ({ action }) => getActionDefinition(action.kind).name,
};
