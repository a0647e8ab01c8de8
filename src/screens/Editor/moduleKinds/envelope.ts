import type { KindEditor } from './KindEditor';

export const envelopeEditor: KindEditor = {
  icon: 'chart-bell-curve',
  captionPlaceholder: undefined,
  defaultLabels: ['Attack', 'Decay', 'Sustain', 'Release'],
  steps: undefined,
  isDisplaySource: true,
  lookFields: [],
  modeFields: [],
  switchFields: [],
};
