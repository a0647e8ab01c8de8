import codePointsByName from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';

import { createSearchMatcher } from '@/core/common/createSearchMatcher';

export type IconName = keyof typeof codePointsByName;

/** Offered before a search, each with the words of a musician that its name lacks. */
const KEYWORDS_BY_ICON = {
  play: 'start',
  stop: '',
  pause: '',
  record: 'rec',
  'skip-previous': 'return start',
  'skip-next': 'end',
  rewind: '',
  'fast-forward': '',
  repeat: 'loop cycle',
  metronome: 'click tempo',
  undo: '',
  redo: '',
  'content-save': 'save',
  'content-cut': 'cut split scissors',
  'content-copy': 'copy',
  'content-paste': 'paste',
  'content-duplicate': 'duplicate',
  delete: 'trash remove',
  pencil: 'draw edit',
  eraser: 'erase',
  'select-all': '',
  'set-merge': 'glue join',
  magnet: 'snap',
  grid: 'quantize',
  'magnify-plus': 'zoom-in',
  'magnify-minus': 'zoom-out',
  'fit-to-screen': 'zoom',
  flag: 'marker',
  'movie-open': 'video picture film',
  'tune-vertical': 'mixer faders',
  piano: 'keys',
  'music-clef-treble': 'score notation',
  'music-clef-bass': '',
  'music-note-whole': 'sustain long',
  'music-note-half': '',
  'music-note-quarter': 'marcato',
  'music-note-eighth': 'staccato short',
  'music-note-sixteenth': 'spiccato',
  'music-accidental-sharp': '',
  'music-accidental-flat': '',
  'chart-bell-curve-cumulative': 'legato slur automation',
  'sine-wave': 'vibrato trill',
  waveform: 'audio tremolo',
  'gesture-tap': 'pizzicato pluck',
  violin: 'strings',
  trumpet: 'brass',
  saxophone: 'woodwinds',
  'guitar-electric': '',
  'guitar-acoustic': '',
  microphone: 'vocal',
  headphones: 'solo',
  'volume-off': 'mute',
  'volume-high': '',
  'arrow-up-bold': 'transpose',
  'arrow-down-bold': 'transpose',
  'arrow-left-bold': 'nudge',
  'arrow-right-bold': 'nudge',
  eye: 'show',
  'eye-off': 'hide',
  lock: '',
  snowflake: 'freeze',
  export: 'bounce render',
  star: 'favorite',
  lightbulb: 'light',
} satisfies Partial<Record<IconName, string>>;

const ICON_NAMES: ReadonlySet<string> = new Set(Object.keys(codePointsByName));

export function isIconName(name: string | undefined): name is IconName {
  return name !== undefined && ICON_NAMES.has(name);
}

const SUGGESTED_ICONS = Object.entries(KEYWORDS_BY_ICON).flatMap(([name, keywords]) =>
  isIconName(name) ? { name, keywords } : []
);

function convertToIconName(text: string): string {
  return text
    .trim()
    .toLowerCase()
    .replace(/^mdi[:-]/, '')
    .replace(/[\s_]+/g, '-');
}

/** The icon that `text` names, as "content-cut", "Content Cut" or the keyword "cut". */
export function findIcon(text: string): IconName | undefined {
  const name = convertToIconName(text);
  if (isIconName(name)) return name;
  return SUGGESTED_ICONS.find(({ keywords }) => name && keywords.split(' ').includes(name))?.name;
}

/** Suggested icons first, then the shortest names. A blank `query` gives the suggestions alone. */
export function searchIcons(query: string): IconName[] {
  const matchesQuery = createSearchMatcher(query);
  const suggested = SUGGESTED_ICONS.filter(({ name, keywords }) =>
    matchesQuery(`${name} ${keywords}`)
  ).map(({ name }) => name);
  if (query.trim() === '') return suggested;
  // Icon names are ASCII, so they skip the matcher's normalization, which is slow for 7,000 names.
  const words = convertToIconName(query).split('-');
  const others = [...ICON_NAMES]
    .filter((name) => words.every((word) => name.includes(word)))
    .filter(isIconName)
    .sort((first, second) => first.length - second.length);
  return [...new Set([...suggested, ...others])];
}
