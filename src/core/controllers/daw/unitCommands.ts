import {
  findStripButton,
  getStripButtonId,
  MAX_STRIP_COUNT,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import type { HostCommands } from '@/core/protocols/dawSurface/UnitProtocol';

/** Where one unit's eight strips lie on the surface. */
export interface UnitPosition {
  firstStripIndex: number;
  /** The main unit has the master section. */
  isMain: boolean;
}

/** Converts a fader or V-pot index of the surface to that of its unit. */
export function toUnitIndex(index: number): number {
  return index < MAX_STRIP_COUNT ? index % UNIT_STRIP_COUNT : index - UNIT_STRIP_COUNT;
}

/** Returns `surface` with the indexes of one unit. A second unit changes only its strips. */
export function createUnitCommands(
  surface: HostCommands,
  { firstStripIndex, isMain }: UnitPosition
): HostCommands {
  /** Converts the first argument of `command`, a fader, V-pot or strip index of the unit. */
  function convertIndex<TRest extends unknown[]>(
    command: (index: number, ...rest: TRest) => void
  ): typeof command {
    return (index, ...rest) => {
      if (index < UNIT_STRIP_COUNT) command(firstStripIndex + index, ...rest);
      else if (isMain) command(index + UNIT_STRIP_COUNT, ...rest);
    };
  }
  const ignoreCommand = (): void => undefined;

  return {
    setFaderValue: convertIndex(surface.setFaderValue),
    setRing: convertIndex(surface.setRing),
    writeStripText: convertIndex(surface.writeStripText),
    setMeterLevel: convertIndex(surface.setMeterLevel),
    setOverload: convertIndex(surface.setOverload),
    setStripColor: convertIndex(surface.setStripColor),
    setDigit: isMain ? surface.setDigit : ignoreCommand,
    writeMainText: isMain ? surface.writeMainText : ignoreCommand,
    clearSurface: surface.clearSurface,
    setLed(id, state) {
      const button = findStripButton(id);
      if (button)
        surface.setLed(getStripButtonId(button.kind, firstStripIndex + button.stripIndex), state);
      else if (isMain) surface.setLed(id, state);
    },
  };
}
