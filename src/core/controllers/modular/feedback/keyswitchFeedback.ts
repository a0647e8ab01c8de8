import { getEventRouteId } from '@/core/runtime/routes/routeIds';
import { carriesValue } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { MAX_EVENTS_PER_MODULE } from '@/core/common/limits';
import { findBank, type ModuleState } from '@/core/moduleKinds/moduleState';
import { type EventAddress, getEventAddress } from '@/core/eventTypes/eventAddress';
import { getEventValue } from '@/core/eventTypes/eventValues';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { type FeedbackValue, isSameValue } from './addressIndex';
import type { RoutedIndex } from './routedIndex';

interface AddressedValue {
  address: EventAddress;
  value: FeedbackValue;
}

interface EntrySequence {
  entryIndex: number;
  steps: (AddressedValue & { event: ControlEvent })[];
}

function endsWithSequence(
  history: readonly AddressedValue[],
  { steps }: EntrySequence,
  ignoresVelocity: boolean
): boolean {
  return steps.every(({ address, value, event }, stepIndex) => {
    const received = history[history.length - steps.length + stepIndex];
    if (received?.address !== address) return false;
    return isSameValue(received.value, value) || (ignoresVelocity && event.type === 'note');
  });
}

/**
 * Selects the entry whose `press` events arrive in order. The longest sequence wins. Velocity
 * counts only where entries differ in nothing else.
 */
export function bindKeyswitchFeedback(
  index: RoutedIndex,
  dependencies: ValueDependencies,
  state: ModuleState
): void {
  const keyswitch = findBank(state.module);
  if (!keyswitch || keyswitch.mode === 'hold') return;
  const scope = dependencies.registry.createSource(state);
  const sequences = keyswitch.entries
    .map(({ events }, entryIndex) => ({
      entryIndex,
      steps: events
        .filter((event) => event.receives && event.trigger === 'press')
        .map((event) => ({
          event,
          address: `${getEventRouteId(event)} ${getEventAddress(event, scope.baseChannel)}`,
          value: carriesValue(event) ? getEventValue(event, scope, 1) : undefined,
        })),
    }))
    .sort((first, second) => second.steps.length - first.steps.length);
  const history: AddressedValue[] = [];

  function receive(received: AddressedValue, candidates: readonly EntrySequence[]): void {
    history.push(received);
    if (history.length > MAX_EVENTS_PER_MODULE) history.shift();
    const matches = candidates.filter((sequence) => endsWithSequence(history, sequence, true));
    const match =
      matches.length === 1
        ? matches[0]
        : matches.find((sequence) => endsWithSequence(history, sequence, false));
    // A latched entry stays selected, because its notes are still sounding.
    if (!match || state.isEventQueued || state.latchHold) return;
    const value = { positions: state.positions, selectedIndex: match.entryIndex };
    setModuleValue(dependencies, state, value, 'feedback');
  }

  const candidatesByAddress = new Map<EventAddress, EntrySequence[]>();
  for (const sequence of sequences) {
    sequence.steps.forEach(({ address, event }, stepIndex) => {
      const candidates = candidatesByAddress.get(address) ?? [];
      if (stepIndex === sequence.steps.length - 1) candidates.push(sequence);
      if (candidatesByAddress.has(address)) return;
      candidatesByAddress.set(address, candidates);
      index.bind(state, event, (value) => {
        const isNoteOff = event.type === 'note' && value === 0;
        if (!isNoteOff) receive({ address, value }, candidates);
      });
    });
  }
}
