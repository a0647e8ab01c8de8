import type { Page } from '@playwright/test';

export interface SurfaceFrame {
  startMs: number;
  endMs: number;
  /** The pictures of controls, parts and the base layer that were recorded for it. */
  nestedCount: number;
}

declare global {
  var surfaceFrames: SurfaceFrame[];
}

/**
 * Lists each composed picture in `globalThis.surfaceFrames`, by wrapping CanvasKit's recorder from
 * outside the app. Call it after `openApp`.
 */
export function trackSurfaceFrames(page: Page) {
  return page.evaluate(() => {
    globalThis.surfaceFrames = [];
    const { prototype } = CanvasKit.PictureRecorder;
    const { beginRecording, finishRecordingAsPicture } = prototype;
    let depth = 0;
    let startMs = 0;
    let nestedCount = 0;
    prototype.beginRecording = function (bounds) {
      if (depth++ === 0) [startMs, nestedCount] = [performance.now(), 0];
      else nestedCount++;
      return beginRecording.call(this, bounds);
    };
    prototype.finishRecordingAsPicture = function () {
      const picture = finishRecordingAsPicture.call(this);
      // Skia's own Canvas wraps each composed picture in one more, which has nothing nested.
      if (--depth === 0 && nestedCount > 0) {
        surfaceFrames.push({ startMs, endMs: performance.now(), nestedCount });
      }
      return picture;
    };
  });
}

export function waitForFrames(page: Page, frameCount: number) {
  return page.evaluate(async (count) => {
    for (let index = 0; index < count; index++) await new Promise(requestAnimationFrame);
  }, frameCount);
}

/** Returns a function that reads the main thread's CPU time, which other processes do not inflate. */
export async function createCpuClock(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  return async function getCpuTimeMs() {
    const { metrics } = await session.send('Performance.getMetrics');
    return metrics.find(({ name }) => name === 'TaskDuration')!.value * 1000;
  };
}
