import { createDawState, type DawTemplateId } from './dawStateSchema';
import { createDestination } from './destinations';
import type { ControllerDocument, ControllerPage, ControllerType, ThemeId } from './documentSchema';
import { createGridState } from './gridStateSchema';
import { DEFAULT_PAGE_HEIGHT, DEFAULT_PAGE_WIDTH } from './limits';

export type CreateId = () => string;

export interface NewDocumentOptions {
  name: string;
  type: ControllerType;
  themeId: ThemeId;
  templateId?: DawTemplateId;
  /** Modular only. Absent: one empty page. */
  pages?: ControllerPage[];
  createId: CreateId;
  timestamp: string;
}

export function createPage(id: string, name: string): ControllerPage {
  return { id, name, width: DEFAULT_PAGE_WIDTH, height: DEFAULT_PAGE_HEIGHT, modules: [] };
}

export function createControllerDocument(options: NewDocumentOptions): ControllerDocument {
  const { name, type, themeId, createId, timestamp } = options;
  const controller = {
    id: createId(),
    name,
    type,
    themeId,
    destinations: [createDestination('midi')],
    createdAt: timestamp,
    updatedAt: timestamp,
    order: 0,
  };
  switch (type) {
    case 'modular':
      return { controller, pages: options.pages ?? [createPage(createId(), 'Main')], presets: [] };
    case 'daw':
      return {
        controller: { ...controller, templateId: options.templateId ?? 'generic' },
        pages: [],
        presets: [],
        daw: createDawState(),
      };
    case 'grid':
      return { controller, pages: [], presets: [], grid: createGridState() };
  }
}
