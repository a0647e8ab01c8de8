import { Dimensions, type TextProps } from 'react-native';

/** The fields of React's internal node that lead from a DOM element to its components' props. */
interface Fiber {
  type: unknown;
  memoizedProps: TextProps | null;
  return: Fiber | null;
}

/** What react-native-web renders for Text, nested Text and TextInput. */
const TEXT_SELECTOR = '[dir="auto"], [dir="auto"] span, input, textarea';

/** react-native-web drops the scaling props, so they are read from the components above `element`. */
function getMaxFontScale(element: HTMLElement): number {
  const [, hostFiber] = Object.entries(element).find(([key]) => key.startsWith('__reactFiber')) as [
    string,
    Fiber,
  ];
  let fiber = hostFiber.return;
  for (; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) return 1;
    if (fiber.memoizedProps?.maxFontSizeMultiplier)
      return fiber.memoizedProps.maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Scales text as a phone does with a larger system text size. A browser has no such setting. */
export function simulateFontScale(fontScale: number): void {
  const reportFontScale = (): void => {
    Dimensions.get('window').fontScale = fontScale;
  };
  reportFontScale();
  Dimensions.addEventListener('change', reportFontScale);

  const scaledElements = new WeakSet<HTMLElement>();
  new MutationObserver(() => {
    // Every size is read before any is written, because nested text inherits.
    const updates = [...document.querySelectorAll<HTMLElement>(TEXT_SELECTOR)]
      .filter((element) => !scaledElements.has(element))
      .map((element) => {
        const scale = Math.min(fontScale, getMaxFontScale(element));
        const style = getComputedStyle(element);
        return {
          element,
          fontSize: `${parseFloat(style.fontSize) * scale}px`,
          lineHeight:
            style.lineHeight === 'normal' ? 'normal' : `${parseFloat(style.lineHeight) * scale}px`,
        };
      });
    for (const { element, ...style } of updates) {
      scaledElements.add(element);
      Object.assign(element.style, style);
    }
  }).observe(document.body, { childList: true, subtree: true });
}
