import type { ControllerDocument } from '@/core/document/documentSchema';
import type { EditResult } from '@/core/editor/edits/edit';
import { getLayout, isSameLayout } from '@/core/editor/layout';
import { insertBank } from '@/core/importers/articulations/insertBank';
import { listLockedFeatures } from '@/core/document/plans/features';
import { listRequiredFeatures } from '@/core/document/plans/requiredFeatures';
import type { AppStores } from './appStores';

/** `drafted`: the bank is among the Editor's unsaved changes. `failed`: the storage banner offers Retry. */
export type AddBankResult =
  { status: 'saved' | 'drafted' | 'failed' } | Exclude<EditResult, { status: 'applied' }>;

/**
 * Adds the bank of `imported` as an undoable edit. It is saved unless the controller already has
 * unsaved changes, which only their author may commit. Rejects when the controller is damaged.
 */
export async function addBankToController(
  { library, editor, plan }: AppStores,
  controllerId: string,
  imported: ControllerDocument
): Promise<AddBankResult> {
  const document = await library.getState().loadDocument(controllerId);
  const [feature] = listLockedFeatures(plan.getState().plan, listRequiredFeatures(document));
  if (feature) return { status: 'locked', feature };

  const { histories, applyEdit, saveDraft } = editor.getState();
  const draft = histories.get(controllerId)?.present;
  const hasUnsavedChanges = draft !== undefined && !isSameLayout(draft, getLayout(document));
  const result = applyEdit(controllerId, insertBank(imported));
  if (result.status !== 'applied') return result;
  if (hasUnsavedChanges) return { status: 'drafted' };
  const { status } = await saveDraft(controllerId);
  return { status: status === 'saved' || status === 'failed' ? status : 'drafted' };
}
