const color = '#38C8F2';
const cell = {
  name: 'Full Kit',
  color,
  number: 3,
  isUpdating: false,
  isHighlighted: false,
  isTouched: false,
};
const continuous = { color, style: 'standard', label: 'Pan', valueText: 'C', position: 0.5 };
const button = { kind: 'button', color, style: 'standard', label: 'Mute', isLit: true };
const visibleRange = { firstTrackIndex: 8, firstSceneIndex: 0, trackCount: 8, sceneCount: 8 };

/** Every kind of visual of the Launchpad and of the Live session. */
export const GRID_VISUALS = [
  { kind: 'clipPad', ...cell, state: 'stopped', progress: 0.6, progressText: '3 / 4' },
  { kind: 'clipPad', ...cell, state: 'queued', isHighlighted: true },
  { kind: 'clipPad', ...cell, state: 'recording' },
  { kind: 'scenePad', ...cell, state: 'stopped', isUpdating: true },
  { kind: 'gridPad', fill: 'static', color, mark: 'playing' },
  { kind: 'gridPad', fill: 'outline', color, mark: 'queued', level: 1, label: 'C3' },
  { kind: 'gridButton', button, outlineColor: color, isDimmed: false },
  { kind: 'gridFader', fader: { ...continuous, kind: 'fader', isHorizontal: false } },
  { kind: 'hostLamp', status: 'connected' },
  { kind: 'tempo', tempo: 124, detail: '33.3.1', beatIndex: 2, beatsPerBar: 4 },
  { kind: 'emptyPad', mark: 'record' },
  { kind: 'trackHeader', ...cell, isSelected: true },
  { kind: 'levelMeter', level: 0.9 },
  { kind: 'parameterKnob', knob: { ...continuous, kind: 'knob' }, isUpdating: false },
  { kind: 'caption', title: 'Auto Filter', detail: 'Bass', color },
  { kind: 'overview', trackCount: 16, sceneCount: 24, visibleRange },
];
