import { BUTTON_GROUPS, getStripButtonId } from '@/core/protocols/dawSurface/buttonIds';
import { getButtonName } from '../buttonMap';
import type { DawSettings } from '../dawSettings';
import type { IndicatorReader } from '../indicators';
import type { StripNames } from './trackList';

/** The labels of assignments in which a host writes parameters over the track names. */
const PARAMETER_VIEW_PATTERN = /send|aux|plug|insert|device|instr|dyn|\b(eq|fx)\b/i;

export function readStripNames(
  indicators: IndicatorReader,
  { stripCount }: DawSettings
): StripNames {
  return Array.from({ length: stripCount }, (_, index) =>
    indicators.getDisplayRows(index)[0].trim()
  );
}

export function showsTrackNames(indicators: IndicatorReader, settings: DawSettings): boolean {
  const showsParameters = BUTTON_GROUPS.assignment.some(
    (id) =>
      indicators.getLed(id) !== 'off' &&
      PARAMETER_VIEW_PATTERN.test(getButtonName(settings.template, id))
  );
  return !showsParameters && readStripNames(indicators, settings).some((name) => name !== '');
}

/** The name on the one selected strip, as the host abbreviates it. */
export function findSelectedTrackName(
  indicators: IndicatorReader,
  settings: DawSettings
): string | undefined {
  const names = readStripNames(indicators, settings).filter(
    (name, index) => name !== '' && indicators.getLed(getStripButtonId('select', index)) !== 'off'
  );
  return names.length === 1 && showsTrackNames(indicators, settings) ? names[0] : undefined;
}
