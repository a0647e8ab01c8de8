import { scaleSteps, type Steps } from '@/core/common/steps';
import {
  type ControllerDocument,
  controllerDocumentSchema,
  controllerTypeSchema,
} from '../documentSchema';
import { checkDocumentRules } from '../validation/documentValidation';
import { migrateDocument } from '../migrations/migrate';
import { findOutlineProblem, isRawDocument } from '../migrations/rawDocument';
import { countModules } from '../validation/moduleCount';
import { createFieldError, type FieldPath } from './FileProblemError';
import { parseInSteps } from './parseInSteps';

const SCHEMA_SHARE = 0.8;
const CHECKS_PER_STEP = 10;

function checkPartsMatchType(
  { controller, pages, daw, grid }: ControllerDocument,
  path: FieldPath
): void {
  const partsByType = { modular: 'pages', daw: 'daw', grid: 'grid' };
  const presence = { modular: pages.length > 0, daw: daw !== undefined, grid: grid !== undefined };
  for (const type of controllerTypeSchema.options) {
    if (presence[type] === (controller.type === type)) continue;
    const rule = presence[type] ? 'cannot have' : 'must have';
    throw createFieldError(
      [...path, partsByType[type]],
      `A ${controller.type} controller ${rule} it.`
    );
  }
}

function* checkRules(document: ControllerDocument, path: FieldPath): Steps<void> {
  // Nearly all checks are those of a module.
  const moduleCount = countModules(document.pages);
  let checkCount = 0;
  for (const [problem] of checkDocumentRules(document)) {
    if (problem) throw createFieldError([...path, ...problem.path], problem.message);
    if (++checkCount % CHECKS_PER_STEP > 0) continue;
    yield checkCount / Math.max(checkCount, moduleCount);
  }
}

/** Migrates `json` from `version` and validates it. Throws FileProblemError at the first problem. */
export function* parseDocument(
  json: unknown,
  version: number,
  path: FieldPath
): Steps<ControllerDocument> {
  if (!isRawDocument(json)) {
    const problemPath = [...path, ...(findOutlineProblem(json) ?? [])];
    throw createFieldError(problemPath, 'It is missing, or of the wrong type.');
  }
  const parsing = parseInSteps(controllerDocumentSchema, migrateDocument(json, version), path);
  const document = yield* scaleSteps(parsing, 0, SCHEMA_SHARE);
  checkPartsMatchType(document, path);
  yield* scaleSteps(checkRules(document, path), SCHEMA_SHARE, 1);
  return document;
}
