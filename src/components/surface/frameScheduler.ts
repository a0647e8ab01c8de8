export interface FrameScheduler {
  /** Calls `render` on the next display frame. */
  requestFrame: () => void;
  /**
   * Calls `render` at the end of the current task. A second request within one display frame waits
   * for the next, so that ten fingers in ten tasks do not cost ten pictures.
   */
  requestImmediateFrame: () => void;
  cancel: () => void;
}

export function createFrameScheduler(render: (isImmediate: boolean) => void): FrameScheduler {
  let frameRequest: number | undefined;
  let isFrameNeeded = false;
  let immediateState: 'available' | 'queued' | 'used' = 'available';

  function handleDisplayFrame(): void {
    frameRequest = undefined;
    immediateState = 'available';
    if (!isFrameNeeded) return;
    isFrameNeeded = false;
    render(false);
  }

  function renderImmediately(): void {
    if (immediateState !== 'queued') return;
    immediateState = 'used';
    frameRequest ??= requestAnimationFrame(handleDisplayFrame);
    render(true);
  }

  function requestFrame(): void {
    isFrameNeeded = true;
    frameRequest ??= requestAnimationFrame(handleDisplayFrame);
  }

  return {
    requestFrame,
    requestImmediateFrame() {
      if (immediateState === 'used') requestFrame();
      if (immediateState !== 'available') return;
      immediateState = 'queued';
      queueMicrotask(renderImmediately);
    },
    cancel() {
      if (frameRequest !== undefined) cancelAnimationFrame(frameRequest);
      frameRequest = undefined;
      isFrameNeeded = false;
      immediateState = 'available';
    },
  };
}
