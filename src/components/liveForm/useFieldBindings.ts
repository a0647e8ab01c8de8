import { useState } from 'react';
import type { z } from 'zod';

/** A zod issue, or a rule's problem in the same shape. */
interface ValueProblem {
  path: readonly PropertyKey[];
  message: string;
}

export interface FieldBinding<TValue, TInput = TValue> {
  value: TValue;
  /** The message of a broken rule. */
  error: string | undefined;
  /** Returns why `input` cannot be stored. */
  validate: (input: TInput) => string | undefined;
  /** Receives each keystroke of a buffered field. */
  onInput: (input: TInput) => void;
  onChange: (input: TInput) => void;
}

/** A blank number field yields undefined, which the schema then reports. */
type FieldInput<TValue> = TValue extends number ? number | undefined : TValue;

type ObjectKey<TValues> = {
  [TKey in keyof TValues]-?: NonNullable<TValues[TKey]> extends object ? TKey : never;
}[keyof TValues];

/** Unchecked until `listRefusals` has accepted it. */
type InputChanges<TValues> = { [TKey in keyof TValues]?: unknown };

export interface FieldBindings<TValues> {
  /** As stored. */
  values: TValues;
  /** `values` with the acceptable text that is being typed. */
  previewValues: TValues;
  setValues: (changes: Partial<TValues>) => void;
  /** `path` is dotted, as in `oscArguments.0.constant`. */
  getError: (path: string) => string | undefined;
  /** Shows `value` and the problems at `path`. `getChanges` converts the field's input. */
  bindValue: <TValue, TInput = FieldInput<TValue>>(
    path: string,
    value: TValue,
    getChanges: (input: TInput) => InputChanges<TValues>
  ) => FieldBinding<TValue, TInput>;
  bindField: <TKey extends keyof TValues & string>(
    key: TKey
  ) => FieldBinding<TValues[TKey], FieldInput<TValues[TKey]>>;
  /** An optional boolean, which is false while absent. */
  bindFlag: (key: keyof TValues & string) => Pick<FieldBinding<boolean>, 'value' | 'onChange'>;
  /** A property or an element of the object or array at `key`. */
  bindPart: <
    TKey extends ObjectKey<TValues> & string,
    TPart extends keyof NonNullable<TValues[TKey]>,
  >(
    key: TKey,
    part: TPart
  ) => FieldBinding<
    NonNullable<TValues[TKey]>[TPart],
    FieldInput<NonNullable<TValues[TKey]>[TPart]>
  >;
}

interface FieldBindingOptions<TValues> {
  values: TValues;
  /** What cannot be stored, such as channel 17. A buffered field does not commit it. */
  listRefusals: (candidate: TValues) => readonly ValueProblem[];
  /** Broken rules that can be stored and corrected in another field, such as min equal to max. */
  listProblems?: (values: TValues) => readonly ValueProblem[];
  onChange: (changes: Partial<TValues>) => void;
}

export function listSchemaIssues(schema: z.ZodType, candidate: unknown): readonly ValueProblem[] {
  return schema.safeParse(candidate).error?.issues ?? [];
}

function findMessage(problems: readonly ValueProblem[], path: string): string | undefined {
  return problems.find((problem) => problem.path.join('.') === path)?.message;
}

/** Connects fields to `values`, which the caller stores. There is no submit button. */
export function useFieldBindings<TValues extends object>({
  values,
  listRefusals,
  listProblems,
  onChange,
}: FieldBindingOptions<TValues>): FieldBindings<TValues> {
  const [typedChanges, setTypedChanges] = useState<InputChanges<TValues>>();
  const previewValues = typedChanges ? { ...values, ...typedChanges } : values;
  const problems = listProblems?.(previewValues) ?? [];

  function setValues(changes: InputChanges<TValues>): void {
    setTypedChanges(undefined);
    onChange(changes as Partial<TValues>);
  }

  const bindValue: FieldBindings<TValues>['bindValue'] = (path, value, getChanges) => {
    const findRefusal = (changes: InputChanges<TValues>): string | undefined =>
      findMessage(listRefusals({ ...values, ...changes }), path);
    return {
      value,
      error: findMessage(problems, path),
      validate: (input) => findRefusal(getChanges(input)),
      onInput(input) {
        const changes = getChanges(input);
        setTypedChanges(findRefusal(changes) === undefined ? changes : undefined);
      },
      onChange: (input) => setValues(getChanges(input)),
    };
  };
  const createChanges = (key: keyof TValues, input: unknown): InputChanges<TValues> =>
    ({ [key]: input }) as InputChanges<TValues>;

  return {
    values,
    previewValues,
    setValues,
    getError: (path) => findMessage(problems, path),
    bindValue,
    bindField: (key) => bindValue(key, values[key], (input) => createChanges(key, input)),
    bindFlag: (key) => ({
      value: values[key] === true,
      onChange: (isOn) => setValues(createChanges(key, isOn)),
    }),
    bindPart(key, part) {
      const container = values[key] as NonNullable<TValues[typeof key]>;
      return bindValue(`${key}.${String(part)}`, container[part], (input) => {
        const copy = Array.isArray(container) ? [] : {};
        return createChanges(key, Object.assign(copy, container, { [part]: input }));
      });
    },
  };
}
