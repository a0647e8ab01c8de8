import { type ReactElement, useSyncExternalStore } from 'react';

import { AppText } from '@/components/common/AppText';
import { ModalSheet } from '@/components/sheets/ModalSheet';
import { SectionHeader } from '@/components/layout/SectionHeader';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { ThemeField } from '@/components/ThemeField';
import { isLiveHost, type NoteSettings } from '@/core/document/gridStateSchema';
import { palette } from '@/theme/tokens';
import type { HostViewProps } from './HostViewProps';
import { NoteLayoutFields } from './NoteLayoutFields';
import { NoteOutputFields } from './NoteOutputFields';
import { RotationField } from './RotationField';
import { useGridState } from './useGridState';

interface GridSettingsSheetProps extends Pick<HostViewProps, 'document' | 'model'> {
  isVisible: boolean;
  onClose: () => void;
}

export function GridSettingsSheet({
  document,
  model,
  ...sheet
}: GridSettingsSheetProps): ReactElement {
  const snapshot = useSyncExternalStore(model.onSnapshot, model.getSnapshot);
  const [grid, updateGrid] = useGridState(document);
  const isLive = isLiveHost(document);

  function changeNoteSettings(changes: Partial<NoteSettings>): void {
    updateGrid(() => ({ noteSettings: { ...model.state.noteSettings, ...changes } }));
  }

  return (
    <ModalSheet {...sheet} title="Grid settings" placement="side">
      <SectionHeader title="Note mode" />
      <NoteLayoutFields settings={snapshot.noteSettings} onChange={changeNoteSettings} />
      <NoteOutputFields snapshot={snapshot} isLive={isLive} onChange={changeNoteSettings} />
      <SectionHeader title="Appearance" />
      <ThemeField controller={document.controller} />
      {!isLive && (
        <>
          <SectionHeader title="Rotation" />
          <RotationField
            rotation={grid.rotation}
            onRotationChange={(rotation) => updateGrid(() => ({ rotation }))}
          />
          <AppText variant="label" color={palette.textTertiary}>
            For Logic’s Live Loops. Choose the same rotation in Logic’s Control Surface Setup.
          </AppText>
          <SwitchRow
            hasDivider
            title="Programmer mode"
            subtitle="Every pad and button sends MIDI, and the host lights them all."
            value={snapshot.layout === 'programmer'}
            onChange={model.setProgrammerMode}
          />
        </>
      )}
    </ModalSheet>
  );
}
