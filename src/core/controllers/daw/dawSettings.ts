import {
  createDestination,
  EXTENDER_DESTINATION_ID,
  findExtenderDestination,
  listOscDestinations,
  putDestination,
  removeDestination,
} from '@/core/document/destinations/destinations';
import type { DawTemplate } from './DawTemplate';
import { getDawTemplate } from './dawTemplates';
import {
  createDawState,
  type CustomButton,
  type DawState,
  type DawTemplateId,
} from '@/core/document/dawStateSchema';
import type { ControllerDocument } from '@/core/document/documentSchema';
import {
  type ButtonId,
  MAX_STRIP_COUNT,
  UNIT_STRIP_COUNT,
} from '@/core/protocols/dawSurface/buttonIds';
import type { DawProtocolId } from '@/core/protocols/dawSurface/UnitProtocol';
import { DEFAULT_UNITY_VALUE, type MackieModel } from '@/core/protocols/mackie/protocol';
import { getOscEndpoint } from '@/core/runtime/destinationPorts';

export const PROTOCOL_NAMES: Record<DawProtocolId, string> = {
  mackie: 'Mackie Control',
  hui: 'HUI',
};

const EXTENDER_STEPS: Record<DawProtocolId, string> = {
  mackie:
    'This surface is an extender: add it as a Mackie Control Extender (XT), on a port of its own.',
  hui: 'This surface is an extender: use the next free row, and a port of its own.',
};
const SIXTEEN_STRIP_STEP =
  'For 16 strips, also add a Mackie Control Extender (XT), on the second port.';

/** A DAW controller's settings, with every default applied. */
export interface DawSettings {
  template: DawTemplate;
  protocolId: DawProtocolId;
  model: MackieModel;
  /** The whole surface extends another one. */
  isExtender: boolean;
  /** 16 with a second port pair, otherwise 8. */
  stripCount: number;
  /** With 16 strips: the second port pair has strips 1 to 8. */
  isSecondUnitLeft: boolean;
  unityValue: number;
  customButtons: Readonly<Partial<Record<ButtonId, CustomButton>>>;
  hasOscHost: boolean;
}

export function getDawSettings({ controller, daw }: ControllerDocument): DawSettings {
  const template = getDawTemplate(controller.templateId);
  const isExtender = daw?.isExtender ?? false;
  const hasSecondUnit = !isExtender && findExtenderDestination(controller) !== undefined;
  return {
    template,
    protocolId: template.protocolId ?? 'mackie',
    model: daw?.model ?? template.model ?? 'mackieControl',
    isExtender,
    stripCount: hasSecondUnit ? MAX_STRIP_COUNT : UNIT_STRIP_COUNT,
    isSecondUnitLeft: hasSecondUnit && daw?.isSecondUnitLeft === true,
    unityValue: template.unityValue ?? DEFAULT_UNITY_VALUE,
    customButtons: daw?.customButtons ?? {},
    hasOscHost: listOscDestinations(controller).some(getOscEndpoint),
  };
}

/** The host's name for use inside a sentence. */
export function getHostName({ template }: DawSettings): string {
  return template.id === 'generic' ? 'your DAW' : template.name;
}

export function listSetupSteps(settings: DawSettings): readonly string[] {
  const { setupSteps, extenderStep = SIXTEEN_STRIP_STEP } = settings.template;
  if (settings.isExtender) return [...setupSteps, EXTENDER_STEPS[settings.protocolId]];
  return settings.stripCount > UNIT_STRIP_COUNT ? [...setupSteps, extenderStep] : setupSteps;
}

export function updateDawState(
  document: ControllerDocument,
  changes: Partial<DawState>
): ControllerDocument {
  return { ...document, daw: { ...(document.daw ?? createDawState()), ...changes } };
}

/** Adds the destination of the second port pair, without ports, or removes it. */
export function setSixteenStrips(
  document: ControllerDocument,
  isEnabled: boolean
): ControllerDocument {
  const { controller } = document;
  if (!isEnabled)
    return { ...document, controller: removeDestination(controller, EXTENDER_DESTINATION_ID) };
  const destination = findExtenderDestination(controller) ?? {
    ...createDestination('midi', EXTENDER_DESTINATION_ID),
    name: 'Extender',
  };
  return { ...document, controller: putDestination(controller, destination) };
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
