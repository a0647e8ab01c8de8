import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { AppText } from '@/components/common/AppText';
import { TextField } from '@/components/fields/TextField';
import { DiscardDialog } from '@/components/sheets/DiscardDialog';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { formatCount } from '@/core/common/formatCount';
import type { ControllerDocument } from '@/core/document/documentSchema';
import type { SetList } from '@/core/document/setListSchema';
import { createPastedSongs, listTitleLines } from '@/core/editor/setLists/pastedSongs';
import { appendSongs, findSongLimitProblem } from '@/core/editor/setLists/setListEdits';
import { useAppContext } from '@/hooks/useAppContext';
import { palette } from '@/theme/tokens';
import { useDocumentEdit } from './useDocumentEdit';

interface PasteTitlesSheetProps {
  document: ControllerDocument;
  setList: SetList;
  onClose: () => void;
}

export function PasteTitlesSheet({
  document,
  setList,
  onClose,
}: PasteTitlesSheetProps): ReactElement {
  const { createId } = useAppContext().services;
  const applyEdit = useDocumentEdit(document.controller.id);
  const [text, setText] = useState('');
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const lines = listTitleLines(text);
  const limitProblem = findSongLimitProblem(setList, lines.length);

  return (
    <ModalSheet
      isVisible
      title="Paste titles"
      subtitle={`Adds them to the end of “${setList.name}”.`}
      onClose={() => (lines.length > 0 ? setIsConfirmingDiscard(true) : onClose())}
      footer={
        <ActionButton
          label={lines.length > 0 ? `Add ${formatCount(lines.length, 'song')}` : 'Add songs'}
          variant="primary"
          isDisabled={lines.length === 0 || limitProblem !== undefined}
          style={styles.button}
          onPress={() => {
            applyEdit(appendSongs(setList.id, createPastedSongs(lines, document, createId)));
            onClose();
          }}
        />
      }
    >
      <TextField
        label="Titles, one per line"
        value={text}
        error={limitProblem}
        multiline
        autoFocus
        autoCorrect={false}
        minInputHeight={150}
        onChange={setText}
      />
      <AppText variant="label" color={palette.textTertiary} style={styles.hint}>
        Numbers and bullets are left out. A title that matches one of your songs or presets gets its
        settings. Rows from a spreadsheet may also have a key, a tempo and a cue.
      </AppText>
      <DiscardDialog
        isVisible={isConfirmingDiscard}
        onConfirm={onClose}
        onCancel={() => setIsConfirmingDiscard(false)}
      />
    </ModalSheet>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1 }, hint: { lineHeight: 17 } });
