import {
  EXTENDER_DESTINATION_ID,
  getMidiDestination,
} from '@/core/document/destinations/destinations';
import type { MidiDestination } from '@/core/document/destinations/destinationSchema';
import type { Controller } from '@/core/document/documentSchema';
import {
  type ButtonId,
  findStripButton,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import type { HostCommands, UnitProtocol } from '@/core/protocols/dawSurface/UnitProtocol';
import { createHuiProtocol } from '@/core/protocols/hui/huiProtocol';
import { createSerialNumber } from '@/core/protocols/mackie/handshake';
import { createMackieProtocol } from '@/core/protocols/mackie/mackieProtocol';
import { getModelId, listConsecutive } from '@/core/protocols/mackie/protocol';
import type { ModelContext } from '@/core/runtime/ControllerModel';
import { DEFAULT_MIDI_ROUTE_ID, type RouteId } from '@/core/runtime/routes/routeIds';
import { MASTER_FADER_INDEX } from './controlIndexes';
import type { DawSettings } from './dawSettings';
import type { Faders } from './faders';
import { createHostUnit, type HostUnit } from './hostUnit';
import type { Indicators } from './indicators';
import type { Meters } from './meters';
import { createUnitCommands, type UnitPosition } from './unitCommands';

/** The main unit's route, then that of the second unit. */
export const HOST_ROUTE_IDS: readonly RouteId[] = [DEFAULT_MIDI_ROUTE_ID, EXTENDER_DESTINATION_ID];

export interface SurfaceState {
  indicators: Indicators;
  faders: Faders;
  meters: Meters;
}

export interface PlacedUnit extends HostUnit {
  routeId: RouteId;
  stripIndexes: readonly number[];
  clearMeters: () => void;
  /** Clears all that this unit's host has shown. */
  clearState: () => void;
}

/** The one or two units of a surface. */
export interface HostUnits {
  listUnits: () => readonly PlacedUnit[];
  findUnit: (routeId?: RouteId) => PlacedUnit | undefined;
  /** The unit that has a button, or a fader or V-pot index. */
  getUnit: (control: ButtonId | number) => PlacedUnit;
  /** Clears each unit whose host is now another one, and announces each that the host must learn anew. Returns whether the units changed. */
  configureUnits: (controller: Controller, settings: DawSettings) => boolean;
}

interface UnitConfiguration extends UnitPosition {
  routeId: RouteId;
  /** Undefined for HUI. */
  modelId: number | undefined;
  destination: MidiDestination;
}

function listConfigurations(controller: Controller, settings: DawSettings): UnitConfiguration[] {
  const routeIds = HOST_ROUTE_IDS.slice(0, settings.stripCount / UNIT_STRIP_COUNT);
  return routeIds.map((routeId) => {
    const isMain = routeId === DEFAULT_MIDI_ROUTE_ID;
    const isExtender = settings.isExtender || !isMain;
    return {
      routeId,
      isMain,
      firstStripIndex: isMain === settings.isSecondUnitLeft ? UNIT_STRIP_COUNT : 0,
      modelId:
        settings.protocolId === 'mackie' ? getModelId(settings.model, isExtender) : undefined,
      destination: getMidiDestination(controller, routeId),
    };
  });
}

/** True when the state that the host of `previous` sent also holds for `next`. */
function isSameSurface(previous: UnitConfiguration, next: UnitConfiguration): boolean {
  return (
    previous.firstStripIndex === next.firstStripIndex &&
    (previous.modelId === undefined) === (next.modelId === undefined) &&
    previous.destination.midiInPort === next.destination.midiInPort
  );
}

export function createHostUnits(
  context: ModelContext,
  { indicators, faders, meters }: SurfaceState,
  onOnlineChange: () => void
): HostUnits {
  let configurations: UnitConfiguration[] = [];
  let units: PlacedUnit[] = [];
  let unitsByRoute = new Map<RouteId, PlacedUnit>();

  function createProtocol(
    { id }: Controller,
    { modelId, isMain }: UnitConfiguration
  ): UnitProtocol {
    if (modelId === undefined) return createHuiProtocol();
    return createMackieProtocol({
      modelId,
      serialNumber: createSerialNumber(isMain ? id : `${id}x`),
    });
  }

  function createUnit(
    controller: Controller,
    configuration: UnitConfiguration,
    unitIndex: number
  ): PlacedUnit {
    const { routeId, firstStripIndex, isMain } = configuration;
    const stripIndexes = listConsecutive(firstStripIndex, UNIT_STRIP_COUNT);
    const clearMeters = (): void => stripIndexes.forEach(meters.clearMeter);
    function clearState(): void {
      for (const index of isMain ? [...stripIndexes, MASTER_FADER_INDEX] : stripIndexes)
        faders.setFaderValue(index, 0);
      stripIndexes.forEach(indicators.clearStrip);
      if (isMain) indicators.clearMasterSection();
      clearMeters();
    }
    const surface: HostCommands = { ...indicators, ...faders, ...meters, clearSurface: clearState };
    const unit = createHostUnit({
      clock: context.clock,
      output: isMain ? context.midi : context.getOutput(routeId),
      protocol: createProtocol(controller, configuration),
      commands: createUnitCommands(surface, configuration),
      isLossy: () => configurations[unitIndex]?.destination.midiOutPortKind === 'network',
      onOnlineChange,
      onPingTimeout: clearMeters,
    });
    return { ...unit, routeId, stripIndexes, clearMeters, clearState };
  }

  return {
    listUnits: () => units,
    findUnit: (routeId = DEFAULT_MIDI_ROUTE_ID) => unitsByRoute.get(routeId),
    getUnit(control) {
      const index = typeof control === 'number' ? control : findStripButton(control)?.stripIndex;
      const unit = units.find(({ stripIndexes }) => stripIndexes.includes(index ?? -1)) ?? units[0];
      if (!unit) throw new Error('configureUnits must be called before getUnit');
      return unit;
    },
    configureUnits(controller, settings) {
      const previousConfigurations = configurations;
      const previousUnits = units;
      configurations = listConfigurations(controller, settings);
      units = configurations.map((next, index) => {
        const previous = previousConfigurations[index];
        const isKept =
          previous && isSameSurface(previous, next) && previous.modelId === next.modelId;
        return (isKept && previousUnits[index]) || createUnit(controller, next, index);
      });
      unitsByRoute = new Map(units.map((unit) => [unit.routeId, unit]));
      previousUnits.forEach((unit, index) => {
        const previous = previousConfigurations[index];
        const next = configurations[index];
        if (unit === units[index] || !previous) return;
        if (!next || !isSameSurface(previous, next)) unit.clearState();
        unit.setOffline();
      });
      // On another port, the unit is announced when that port connects.
      configurations.forEach(({ destination }, index) => {
        const isSamePort =
          previousConfigurations[index]?.destination.midiInPort === destination.midiInPort;
        if (previousUnits[index] && units[index] !== previousUnits[index] && isSamePort)
          units[index]?.requestRefresh();
      });
      if (units.length !== previousUnits.length) onOnlineChange();
      return (
        units.length !== previousUnits.length ||
        units.some((unit, index) => unit !== previousUnits[index])
      );
    },
  };
}
