import {
  type ButtonId,
  findStripButton,
  getStripButtonId,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import type { Clock } from '@/core/common/clock';
import { createMackieUnit } from './demoMackieUnit';
import { createDemoSession, type DemoSession } from './demoSession';
import type { CreateDemoUnit, DemoUnit } from './DemoUnit';
import type { CreateHost } from './SimulatedHost';

/**
 * The hosts of the two ports of one demo project. It has 16 strips while the second port is open,
 * and starts afresh after both were closed.
 */
export function createDemoDawHosts(createUnit: CreateDemoUnit): [CreateHost, CreateHost] {
  const units = new Map<number, DemoUnit>();
  let sharedSession: DemoSession | undefined;
  const getUnit = (stripIndex: number): DemoUnit | undefined =>
    units.get(Math.floor(stripIndex / UNIT_STRIP_COUNT));

  const createSession = (clock: Clock): DemoSession =>
    createDemoSession(clock, () => (units.has(1) ? 2 : 1) * UNIT_STRIP_COUNT, {
      onChange: () => units.forEach((unit) => unit.sendState()),
      onStripChange: (stripIndex) => getUnit(stripIndex)?.sendStrip(stripIndex % UNIT_STRIP_COUNT),
      onPositionChange: () => units.get(0)?.sendPosition(),
      onMeter: (stripIndex, level) =>
        getUnit(stripIndex)?.sendMeter(stripIndex % UNIT_STRIP_COUNT, level),
    });

  const createUnitHost =
    (unitIndex: number): CreateHost =>
    (clock, send) => {
      const session = (sharedSession ??= createSession(clock));
      const firstStripIndex = unitIndex * UNIT_STRIP_COUNT;
      function setButton(unitId: ButtonId, isPressed: boolean): void {
        const button = findStripButton(unitId);
        const id = button
          ? getStripButtonId(button.kind, firstStripIndex + button.stripIndex)
          : unitId;
        if (isPressed) session.pressButton(id);
        else session.releaseButton(id);
      }
      const unit = createUnit({ clock, send, session, firstStripIndex, setButton });
      units.set(unitIndex, unit);
      return {
        receive: unit.receive,
        stop() {
          unit.stop();
          if (units.get(unitIndex) === unit) units.delete(unitIndex);
          if (units.size > 0) return;
          session.stopPlayback();
          sharedSession = undefined;
        },
      };
    };
  return [createUnitHost(0), createUnitHost(1)];
}

/** A project of its own on one Mackie Control port. */
export const createDemoDaw: CreateHost = (clock, send) =>
  createDemoDawHosts(createMackieUnit)[0](clock, send);
