import type { Clock } from '@/core/common/clock';
import type { Unsubscribe } from '@/core/common/listeners';
import type { ReportChange } from '../changes';
import type { DawSettings } from '../dawSettings';
import type { HostUnits } from '../hostUnits';
import type { IndicatorReader } from '../indicators';
import { readStripNames, showsTrackNames } from './stripNames';
import { createTrackFinder, type TrackFinder } from './trackFinder';
import type { TrackProblem } from './trackProblem';

interface FinderSource {
  clock: Clock;
  indicators: IndicatorReader;
  units: HostUnits;
  getSettings: () => DawSettings;
  isAnyControlHeld: () => boolean;
  onChange: (listener: ReportChange) => Unsubscribe;
  reportChange: ReportChange;
}

/** Find track on the state of a DAW model. */
export function createSurfaceTrackFinder(source: FinderSource): TrackFinder {
  const { clock, indicators, units, getSettings, onChange } = source;
  // A host that is only armed blinks this LED, and can start to record at any moment.
  const isRecording = (): boolean => indicators.getLed('record') !== 'off';

  function findObstacle(): TrackProblem | undefined {
    if (!units.listUnits().every((unit) => unit.isOnline())) return 'offline';
    if (isRecording()) return 'recording';
    if (source.isAnyControlHeld()) return 'controlHeld';
    return showsTrackNames(indicators, getSettings()) ? undefined : 'noNames';
  }

  const finder = createTrackFinder({
    clock,
    onChange,
    findObstacle,
    getStripNames: () => readStripNames(indicators, getSettings()),
    isLedLit: (id) => indicators.getLed(id) !== 'off',
    tapButton: (id) => units.getUnit(id).pressButton(id).release(),
    onOffsetChange: () => source.reportChange('trackNumbers', 0),
  });
  onChange((part, key) => {
    if (part === 'display') finder.updateOffset();
    else if (key === 'record' && isRecording()) finder.abort('recording');
  });
  return finder;
}
