/** The pages of a template: one for each bank, which follows the track of its name. */

import { createUniqueName } from '@/core/document/controllerNames';
import { type CreateId, createPage } from '@/core/document/createDocument';
import type { ControllerPage } from '@/core/document/documentSchema';
import type { PageRule } from '@/core/document/pageRuleSchema';
import type { ControlModule } from '@/core/moduleKinds/moduleSchema';
import { addReportEntry, type ImportReport } from '../importReport';
import { cleanText } from '../importText';
import type { ArticulationBank } from './articulation';
import { createBankModules, createPerformanceModules, type KeyswitchGroup } from './bankPage';

export interface ConvertedBank {
  name: string;
  groups: KeyswitchGroup[];
}

/** `banks`, each with a name: its fallback where its own is empty or another bank's too. */
export function nameBanks(banks: readonly ArticulationBank[]): ArticulationBank[] {
  return banks.map((bank, index) => {
    const isAmbiguous = banks.some((other) => other !== bank && other.name === bank.name);
    const name = isAmbiguous || !bank.name ? bank.fallbackName || bank.name : bank.name;
    return { ...bank, name: cleanText(name) || `Bank ${index + 1}` };
  });
}

/** A recall would send the keyswitch of every page to the one selected track. */
function excludeBankFromPresets(module: ControlModule): ControlModule {
  return module.kind === 'keyswitch' ? { ...module, isExcludedFromPresets: true } : module;
}

/** The first page holds the faders that every page shows. */
export function createTemplatePages(
  banks: readonly ConvertedBank[],
  report: ImportReport,
  createId: CreateId
): ControllerPage[] {
  const pages: ControllerPage[] = [];
  for (const [index, { name, groups }] of banks.entries()) {
    const pageName = createUniqueName(
      name,
      pages.map((page) => page.name)
    );
    const isRepeated = banks.findIndex((other) => other.name === name) < index;
    if (isRepeated) {
      const reason = 'An earlier page has the same name, so this one follows no track yet.';
      addReportEntry(report, 'adjustment', pageName, reason);
    }
    const rule: PageRule = { kind: 'track', ...(pageName !== name && { trackName: name }) };
    const modules = [
      ...createBankModules(groups, createId).map(excludeBankFromPresets),
      ...(index === 0 ? createPerformanceModules(createId, { isOnEveryPage: true }) : []),
    ];
    pages.push({ ...createPage(createId(), pageName), modules, rules: isRepeated ? [] : [rule] });
  }
  return pages;
}
