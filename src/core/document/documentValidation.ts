import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { type ControllerDocument, memoizedDocumentSchema } from './documentSchema';
import {
  type FieldProblem,
  listEventProblems,
  listProblemAt,
  prefixProblems,
} from './eventValidation';
import { listDuplicateProblems, listModuleProblems } from './moduleValidation';

const listMemoizedProblems = memoizeByIdentity(listModuleProblems);

function listSchemaProblems(document: ControllerDocument): FieldProblem[] {
  const issues = memoizedDocumentSchema.safeParse(document).error?.issues ?? [];
  return issues.map(({ path, message }) => ({
    path: path.map((key) => (typeof key === 'number' ? key : String(key))),
    message,
  }));
}

function listPageProblems({ pages }: ControllerDocument): FieldProblem[] {
  const moduleIds = new Set(pages.flatMap((page) => page.modules.map(({ id }) => id)));
  const seenIds = new Set<string>();
  const moduleProblems = pages.flatMap((page, pageIndex) =>
    page.modules.flatMap((module, moduleIndex) => {
      const { id, sourceModuleId } = module;
      const isDuplicate = seenIds.has(id);
      seenIds.add(id);
      const isDangling = sourceModuleId !== undefined && !moduleIds.has(sourceModuleId);
      return prefixProblems(
        [pageIndex, 'modules', moduleIndex],
        [
          ...listProblemAt(['id'], isDuplicate && 'Another module has this id.'),
          ...listProblemAt(
            ['sourceModuleId'],
            isDangling && 'The module that this display shows no longer exists.'
          ),
          ...listMemoizedProblems(module),
        ]
      );
    })
  );
  const duplicates = listDuplicateProblems(pages, 'id', 'Another page has this id.');
  return prefixProblems(['pages'], [...duplicates, ...moduleProblems]);
}

function listCustomButtonProblems({ daw }: ControllerDocument): FieldProblem[] {
  return Object.entries(daw?.customButtons ?? {}).flatMap(([buttonId, { events }]) =>
    events.flatMap((event, index) =>
      prefixProblems(['daw', 'customButtons', buttonId, 'events', index], listEventProblems(event))
    )
  );
}

/**
 * Everything that stops `document` from being saved or imported. Paths start at the document, as
 * in `['pages', 0, 'modules', 3, 'events', 1, 'number']`.
 */
export function findDocumentProblems(document: ControllerDocument): FieldProblem[] {
  const { controller, pages, presets } = document;
  const lacksPage = controller.type === 'modular' && pages.length === 0;
  return [
    ...listSchemaProblems(document),
    ...listProblemAt(['pages'], lacksPage && 'A modular controller needs at least one page.'),
    ...listPageProblems(document),
    ...prefixProblems(
      ['presets'],
      [
        ...listDuplicateProblems(presets, 'id', 'Another preset has this id.'),
        ...listDuplicateProblems(presets, 'slot', 'Another preset is in this slot.'),
      ]
    ),
    ...listCustomButtonProblems(document),
  ];
}
