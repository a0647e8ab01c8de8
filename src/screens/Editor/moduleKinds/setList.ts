import type { KindEditor } from './KindEditor';

export const setListEditor: KindEditor = {
  icon: 'playlist-music-outline',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  isDisplaySource: false,
  lookFields: [],
  modeFields: [],
  switchFields: [],
};
