import { formatCount } from '@/core/common/formatCount';
import type { ModularParts } from './modularParts';
import { listInactiveBanks } from './pages/pageScopedBanks';
import { getStoredValues } from './storedValues';

/** For the user. Undefined when no value is left out. */
function describeUnsentValues(sentCount: number, unknownCount: number): string | undefined {
  if (sentCount === 0) {
    return unknownCount === 0
      ? 'Nothing was sent: no control here keeps a value.'
      : 'Nothing was sent: no value is known yet. Get the patch or move a control first.';
  }
  if (unknownCount === 0) return undefined;
  return `Left out ${formatCount(unknownCount, 'unknown value')}.`;
}

/** Sends every known value, except those of banks that belong to another page. */
export function sendAllValues({
  input,
  modelState,
  pageSelector,
  appRequests,
}: ModularParts): void {
  const pageId = pageSelector.controls.getLastPageId();
  const inactiveBanks = new Set(listInactiveBanks(modelState.document.pages, pageId));
  const states = input.registry.listStates().filter(({ module }) => !inactiveBanks.has(module));
  const sentStates = states.filter(
    (state) => getStoredValues(state) ?? state.module.hasSpringReturn
  );
  input.valueSender.sendStates(sentStates);

  const unknownStates = states.filter((state) => state.hasStoredValue && state.isUnknown);
  const message = describeUnsentValues(sentStates.length, unknownStates.length);
  if (message) appRequests.emit({ type: 'notice', message });
}
