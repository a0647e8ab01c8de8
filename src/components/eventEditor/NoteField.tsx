import type { ReactElement } from 'react';

import { dataByteSchema } from '@/core/document/fieldSchemas';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { type BufferedFieldProps, BufferedNumberField } from '@/components/liveForm/BufferedField';
import { formStyles } from '@/components/liveForm/FieldRow';

/** A note number with its name beside it, for a FieldRow. */
export function NoteField(props: BufferedFieldProps<number | undefined>): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const note = dataByteSchema.safeParse(props.value).data;
  return (
    <BufferedNumberField
      {...props}
      style={formStyles.cell}
      accessory={
        <AppText variant="valueSmall" color={palette.accentText}>
          {note === undefined ? '' : formatNoteName(note, middleC)}
        </AppText>
      }
    />
  );
}
