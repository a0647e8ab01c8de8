import type { Clock } from '@/core/common/clock';
import type { ReportChange } from './changes';
import { MAX_STRIP_COUNT } from '@/core/protocols/dawSurface/buttonIds';
import type { HostCommands, MeterSide } from '@/core/protocols/dawSurface/UnitProtocol';

const METER_DECAY_MS_PER_LEVEL = 150;

export interface MeterReading {
  /** 0..12: the mono level, or the left one. */
  level: number;
  /** Only from a host that sends sides. It never decays. */
  rightLevel?: number;
  isOverloaded: boolean;
}

export interface Meters extends Pick<HostCommands, 'setMeterLevel' | 'setOverload'> {
  getMeter: (stripIndex: number) => MeterReading;
  isDecaying: () => boolean;
  /** Reports each meter that has decayed since it was last reported. */
  reportDecay: () => void;
  clearMeter: (stripIndex: number) => void;
}

/** A level is a function of time, so it is correct without a timer while no surface shows it. */
export function createMeters(
  clock: Clock,
  holdsLevels: () => boolean,
  reportChange: ReportChange
): Meters {
  const meters = Array.from({ length: MAX_STRIP_COUNT }, () => ({
    receivedLevel: 0,
    receivedAtMs: 0,
    reportedLevel: 0,
    rightLevel: undefined as number | undefined,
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

  function setRightLevel(stripIndex: number, level: number | undefined): void {
    const meter = meters[stripIndex];
    if (!meter || meter.rightLevel === level) return;
    meter.rightLevel = level;
    reportChange('meter', stripIndex);
  }

  function setMeterLevel(stripIndex: number, level: number, side?: MeterSide): void {
    const meter = meters[stripIndex];
    if (!meter) return;
    if (side === 'right') return setRightLevel(stripIndex, level);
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
      rightLevel: meters[stripIndex]?.rightLevel,
      isOverloaded: meters[stripIndex]?.isOverloaded ?? false,
    }),
    isDecaying: () => !holdsLevels() && meters.some((meter) => meter.reportedLevel > 0),
    reportDecay: () => meters.forEach((_, index) => reportLevel(index, getLevel(index))),
    clearMeter(stripIndex) {
      setMeterLevel(stripIndex, 0);
      setRightLevel(stripIndex, undefined);
      setOverload(stripIndex, false);
    },
  };
}
