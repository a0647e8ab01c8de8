import type { z } from 'zod';

import type { Destination } from '@/core/document/destinations/destinationSchema';
import type { CreateId } from '@/core/document/createDocument';
import type { ControllerDocument, ControllerPage } from '@/core/document/documentSchema';
import { type Feature, listLockedFeatures, type Plan } from '@/core/document/plans/features';
import type { ControllerLayout } from '../layout';

export interface EditContext {
  plan: Plan;
  createId: CreateId;
  /** As saved. Its songs and remote mappings can name what an edit deletes. */
  document?: ControllerDocument;
  /** Those of the controller. The layout's `baseChannel` replaces that of the default one. */
  destinations: Destination[];
}

/** `locked` and `refused` change nothing. `message` and `notice` are for the user. */
export type EditResult =
  | { status: 'applied'; layout: ControllerLayout; addedIds?: string[]; notice?: string }
  | { status: 'locked'; feature: Feature }
  | { status: 'refused'; message: string };

/** A pure operation. It is a function so that the store can run it on the latest shared draft. */
export type LayoutEdit = (layout: ControllerLayout, context: EditContext) => EditResult;

/** `addedIds` are the new modules or the new page. */
export function acceptEdit(layout: ControllerLayout, addedIds?: string[]): EditResult {
  return { status: 'applied', layout, addedIds };
}

export function refuseEdit(message: string): EditResult {
  return { status: 'refused', message };
}

/** A `locked` result when `plan` lacks one of `features`, otherwise undefined. */
export function checkFeatures(plan: Plan, features: readonly Feature[]): EditResult | undefined {
  const [feature] = listLockedFeatures(plan, features);
  return feature && { status: 'locked', feature };
}

/** A `refused` result when `value` does not match `schema`, otherwise undefined. */
export function checkSchema(schema: z.ZodType, value: unknown): EditResult | undefined {
  const issue = schema.safeParse(value).error?.issues[0];
  return issue && refuseEdit(issue.message);
}

/** Another window may have deleted the page, so every page edit looks it up first. */
export function createPageEdit(
  pageId: string,
  edit: (page: ControllerPage, layout: ControllerLayout, context: EditContext) => EditResult
): LayoutEdit {
  return (layout, context) => {
    const page = layout.pages.find(({ id }) => id === pageId);
    return page ? edit(page, layout, context) : refuseEdit('This page has been deleted.');
  };
}
