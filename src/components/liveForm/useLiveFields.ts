import {
  type Control,
  type FieldError,
  type FieldValues,
  get,
  useFormState,
  useWatch,
} from 'react-hook-form';

/** Keeps its identity while the form is mounted, so a memoized part can take it as a prop. */
export interface LiveFormControl<TValues> {
  control: Control;
  setValues: (changes: Partial<TValues>) => void;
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

/** Renders the caller when the result of `select` changes in content. */
export function useLiveValue<TValues, TResult>(
  { control }: LiveFormControl<TValues>,
  select: (values: TValues) => TResult
): TResult {
  return useWatch({ control, compute: (values) => select(values as TValues) });
}

/** The fields `keys` of a form, or all of them. Changes of other fields do not render the caller. */
export function useLiveFields<TValues extends FieldValues, TKey extends keyof TValues>(
  formControl: LiveFormControl<TValues>,
  keys?: readonly TKey[]
): LiveForm<Pick<TValues, TKey>> {
  const values: FieldValues = useLiveValue(formControl, (allValues) =>
    keys ? Object.fromEntries(keys.map((key) => [key, allValues[key]])) : allValues
  );
  const { errors } = useFormState({ control: formControl.control });
  const setValues = (changes: FieldValues): void =>
    formControl.setValues(changes as Partial<TValues>);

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
