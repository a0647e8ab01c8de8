import type { ReactElement } from 'react';

import { TextField } from '@/components/fields/TextField';
import type { FieldBinding } from '@/components/liveForm/useLiveFields';
import { ColorRow } from './ColorRow';

/** The standard colors, and any other as hex. */
export function ColorField({
  value,
  onChange,
  error,
}: FieldBinding<string | undefined, string>): ReactElement {
  return (
    <ColorRow value={error ? undefined : value} onChange={onChange} showsChildren={Boolean(error)}>
      <TextField
        label="Color in hex"
        isMonospace
        autoCapitalize="characters"
        value={value}
        error={error}
        onChange={onChange}
      />
    </ColorRow>
  );
}
