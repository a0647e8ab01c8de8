import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { formStyles } from '@/components/liveForm/FieldRow';
import type { BillboardForm } from './useBillboardForm';

export interface BillboardViewProps {
  form: BillboardForm;
  isRunning: boolean;
}

/** Start, and Stop while a text scrolls. The parent lays them out in a row. */
export function BillboardButtons(props: BillboardViewProps & { isPrimary: boolean }): ReactElement {
  const { form, isRunning, isPrimary } = props;
  return (
    <>
      <ActionButton
        label={isRunning ? 'Restart' : 'Start'}
        icon="play"
        variant={isPrimary && !isRunning ? 'primary' : 'tonal'}
        style={formStyles.cell}
        onPress={form.startMessage}
      />
      {isRunning && (
        <ActionButton
          label="Stop"
          icon="stop"
          variant="primary"
          style={formStyles.cell}
          onPress={form.stopMessage}
        />
      )}
    </>
  );
}
