import type { DawTemplate } from '../../content/daw/DawTemplate';
import { getDawTemplate } from '../../content/daw/dawTemplates';
import type { DawState, MackieModel } from '../controller/dawStateSchema';
import type { ControllerDocument } from '../controller/documentSchema';
import { DEFAULT_UNITY_VALUE } from './protocol';

/** A DAW controller's settings, with every default applied. */
export interface DawSettings {
  template: DawTemplate;
  model: MackieModel;
  isExtender: boolean;
  unityValue: number;
  customButtons: DawState['customButtons'];
}

export function getDawSettings({ controller, daw }: ControllerDocument): DawSettings {
  const template = getDawTemplate(controller.templateId);
  return {
    template,
    model: daw?.model ?? template.model ?? 'mackieControl',
    isExtender: daw?.isExtender ?? false,
    unityValue: template.unityValue ?? DEFAULT_UNITY_VALUE,
    customButtons: daw?.customButtons ?? {},
  };
}
