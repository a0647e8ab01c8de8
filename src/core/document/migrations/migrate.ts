import type { ControllerDocument } from '../documentSchema';
import type { MigrationStep } from './MigrationStep';
import type { RawDocument } from './rawDocument';
import { VERSION_2_STEPS } from './version2/steps';

/** The steps at index `i` lead from version `i + 1` to version `i + 2`. */
const MIGRATIONS: readonly (readonly MigrationStep[])[] = [VERSION_2_STEPS];

/** The version of storage and of files. It is derived, so no version can lack its migration. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

function listSteps(version: number): MigrationStep[] {
  if (!Number.isInteger(version) || version < 1 || version > FORMAT_VERSION) {
    throw new RangeError(`version must be an integer in 1..${FORMAT_VERSION}, received ${version}`);
  }
  return MIGRATIONS.slice(version - 1).flat();
}

/** Converts `document` from `version` to FORMAT_VERSION. The caller validates the result. */
export function migrateDocument(document: RawDocument, version: number): RawDocument {
  return listSteps(version).reduce(
    (result, step) => (step.migrateDocument ? step.migrateDocument(result) : result),
    document
  );
}

export function migrateLiveState(
  liveState: unknown,
  version: number,
  document: ControllerDocument
): unknown {
  return listSteps(version).reduce(
    (result, step) => (step.migrateLiveState ? step.migrateLiveState(result, document) : result),
    liveState
  );
}

export function migrateRecord(data: unknown, version: number, key: string): unknown {
  return listSteps(version).reduce(
    (result, step) => (step.migrateRecord ? step.migrateRecord(result, key) : result),
    data
  );
}
