import { Painter } from '../drawing/Painter';
import { readPixels } from './readPixels';

const SIZE = { width: 20, height: 20 };
const PIXEL = { x: 0, y: 0, width: 1, height: 1 };
const CONTEXT = { themeId: 'default', images: { getImage: () => undefined } } as const;

/** The painted pixels as "x,y", row by row. `drawPixel` paints the one at the current origin. */
function listPaintedPixels(draw: (painter: Painter, drawPixel: () => void) => void) {
  const { getAlpha } = readPixels(SIZE, (canvas) => {
    const painter = new Painter(canvas, CONTEXT);
    draw(painter, () => painter.fillRect(PIXEL, '#FFFFFF'));
  });
  const coordinates = [...Array(SIZE.width).keys()];
  return coordinates.flatMap((y) =>
    coordinates.filter((x) => getAlpha(x, y) > 0).map((x) => `${x},${y}`)
  );
}

test('nested origins add up, and each ends with its call', () => {
  const pixels = listPaintedPixels((painter, drawPixel) => {
    painter.drawAt({ x: 2, y: 3 }, () => {
      painter.drawAt({ x: 4, y: 5 }, drawPixel);
      drawPixel();
    });
    drawPixel();
  });
  expect(pixels).toEqual(['0,0', '2,3', '6,8']);
});

test('a move inside a clip does not outlast the clip', () => {
  const pixels = listPaintedPixels((painter, drawPixel) => {
    painter.drawAt({ x: 2, y: 3 }, () => {
      painter.drawClipped({ x: 0, y: 0, ...SIZE }, 0, () =>
        painter.drawAt({ x: 4, y: 5 }, drawPixel)
      );
      drawPixel();
    });
  });
  expect(pixels).toEqual(['2,3', '6,8']);
});

test('a move inside a rotation is turned, and a later one is not', () => {
  const pixels = listPaintedPixels((painter, drawPixel) => {
    painter.drawAt({ x: 10, y: 10 }, () => painter.drawAt({ x: 4, y: 0 }, drawPixel), 90);
    painter.drawAt({ x: 4, y: 0 }, drawPixel);
  });
  expect(pixels).toEqual(['4,0', '9,14']);
});

test('a scale applies to the moves inside it, not to those around it', () => {
  const pixels = listPaintedPixels((painter, drawPixel) =>
    painter.drawAt({ x: 1, y: 1 }, () =>
      painter.drawScaled(2, () => painter.drawAt({ x: 3, y: 0 }, drawPixel))
    )
  );
  expect(pixels).toEqual(['7,1', '8,1', '7,2', '8,2']);
});
