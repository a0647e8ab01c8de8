import { type ReactElement, useState } from 'react';

import { ListRow } from '@/components/common/ListRow';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { useFeatureGate } from '@/hooks/useFeature';
import { SysexSettingsSheet } from './SysexSettingsSheet';

interface SysexSettingsRowProps {
  controller: Controller;
  /** Absent: the default MIDI destination. */
  destinationId?: string;
}

/** Summarizes a device's SysEx settings, and opens them. */
export function SysexSettingsRow({
  controller,
  destinationId,
}: SysexSettingsRowProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const requireFeature = useFeatureGate();
  const destination = getMidiDestination(controller, destinationId);
  const { sysexDeviceId = 0, sysexIntervalMs, patchDump } = destination;
  const summary = [
    `Device id ${sysexDeviceId + 1}`,
    sysexIntervalMs ? `${sysexIntervalMs} ms` : 'no pause',
    patchDump ? 'patch dump' : 'no patch dump',
  ];
  return (
    <>
      <ListRow
        title="SysEx settings"
        subtitle={summary.join(' · ')}
        feature="advancedMidi"
        onPress={() => requireFeature('advancedMidi', () => setIsOpen(true))}
      />
      {isOpen && (
        <SysexSettingsSheet
          controllerId={controller.id}
          destination={destination}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
