import type { KindEditor } from './KindEditor';

export const displayEditor: KindEditor = {
  icon: 'counter',
  captionPlaceholder: 'Its value',
  defaultLabels: ['Default'],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [],
  modeFields: [],
  switchFields: [],
};
