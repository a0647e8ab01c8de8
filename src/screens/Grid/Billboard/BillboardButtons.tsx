import type { ReactElement } from 'react';

import { ActionButton } from '../../../components/common/ActionButton';
import { fieldRowStyles } from '../NoteLayoutFields';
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
        style={fieldRowStyles.field}
        onPress={form.startMessage}
      />
      {isRunning && (
        <ActionButton
          label="Stop"
          icon="stop"
          variant="primary"
          style={fieldRowStyles.field}
          onPress={form.stopMessage}
        />
      )}
    </>
  );
}
