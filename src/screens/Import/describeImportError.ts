import { getErrorMessage } from '@/core/common/errors';
import { FileProblemError } from '@/core/document/file/FileProblemError';

export function describeImportError(error: unknown): string {
  const prefix = error instanceof FileProblemError ? '' : 'The file could not be read: ';
  return prefix + getErrorMessage(error);
}
