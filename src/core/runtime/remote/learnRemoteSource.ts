import { type RemoteSource, remoteSourceSchema } from '@/core/document/remote/remoteSchema';
import { ALL_SOUND_OFF } from '@/core/protocols/midi/messages';
import { detectPolarity } from './pedal';
import { decodeSignals, type RemotePacket } from './remoteSignals';

/** Bank Select precedes the Program Change that a foot controller means. */
const BANK_SELECT_CONTROLLERS = [0, 32];

/** The source that `packet` is a press of, with the polarity that this implies. */
export function learnRemoteSource(packet: RemotePacket): RemoteSource | undefined {
  const [signal] = decodeSignals(packet);
  if (!signal || !remoteSourceSchema.safeParse(signal.source).success) return undefined;
  const { source, position } = signal;
  if (source.type === 'note') return position === 0 ? undefined : source;
  if (source.type === 'cc') {
    const isChannelMode = source.number >= ALL_SOUND_OFF;
    if (isChannelMode || BANK_SELECT_CONTROLLERS.includes(source.number)) return undefined;
  }
  if (source.type === 'key' || position === undefined) return source;
  return { ...source, polarity: detectPolarity(position) };
}
