import type { Page } from '@playwright/test';

declare global {
  var reactCommits: { count: number; outsideAccessibilityLayerCount: number; renderCount: number };
}

/**
 * Counts React commits through the DevTools hook, in `globalThis.reactCommits`. Call it before
 * `openApp`. A commit is inside the accessibility layer when every component that rendered is
 * below an element with the test id `accessibility-layer`. `renderCount` sums the components that
 * rendered in all commits.
 */
export function trackReactCommits(page: Page) {
  return page.addInitScript(() => {
    const PERFORMED_WORK_FLAG = 1;
    globalThis.reactCommits = { count: 0, outsideAccessibilityLayerCount: 0, renderCount: 0 };

    function countRenders(fiber) {
      let renderCount = fiber.flags & PERFORMED_WORK_FLAG;
      if (fiber.child === fiber.alternate?.child) return renderCount;
      for (let child = fiber.child; child; child = child.sibling)
        renderCount += countRenders(child);
      return renderCount;
    }

    function hasRenderedOutsideLayer(fiber) {
      if (fiber.memoizedProps?.testID === 'accessibility-layer') return false;
      if (!fiber.alternate || fiber.flags & PERFORMED_WORK_FLAG) return true;
      // React reuses the children of a subtree without updates.
      if (fiber.child === fiber.alternate.child) return false;
      for (let child = fiber.child; child; child = child.sibling) {
        if (hasRenderedOutsideLayer(child)) return true;
      }
      return false;
    }

    Object.assign(globalThis, {
      __REACT_DEVTOOLS_GLOBAL_HOOK__: {
        supportsFiber: true,
        renderers: new Map(),
        inject: () => 1,
        onCommitFiberUnmount: () => undefined,
        onCommitFiberRoot(_rendererId, root) {
          reactCommits.count++;
          reactCommits.renderCount += countRenders(root.current);
          if (hasRenderedOutsideLayer(root.current)) reactCommits.outsideAccessibilityLayerCount++;
        },
      },
    });
  });
}

export function getReactCommits(page: Page) {
  return page.evaluate(() => reactCommits);
}
