import type { EventFeature } from '../EventTypeDefinition';
import type { Action, ActionKind, ActionOfKind } from './actionSchema';

/** What a `targetId` names. Each is also the noun that the user reads. */
export type ActionTargetKind = 'module' | 'panel' | 'page' | 'preset' | 'song' | 'controller';

/** The properties of a kind for the schema and editors. Its behavior is in `controllers/actions`. */
export interface ActionDefinition<TAction extends Action = Action> {
  /** The name and the one-line description that the user reads. */
  name: string;
  description: string;
  requiredFeature: EventFeature | undefined;
  targetKind: ActionTargetKind | undefined;
  /** True when only a controller with pages can run it. */
  needsPages: boolean;
  defaults: TAction;
}

const ACTION_DEFINITIONS: { [TKind in ActionKind]: ActionDefinition<ActionOfKind<TKind>> } = {
  setModule: {
    name: 'Set a module',
    description: 'Moves another control, which sends its own events',
    requiredFeature: undefined,
    targetKind: 'module',
    needsPages: true,
    defaults: { kind: 'setModule' },
  },
  showPanel: {
    name: 'Show or hide a panel',
    description: 'With everything on it, also as a tab',
    requiredFeature: undefined,
    targetKind: 'panel',
    needsPages: true,
    defaults: { kind: 'showPanel', mode: 'toggle' },
  },
  goToPage: {
    name: 'Go to a page',
    description: 'Shows a page of this controller',
    requiredFeature: 'multiplePages',
    targetKind: 'page',
    needsPages: true,
    defaults: { kind: 'goToPage' },
  },
  recallPreset: {
    name: 'Recall a preset',
    description: 'Sends the values of one preset',
    requiredFeature: 'presets',
    targetKind: 'preset',
    needsPages: true,
    defaults: { kind: 'recallPreset' },
  },
  nextPreset: {
    name: 'Next preset',
    description: 'Recalls the next stored preset',
    requiredFeature: 'presets',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'nextPreset' },
  },
  previousPreset: {
    name: 'Previous preset',
    description: 'Recalls the previous stored preset',
    requiredFeature: 'presets',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'previousPreset' },
  },
  nextSong: {
    name: 'Next song',
    description: 'Sends the next song of the set list',
    requiredFeature: 'setLists',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'nextSong' },
  },
  previousSong: {
    name: 'Previous song',
    description: 'Sends the song before the current one',
    requiredFeature: 'setLists',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'previousSong' },
  },
  recallSong: {
    name: 'Go to a song',
    description: 'Sends one song of any set list',
    requiredFeature: 'setLists',
    targetKind: 'song',
    needsPages: true,
    defaults: { kind: 'recallSong' },
  },
  resendSong: {
    name: 'Reset the song',
    description: 'Sends the current song again',
    requiredFeature: 'setLists',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'resendSong' },
  },
  clock: {
    name: 'Clock',
    description: 'Start, stop or tap the tempo',
    requiredFeature: undefined,
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'clock', command: 'toggle' },
  },
  getPatch: {
    name: 'Get patch',
    description: 'Reads a synthesizer’s sound into the controls',
    requiredFeature: 'advancedMidi',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'getPatch' },
  },
  compare: {
    name: 'Compare',
    description: 'Switches between your edits and the sound as read or recalled',
    requiredFeature: 'synthEditing',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'compare' },
  },
  randomizePage: {
    name: 'Randomize a page',
    description: 'Varies its controls by an amount',
    requiredFeature: 'synthEditing',
    targetKind: 'page',
    needsPages: true,
    defaults: { kind: 'randomizePage', amountPercent: 25 },
  },
  randomizePanel: {
    name: 'Randomize a panel',
    description: 'Varies the controls on it by an amount',
    requiredFeature: 'synthEditing',
    targetKind: 'panel',
    needsPages: true,
    defaults: { kind: 'randomizePanel', amountPercent: 25 },
  },
  undoRandomize: {
    name: 'Undo Randomize',
    description: 'Returns to the sound before it',
    requiredFeature: 'synthEditing',
    targetKind: undefined,
    needsPages: true,
    defaults: { kind: 'undoRandomize' },
  },
  openController: {
    name: 'Open a controller',
    description: 'Switches to another controller of your library',
    requiredFeature: undefined,
    targetKind: 'controller',
    needsPages: false,
    defaults: { kind: 'openController' },
  },
  panic: {
    name: 'Panic',
    description: 'Releases everything and silences every device',
    requiredFeature: undefined,
    targetKind: undefined,
    needsPages: false,
    defaults: { kind: 'panic' },
  },
};

export function getActionDefinition(kind: ActionKind): ActionDefinition {
  return ACTION_DEFINITIONS[kind];
}

/** True when `action` mirrors its control's value. Any other is a command, which runs once. */
export function followsControl(action: Action): boolean {
  return action.kind === 'setModule' || (action.kind === 'showPanel' && action.mode === 'follow');
}

/** For the user. */
export function describeMissingTarget(kind: ActionKind): string {
  const { name, targetKind = 'target' } = getActionDefinition(kind);
  return `The ${targetKind} of “${name}” no longer exists.`;
}

const SONG_ACTION_KINDS = ['nextSong', 'previousSong', 'recallSong', 'resendSong'] as const;

export type SongActionKind = (typeof SONG_ACTION_KINDS)[number];

export function selectsSong(action: Action): boolean {
  return SONG_ACTION_KINDS.some((kind) => kind === action.kind);
}
