import type { ReactElement } from 'react';

import { BufferedNumberField } from '@/components/liveForm/BufferedField';
import type { ActionFieldsProps } from './ActionFieldsProps';

export function RandomizeFields({ form }: ActionFieldsProps): ReactElement | null {
  const { action } = form.values;
  if (action?.kind !== 'randomizePage' && action?.kind !== 'randomizePanel') return null;
  return (
    <BufferedNumberField
      label="Amount in percent"
      hint="10 varies the sound, 100 replaces it. Volume, programs and excluded modules stay."
      {...form.bindValue('action.amountPercent', action.amountPercent, (amountPercent) => ({
        action: { ...action, amountPercent },
      }))}
    />
  );
}
