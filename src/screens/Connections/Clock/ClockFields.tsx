import type { ReactElement } from 'react';
import { View } from 'react-native';

import { SwitchRow } from '@/components/fields/SwitchRow';
import { findClockSource, isClockReceiver } from '@/core/document/destinations/clockDestinations';
import {
  type DestinationSettings,
  getDestinationName,
} from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import { useAppStore } from '@/hooks/useAppContext';

interface ClockFieldsProps {
  controller: Controller;
  destination: MidiDestination;
}

export function ClockFields({ controller, destination }: ClockFieldsProps): ReactElement {
  const configurePorts = useAppStore('library', (state) => state.configurePorts);
  const name = getDestinationName(destination);
  const source = findClockSource(controller);
  const isReceiver = isClockReceiver(controller, destination);

  function configureDevice(settings: DestinationSettings, { id } = destination): void {
    void configurePorts(controller.id, settings, id);
  }

  /** A controller either sends its own clock or follows one device's. */
  function stopFollowing(): void {
    if (source) configureDevice({ isClockSource: undefined }, source);
  }

  return (
    <View>
      <SwitchRow
        title="Sends clock"
        subtitle={
          source
            ? `Off while the tempo follows ${getDestinationName(source)}`
            : `Tempo, Start and Stop go to ${name}`
        }
        value={isReceiver}
        onChange={(sendsClock) => {
          stopFollowing();
          configureDevice({ sendsClock });
        }}
      />
      {isReceiver && (
        <SwitchRow
          title="Also while stopped"
          subtitle="For delays and arpeggios that only need the tempo"
          value={destination.sendsClockWhileStopped === true}
          onChange={(sendsClockWhileStopped) => configureDevice({ sendsClockWhileStopped })}
        />
      )}
      <SwitchRow
        title="Follow its clock"
        subtitle={
          destination.midiInPort === undefined
            ? 'Needs an input port'
            : `Tempo, Start and Stop come from ${name}`
        }
        value={source?.id === destination.id}
        onChange={(isOn) => {
          stopFollowing();
          if (isOn) configureDevice({ isClockSource: true });
        }}
      />
    </View>
  );
}
