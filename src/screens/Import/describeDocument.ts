import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { getDawTemplate } from '@/core/controllers/daw/dawTemplates';
import { formatCount } from '@/core/common/formatCount';
import type { ControllerDocument } from '@/core/document/documentSchema';

const NO_BREAK_SPACE = '\u00a0';

function formatNonZeroCount(count: number, noun: string): string | undefined {
  return count === 0 ? undefined : formatCount(count, noun).replace(' ', NO_BREAK_SPACE);
}

/** One line such as "Modular · 2 pages · 34 modules". */
export function describeDocument({
  controller,
  pages,
  presets,
  daw,
  grid,
}: ControllerDocument): string {
  const moduleCount = pages.reduce((count, page) => count + page.modules.length, 0);
  return [
    CONTROLLER_TYPES[controller.type].name,
    controller.templateId && getDawTemplate(controller.templateId).name,
    formatNonZeroCount(pages.length, 'page'),
    formatNonZeroCount(moduleCount, 'module'),
    formatNonZeroCount(presets.length, 'preset'),
    formatNonZeroCount(Object.keys(daw?.customButtons ?? {}).length, 'custom button'),
    formatNonZeroCount(grid?.billboardMessages.length ?? 0, 'saved message'),
  ]
    .filter(Boolean)
    .join(' · ');
}
