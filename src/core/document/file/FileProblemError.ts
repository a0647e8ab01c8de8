/** A file that cannot be imported or exported. `message` is written for the user. */
export class FileProblemError extends Error {}

export type FieldPath = readonly PropertyKey[];

export function createFieldError(path: FieldPath, message: string): FileProblemError {
  const field = path
    .map((key) => (typeof key === 'number' ? `[${key}]` : ` › ${String(key)}`))
    .join('')
    .replace(' › ', '');
  return new FileProblemError(`The field ${field} is not valid. ${message}`);
}

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / (1024 * 1024))} MB`;
}
