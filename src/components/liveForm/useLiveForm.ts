import { zodResolver } from '@hookform/resolvers/zod';
import { createContext, useCallback, useContext, useEffect, useId, useMemo, useRef } from 'react';
import { type FieldError, type FieldValues, get, useForm, useWatch } from 'react-hook-form';
import type { z } from 'zod';

/**
 * By form, the message of typed input that was not passed on because no draft can hold it, such
 * as channel 17. The Editor does not save while one is on screen.
 */
export const RejectedInputContext = createContext<Map<string, string> | undefined>(undefined);

export interface LiveFormOptions<TValues> {
  value: TValues;
  /** Every rule. Its messages are shown at the fields. Memoize it. */
  schema: z.ZodType;
  /** A change that matches its field here is passed on, even when `schema` objects. */
  fieldSchemas: Record<string, z.ZodType | undefined>;
  onChange: (changes: Partial<TValues>) => void;
}

export interface FieldBinding<TValue, TInput = TValue> {
  value: TValue;
  onChange: (value: TInput) => void;
  error: string | undefined;
}

/** A blank number field yields undefined, which the schema then reports. */
type FieldInput<TValue> = TValue extends number ? number | undefined : TValue;

type ObjectKey<TValues> = {
  [TKey in keyof TValues]-?: NonNullable<TValues[TKey]> extends object ? TKey : never;
}[keyof TValues];

export interface LiveForm<TValues> {
  /** As typed, so possibly invalid. */
  values: TValues;
  setValues: (changes: Partial<TValues>) => void;
  /** `path` is dotted, as in `oscArguments.0.constant`. */
  getError: (path: string) => string | undefined;
  bindField: <TKey extends keyof TValues & string>(
    key: TKey
  ) => FieldBinding<TValues[TKey], FieldInput<TValues[TKey]>>;
  /** An optional boolean, which is false while absent. */
  bindFlag: (key: keyof TValues & string) => Omit<FieldBinding<boolean>, 'error'>;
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

/**
 * A form without a submit button. Each acceptable change reaches `onChange` at once; other input
 * stays in its field with a message. When `value` changes elsewhere, as by an undo, only the
 * fields that changed are replaced.
 */
export function useLiveForm<TValues extends FieldValues>({
  value,
  schema,
  fieldSchemas,
  onChange,
}: LiveFormOptions<TValues>): LiveForm<TValues> {
  const resolver = useMemo(
    () => zodResolver(schema as z.ZodType<FieldValues, FieldValues>),
    [schema]
  );
  const { control, getValues, setValue, trigger, formState } = useForm<FieldValues>({
    defaultValues: value,
    resolver,
  });
  const values: FieldValues = useWatch({ control });
  const { errors } = formState;

  // `trigger` renders the form once more, which a change from valid to valid does not need.
  const wasValid = useRef(true);
  const refreshErrors = useCallback(() => {
    const isValid = schema.safeParse(getValues()).success;
    if (!isValid || !wasValid.current) void trigger();
    wasValid.current = isValid;
  }, [getValues, schema, trigger]);
  useEffect(refreshErrors, [refreshErrors]);

  const previousValue = useRef(value);
  useEffect(() => {
    const previous = previousValue.current;
    previousValue.current = value;
    // The form holds copies, so its own changes are recognized by content.
    const staleKeys = Object.keys({ ...previous, ...value }).filter(
      (key) =>
        previous[key] !== value[key] &&
        JSON.stringify(getValues(key)) !== JSON.stringify(value[key])
    );
    for (const key of staleKeys) setValue(key, value[key]);
    if (staleKeys.length > 0) refreshErrors();
  }, [getValues, refreshErrors, setValue, value]);

  const findRejection = (key: string, input: unknown): string | undefined =>
    fieldSchemas[key]?.safeParse(input).error?.issues[0]?.message;

  const formId = useId();
  const rejectedInputs = useContext(RejectedInputContext);
  const rejection = Object.keys(errors)
    .map((key) => findRejection(key, values[key]))
    .find(Boolean);
  useEffect(() => {
    if (rejection === undefined) return undefined;
    rejectedInputs?.set(formId, rejection);
    return () => void rejectedInputs?.delete(formId);
  }, [formId, rejectedInputs, rejection]);

  function setValues(changes: FieldValues): void {
    const entries = Object.entries(changes);
    for (const [key, input] of entries) setValue(key, input);
    refreshErrors();
    const accepted = entries.filter(([key, input]) => findRejection(key, input) === undefined);
    if (accepted.length > 0) onChange(Object.fromEntries(accepted) as Partial<TValues>);
  }

  function getError(path: string): string | undefined {
    const error = get<object, FieldError | undefined>(errors, path);
    return error?.message ?? error?.root?.message;
  }

  function bindPath<TValue>(
    path: string,
    applyInput: (input: unknown) => FieldValues
  ): FieldBinding<TValue, unknown> {
    return {
      value: get<object, TValue>(values, path),
      onChange: (input) => setValues(applyInput(input)),
      error: getError(path),
    };
  }

  return {
    values: values as TValues,
    setValues,
    getError,
    bindField: (key) => bindPath(key, (input) => ({ [key]: input })),
    bindFlag: (key) => ({
      value: values[key] === true,
      onChange: (isOn) => setValues({ [key]: isOn }),
    }),
    bindPart: (key, part) =>
      bindPath(`${key}.${String(part)}`, (input) => {
        const container: unknown = values[key];
        const copy = Array.isArray(container) ? [] : {};
        return { [key]: Object.assign(copy, container, { [part]: input }) };
      }),
  };
}
