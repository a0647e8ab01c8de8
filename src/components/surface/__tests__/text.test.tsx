import { loadSurfaceFonts } from '../drawing/fonts';
import { drawFittedText } from '../drawing/text';
import { readPixels } from './readPixels';

const RECT = { x: 0, y: 0, width: 120, height: 40 };

beforeAll(loadSurfaceFonts);

function getSignature(text: string) {
  const style = { font: 'semibold', size: 20, color: '#FFFFFF' };
  return readPixels(RECT, (canvas) => drawFittedText(canvas, text, RECT, style)).signature;
}

test('draws a decomposed accent like the composed letter', () => {
  expect(getSignature('De\u0301tache\u0301')).toBe(getSignature('Détaché'));
  expect(getSignature('Détaché')).not.toBe(getSignature('Detache'));
});
