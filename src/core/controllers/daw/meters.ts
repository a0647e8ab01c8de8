import type { Clock } from '@/core/common/clock';
import type { ReportChange } from './changes';
import type { HostCommands } from '@/core/protocols/mackie/decoder';
import { STRIP_COUNT } from '@/core/protocols/mackie/protocol';

const METER_DECAY_MS_PER_LEVEL = 150;

export interface MeterReading {
  /** 0..12. */
  level: number;
  isOverloaded: boolean;
}

export interface Meters extends Pick<HostCommands, 'setMeterLevel' | 'setOverload'> {
  getMeter: (stripIndex: number) => MeterReading;
  isDecaying: () => boolean;
  /** Reports each meter that has decayed since it was last reported. */
  reportDecay: () => void;
  clear: () => void;
}

/** A level is a function of time, so it is correct without a timer while no surface shows it. */
export function createMeters(
  clock: Clock,
  holdsLevels: () => boolean,
  reportChange: ReportChange
): Meters {
  const meters = Array.from({ length: STRIP_COUNT }, () => ({
    receivedLevel: 0,
    receivedAtMs: 0,
    reportedLevel: 0,
    isOverloaded: false,
  }));

  function getLevel(stripIndex: number): number {
    const meter = meters[stripIndex];
    if (!meter) return 0;
    const elapsedMs = holdsLevels() ? 0 : clock.getTimeMs() - meter.receivedAtMs;
    return Math.max(0, meter.receivedLevel - Math.floor(elapsedMs / METER_DECAY_MS_PER_LEVEL));
  }

  function reportLevel(stripIndex: number, level: number): void {
    const meter = meters[stripIndex];
    if (!meter || meter.reportedLevel === level) return;
    meter.reportedLevel = level;
    reportChange('meter', stripIndex);
  }

  function setMeterLevel(stripIndex: number, level: number): void {
    const meter = meters[stripIndex];
    if (!meter) return;
    meter.receivedLevel = level;
    meter.receivedAtMs = clock.getTimeMs();
    reportLevel(stripIndex, level);
  }

  function setOverload(stripIndex: number, isOverloaded: boolean): void {
    const meter = meters[stripIndex];
    if (!meter || meter.isOverloaded === isOverloaded) return;
    meter.isOverloaded = isOverloaded;
    reportChange('meter', stripIndex);
  }

  return {
    setMeterLevel,
    setOverload,
    getMeter: (stripIndex) => ({
      level: getLevel(stripIndex),
      isOverloaded: meters[stripIndex]?.isOverloaded ?? false,
    }),
    isDecaying: () => !holdsLevels() && meters.some((meter) => meter.reportedLevel > 0),
    reportDecay: () => meters.forEach((_, index) => reportLevel(index, getLevel(index))),
    clear() {
      meters.forEach((_, stripIndex) => {
        setMeterLevel(stripIndex, 0);
        setOverload(stripIndex, false);
      });
    },
  };
}
