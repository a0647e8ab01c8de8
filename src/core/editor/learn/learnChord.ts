import { getMessageType, NOTE_OFF, NOTE_ON } from '@/core/protocols/midi/messages';
import type { TrafficEntry } from '@/core/runtime/ports';

/**
 * Returns a traffic listener that collects the notes that controller `controllerId` receives, and
 * calls `onLearn` with them at the first Note Off of one. A rolled chord can take any time.
 */
export function createChordLearner(
  controllerId: string,
  onLearn: (notes: number[]) => void
): (entry: TrafficEntry) => void {
  const notes = new Set<number>();
  return ({ direction, protocol, bytes, ...entry }) => {
    if (direction !== 'in' || protocol !== 'midi' || entry.controllerId !== controllerId) return;
    const type = getMessageType(bytes);
    const [, note = 0, velocity = 0] = bytes;
    if (type === NOTE_ON && velocity > 0) {
      notes.add(note);
    } else if ((type === NOTE_ON || type === NOTE_OFF) && notes.has(note)) {
      const playedNotes = [...notes];
      notes.clear();
      // One note is a slip, not a chord.
      if (playedNotes.length > 1) onLearn(playedNotes);
    }
  };
}
