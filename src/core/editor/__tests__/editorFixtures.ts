import { createPage } from '@/core/document/createDocument';
import { createEvent } from '@/core/eventTypes/createEvent';
import { createModule } from '@/core/document/layout/createModule';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { Plan } from '@/core/document/plans/features';
import type { LayoutEdit } from '../edits/edit';
import type { ControllerLayout } from '../layout';

export const PAGE_ID = 'page';

const DESTINATIONS = [
  { id: 'midi', protocol: 'midi', baseChannel: 1 },
  { id: 'drums', protocol: 'midi', baseChannel: 10 },
];

let idCount = 0;
const createId = () => `id-${++idCount}`;

/** A 6 × 22 fader on CC 7 whose label is its id. */
export function createFader(id: string, fields: Partial<ControlModule> = {}) {
  const events = [createEvent(`${id}-event`, 'cc', { number: 7 })];
  return createModule(id, 'fader', { label: id, w: 6, h: 22, events, ...fields });
}

export function createLayout(...modules: ControlModule[]): ControllerLayout {
  return {
    themeId: 'default',
    baseChannel: 1,
    pages: [{ ...createPage(PAGE_ID, 'Main'), modules }],
  };
}

export function runEdit(layout: ControllerLayout, edit: LayoutEdit, plan: Plan = 'pro') {
  return edit(layout, { plan, createId, destinations: DESTINATIONS });
}

/** Throws unless every edit is applied. */
export function applyEdits(layout: ControllerLayout, ...edits: LayoutEdit[]) {
  return edits.reduce((current, edit) => {
    const result = runEdit(current, edit);
    if (result.status !== 'applied') throw new Error(`edit failed: ${JSON.stringify(result)}`);
    return result.layout;
  }, layout);
}

export function getModules(layout: ControllerLayout, pageIndex = 0) {
  return layout.pages[pageIndex].modules;
}
