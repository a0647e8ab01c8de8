/** What an action can name, and how the editors describe it. */

import type { Controller, ControllerDocument } from '@/core/document/documentSchema';
import { getModuleName } from '@/core/document/layout/moduleNames';
import {
  type ActionTargetKind,
  getActionDefinition,
} from '@/core/eventTypes/actions/actionDefinitions';
import { type Action, getActionTargetId } from '@/core/eventTypes/actions/actionSchema';
import { canBeLinked } from '@/core/moduleKinds/linkTargets';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';

export interface ActionTarget {
  id: string;
  name: string;
  detail?: string;
  /** For a module or a panel. */
  module?: ControlModule;
}

export interface ActionTargetSource {
  document: ControllerDocument;
  /** The whole library. */
  controllers: readonly Controller[];
}

/** The modules of every page that `isTarget` accepts. */
export function listModuleTargets(
  { pages }: Pick<ControllerDocument, 'pages'>,
  isTarget: (module: ControlModule) => boolean
): (ActionTarget & { module: ControlModule })[] {
  return pages.flatMap((page) =>
    page.modules.filter(isTarget).map((module) => ({
      id: module.id,
      name: getModuleName(module),
      detail: pages.length > 1 ? page.name : undefined,
      module,
    }))
  );
}

const TARGET_LISTERS: Record<ActionTargetKind, (source: ActionTargetSource) => ActionTarget[]> = {
  module: ({ document }) => listModuleTargets(document, canBeLinked),
  // An imported layout may show and hide a single control.
  panel: ({ document }) =>
    listModuleTargets(document, ({ kind, startsHidden }) => kind === 'panel' || !!startsHidden),
  page: ({ document }) => document.pages.map(({ id, name }) => ({ id, name })),
  preset: ({ document }) =>
    document.presets.map(({ id, name, slot }) => ({ id, name, detail: `Slot ${slot}` })),
  song: ({ document: { setLists = [] } }) =>
    setLists.flatMap((setList) =>
      setList.songs.map(({ id, name }) => ({ id, name, detail: setList.name }))
    ),
  controller: ({ document, controllers }) =>
    controllers
      .filter(({ id }) => id !== document.controller.id)
      .map(({ id, name }) => ({ id, name })),
};

export function listActionTargets(
  targetKind: ActionTargetKind,
  source: ActionTargetSource
): ActionTarget[] {
  return TARGET_LISTERS[targetKind](source);
}

export function findActionTarget(
  action: Action,
  source: ActionTargetSource
): ActionTarget | undefined {
  const { targetKind } = getActionDefinition(action.kind);
  const targetId = getActionTargetId(action);
  if (!targetKind || targetId === undefined) return undefined;
  const targets =
    targetKind === 'module' || targetKind === 'panel'
      ? listModuleTargets(source.document, ({ id }) => id === targetId)
      : listActionTargets(targetKind, source);
  return targets.find(({ id }) => id === targetId);
}

/** For the user. Undefined while `action` has the target that it needs. */
export function describeTargetProblem(
  action: Action,
  target: ActionTarget | undefined
): string | undefined {
  const { targetKind } = getActionDefinition(action.kind);
  if (!targetKind || target) return undefined;
  return getActionTargetId(action) === undefined
    ? `Choose a ${targetKind}.`
    : `Its ${targetKind} was deleted. Choose another.`;
}
