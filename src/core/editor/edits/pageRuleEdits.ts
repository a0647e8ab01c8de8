import { type ControllerPage, pageSchema } from '@/core/document/documentSchema';
import { replacePage } from '../layout';
import { acceptEdit, checkFeatures, checkSchema, createPageEdit, type LayoutEdit } from './edit';

const behaviorSchema = pageSchema.pick({ rules: true, events: true });

export function updatePageBehavior(
  pageId: string,
  changes: Pick<ControllerPage, 'rules' | 'events'>
): LayoutEdit {
  return createPageEdit(
    pageId,
    (page, layout, { plan }) =>
      checkFeatures(plan, ['pageRules']) ??
      checkSchema(behaviorSchema, changes) ??
      acceptEdit(replacePage(layout, { ...page, ...changes }))
  );
}
