import type { IconGlyphName } from '@/components/common/Icon';
import { getDestinationName } from '@/core/document/destinations/destinations';
import type { Controller } from '@/core/document/documentSchema';
import { getSourceName } from '@/core/document/remote/remoteMappings';
import type { RemoteSource } from '@/core/document/remote/remoteSchema';
import { formatNoteName } from '@/core/protocols/midi/noteNames';
import { useAppStore } from '@/hooks/useAppContext';

export const SOURCE_ICONS: Record<RemoteSource['type'], IconGlyphName> = {
  note: 'music-note',
  cc: 'shoe-print',
  programChange: 'numeric',
  osc: 'access-point',
  key: 'keyboard-outline',
};

function describeOrigin({ destinations }: Controller, source: RemoteSource): string {
  if (source.type === 'key') return 'Keyboard or page turner';
  const destination = destinations.find(({ id }) => id === source.destinationId);
  const origin = `From ${destination ? getDestinationName(destination) : 'a removed device'}`;
  return source.type !== 'osc' && source.channel ? `${origin} · channel ${source.channel}` : origin;
}

/** As "CC 80" and "From Keys · channel 1". */
export function useSourceTexts(
  controller: Controller,
  source: RemoteSource
): { name: string; origin: string } {
  const middleC = useAppStore('settings', ({ settings }) => settings.middleC);
  return {
    name: getSourceName(source, (note) => formatNoteName(note, middleC)),
    origin: describeOrigin(controller, source),
  };
}
