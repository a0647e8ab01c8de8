import type { z } from 'zod';

export interface FieldProblem {
  path: (string | number)[];
  /** For the user. */
  message: string;
}

/** One problem at `path`, or none when `message` is false or undefined. */
export function listProblemAt(
  path: FieldProblem['path'],
  message: string | false | undefined
): FieldProblem[] {
  return message ? [{ path, message }] : [];
}

export function prefixProblems(
  prefix: FieldProblem['path'],
  problems: readonly FieldProblem[]
): FieldProblem[] {
  return problems.map(({ path, message }) => ({ path: [...prefix, ...path], message }));
}

export function reportProblems(context: z.RefinementCtx, problems: readonly FieldProblem[]): void {
  for (const problem of problems) context.addIssue({ code: 'custom', ...problem });
}
