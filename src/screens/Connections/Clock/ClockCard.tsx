import type { ReactElement } from 'react';

import { OutlinedCard } from '@/components/common/OutlinedCard';
import { usesClock } from '@/core/document/destinations/clockDestinations';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';
import { ClockFields } from './ClockFields';

/** The clock settings of a controller with one MIDI device, once it has a use for them. */
export function ClockCard({ controller }: { controller: Controller }): ReactElement | null {
  const document = useAppStore('library', ({ documents }) => documents.get(controller.id));
  if (!document || !usesClock(document)) return null;
  return (
    <OutlinedCard title="Clock" icon="metronome">
      <ClockFields controller={controller} destination={getMidiDestination(controller)} />
    </OutlinedCard>
  );
}
