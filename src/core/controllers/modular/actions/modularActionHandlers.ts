import type { ControllerDocument } from '@/core/document/documentSchema';
import type { ActionEvent } from '@/core/eventTypes/actionEvents';
import { describeMissingTarget } from '@/core/eventTypes/actions/actionDefinitions';
import type { PanelMode } from '@/core/eventTypes/actions/actionSchema';
import type { AppRequest } from '@/core/runtime/ControllerModel';
import type { RouteId } from '@/core/runtime/routes/routeIds';
import type { ActionFiring, ActionHandlers } from '../../actions/actionRunner';
import { createSharedActionHandlers } from '../../actions/sharedActionHandlers';
import type { ModuleVisibility } from '../moduleVisibility';
import { findAdjacentPreset } from '../presetEdits';
import type { InputDependencies } from '../valueInput';
import { createLinkHandler } from './linkHandler';
import { createSongActionHandlers } from '../songs/songActionHandlers';
import type { SongPlayer } from '../songs/songPlayer';
import type { SoundDesign } from '../soundDesign/soundDesign';

export interface ModularActionDependencies {
  input: InputDependencies;
  visibility: ModuleVisibility;
  songs: SongPlayer;
  soundDesign: SoundDesign;
  getDocument: () => ControllerDocument;
  requestApp: (request: AppRequest) => void;
  requestPatch: (destinationId?: string) => void;
  showPage: (pageId: string, causeRouteId?: RouteId) => void;
  getPresetSlot: () => number | undefined;
  recallPreset: (slot: number, causeRouteId?: RouteId) => void;
}

export function createModularActionHandlers(
  dependencies: ModularActionDependencies
): ActionHandlers {
  const { input, visibility, getDocument, requestApp, recallPreset } = dependencies;

  function reportMissingTarget({ action }: ActionEvent): void {
    requestApp({ type: 'problem', message: describeMissingTarget(action.kind) });
  }

  function stepPreset(direction: 1 | -1, { cause }: ActionFiring): void {
    const { presets } = getDocument();
    const preset = findAdjacentPreset(presets, dependencies.getPresetSlot(), direction);
    if (preset) recallPreset(preset.slot, cause.causeRouteId);
    else requestApp({ type: 'problem', message: 'No preset is stored.' });
  }

  function showPanel(panelId: string, mode: PanelMode, { event, position }: ActionFiring): void {
    if (mode === 'tab') return visibility.selectTab(panelId);
    const isHiddenByMode = {
      show: false,
      hide: true,
      toggle: !visibility.isHidden(panelId),
      follow: position > 0 === Boolean(event.isInverted),
    };
    visibility.setHidden(panelId, isHiddenByMode[mode]);
  }

  return {
    ...createSharedActionHandlers(requestApp),
    ...createSongActionHandlers(dependencies.songs, (message) =>
      requestApp({ type: 'problem', message })
    ),
    ...dependencies.soundDesign.handlers,
    setModule: createLinkHandler(input, reportMissingTarget),
    showPanel({ targetId = '', mode }, firing) {
      if (input.registry.findState(targetId)) showPanel(targetId, mode, firing);
      else reportMissingTarget(firing.event);
    },
    goToPage({ targetId }, { event, cause }) {
      const page = getDocument().pages.find(({ id }) => id === targetId);
      if (page) dependencies.showPage(page.id, cause.causeRouteId);
      else reportMissingTarget(event);
    },
    recallPreset({ targetId }, { event, cause }) {
      const preset = getDocument().presets.find(({ id }) => id === targetId);
      if (preset) recallPreset(preset.slot, cause.causeRouteId);
      else reportMissingTarget(event);
    },
    getPatch: ({ destinationId }) => dependencies.requestPatch(destinationId),
    nextPreset: (_action, firing) => stepPreset(1, firing),
    previousPreset: (_action, firing) => stepPreset(-1, firing),
    clock({ command }) {
      const { midiClock } = input.context;
      const toggleCommand = midiClock.getState().isRunning ? 'stop' : 'start';
      midiClock[command === 'toggle' ? toggleCommand : command]();
    },
  };
}
