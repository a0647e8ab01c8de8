import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';

import { ActionButton } from '@/components/common/ActionButton';
import { formStyles } from '@/components/liveForm/FieldRow';
import type { BillboardForm } from './useBillboardForm';

export interface BillboardViewProps {
  form: BillboardForm;
  /** The text on the pads, which may be the host's. */
  runningText: string | undefined;
}

/** True while the pads show the text of the Message field. */
export function useIsDraftRunning({ form, runningText }: BillboardViewProps): boolean {
  return useWatch({ control: form.control, name: 'text' }) === runningText;
}

/** Start, and Stop while a text scrolls. The parent lays them out in a row. */
export function BillboardButtons(props: BillboardViewProps): ReactElement {
  const { form, runningText } = props;
  const isRunning = runningText !== undefined;
  const isDraftRunning = useIsDraftRunning(props);
  return (
    <>
      <ActionButton
        label={isDraftRunning ? 'Restart' : 'Start'}
        icon="play"
        variant={isRunning ? 'tonal' : 'primary'}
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
