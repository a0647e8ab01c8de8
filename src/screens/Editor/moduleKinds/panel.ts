import { BackgroundFields } from '../moduleFields/BackgroundFields';
import type { KindEditor } from './KindEditor';

export const panelEditor: KindEditor = {
  icon: 'rectangle-outline',
  captionPlaceholder: 'None',
  defaultLabels: [],
  steps: undefined,
  displayRole: 'none',
  lookFields: [BackgroundFields],
  modeFields: [],
  switchFields: [],
};
