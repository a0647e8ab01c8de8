import type { Size } from '@/core/surface/geometry';
import type { ControlVisual } from '@/core/surface/visuals';
import { drawAlgorithm } from './controls/drawAlgorithm';
import { drawBar } from './controls/drawBar';
import { drawButton } from './controls/drawButton';
import { drawDisplay } from './controls/drawDisplay';
import { drawEnvelope } from './controls/drawEnvelope';
import { drawFader } from './controls/drawFader';
import { drawKeyboard } from './controls/drawKeyboard';
import { drawKeyswitch } from './controls/drawKeyswitch';
import { drawKnob } from './controls/drawKnob';
import { drawPad } from './controls/drawPad';
import { drawPanel } from './controls/drawPanel';
import { drawRateLevel } from './controls/drawRateLevel';
import { drawSetList } from './controls/drawSetList';
import { drawStepper } from './controls/drawStepper';
import { drawTempo } from './controls/drawTempo';
import { drawXyPad } from './controls/drawXyPad';
import type { Painter } from './Painter';
import { CONTROL_THEMES } from './themes/controlThemes';

/** The `DrawVisual` of every module kind, in the painter's theme. */
export function drawControlVisual(painter: Painter, visual: ControlVisual, size: Size): void {
  const theme = CONTROL_THEMES[painter.themeId];
  switch (visual.kind) {
    case 'fader':
      return drawFader(painter, visual, size, theme);
    case 'knob':
      return drawKnob(painter, visual, size, theme);
    case 'button':
      return drawButton(painter, visual, size, theme);
    case 'pad':
      return drawPad(painter, visual, size, theme);
    case 'keyswitch':
      return drawKeyswitch(painter, visual, size, theme);
    case 'xy':
      return drawXyPad(painter, visual, size, theme);
    case 'envelope':
      return drawEnvelope(painter, visual, size, theme);
    case 'rateLevel':
      return drawRateLevel(painter, visual, size, theme);
    case 'stepper':
      return drawStepper(painter, visual, size, theme);
    case 'display':
      return drawDisplay(painter, visual, size, theme);
    case 'bar':
      return drawBar(painter, visual, size, theme);
    case 'algorithm':
      return drawAlgorithm(painter, visual, size, theme);
    case 'keyboard':
      return drawKeyboard(painter, visual, size, theme);
    case 'tempo':
      return drawTempo(painter, visual, size, theme);
    case 'panel':
      return drawPanel(painter, visual, size, theme);
    case 'setList':
      return drawSetList(painter, visual, size, theme);
    default:
      // Makes a missing case a type error.
      return visual satisfies never;
  }
}
