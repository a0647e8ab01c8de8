import { useLayoutEffect, useState } from 'react';

/**
 * The props of a controlled TextInput. In a sheet, `value` arrives one synchronous render after
 * `onChange`. A TextInput that renders with the old value writes it back to the native field, which
 * moves the cursor and ends a composition, so the typed text is its value for that render.
 */
export function useTypedText(
  value: string,
  onChange: (text: string) => void
): { value: string; onChangeText: (text: string) => void } {
  const [typed, setTyped] = useState<{ text: string; clear: () => void }>();
  useLayoutEffect(() => typed?.clear(), [typed]);
  return {
    value: typed?.text ?? value,
    onChangeText(text) {
      setTyped({ text, clear: () => setTyped(undefined) });
      onChange(text);
    },
  };
}
