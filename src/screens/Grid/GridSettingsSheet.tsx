import type { ReactElement } from 'react';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import { ThemeField } from '@/components/ThemeField';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { palette } from '@/theme/tokens';
import { type NoteFieldsProps, NoteLayoutFields } from './NoteLayoutFields';
import { NoteOutputFields } from './NoteOutputFields';
import { RotationField, type RotationProps } from './RotationField';

interface GridSettingsSheetProps extends RotationProps {
  isVisible: boolean;
  snapshot: GridSnapshot;
  onNoteChange: NoteFieldsProps['onChange'];
  onProgrammerModeChange: (isOn: boolean) => void;
  onClose: () => void;
}

export function GridSettingsSheet(props: GridSettingsSheetProps): ReactElement {
  const { isVisible, snapshot, rotation, onNoteChange, onClose } = props;
  const { controller } = useSurfacePane();
  return (
    <ModalSheet isVisible={isVisible} title="Grid settings" placement="side" onClose={onClose}>
      <SectionHeader title="Note mode" />
      <NoteLayoutFields settings={snapshot.noteSettings} onChange={onNoteChange} />
      <NoteOutputFields snapshot={snapshot} onChange={onNoteChange} />
      <SectionHeader title="Appearance" />
      <ThemeField controller={controller} />
      <SectionHeader title="Rotation" />
      <RotationField rotation={rotation} onRotationChange={props.onRotationChange} />
      <AppText variant="label" color={palette.textTertiary}>
        For Logic’s Live Loops. Choose the same rotation in Logic’s Control Surface Setup.
      </AppText>
      <SwitchRow
        hasDivider
        title="Programmer mode"
        subtitle="Every pad and button sends MIDI, and the host lights them all."
        value={snapshot.layout === 'programmer'}
        onChange={props.onProgrammerModeChange}
      />
    </ModalSheet>
  );
}
