import type { KindEditor } from './KindEditor';

export const setListEditor: KindEditor = {
  icon: 'playlist-music-outline',
  captionPlaceholder: undefined,
  defaultLabels: [],
  steps: undefined,
  displayRole: 'none',
  lookFields: [],
  modeFields: [],
  switchFields: [],
};
