import { listOscDestinations } from '@/core/document/destinations';
import type { DawTemplate } from './DawTemplate';
import { getDawTemplate } from './dawTemplates';
import { createDawState, type DawState, type DawTemplateId } from '@/core/document/dawStateSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import { DEFAULT_UNITY_VALUE, type MackieModel } from '@/core/protocols/mackie/protocol';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';

const EXTENDER_STEP =
  'This surface is an extender: add it as a Mackie Control Extender (XT), on a port of its own.';

/** A DAW controller's settings, with every default applied. */
export interface DawSettings {
  template: DawTemplate;
  model: MackieModel;
  isExtender: boolean;
  unityValue: number;
  customButtons: DawState['customButtons'];
  hasOscHost: boolean;
}

export function getDawSettings({ controller, daw }: ControllerDocument): DawSettings {
  const template = getDawTemplate(controller.templateId);
  return {
    template,
    model: daw?.model ?? template.model ?? 'mackieControl',
    isExtender: daw?.isExtender ?? false,
    unityValue: template.unityValue ?? DEFAULT_UNITY_VALUE,
    customButtons: daw?.customButtons ?? {},
    hasOscHost: listOscDestinations(controller).some(getOscEndpoint),
  };
}

/** The host's name for use inside a sentence. */
export function getHostName({ template }: DawSettings): string {
  return template.id === 'generic' ? 'your DAW' : template.name;
}

export function listSetupSteps({ template, isExtender }: DawSettings): readonly string[] {
  return isExtender ? [...template.setupSteps, EXTENDER_STEP] : template.setupSteps;
}

export function updateDawState(
  document: ControllerDocument,
  changes: Partial<DawState>
): ControllerDocument {
  return { ...document, daw: { ...(document.daw ?? createDawState()), ...changes } };
}

/** Keeps the custom buttons. The model returns to the new template's own. */
export function changeDawTemplate(
  document: ControllerDocument,
  templateId: DawTemplateId
): ControllerDocument {
  if (templateId === document.controller.templateId) return document;
  const controller = { ...document.controller, templateId };
  return updateDawState({ ...document, controller }, { model: undefined });
}
