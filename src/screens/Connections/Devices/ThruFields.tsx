import type { ReactElement } from 'react';

import { ActionButton } from '@/components/common/ActionButton';
import { SwitchRow } from '@/components/fields/SwitchRow';
import { NoticeBanner } from '@/components/notices/NoticeBanner';
import {
  configureDestination,
  getDestinationName,
} from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import {
  MAX_THRU_ZONES,
  THRU_LIMIT_MESSAGE,
  type ThruZone,
} from '@/core/document/remote/thruSchema';
import {
  createThruZone,
  findThruProblem,
  listEnabledZones,
  listThruDestinations,
} from '@/core/document/remote/thruZones';
import { useAppStore } from '@/hooks/useAppContext';
import { useToast } from '@/hooks/useToast';
import { ThruZoneFields } from './ThruZoneFields';

interface ThruFieldsProps {
  controller: Controller;
  source: MidiDestination;
}

/** Renders nothing until there is another MIDI device to play. */
export function ThruFields({ controller, source }: ThruFieldsProps): ReactElement | null {
  const updateDocument = useAppStore('library', (state) => state.updateDocument);
  const showToast = useToast();
  const destinations = listThruDestinations(controller);
  const targets = destinations.filter(({ id }) => id !== source.id);
  const zones = listEnabledZones(source);
  const [firstTarget] = targets;
  if (!destinations.includes(source) || (!firstTarget && zones.length === 0)) return null;
  const name = getDestinationName(source);

  function saveThru(thruZones: ThruZone[], isThruEnabled = thruZones.length > 0): void {
    void updateDocument(controller.id, (document) => ({
      ...document,
      controller: configureDestination(
        document.controller,
        { thruZones, isThruEnabled },
        source.id
      ),
    }));
  }

  /** Refuses a zone that would loop, so that the zones which work keep working. */
  function saveZones(nextZones: ThruZone[]): void {
    const problem = nextZones
      .filter(({ targetId }) => !zones.some((zone) => zone.targetId === targetId))
      .filter(({ targetId }) => targets.some(({ id }) => id === targetId))
      .map(({ targetId }) => findThruProblem(controller, source, targetId))
      .find(Boolean);
    if (problem) showToast(problem, { tone: 'warning' });
    else saveThru(nextZones);
  }

  function addZone(): void {
    const target =
      targets.find(({ id }) => !findThruProblem(controller, source, id)) ?? firstTarget;
    if (zones.length >= MAX_THRU_ZONES) showToast(THRU_LIMIT_MESSAGE, { tone: 'warning' });
    else if (target) saveZones([...zones, createThruZone(target.id)]);
  }

  function setEnabled(isEnabled: boolean): void {
    if (!isEnabled) saveThru(zones, false);
    else if (source.thruZones?.length) saveZones(source.thruZones);
    else addZone();
  }

  return (
    <>
      <SwitchRow
        title="Thru"
        subtitle={`Pass on what ${name} plays, while this controller is open`}
        feature="thru"
        hasDivider
        value={zones.length > 0}
        onChange={setEnabled}
      />
      {zones.length > 0 && source.midiInPort === undefined && (
        <NoticeBanner tone="warning" message={`Choose an In port, or ${name} cannot be heard.`} />
      )}
      {zones.map((zone, index) => (
        <ThruZoneFields
          key={`${index} of ${zones.length}`}
          title={zones.length > 1 ? `Zone ${index + 1}` : undefined}
          zone={zone}
          targets={targets}
          targetProblem={findThruProblem(controller, source, zone.targetId)}
          onChange={(edited) => saveZones(zones.map((other) => (other === zone ? edited : other)))}
          onRemove={() => saveThru(zones.filter((other) => other !== zone))}
        />
      ))}
      {zones.length > 0 && firstTarget && (
        <ActionButton label="Add a split or layer" icon="plus" variant="text" onPress={addZone} />
      )}
    </>
  );
}
