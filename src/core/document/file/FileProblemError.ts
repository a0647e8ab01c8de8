/** A file that cannot be imported or exported. `message` is written for the user. */
export class FileProblemError extends Error {}

export function formatMegabytes(byteCount: number): string {
  return `${Math.ceil(byteCount / (1024 * 1024))} MB`;
}
