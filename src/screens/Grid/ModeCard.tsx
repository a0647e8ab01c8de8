import type { ReactElement } from 'react';

import { useSurfacePane } from '@/components/surfaceFrame/useSurfacePane';
import type { GridSnapshot } from '@/core/controllers/grid/gridModel';
import { getScale } from '@/core/controllers/grid/scales';
import {
  CLIP_ENTRIES,
  CUSTOM_ENTRIES,
  DRUM_RACK_ENTRIES,
  MIXER_ENTRIES,
  NOTE_ENTRIES,
  PROGRAMMER_ENTRIES,
} from './legendEntries';
import { type NoteFieldsProps, NoteLayoutFields } from './NoteLayoutFields';
import { PadLegendCard } from './PadLegendCard';
import { SideCard } from './SideCard';

interface ModeCardProps {
  snapshot: GridSnapshot;
  onNoteChange: NoteFieldsProps['onChange'];
}

/** Explains or configures the layout that the pads show. */
export function ModeCard({ snapshot, onNoteChange }: ModeCardProps): ReactElement {
  const { layout, isMixer, noteSettings } = snapshot;
  const { isLocked, isEditable } = useSurfacePane();
  const channelText = `Channel ${snapshot.noteChannel}`;

  if (layout === 'session' || layout === 'faders') {
    return isMixer ? (
      <PadLegendCard title="Mixer" entries={MIXER_ENTRIES} />
    ) : (
      <PadLegendCard title="Pad colors" entries={CLIP_ENTRIES} />
    );
  }
  if (layout === 'programmer') {
    return <PadLegendCard title="Programmer mode" entries={PROGRAMMER_ENTRIES} />;
  }
  if (layout !== 'note') {
    return <PadLegendCard title="Custom" note={channelText} entries={CUSTOM_ENTRIES} />;
  }
  if (snapshot.hasDrumRack) return <PadLegendCard title="Drum rack" entries={DRUM_RACK_ENTRIES} />;
  if (isLocked || !isEditable) {
    const name = noteSettings.isScaleLayout ? getScale(noteSettings).name : 'Chromatic';
    return <PadLegendCard title={name} note={channelText} entries={NOTE_ENTRIES} />;
  }
  return (
    <SideCard title="Notes" note={channelText}>
      <NoteLayoutFields settings={noteSettings} onChange={onNoteChange} />
    </SideCard>
  );
}
