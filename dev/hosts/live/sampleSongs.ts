import { createDemoSong, createDemoTrack, type DemoSong } from './liveObjects';

const SECTION_NAMES = [
  'Intro',
  'Warm Up',
  'Verse',
  'Chorus',
  'Breakdown',
  'Build',
  'Drop',
  'Outro',
];
const SONG_COUNT = 3;
const PLAYING_SCENE_INDEX = 2;

/** One clip name for each section, separated by "|". */
const CLIP_NAMES_BY_TRACK = {
  Drums: 'Kick Only|Dry Groove|Full Kit|Open Hats|Half Time|Snare Roll|Full Kit B|Kick Out',
  Percussion: 'Shaker|Rim Clicks|Congas|Tambourine||Tom Run|Congas B|',
  Bass: '|Sub Pulse|Rolling Line|Octave Jump|Long Notes||Acid Line|Sub Tail',
  Keys: 'Felt Chords|Soft Tines|Offbeat Stab|Wide Stab|Felt Solo||Bright Stab|Last Chord',
  Pads: 'Fog Bank|Slow Tide||Glass Choir|Night Air|Swell Up|Full Choir|Fog Out',
  Lead: '||Hook Tease|Main Hook|Hook Echo|Arp Climb|Main Hook B|',
  Effects: 'Vinyl Dust||Sweep Down|Impact|Rain Loop|Long Riser|Big Impact|Tape Stop',
  'Vocal Loop': 'Breath|Low Hum||||||',
  Guitar: '|Muted Pick|Clean Riff|Strum||||Harmonics',
  Strings: '|||High Line|Cello|Tremolo|Tutti|',
  Brass: '|||Stabs||Swell|Fanfare|',
  Arp: '|Slow Arp|Fast Arp||Glass Arp|Octave Arp||',
  Choir: 'Ooh||||Aah|||Mmh',
  Noise: 'Hiss|||||White Rise||',
  Samples: 'Café|||Crowd|||Siren|',
  Resample: '|||||||',
};

/** Sixteen tracks and 24 scenes, with the first verse playing. */
export function createSampleSong(): DemoSong {
  const repeatNames = (names: string[]): string[] =>
    Array.from({ length: SONG_COUNT }, (_, songIndex) =>
      names.map((name) => (name === '' || songIndex === 0 ? name : `${name} ${songIndex + 1}`))
    ).flat();
  const tracks = Object.entries(CLIP_NAMES_BY_TRACK).map(([name, clipNames], index) => {
    const track = createDemoTrack(name, index, repeatNames(clipNames.split('|')));
    const isPlaying = index < 4 && track.clips[PLAYING_SCENE_INDEX];
    const playingIndex = isPlaying ? PLAYING_SCENE_INDEX : -1;
    return { ...track, playing_slot_index: playingIndex, arm: name === 'Vocal Loop' };
  });
  return { ...createDemoSong(tracks, repeatNames(SECTION_NAMES)), is_playing: true };
}

/** Two of three slots have a clip, named "Clip <track>.<scene>" from 1. */
export function createGeneratedSong(trackCount: number, sceneCount: number): DemoSong {
  const sceneNames = Array.from({ length: sceneCount }, (_, index) => `Scene ${index + 1}`);
  const tracks = Array.from({ length: trackCount }, (_, trackIndex) => {
    const clipNames = sceneNames.map((_name, sceneIndex) =>
      (trackIndex + sceneIndex) % 3 === 2 ? '' : `Clip ${trackIndex + 1}.${sceneIndex + 1}`
    );
    return createDemoTrack(`Track ${trackIndex + 1}`, trackIndex, clipNames);
  });
  return createDemoSong(tracks, sceneNames);
}
