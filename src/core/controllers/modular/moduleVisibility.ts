/** Which modules are hidden now. A hidden panel hides its contents too. */

import { createListeners, type Unsubscribe } from '@/core/common/listeners';
import type { ControllerPage } from '@/core/document/documentSchema';
import { listPanelContents, listTabs } from '@/core/document/layout/panelContents';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import type { InputDependencies } from './valueInput';

export interface ModuleVisibility {
  /** The module's own state, whatever that of its panel. */
  isHidden: (moduleId: string) => boolean;
  /** Hiding ends the touches on the module and its contents. */
  setHidden: (moduleId: string, isHidden: boolean) => void;
  /** Shows a panel, and hides the others that have its frame. */
  selectTab: (panelId: string) => void;
  /** By module id, where it differs from `startsHidden`. The same object until that changes. */
  getOverrides: () => Readonly<Record<string, boolean>>;
  restoreOverrides: (overrides: Record<string, boolean>) => void;
  onChange: (listener: () => void) => Unsubscribe;
}

export function createModuleVisibility(
  { registry, touches }: Pick<InputDependencies, 'registry' | 'touches'>,
  getPages: () => readonly ControllerPage[]
): ModuleVisibility {
  let overrides: Record<string, boolean> = {};
  const changes = createListeners();

  const findModule = (moduleId: string): ControlModule | undefined =>
    registry.findState(moduleId)?.module;
  const findPage = (module: ControlModule): ControllerPage | undefined =>
    getPages().find(({ modules }) => modules.includes(module));
  const isHidden = (moduleId: string): boolean =>
    overrides[moduleId] ?? findModule(moduleId)?.startsHidden === true;

  function setHidden(moduleId: string, nextIsHidden: boolean): void {
    const changedState = registry.findState(moduleId);
    if (!changedState || nextIsHidden === isHidden(moduleId)) return;
    const { module } = changedState;
    overrides = { ...overrides, [moduleId]: nextIsHidden };
    if (nextIsHidden === Boolean(module.startsHidden)) delete overrides[moduleId];
    if (nextIsHidden) {
      const page = module.kind === 'panel' ? findPage(module) : undefined;
      const hiddenModules = new Set([module, ...(page ? listPanelContents(page, module) : [])]);
      touches.endTouches((state) => hiddenModules.has(state.module));
    }
    // Redraws the button that selects the module as a tab.
    registry.notifyChange(changedState);
    changes.emit();
  }

  return {
    isHidden,
    setHidden,
    selectTab(panelId) {
      const panel = findModule(panelId);
      const page = panel && findPage(panel);
      if (page) for (const tab of listTabs(page, panel)) setHidden(tab.id, tab !== panel);
    },
    getOverrides: () => overrides,
    restoreOverrides(storedOverrides) {
      overrides = Object.fromEntries(
        Object.entries(storedOverrides).filter(([moduleId]) => findModule(moduleId))
      );
      changes.emit();
    },
    onChange: changes.subscribe,
  };
}
