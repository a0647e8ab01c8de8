import type { ReactElement } from 'react';

import { dataByteSchema } from '@/core/common/fieldSchemas';
import { formatNoteName, parseNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { AppText } from '@/components/common/AppText';
import { formatNumberText, parseNumberText } from '@/components/fields/numberText';
import { BufferedField, type BufferedFieldProps } from '@/components/liveForm/BufferedField';
import { formStyles } from '@/components/liveForm/FieldRow';

/** Takes a note's number or name, and shows the stored number with its name. For a FieldRow. */
export function NoteField(props: BufferedFieldProps<number | undefined>): ReactElement {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  const note = dataByteSchema.safeParse(props.value).data;
  return (
    <BufferedField
      {...props}
      format={formatNumberText}
      parse={(text) => parseNoteName(text, middleC) ?? parseNumberText(text)}
      autoCorrect={false}
      keyboardType="numbers-and-punctuation"
      returnKeyType="done"
      selectTextOnFocus
      style={formStyles.cell}
      accessory={
        <AppText variant="valueSmall" color={palette.accentText}>
          {note === undefined ? '' : formatNoteName(note, middleC)}
        </AppText>
      }
    />
  );
}
