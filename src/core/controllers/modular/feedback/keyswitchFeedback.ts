import { getEventRouteId } from '@/core/runtime/routes/routeIds';
import { carriesValue } from '@/core/eventTypes/eventProperties';
import type { ControlEvent } from '@/core/eventTypes/eventSchema';
import { findBank, type ModuleState } from '@/core/moduleKinds/moduleState';
import { getEventAddress } from '@/core/eventTypes/eventAddress';
import { getEventValue } from '@/core/eventTypes/eventValues';
import { setModuleValue, type ValueDependencies } from '../setModuleValue';
import { type FeedbackValue, isSameValue } from './addressIndex';
import type { RoutedIndex } from './routedIndex';

interface AddressedValue {
  /** Numbers the addresses of one bank, each with its route. */
  addressId: number;
  value: FeedbackValue;
}

type History = (AddressedValue | undefined)[];

interface EntrySequence {
  entryIndex: number;
  steps: (AddressedValue & { event: ControlEvent })[];
}

function endsWithSequence(
  history: Readonly<History>,
  { steps }: EntrySequence,
  ignoresVelocity: boolean
): boolean {
  const firstIndex = history.length - steps.length;
  return steps.every(({ addressId, value, event }, stepIndex) => {
    const received = history[firstIndex + stepIndex];
    if (received?.addressId !== addressId) return false;
    return (ignoresVelocity && event.type === 'note') || isSameValue(received.value, value);
  });
}

function findSequence(
  history: Readonly<History>,
  candidates: readonly EntrySequence[]
): EntrySequence | undefined {
  const matches = candidates.filter((sequence) => endsWithSequence(history, sequence, true));
  if (matches.length === 1) return matches[0];
  return matches.find((sequence) => endsWithSequence(history, sequence, false));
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
  const addressIds = new Map<string, number>();

  function getAddressId(event: ControlEvent): number {
    const address = `${getEventRouteId(event)} ${getEventAddress(event, scope.baseChannel)}`;
    const addressId = addressIds.get(address) ?? addressIds.size;
    addressIds.set(address, addressId);
    return addressId;
  }

  const sequences = keyswitch.entries
    .map(({ events }, entryIndex) => ({
      entryIndex,
      steps: events
        .filter((event) => event.receives && event.trigger === 'press')
        .map((event) => ({
          event,
          addressId: getAddressId(event),
          value: carriesValue(event) ? getEventValue(event, scope, 1) : undefined,
        })),
    }))
    .sort((first, second) => second.steps.length - first.steps.length);
  // As long as the longest sequence, with the newest value last.
  const history: History = sequences[0]?.steps.map(() => undefined) ?? [];

  function receive(received: AddressedValue, candidates: readonly EntrySequence[]): void {
    history.copyWithin(0, 1);
    history[history.length - 1] = received;
    const match = findSequence(history, candidates);
    // A latched entry stays selected, because its notes are still sounding.
    if (!match || state.isEventQueued || state.latchHold) return;
    const value = { positions: state.positions, selectedIndex: match.entryIndex };
    setModuleValue(dependencies, state, value, 'feedback');
  }

  const candidatesByAddress = new Map<number, EntrySequence[]>();
  for (const sequence of sequences) {
    sequence.steps.forEach(({ addressId, event }, stepIndex) => {
      const candidates = candidatesByAddress.get(addressId) ?? [];
      if (stepIndex === sequence.steps.length - 1) candidates.push(sequence);
      if (candidatesByAddress.has(addressId)) return;
      candidatesByAddress.set(addressId, candidates);
      index.bind(state, event, (value) => {
        const isNoteOff = event.type === 'note' && value === 0;
        if (!isNoteOff) receive({ addressId, value }, candidates);
      });
    });
  }
}
