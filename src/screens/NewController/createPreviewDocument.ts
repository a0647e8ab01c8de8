import type { StarterLayout } from '@/content/starters/starterLayouts';
import { createControllerDocument } from '@/core/document/createDocument';
import type { ControllerDocument, ControllerType } from '@/core/document/documentSchema';

/** An unsaved document for a picker's picture. Its ids are stable, so the picture stays cached. */
export function createPreviewDocument(
  type: ControllerType,
  starter?: StarterLayout
): ControllerDocument {
  let idCount = 0;
  const createId = (): string => `preview-${starter?.id ?? type}-${++idCount}`;
  return createControllerDocument({
    name: starter?.name ?? type,
    type,
    themeId: starter?.themeId ?? 'default',
    pages: starter?.createPages(createId),
    completeDocument: starter?.completeDocument,
    createId,
    timestamp: new Date(0).toISOString(),
  });
}
