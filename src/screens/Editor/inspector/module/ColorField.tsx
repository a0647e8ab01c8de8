import type { ReactElement } from 'react';

import { BufferedTextField } from '@/components/liveForm/BufferedField';
import type { FieldBinding } from '@/components/liveForm/useFieldBindings';
import { ColorRow } from '../../moduleFields/ColorRow';

/** The standard colors, and any other as hex. */
export function ColorField(binding: FieldBinding<string | undefined, string>): ReactElement {
  return (
    <ColorRow value={binding.value} onChange={binding.onChange}>
      <BufferedTextField
        label="Color in hex"
        isMonospace
        autoCapitalize="characters"
        {...binding}
      />
    </ColorRow>
  );
}
