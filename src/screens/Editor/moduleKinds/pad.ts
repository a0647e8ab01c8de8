import { ChordFields } from '../inspector/ChordFields';
import { ModuleIconField } from '../inspector/IconField';
import type { KindEditor } from './KindEditor';
import { VelocitySwitch } from './sharedSwitches';

export const padEditor: KindEditor = {
  icon: 'view-grid',
  captionPlaceholder: 'The name of its note',
  defaultLabels: [],
  steps: undefined,
  displayRole: 'source',
  lookFields: [ModuleIconField],
  modeFields: [ChordFields],
  switchFields: [VelocitySwitch],
};
