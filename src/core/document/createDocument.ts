import { CONTROLLER_TYPES } from './controllerTypes';
import type { DawTemplateId } from './dawStateSchema';
import { createDestination } from './destinations/destinations';
import type { ControllerDocument, ControllerPage, ControllerType, ThemeId } from './documentSchema';
import { DEFAULT_PAGE_HEIGHT, DEFAULT_PAGE_WIDTH } from '@/core/common/limits';

export type CreateId = () => string;

export interface NewDocumentOptions {
  name: string;
  type: ControllerType;
  themeId: ThemeId;
  templateId?: DawTemplateId;
  /** Modular only. Absent: one empty page. */
  pages?: ControllerPage[];
  /** Adds what a starter has beside its pages, such as devices and presets. */
  completeDocument?: (document: ControllerDocument, createId: CreateId) => ControllerDocument;
  createId: CreateId;
  timestamp: string;
}

export function createPage(id: string, name: string): ControllerPage {
  return { id, name, width: DEFAULT_PAGE_WIDTH, height: DEFAULT_PAGE_HEIGHT, modules: [] };
}

export function createControllerDocument(options: NewDocumentOptions): ControllerDocument {
  const { name, type, themeId, createId, timestamp } = options;
  const { hasPages, defaultTemplateId, createState } = CONTROLLER_TYPES[type];
  const controller = {
    id: createId(),
    name,
    type,
    themeId,
    ...(defaultTemplateId && { templateId: options.templateId ?? defaultTemplateId }),
    destinations: [createDestination('midi')],
    createdAt: timestamp,
    updatedAt: timestamp,
    order: 0,
  };
  const document = {
    controller,
    pages: hasPages ? (options.pages ?? [createPage(createId(), 'Main')]) : [],
    presets: [],
    ...createState(),
  };
  return options.completeDocument?.(document, createId) ?? document;
}
