import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { CONTROLLER_TYPES } from '../controllerTypes';
import { type ControllerDocument, memoizedDocumentSchema } from '../documentSchema';
import { type FieldProblem, listProblemAt, prefixProblems } from '@/core/common/fieldProblems';
import { listEventProblems } from '@/core/eventTypes/eventValidation';
import { findLfoCountProblem } from './lfoCount';
import { findModuleCountProblem } from './moduleCount';
import { listDuplicateProblems, listModuleProblems } from './moduleValidation';
import { checkSetLists } from './setListValidation';

const listMemoizedProblems = memoizeByIdentity(listModuleProblems);

function listSchemaProblems(document: ControllerDocument): FieldProblem[] {
  const issues = memoizedDocumentSchema.safeParse(document).error?.issues ?? [];
  return issues.map(({ path, message }) => ({
    path: path.map((key) => (typeof key === 'number' ? key : String(key))),
    message,
  }));
}

function* checkModules({ pages }: ControllerDocument): Generator<FieldProblem[]> {
  const moduleIds = new Set<string>();
  for (const page of pages) for (const { id } of page.modules) moduleIds.add(id);
  const seenIds = new Set<string>();
  for (const [pageIndex, page] of pages.entries()) {
    for (const [moduleIndex, module] of page.modules.entries()) {
      const { id, sourceModuleId } = module;
      const isDuplicate = seenIds.has(id);
      seenIds.add(id);
      const isDangling = sourceModuleId !== undefined && !moduleIds.has(sourceModuleId);
      yield prefixProblems(
        ['pages', pageIndex, 'modules', moduleIndex],
        [
          ...listProblemAt(['id'], isDuplicate && 'Another module has this id.'),
          ...listProblemAt(
            ['sourceModuleId'],
            isDangling && 'The module that this display shows no longer exists.'
          ),
          ...listMemoizedProblems(module),
        ]
      );
    }
  }
}

function listCustomButtonProblems({ daw }: ControllerDocument): FieldProblem[] {
  return Object.entries(daw?.customButtons ?? {}).flatMap(([buttonId, { events }]) =>
    events.flatMap((event, index) =>
      prefixProblems(['daw', 'customButtons', buttonId, 'events', index], listEventProblems(event))
    )
  );
}

function listPageEventProblems({ pages }: ControllerDocument): FieldProblem[] {
  return pages.flatMap(({ events = [] }, pageIndex) =>
    events.flatMap((event, index) =>
      prefixProblems(['pages', pageIndex, 'events', index], listEventProblems(event))
    )
  );
}

function listMappingProblems({ controller }: ControllerDocument): FieldProblem[] {
  const { remoteMappings = [] } = controller;
  return prefixProblems(
    ['controller', 'remoteMappings'],
    [
      ...listDuplicateProblems(remoteMappings, 'id', 'Another remote mapping has this id.'),
      ...remoteMappings.flatMap(({ events }, mappingIndex) =>
        events.flatMap((event, index) =>
          prefixProblems([mappingIndex, 'events', index], listEventProblems(event))
        )
      ),
    ]
  );
}

/** Checks the rules that the schemas cannot express. It yields the problems of one check at a time. */
export function* checkDocumentRules(document: ControllerDocument): Generator<FieldProblem[]> {
  const { controller, pages, presets } = document;
  const lacksPage = CONTROLLER_TYPES[controller.type].hasPages && pages.length === 0;
  yield listProblemAt(['pages'], lacksPage && 'A modular controller needs at least one page.');
  yield listProblemAt(['pages'], findModuleCountProblem(pages));
  yield listProblemAt(['pages'], findLfoCountProblem(pages));
  yield prefixProblems(['pages'], listDuplicateProblems(pages, 'id', 'Another page has this id.'));
  yield* checkModules(document);
  yield listPageEventProblems(document);
  yield prefixProblems(
    ['presets'],
    [
      ...listDuplicateProblems(presets, 'id', 'Another preset has this id.'),
      ...listDuplicateProblems(presets, 'slot', 'Another preset is in this slot.'),
    ]
  );
  yield* checkSetLists(document.setLists ?? []);
  yield listCustomButtonProblems(document);
  yield listMappingProblems(document);
}

/**
 * Everything that stops `document` from being saved or imported. Paths start at the document, as
 * in `['pages', 0, 'modules', 3, 'events', 1, 'number']`.
 */
export function findDocumentProblems(document: ControllerDocument): FieldProblem[] {
  return [listSchemaProblems(document), ...checkDocumentRules(document)].flat();
}
