import type { CreateId, NewDocumentOptions } from '@/core/document/createDocument';
import {
  configureDestination,
  type DestinationSettings,
} from '@/core/document/destinations/destinations';
import type { ControllerPage, ThemeId } from '@/core/document/documentSchema';
import { createDrumKitPages } from './drumKit';
import { createDx7Pages, DX7_SETTINGS } from './dx7';
import { createLiveRigPages } from './liveRigPages';
import { completeLiveRig } from './liveRigShow';
import { createMonoLeadPages } from './monoLead';
import { createMpeKeysPages } from './mpeKeys';
import { createPocketChordsPages, createPocketSynthPages } from './phoneLayouts';
import { createPolySynthPages } from './polySynth';
import { createRolandGsPages, GS_SETTINGS } from './rolandGs';
import { createScoringDeskPages } from './scoringDesk';
import { createStemMixerPages } from './stemMixer';
import { createStringsPages } from './strings';

/** The headings under which New lists the starters, in their order. */
export const STARTER_PURPOSES = [
  { purpose: 'play', title: 'Build your own, or play an instrument' },
  { purpose: 'produce', title: 'Compose, mix or run a show' },
  { purpose: 'edit', title: 'Edit a hardware synthesizer' },
] as const;

export interface StarterLayout extends Pick<NewDocumentOptions, 'completeDocument'> {
  id: string;
  purpose: (typeof STARTER_PURPOSES)[number]['purpose'];
  name: string;
  description: string;
  themeId: ThemeId;
  createPages: (createId: CreateId) => ControllerPage[];
}

/** Gives the default MIDI destination `settings`. */
function createDeviceSetup(settings: DestinationSettings): StarterLayout['completeDocument'] {
  return (document) => ({
    ...document,
    controller: configureDestination(document.controller, settings),
  });
}

export const STARTER_LAYOUTS: readonly StarterLayout[] = [
  {
    id: 'poly-synth',
    purpose: 'play',
    name: 'Poly Synth',
    description: 'Oscillators, filter, envelope, chords and keys',
    themeId: 'default',
    createPages: createPolySynthPages,
  },
  {
    id: 'strings',
    purpose: 'produce',
    name: 'Strings',
    description: 'Twelve articulations with long dynamics faders',
    themeId: 'modern',
    createPages: createStringsPages,
  },
  {
    id: 'drum-kit',
    purpose: 'play',
    name: 'Drum Kit',
    description: 'Sixteen General MIDI pads with velocity',
    themeId: 'default',
    createPages: createDrumKitPages,
  },
  {
    id: 'stem-mixer',
    purpose: 'produce',
    name: 'Stem Mixer',
    description: 'Level, pan and mute for eight stems, with transport',
    themeId: 'minimal',
    createPages: createStemMixerPages,
  },
  {
    id: 'mono-lead',
    purpose: 'play',
    name: 'Mono Lead',
    description: 'A vintage lead voice with a page of effects',
    themeId: 'retro',
    createPages: createMonoLeadPages,
  },
  {
    id: 'scoring-desk',
    purpose: 'produce',
    name: 'Scoring Desk',
    description: 'Articulations that follow the track, shared faders and commands',
    themeId: 'default',
    createPages: createScoringDeskPages,
  },
  {
    id: 'mpe',
    purpose: 'play',
    name: 'MPE Keys',
    description: 'Keys that bend and slide under each finger, with strummed chords',
    themeId: 'default',
    createPages: createMpeKeysPages,
  },
  {
    id: 'live-rig',
    purpose: 'produce',
    name: 'Live Rig',
    description: 'A set list for two synths and lights, with pedal and clock',
    themeId: 'default',
    createPages: createLiveRigPages,
    completeDocument: completeLiveRig,
  },
  {
    id: 'pocket-synth',
    purpose: 'play',
    name: 'Pocket Synth',
    description: 'Filter, envelope and keys for a phone on its side',
    themeId: 'default',
    createPages: createPocketSynthPages,
  },
  {
    id: 'pocket-chords',
    purpose: 'play',
    name: 'Pocket Chords',
    description: 'Chord pads and a filter for a phone held upright',
    themeId: 'modern',
    createPages: createPocketChordsPages,
  },
  {
    id: 'dx7',
    purpose: 'edit',
    name: 'DX7',
    description: 'Every parameter of a Yamaha DX7 voice, read back by SysEx',
    themeId: 'default',
    createPages: createDx7Pages,
    completeDocument: createDeviceSetup(DX7_SETTINGS),
  },
  {
    id: 'roland-gs',
    purpose: 'edit',
    name: 'Roland GS',
    description: 'Reverb, chorus, tuning and the 16 parts of a Sound Canvas',
    themeId: 'default',
    createPages: createRolandGsPages,
    completeDocument: createDeviceSetup(GS_SETTINGS),
  },
];
