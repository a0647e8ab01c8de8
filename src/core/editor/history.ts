const MAX_UNDO_COUNT = 200;
export const COALESCE_TIMEOUT_MS = 1_500;

export interface UndoHistory<TState> {
  past: readonly TState[];
  present: TState;
  future: readonly TState[];
  lastChange?: ChangeStamp;
}

/** Consecutive changes with the same `key`, such as keystrokes in one field, are one undo step. */
export interface ChangeStamp {
  key: string;
  timeMs: number;
}

export function createHistory<TState>(present: TState): UndoHistory<TState> {
  return { past: [], present, future: [] };
}

export function recordChange<TState>(
  history: UndoHistory<TState>,
  present: TState,
  stamp?: ChangeStamp
): UndoHistory<TState> {
  const { lastChange } = history;
  const isCoalesced =
    stamp !== undefined &&
    stamp.key === lastChange?.key &&
    stamp.timeMs - lastChange.timeMs <= COALESCE_TIMEOUT_MS;
  const past = isCoalesced
    ? history.past
    : [...history.past, history.present].slice(-MAX_UNDO_COUNT);
  return { past, present, future: [], lastChange: stamp };
}

export function undoChange<TState>(history: UndoHistory<TState>): UndoHistory<TState> {
  const present = history.past.at(-1);
  if (present === undefined) return history;
  return { past: history.past.slice(0, -1), present, future: [history.present, ...history.future] };
}

export function redoChange<TState>(history: UndoHistory<TState>): UndoHistory<TState> {
  const [present, ...future] = history.future;
  if (present === undefined) return history;
  return { past: [...history.past, history.present], present, future };
}

export function mapHistory<TState>(
  { past, present, future }: UndoHistory<TState>,
  transform: (state: TState) => TState
): UndoHistory<TState> {
  return { past: past.map(transform), present: transform(present), future: future.map(transform) };
}
