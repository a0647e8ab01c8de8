import { type ControllerDocument, controllerTypeSchema } from '../documentSchema';
import { findDocumentProblems } from '../documentValidation';
import { MAX_NESTING_DEPTH } from '../limits';
import { listImageUris } from '../listImageUris';
import { FORMAT_VERSION, migrateDocument } from '../migrations/migrate';
import { isRawDocument, mapObjects } from '../migrations/rawDocument';
import { type ControllerFile, controllerFileSchema, FILE_FORMAT_NAME } from './controllerFile';
import { FileProblemError } from './FileProblemError';

type FieldPath = readonly PropertyKey[];

function createFieldError(path: FieldPath, message: string): FileProblemError {
  const field = path
    .map((key) => (typeof key === 'number' ? `[${key}]` : ` › ${String(key)}`))
    .join('')
    .replace(' › ', '');
  return new FileProblemError(`The field ${field} is not valid. ${message}`);
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function exceedsDepth(value: unknown, remainingDepth: number): boolean {
  if (!isObject(value)) return false;
  if (remainingDepth === 0) return true;
  return Object.values(value).some((child) => exceedsDepth(child, remainingDepth - 1));
}

function parseJson(bytes: Uint8Array): unknown {
  try {
    // TextDecoder removes a byte-order mark.
    return JSON.parse(new TextDecoder().decode(bytes));
  } catch {
    throw new FileProblemError('This file is not JSON. It may be incomplete, or of another kind.');
  }
}

function migrateFile(json: unknown): unknown {
  if (exceedsDepth(json, MAX_NESTING_DEPTH)) {
    throw new FileProblemError(`This file is nested more than ${MAX_NESTING_DEPTH} levels deep.`);
  }
  if (!isObject(json) || json.format !== FILE_FORMAT_NAME) {
    throw new FileProblemError(
      `This JSON file is not a Faderloom controller: its format field is not "${FILE_FORMAT_NAME}".`
    );
  }
  const { schemaVersion } = json;
  if (typeof schemaVersion === 'number' && schemaVersion > FORMAT_VERSION) {
    throw new FileProblemError(
      `This file comes from a newer version of Faderloom (schemaVersion ${schemaVersion}). ` +
        'Update the app to open it.'
    );
  }
  if (typeof schemaVersion !== 'number' || !Number.isInteger(schemaVersion) || schemaVersion < 1) {
    throw createFieldError(['schemaVersion'], `It must be from 1 to ${FORMAT_VERSION}.`);
  }
  const controllers = mapObjects(json.controllers, (document) =>
    isRawDocument(document) ? migrateDocument(document, schemaVersion) : document
  );
  return { ...json, controllers };
}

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

function checkReferences({ controllers, images }: ControllerFile): void {
  const controllerIds = new Set<string>();
  controllers.forEach((document, index) => {
    const path = ['controllers', index];
    const { id } = document.controller;
    if (controllerIds.has(id)) {
      throw createFieldError([...path, 'controller', 'id'], `The id "${id}" is used twice.`);
    }
    controllerIds.add(id);
    checkPartsMatchType(document, path);
    const [problem] = findDocumentProblems(document);
    if (problem) throw createFieldError([...path, ...problem.path], problem.message);
    const missingUri = listImageUris(document).find((uri) => images[uri] === undefined);
    if (missingUri) {
      throw createFieldError(['images'], `A panel's imageUri "${missingUri}" is not in the file.`);
    }
  });
}

/** Throws FileProblemError, naming the cause and the field, unless the whole file is valid. */
export function parseControllerFile(bytes: Uint8Array): ControllerFile {
  const json = migrateFile(parseJson(bytes));
  const result = controllerFileSchema.safeParse(json);
  if (!result.success) {
    const [issue] = result.error.issues;
    const detail = issue?.code === 'invalid_key' ? issue.issues[0] : issue;
    throw createFieldError(issue?.path ?? [], detail?.message ?? '');
  }
  checkReferences(result.data);
  return result.data;
}
