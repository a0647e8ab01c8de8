import type { ReactElement } from 'react';

import { AppText } from '../../components/common/AppText';
import { useSurfaceSession } from '../../components/surfaceFrame/useSurfaceSession';
import type { LaunchpadSnapshot } from '../../core/launchpad/launchpadDevice';
import { getScale } from '../../core/launchpad/scales';
import { palette } from '../../theme/tokens';
import { type NoteFieldsProps, NoteLayoutFields } from './NoteLayoutFields';
import { PadLegendCard } from './PadLegendCard';
import { SideCard } from './SideCard';

interface ModeCardProps {
  snapshot: LaunchpadSnapshot;
  onNoteChange: NoteFieldsProps['onChange'];
}

function TextCard(props: { title: string; note?: string; text: string }): ReactElement {
  return (
    <SideCard title={props.title} note={props.note}>
      <AppText color={palette.textSecondary}>{props.text}</AppText>
    </SideCard>
  );
}

/** Explains or configures the layout that the pads show. */
export function ModeCard({ snapshot, onNoteChange }: ModeCardProps): ReactElement {
  const { layout, isMixer, noteSettings } = snapshot;
  const { isLocked, isEditable } = useSurfaceSession();
  const channelText = `Channel ${snapshot.noteChannel}`;

  if (layout === 'session' || layout === 'faders') return <PadLegendCard isMixer={isMixer} />;
  if (layout === 'programmer') {
    const text = 'The host controls every pad and button. Turn this off in Grid settings.';
    return <TextCard title="Programmer mode" text={text} />;
  }
  if (layout !== 'note') {
    const text = 'Choose drums, keys or one of two lighting layouts with the side buttons.';
    return <TextCard title="Custom" note={channelText} text={text} />;
  }
  if (snapshot.hasDrumRack) {
    const text = 'The pads play the armed track’s drum rack. The arrows reach more pads.';
    return <TextCard title="Drum rack" text={text} />;
  }
  if (isLocked || !isEditable) {
    const text = 'The arrows change the octave and root. The side buttons choose a scale.';
    return <TextCard title={getScale(noteSettings).name} note={channelText} text={text} />;
  }
  return (
    <SideCard title="Notes" note={channelText}>
      <NoteLayoutFields settings={noteSettings} onChange={onNoteChange} />
    </SideCard>
  );
}
