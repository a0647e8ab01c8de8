/** Something held down: a note, a momentary button, a fader touch or a spring control. */
export interface Hold {
  /** Sends the release messages once. Further calls do nothing. */
  release: () => void;
}
