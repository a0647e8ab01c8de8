import type { ReactElement } from 'react';

import { dataByteSchema } from '@/core/document/fieldSchemas';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { NumberField } from '@/components/fields/NumberField';
import { formStyles } from '@/components/liveForm/FieldRow';
import type { FieldBinding } from '@/components/liveForm/useLiveFields';

interface NoteFieldProps extends FieldBinding<number | undefined> {
  label: string;
}

/** A note number with its name beside it, for a FieldRow. */
export function NoteField(props: NoteFieldProps): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const note = dataByteSchema.safeParse(props.value).data;
  return (
    <NumberField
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
