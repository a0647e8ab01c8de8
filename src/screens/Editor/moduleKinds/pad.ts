import { ChordFields } from '../moduleFields/ChordFields';
import { ModuleIconField } from '../moduleFields/IconField';
import type { KindEditor } from './KindEditor';
import { VelocitySwitch } from './sharedSwitches';

export const padEditor: KindEditor = {
  icon: 'view-grid',
  captionPlaceholder: 'The name of its note',
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: true,
  lookFields: [ModuleIconField],
  modeFields: [ChordFields],
  switchFields: [VelocitySwitch],
};
