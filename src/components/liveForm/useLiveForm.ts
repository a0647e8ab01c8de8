import { zodResolver } from '@hookform/resolvers/zod';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
} from 'react';
import { type FieldValues, useForm } from 'react-hook-form';
import type { z } from 'zod';

import { type LiveForm, type LiveFormControl, useLiveFields } from './useLiveFields';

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

/**
 * A form without a submit button. Each acceptable change reaches `onChange` at once; other input
 * stays in its field with a message. When `value` changes elsewhere, as by an undo, only the
 * fields that changed are replaced. The parts of the form read it with `useLiveFields`.
 */
export function useLiveFormControl<TValues extends FieldValues>({
  value,
  schema,
  fieldSchemas,
  onChange,
}: LiveFormOptions<TValues>): LiveFormControl<TValues> {
  const resolver = useMemo(
    () => zodResolver(schema as z.ZodType<FieldValues, FieldValues>),
    [schema]
  );
  const { control, getValues, setValue, trigger } = useForm<FieldValues>({
    defaultValues: value,
    resolver,
  });
  const formId = useId();
  const rejectedInputs = useContext(RejectedInputContext);
  const findRejection = useCallback(
    ([key, input]: [string, unknown]) => fieldSchemas[key]?.safeParse(input).error?.issues[0],
    [fieldSchemas]
  );

  // `trigger` renders every part of the form, which a change from valid to valid does not need.
  const wasValid = useRef(true);
  const refreshErrors = useCallback(() => {
    const isValid = schema.safeParse(getValues()).success;
    if (isValid && wasValid.current) return;
    wasValid.current = isValid;
    void trigger();
    const rejection = Object.entries(getValues()).map(findRejection).find(Boolean);
    if (rejection) rejectedInputs?.set(formId, rejection.message);
    else rejectedInputs?.delete(formId);
  }, [findRejection, formId, getValues, rejectedInputs, schema, trigger]);
  useEffect(() => {
    refreshErrors();
    return () => void rejectedInputs?.delete(formId);
  }, [formId, refreshErrors, rejectedInputs]);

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

  const latestOnChange = useRef(onChange);
  useLayoutEffect(() => {
    latestOnChange.current = onChange;
  });
  const setValues = useCallback(
    (changes: FieldValues) => {
      const entries = Object.entries(changes);
      for (const [key, input] of entries) setValue(key, input);
      refreshErrors();
      const accepted = entries.filter((entry) => !findRejection(entry));
      if (accepted.length > 0) latestOnChange.current(Object.fromEntries(accepted) as TValues);
    },
    [findRejection, refreshErrors, setValue]
  );

  return useMemo(() => ({ control, setValues }), [control, setValues]);
}

/** A form that is small enough to render whole on every change. */
export function useLiveForm<TValues extends FieldValues>(
  options: LiveFormOptions<TValues>
): LiveForm<TValues> {
  return useLiveFields(useLiveFormControl(options)) as LiveForm<TValues>;
}
