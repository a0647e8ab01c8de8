import type { SetListReadout, SongTexts } from '@/core/surface/visuals';

/** What a control can do with the songs. */
export interface SongInput {
  getReadout: () => SetListReadout;
  /** Sends the next or the previous song. Past either end it does nothing. */
  stepSong: (direction: 1 | -1) => void;
}

export const NO_SONG_TEXTS: SongTexts = { heading: '', title: '', key: '', tempo: '', cue: '' };

export const EMPTY_READOUT: SetListReadout = {
  setListName: '',
  songCount: 0,
  songNumber: 0,
  now: { ...NO_SONG_TEXTS, title: 'No songs yet', cue: 'Add them under Set lists in the menu' },
  next: { ...NO_SONG_TEXTS, heading: 'Next' },
  problem: '',
  canStepBack: false,
  canStepForward: false,
};
