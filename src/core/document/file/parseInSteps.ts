// Runs a Zod schema on a large value piece by piece. One `parse` of the whole value would block
// the thread and collect every problem, and a few bytes of input can cause a dozen problems.

import { z } from 'zod';

import { scaleSteps, type Steps } from '@/core/common/steps';
import { isJsonObject, type JsonObject } from '../migrations/rawDocument';
import { createFieldError, type FieldPath } from './FileProblemError';

/** The most JSON values that one step parses. */
const STEP_VALUE_COUNT = 200;

type Schema = z.core.$ZodType;

interface Child {
  key: string | number;
  value: unknown;
  schema: Schema;
}

/** Counts `value` and the values in it, but stops soon after `limit`. */
function countValues(value: unknown, limit: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  let count = 1;
  for (const child of Array.isArray(value) ? value : Object.values(value)) {
    if (count > limit) break;
    count += countValues(child, limit - count);
  }
  return count;
}

/** Throws FileProblemError for the first problem, with its field. */
export function parseField<TOutput>(
  schema: z.core.$ZodType<TOutput>,
  value: unknown,
  path: FieldPath
): TOutput {
  const result = z.safeParse(schema, value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const detail = issue?.code === 'invalid_key' ? issue.issues[0] : issue;
  throw createFieldError([...path, ...(issue?.path ?? [])], detail?.message ?? '');
}

/** The schema inside `schema` that applies to `value`, which is a list or an object. */
function selectSchema(schema: Schema, value: unknown): Schema {
  if (schema instanceof z.ZodOptional) return selectSchema(schema.unwrap(), value);
  if (!(schema instanceof z.ZodDiscriminatedUnion) || !isJsonObject(value)) return schema;
  const { discriminator } = schema.def;
  const matchesValue = (option: Schema): boolean =>
    option instanceof z.ZodObject &&
    z.safeParse(option.shape[discriminator] as Schema, value[discriminator]).success;
  return schema.options.find(matchesValue) ?? schema;
}

/** Runs the checks of `schema` itself, such as a maximum length, on a value with parsed children. */
function runOwnChecks({ def: { checks } }: z.ZodType, value: unknown, path: FieldPath): unknown {
  return parseField(z.unknown().clone({ type: 'unknown', checks }), value, path);
}

function* parseChildren(
  childCount: number,
  getChild: (index: number) => Child,
  path: FieldPath
): Steps<unknown[]> {
  const results: unknown[] = [];
  let stepValueCount = 0;
  for (let index = 0; index < childCount; index++) {
    const { key, value, schema } = getChild(index);
    const valueCount = countValues(value, STEP_VALUE_COUNT);
    const progress = (index + 1) / childCount;
    results.push(
      valueCount > STEP_VALUE_COUNT
        ? yield* scaleSteps(parseLarge(schema, value, [...path, key]), index / childCount, progress)
        : parseField(schema, value, [...path, key])
    );
    stepValueCount += valueCount;
    if (stepValueCount < STEP_VALUE_COUNT) continue;
    stepValueCount = 0;
    yield progress;
  }
  return results;
}

function* parseList(schema: z.ZodArray, items: unknown[], path: FieldPath): Steps<unknown> {
  const getItem = (key: number): Child => ({ key, value: items[key], schema: schema.element });
  const parsed = yield* parseChildren(items.length, getItem, path);
  return runOwnChecks(schema, parsed, path);
}

function* parseObject(schema: z.ZodObject, object: JsonObject, path: FieldPath): Steps<unknown> {
  const shape: Record<string, Schema> = schema.shape;
  const keys = Object.keys(shape);
  function getField(index: number): Child {
    const key = keys[index] ?? '';
    return { key, value: object[key], schema: shape[key] ?? z.never() };
  }
  const values = yield* parseChildren(keys.length, getField, path);
  const parsed = Object.fromEntries(
    keys.flatMap((key, index) => (values[index] === undefined ? [] : [[key, values[index]]]))
  );
  return runOwnChecks(schema, parsed, path);
}

function* parseRecord(schema: z.ZodRecord, record: JsonObject, path: FieldPath): Steps<unknown> {
  const keys = Object.keys(record);
  function getEntry(index: number): Child {
    const key = keys[index] ?? '';
    parseField(schema.keyType, key, [...path, key]);
    return { key, value: record[key], schema: schema.valueType };
  }
  const values = yield* parseChildren(keys.length, getEntry, path);
  const parsed = Object.fromEntries(keys.map((key, index) => [key, values[index]]));
  return runOwnChecks(schema, parsed, path);
}

function* parseLarge(outerSchema: Schema, value: unknown, path: FieldPath): Steps<unknown> {
  const schema = selectSchema(outerSchema, value);
  if (schema instanceof z.ZodArray && Array.isArray(value)) {
    return yield* parseList(schema, value, path);
  }
  if (schema instanceof z.ZodObject && isJsonObject(value)) {
    return yield* parseObject(schema, value, path);
  }
  if (schema instanceof z.ZodRecord && isJsonObject(value)) {
    return yield* parseRecord(schema, value, path);
  }
  return parseField(schema, value, path);
}

/** The result of `schema.parse(value)`. Throws FileProblemError at the first problem. */
export function* parseInSteps<TOutput>(
  schema: z.ZodType<TOutput>,
  value: unknown,
  path: FieldPath
): Steps<TOutput> {
  return (yield* parseLarge(schema, value, path)) as TOutput;
}
