import { CONTROLLER_TYPE_NAMES } from '../../core/controller/controllerTypeNames';
import { getDawTemplate } from '../../content/daw/dawTemplates';
import type { ControllerDocument } from '../../core/controller/documentSchema';

function formatCount(count: number, noun: string): string | undefined {
  if (count === 0) return undefined;
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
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
    CONTROLLER_TYPE_NAMES[controller.type],
    controller.templateId && getDawTemplate(controller.templateId).name,
    formatCount(pages.length, 'page'),
    formatCount(moduleCount, 'module'),
    formatCount(presets.length, 'preset'),
    formatCount(Object.keys(daw?.customButtons ?? {}).length, 'custom button'),
    formatCount(grid?.billboardMessages.length ?? 0, 'saved message'),
  ]
    .filter(Boolean)
    .join(' · ');
}
