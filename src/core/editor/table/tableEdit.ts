import { type ControlModule, moduleFieldsSchema } from '@/core/moduleKinds/moduleSchema';
import { listModuleProblems } from '@/core/document/validation/moduleValidation';
import {
  acceptEdit,
  createPageEdit,
  type EditContext,
  type LayoutEdit,
  refuseEdit,
} from '../edits/edit';
import { mapPageModules, replacePage } from '../layout';
import { changeEntryRows, changeStepRows } from './changeListRows';
import { changeModuleRows } from './changeModuleRows';
import { extendTarget, listTargetModules, type TableChanges, type TableTarget } from './tableRows';

interface ModuleProblem {
  path: readonly PropertyKey[];
  message: string;
}

function listProblems(module: ControlModule): readonly ModuleProblem[] {
  return moduleFieldsSchema.safeParse(module).error?.issues ?? listModuleProblems(module);
}

/** A draft may already break a rule, which must not block the edits that repair it. */
function findNewProblem(
  module: ControlModule,
  previous?: ControlModule
): ModuleProblem | undefined {
  if (module === previous) return undefined;
  const problems = listProblems(module);
  if (problems.length === 0) return undefined;
  const getKey = ({ path, message }: ModuleProblem): string => `${path.join()} ${message}`;
  const knownKeys = new Set(previous && listProblems(previous).map(getKey));
  return problems.find((problem) => !knownKeys.has(getKey(problem)));
}

function describeProblem(message: string, rowIndex: number | undefined): string {
  return rowIndex === undefined ? message : `Row ${rowIndex + 1}: ${message}`;
}

function changeList(
  module: ControlModule,
  kind: 'entries' | 'steps',
  changes: TableChanges,
  { createId }: EditContext
): ControlModule {
  const { keyswitch, stepList = [] } = module;
  if (kind === 'steps') return { ...module, stepList: changeStepRows(stepList, changes, module) };
  if (!keyswitch) return module;
  const entries = changeEntryRows(keyswitch.entries, changes, createId);
  return { ...module, keyswitch: { ...keyswitch, entries } };
}

/** Changes and adds rows as one undo step. When one row is not valid, nothing changes. */
export function changeTableRows(
  pageId: string,
  target: TableTarget,
  changes: TableChanges
): LayoutEdit {
  return createPageEdit(pageId, (page, layout, context) => {
    const modules = listTargetModules(page, target);
    if (target.kind === 'modules') {
      const result = changeModuleRows({ layout, page }, modules, changes, context);
      if (result.status !== 'applied') return result;
      const changedPage = result.layout.pages.find(({ id }) => id === pageId) ?? page;
      const changedModules = listTargetModules(changedPage, extendTarget(target, result.addedIds));
      for (const [index, module] of changedModules.entries()) {
        const problem = findNewProblem(module, modules[index]);
        if (problem) return refuseEdit(describeProblem(problem.message, index));
      }
      return result;
    }

    const [module] = modules;
    if (!module) return refuseEdit('This module has been deleted.');
    const changed = changeList(module, target.kind, changes, context);
    const valueCount = module.max - module.min + 1;
    const stepCount = changed.stepList?.length ?? 0;
    if (stepCount > valueCount && stepCount > (module.stepList?.length ?? 0)) {
      return refuseEdit(
        `The module has only ${valueCount} values. Raise its Max, or paste fewer rows.`
      );
    }
    const problem = findNewProblem(changed, module);
    if (problem) {
      const rowIndex = problem.path.find((key) => typeof key === 'number');
      return refuseEdit(describeProblem(problem.message, rowIndex));
    }
    const changedPage = mapPageModules(page, (other) => (other === module ? changed : other));
    return acceptEdit(replacePage(layout, changedPage));
  });
}
