/** Compare, Randomize and its Undo. They send as a recall does, but only what changes. */

import { deepEqual } from 'fast-equals';

import { formatCount } from '@/core/common/formatCount';
import { memoizeByIdentity } from '@/core/common/memoizeByIdentity';
import { getMidiDestination } from '@/core/document/destinations/destinations';
import type { ControllerDocument, Preset, StoredValues } from '@/core/document/documentSchema';
import { listPanelContents } from '@/core/document/layout/panelContents';
import { describeMissingTarget } from '@/core/eventTypes/actions/actionDefinitions';
import type { ActionOfKind } from '@/core/eventTypes/actions/actionSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { includeSources } from '@/core/moduleKinds/moduleSources';
import type { ModuleState } from '@/core/moduleKinds/moduleState';
import { normalizeValue } from '@/core/common/math';
import type { AppRequest } from '@/core/runtime/ControllerModel';
import type { ActionHandlers } from '../../actions/actionRunner';
import type { ModularLiveState } from '../liveState';
import { createStateSelector } from '../moduleRegistry';
import { getPresetValue, getPresetValues, recallValues } from '../presetRecall';
import { createProtectedAddressFilter, type EventFilter } from '../recallRules';
import { areValuesEqual } from '../storedValues';
import { getRandomPosition, isRandomized } from './randomizeRules';

const MAX_UNDO_COUNT = 32;

type Values = Preset['values'];
type LiveComparison = Pick<ModularLiveState, 'originalValues' | 'compareEdits' | 'compareOriginal'>;
type RandomizeAction = ActionOfKind<'randomizePage' | 'randomizePanel'>;

/** The user's edits, and the values that replaced them. */
interface Comparison {
  edited: Values;
  shown: Values;
}

/** The known value that a module had before it changed. */
interface ReplacedValue {
  state: ModuleState;
  value: StoredValues;
}

interface SoundDesignDependencies {
  input: Parameters<typeof recallValues>[0];
  getDocument: () => ControllerDocument;
  requestApp: (request: AppRequest) => void;
  /** Jumps to the end of a fade, which would otherwise overwrite the new values. */
  finishFades: () => void;
  onLiveStateChange: () => void;
}

export interface SoundDesign {
  /** A preset was recalled. */
  setOriginal: (values: Values) => void;
  /** The patch becomes the original, unless it is the one that Compare plays. */
  handlePatchRead: () => void;
  getLiveState: () => LiveComparison;
  /** Sends nothing: the device still has the original. */
  restoreLiveState: (liveState: LiveComparison) => void;
  handlers: ActionHandlers<'compare' | 'randomizePage' | 'randomizePanel' | 'undoRandomize'>;
}

function filterValues(values: Values, isKept: (moduleId: string) => boolean): Values {
  const kept: Values = {};
  for (const moduleId of Object.keys(values)) {
    const value = values[moduleId];
    if (value && isKept(moduleId)) kept[moduleId] = value;
  }
  return kept;
}

const selectCompareControls = createStateSelector(({ events }) =>
  events.some(({ action }) => action?.kind === 'compare')
);

const filterRandomized = memoizeByIdentity((modules: readonly ControlModule[]) =>
  modules.filter(isRandomized)
);

function collectValues(replaced: readonly ReplacedValue[]): Values {
  const values: Values = {};
  replaced.forEach(({ state, value }) => (values[state.module.id] = value));
  return values;
}

/** A module that a finger holds shows its feedback only after the release. */
function applyDeferredValue(state: ModuleState): ModuleState {
  return state.deferredValue ? { ...state, ...state.deferredValue, isUnknown: false } : state;
}

const isSetByFeedback = ({ positions, userPositions }: ModuleState): boolean =>
  !deepEqual(positions, userPositions);

/** Undefined when the page or the panel has been deleted. */
function findTargetModules(
  { pages }: ControllerDocument,
  { targetId }: RandomizeAction
): readonly ControlModule[] | undefined {
  for (const page of pages) {
    if (page.id === targetId) return page.modules;
    const panel = page.modules.find(({ id }) => id === targetId);
    if (panel) return listPanelContents(page, panel);
  }
  return undefined;
}

export function createSoundDesign(dependencies: SoundDesignDependencies): SoundDesign {
  const { input, getDocument, requestApp, finishFades, onLiveStateChange } = dependencies;
  const { registry } = input;
  let original: Values | undefined;
  /** Present while the original sounds. */
  let comparison: Comparison | undefined;
  /** The Compare controls that show the comparison. */
  let litStates: readonly ModuleState[] = [];
  let undoStack: Values[] = [];

  const showNotice = (message: string): void => requestApp({ type: 'notice', message });
  const reportProblem = (message: string): void => requestApp({ type: 'problem', message });
  const getBaseChannel = (): number => getMidiDestination(getDocument().controller).baseChannel;

  function getCurrentValue(moduleId: string): StoredValues | undefined {
    const state = registry.findState(moduleId);
    return state && getPresetValue(state);
  }

  function applyValues(values: Values, isLeftOut?: EventFilter): ReplacedValue[] {
    finishFades();
    const differing: Values = {};
    const replaced: ReplacedValue[] = [];
    Object.keys(values).forEach((id) => {
      const state = registry.findState(id);
      const nextValue = values[id];
      if (!state || !nextValue) return;
      const value = getPresetValue(state);
      if (areValuesEqual(value, nextValue)) return;
      differing[id] = nextValue;
      if (value) replaced.push({ state, value });
    });
    recallValues(input, differing, getBaseChannel(), isLeftOut);
    return replaced.filter(({ state, value }) => !areValuesEqual(value, getPresetValue(state)));
  }

  function setComparison(nextComparison: Comparison | undefined): void {
    if (nextComparison === comparison) return;
    comparison = nextComparison;
    for (const state of litStates) state.isComparing = false;
    const previousStates = litStates;
    litStates = comparison ? selectCompareControls(registry) : [];
    for (const state of litStates) state.isComparing = true;
    new Set([...previousStates, ...litStates]).forEach(registry.notifyChange);
    onLiveStateChange();
  }

  function setOriginal(values: Values): void {
    original = values;
    setComparison(undefined);
    undoStack = [];
    onLiveStateChange();
  }

  /** Whether the device has reported a value that neither Compare nor the user has set. */
  function hasOtherPatch({ shown }: Comparison): boolean {
    const reported = getPresetValues(registry.listStates().filter(isSetByFeedback));
    return Object.entries(reported).some(
      ([id, value]) => id in shown && !areValuesEqual(value, shown[id])
    );
  }

  /** A control that the user moved during the comparison keeps that newer value. */
  function endComparison(): void {
    if (!comparison) return;
    const { edited, shown } = comparison;
    setComparison(undefined);
    finishFades();
    applyValues(filterValues(edited, (id) => areValuesEqual(getCurrentValue(id), shown[id])));
  }

  function toggleComparison(): void {
    if (comparison) {
      endComparison();
      return showNotice('Your edits are back.');
    }
    if (!original) return reportProblem('Get a patch or recall a preset first, then compare.');
    const edits = applyValues(original);
    if (edits.length === 0) return showNotice('Nothing has changed yet.');
    setComparison({ edited: collectValues(edits), shown: getPresetValues(registry.listStates()) });
    const changes = formatCount(edits.length, 'change');
    showNotice(`This is the original. Compare again to return to your ${changes}.`);
  }

  function createRandomValues(modules: readonly ControlModule[], amount: number): Values {
    finishFades();
    const values: Values = {};
    for (const module of modules) {
      const { id, min, max } = module;
      // Undo could not restore a value that is not known.
      const randomValues = getCurrentValue(id)?.map((value) => {
        const position = normalizeValue(Number(value), min, max);
        const nextPosition = getRandomPosition(module, position, amount, Math.random);
        return nextPosition === position ? value : min + nextPosition * (max - min);
      });
      if (randomValues) values[id] = randomValues;
    }
    return values;
  }

  function randomizeTarget(action: RandomizeAction): void {
    const targetModules = findTargetModules(getDocument(), action);
    if (!targetModules) return reportProblem(describeMissingTarget(action.kind));
    const modules = filterRandomized(includeSources(targetModules, registry.findState));
    if (modules.length === 0) {
      return reportProblem('Nothing to randomize. Volume, programs and excluded controls stay.');
    }
    endComparison();
    const values = createRandomValues(modules, action.amountPercent / 100);
    if (!modules.some(({ id }) => id in values)) {
      return reportProblem('Get the patch first, so that Randomize knows where to start.');
    }
    const hasExcludedAddress = createProtectedAddressFilter(
      registry,
      getBaseChannel(),
      ({ module }) => module.isExcludedFromRandomize === true
    );
    const replaced = applyValues(values, hasExcludedAddress);
    if (replaced.length > 0) {
      undoStack = [...undoStack, collectValues(replaced)].slice(-MAX_UNDO_COUNT);
    }
    showNotice(`Randomized ${formatCount(replaced.length, 'control')}.`);
  }

  function undoRandomize(): void {
    const previous = undoStack.pop();
    if (!previous) return showNotice('Nothing to undo.');
    endComparison();
    applyValues(previous);
    showNotice('Randomize undone.');
  }

  return {
    setOriginal,
    handlePatchRead() {
      if (comparison && !hasOtherPatch(comparison)) return;
      setOriginal(getPresetValues(registry.listStates().map(applyDeferredValue)));
    },
    getLiveState: () => ({
      originalValues: original,
      compareEdits: comparison?.edited,
      compareOriginal: comparison?.shown,
    }),
    restoreLiveState({ originalValues, compareEdits, compareOriginal }) {
      const stored = originalValues ?? compareOriginal ?? {};
      if (Object.keys(stored).some((id) => registry.findState(id))) original = stored;
      if (!compareEdits || !compareOriginal) return;
      setComparison({ edited: compareEdits, shown: compareOriginal });
    },
    handlers: {
      compare: toggleComparison,
      randomizePage: randomizeTarget,
      randomizePanel: randomizeTarget,
      undoRandomize,
    },
  };
}
