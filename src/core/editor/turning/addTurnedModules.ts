import { getControlHue } from '@/core/common/color';
import { MAX_PAGE_COUNT } from '@/core/common/limits';
import { scalePosition } from '@/core/common/math';
import { createUniqueName } from '@/core/document/controllerNames';
import { type CreateId, createPage } from '@/core/document/createDocument';
import { createModule } from '@/core/document/layout/createModule';
import type { ControllerPage } from '@/core/document/documentSchema';
import { findModuleCountProblem } from '@/core/document/validation/moduleCount';
import { createEvent } from '@/core/eventTypes/createEvent';
import { getValueLimit, type ValueRange } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { getEventPosition } from '@/core/eventTypes/eventValues';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { MAX_14_BIT } from '@/core/protocols/midi/messages';
import {
  acceptEdit,
  checkFeatures,
  createPageEdit,
  type LayoutEdit,
  refuseEdit,
} from '../edits/edit';
import { findFreePosition, getOccupiedPage } from '../edits/placement';
import { type ControllerLayout, replacePage } from '../layout';
import { getRoutingFields } from '../learn/applyLearnedMessage';
import { getDefaultLabel } from './describeParameter';
import type { TurnedParameter } from '../learn/TurnedParameter';

/** In grid units. Seven fit across a tablet page, and two across a phone page. */
const MODULE_SIZE = { w: 12, h: 13 };
const MODULES_PER_COLOR = 7;
const NEW_PAGE_NAME = 'Synth';

export interface NamedParameter {
  parameter: TurnedParameter;
  /** Blank: the default label. */
  label: string;
}

/** A module's own range is within 0..MAX_14_BIT, so any other goes on its event. */
function getRangeFields({ min, max }: ValueRange): {
  moduleFields: ValueRange & Pick<ControlModule, 'displayRange' | 'isBipolar'>;
  eventRange: Partial<ValueRange>;
} {
  if (min >= 0 && max <= MAX_14_BIT) {
    return { moduleFields: { min, max }, eventRange: { min: undefined, max: undefined } };
  }
  const displayRange = { min, max, unit: '' };
  const isBipolar = min < 0 && max > 0;
  const moduleFields = { min: 0, max: Math.min(max - min, MAX_14_BIT), displayRange, isBipolar };
  return { moduleFields, eventRange: { min, max } };
}

function createTurnedModule(
  { parameter, label }: NamedParameter,
  learnedEvent: ControlEvent,
  createId: CreateId
): ControlModule {
  const { range, distinctValueCount, message } = parameter;
  // One value says nothing about the range.
  const fullRange = { min: 0, max: getValueLimit(learnedEvent) };
  const { moduleFields, eventRange } = getRangeFields(distinctValueCount > 1 ? range : fullRange);
  const event = { ...learnedEvent, ...eventRange };
  const position = getEventPosition(event, moduleFields, message.value ?? 0);
  const isSwitch = distinctValueCount === 2;
  return createModule(createId(), isSwitch ? 'button' : 'knob', {
    ...moduleFields,
    ...(isSwitch && { buttonMode: 'toggle' }),
    label: label.trim() || getDefaultLabel(parameter),
    defaultValues: [scalePosition(position, moduleFields.min, moduleFields.max)],
    events: [event],
  });
}

/** Undefined when `page` has no room. */
function placeModule(
  layout: ControllerLayout,
  page: ControllerPage,
  module: ControlModule
): ControllerPage | undefined {
  const size = {
    x: 0,
    y: 0,
    w: Math.min(MODULE_SIZE.w, page.width),
    h: Math.min(MODULE_SIZE.h, page.height),
  };
  const position = findFreePosition(getOccupiedPage(layout, page), size);
  return position && { ...page, modules: [...page.modules, { ...module, ...size, ...position }] };
}

/**
 * Adds one module for each parameter, as one undo step. They fill page `pageId` if it is empty,
 * and otherwise new pages of its size. `addedIds` is the first of these pages.
 */
export function addTurnedModules(
  pageId: string,
  namedParameters: readonly NamedParameter[]
): LayoutEdit {
  return createPageEdit(pageId, (sourcePage, initialLayout, { plan, createId, destinations }) => {
    const refusal = checkFeatures(plan, ['synthEditing']);
    if (refusal) return refusal;
    const countProblem = findModuleCountProblem(initialLayout.pages, namedParameters.length);
    if (countProblem) return refuseEdit(countProblem);

    let layout = initialLayout;
    let page = sourcePage.modules.length === 0 ? sourcePage : undefined;
    let firstPageId: string | undefined;
    for (const [index, namedParameter] of namedParameters.entries()) {
      const { message } = namedParameter.parameter;
      const routing = getRoutingFields(message, { destinations }, layout.baseChannel);
      const event = createEvent(createId(), message.type, { ...message, ...routing });
      const color = getControlHue(Math.floor(index / MODULES_PER_COLOR));
      const module = { ...createTurnedModule(namedParameter, event, createId), color };
      page &&= placeModule(layout, page, module);
      if (!page) {
        if (layout.pages.length >= MAX_PAGE_COUNT) {
          return refuseEdit(`A controller can have at most ${MAX_PAGE_COUNT} pages.`);
        }
        const pageNames = layout.pages.map(({ name }) => name);
        const { width, height } = sourcePage;
        const name = createUniqueName(NEW_PAGE_NAME, pageNames);
        const emptyPage = { ...createPage(createId(), name), width, height };
        layout = { ...layout, pages: [...layout.pages, emptyPage] };
        page = placeModule(layout, emptyPage, module);
      }
      if (!page) return refuseEdit('The panels on every page leave no room. Enlarge this page.');
      layout = replacePage(layout, page);
      firstPageId ??= page.id;
    }
    return acceptEdit(layout, [firstPageId ?? pageId]);
  });
}
