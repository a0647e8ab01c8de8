import { CONTROLLER_TYPES } from '@/core/document/controllerTypes';
import { getDawTemplate } from '@/core/controllers/daw/dawTemplates';
import { formatCount } from '@/core/common/formatCount';
import type { DocumentCounts } from '@/core/document/countContent';
import type { Controller } from '@/core/document/documentSchema';

const NO_BREAK_SPACE = '\u00a0';

function formatNonZeroCount(count: number, noun: string): string | undefined {
  return count === 0 ? undefined : formatCount(count, noun).replace(' ', NO_BREAK_SPACE);
}

/** One line such as "Modular · 2 pages · 34 modules". */
export function describeContent(controller: Controller, counts: DocumentCounts): string {
  return [
    CONTROLLER_TYPES[controller.type].name,
    controller.templateId && getDawTemplate(controller.templateId).name,
    formatNonZeroCount(counts.pageCount, 'page'),
    formatNonZeroCount(counts.moduleCount, 'module'),
    formatNonZeroCount(counts.presetCount, 'preset'),
    formatNonZeroCount(counts.customButtonCount, 'custom button'),
    formatNonZeroCount(counts.billboardMessageCount, 'saved message'),
  ]
    .filter(Boolean)
    .join(' · ');
}
