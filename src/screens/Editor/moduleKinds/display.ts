import type { KindEditor } from './KindEditor';

export const displayEditor: KindEditor = {
  icon: 'counter',
  captionPlaceholder: 'Its value',
  defaultLabels: ['Default'],
  steps: undefined,
  displayRole: 'none',
  lookFields: [],
  modeFields: [],
  switchFields: [],
};
