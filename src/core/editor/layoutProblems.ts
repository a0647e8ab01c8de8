import type { ControllerDocument } from '@/core/document/documentSchema';
import { findDocumentProblems } from '@/core/document/validation/documentValidation';
import type { FieldProblem } from '@/core/common/fieldProblems';
import { getEventDefinition } from '@/core/eventTypes/eventDefinitions';
import { getModuleName } from '@/core/document/layout/moduleNames';

/** Where the Editor shows a problem. */
export interface ProblemTarget {
  pageId?: string;
  moduleId?: string;
  /** The module's top-level field, such as `max` or `events`. */
  field?: string;
  entryId?: string;
  eventId?: string;
}

export interface LayoutProblem {
  target: ProblemTarget;
  /** For the user, as in "Cutoff · event 2, SysEx". */
  location: string;
  message: string;
}

function findItem<TItem>(
  items: readonly TItem[] | undefined,
  path: FieldProblem['path'],
  key: string
): TItem | undefined {
  const index = path.includes(key) ? path[path.indexOf(key) + 1] : undefined;
  return typeof index === 'number' ? items?.[index] : undefined;
}

function locateProblem(
  { pages }: ControllerDocument,
  { path, message }: FieldProblem
): LayoutProblem {
  const page = findItem(pages, path, 'pages');
  const module = findItem(page?.modules, path, 'modules');
  const entry = findItem(module?.keyswitch?.entries, path, 'entries');
  const events = (entry ?? module ?? page)?.events;
  const event = findItem(events, path, 'events');
  const field = module && String(path[path.indexOf('modules') + 2]);
  const location = [
    (pages.length > 1 || !module) && page?.name,
    module && getModuleName(module),
    entry?.label,
    event && events && `event ${events.indexOf(event) + 1}, ${getEventDefinition(event.type).name}`,
  ].filter(Boolean);
  return {
    target: {
      pageId: page?.id,
      moduleId: module?.id,
      field,
      entryId: entry?.id,
      eventId: event?.id,
    },
    location: location.join(' · '),
    message,
  };
}

/** Everything on the pages of `document` that stops it from being saved. */
export function findLayoutProblems(document: ControllerDocument): LayoutProblem[] {
  return findDocumentProblems({ ...document, presets: [] }).map((problem) =>
    locateProblem(document, problem)
  );
}
