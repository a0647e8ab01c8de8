import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** The axe rules that also hold on a phone: names, reachable controls and contrast. */
const AXE_RULES = [
  'aria-command-name',
  'aria-input-field-name',
  'aria-progressbar-name',
  'aria-tab-name',
  'aria-toggle-field-name',
  'button-name',
  'color-contrast',
  'label',
  'link-name',
  'nested-interactive',
];

async function findAccessibilityProblems(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'], iframes: false })
    .setLegacyMode()
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => {
      const element = node.html.replace(/ (class|style|dir|tabindex)="[^"]*"/g, '').slice(0, 120);
      return `${id}: ${element} ${id === 'color-contrast' ? node.any[0].message : ''}`;
    })
  );
}

/** Runs in the page, so it holds everything that it calls. */
function findGeometryProblems() {
  const TOLERANCE = 1.5;
  const MIN_TARGET_SIZE = 44;
  /** Text that is cut to fewer ems than this no longer tells what it was. */
  const MIN_TRUNCATED_EMS = 4;
  /** A longer run of letters, such as a pasted name, may break anywhere. */
  const MAX_WORD_LENGTH = 16;
  const TARGET_SELECTOR =
    'button, input, textarea, [role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], [role=link], [role=menuitem]';
  const AXES = [
    { start: 'left', end: 'right', overflow: 'overflowX' },
    { start: 'top', end: 'bottom', overflow: 'overflowY' },
  ] as const;

  const problems = new Set<string>();
  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  const quoteText = (text: string) => JSON.stringify(text.trim().slice(0, 50));
  const isShown = (element: Element) => element.checkVisibility({ opacityProperty: true });
  const hasBackground = (element: Element) =>
    getComputedStyle(element).backgroundColor !== 'rgba(0, 0, 0, 0)';

  function getMatchRects(node: Node, match: RegExpExecArray) {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  /** True when `rect` leaves a visible or clipping box before any ancestor scrolls along `axis`. */
  function isClipped(rect: DOMRect, element: Element, axis: (typeof AXES)[number]) {
    let isInFlow = true;
    for (let box = element; box; box = box.parentElement) {
      const style = getComputedStyle(box);
      if (['auto', 'scroll'].includes(style[axis.overflow])) return false;
      const isVisibleBox = isInFlow && (hasBackground(box) || style.borderBottomWidth !== '0px');
      if (style.display !== 'contents' && (isVisibleBox || style[axis.overflow] === 'hidden')) {
        const bounds = box.getBoundingClientRect();
        const excess = Math.max(
          bounds[axis.start] - rect[axis.start],
          rect[axis.end] - bounds[axis.end]
        );
        if (excess > TOLERANCE) return true;
      }
      if (style.position === 'absolute') isInFlow = false;
    }
    return false;
  }

  /** True when both elements are painted at the point, with no background between them. */
  function areBothVisible(first: Element, second: Element, x: number, y: number) {
    const stack = document.elementsFromPoint(x, y);
    const indexes = [stack.indexOf(first), stack.indexOf(second)];
    return !indexes.includes(-1) && !stack.slice(0, Math.max(...indexes)).some(hasBackground);
  }

  const textRuns: { rect: DOMRect; element: Element; text: string }[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    const text = node.textContent;
    const block = element.closest('[dir=auto]:not(textarea)');
    if (!block || !text.trim() || !isShown(element)) continue;
    const style = getComputedStyle(block);
    const fontSize = parseFloat(style.fontSize);
    const isTruncated =
      style.textOverflow === 'ellipsis' &&
      (block.scrollWidth > block.clientWidth + 1 ||
        block.scrollHeight > block.clientHeight + fontSize / 2);
    if (isTruncated && block.clientWidth < MIN_TRUNCATED_EMS * fontSize) {
      problems.add(`truncated to ${block.clientWidth} points: ${quoteText(text)}`);
    }
    for (const word of text.matchAll(/\p{L}+/gu)) {
      if (isTruncated || word[0].length > MAX_WORD_LENGTH) continue;
      const tops = getMatchRects(node, word).map((rect) => rect.top);
      if (new Set(tops).size > 1) problems.add(`word broken across lines: ${quoteText(word[0])}`);
    }
    // Spaces are left out, because they may hang over the end of a line.
    const wordRects = [...text.matchAll(/\S+/g)].flatMap((word) => getMatchRects(node, word));
    for (const line of isTruncated ? [block.getBoundingClientRect()] : wordRects) {
      // A line's box is taller than its glyphs.
      const inset = Math.max(0, line.height - fontSize * 0.8) / 2;
      const rect = new DOMRect(line.x, line.y + inset, line.width, line.height - 2 * inset);
      if (AXES.some((axis) => isClipped(rect, element, axis))) {
        problems.add(`clipped or outside its box: ${quoteText(text)}`);
      }
      textRuns.push({ rect, element: block, text });
    }
  }

  // elementsFromPoint skips elements that take no pointer events.
  const hitTestStyle = document.head.appendChild(document.createElement('style'));
  hitTestStyle.textContent = ':not(#none) { pointer-events: auto !important }';
  for (const [index, first] of textRuns.entries()) {
    for (const second of textRuns.slice(index + 1)) {
      const [x, y] = AXES.map(({ start, end }) => ({
        start: Math.max(first.rect[start], second.rect[start]),
        end: Math.min(first.rect[end], second.rect[end]),
      }));
      if (
        first.element !== second.element &&
        Math.min(x.end - x.start, y.end - y.start) > TOLERANCE &&
        areBothVisible(first.element, second.element, (x.start + x.end) / 2, (y.start + y.end) / 2)
      ) {
        problems.add(`overlapping text: ${quoteText(first.text)} and ${quoteText(second.text)}`);
      }
    }
  }
  hitTestStyle.remove();

  for (const target of root.querySelectorAll<HTMLElement>(TARGET_SELECTOR)) {
    // The surface engine extends the hit area of its own controls.
    if (!isShown(target) || target.closest('[data-testid=accessibility-layer]')) continue;
    const name = quoteText(target.ariaLabel ?? target.textContent);
    // A text field's box passes a press on to its input.
    const fieldBox = target.matches('input, textarea') && target.parentElement.parentElement;
    const { offsetWidth: width, offsetHeight: height } =
      fieldBox && fieldBox.matches('[tabindex="-1"]') ? fieldBox : target;
    if (Math.min(width, height) < MIN_TARGET_SIZE - TOLERANCE) {
      problems.add(`target of ${width}×${height} points: ${name}`);
    }
    if (
      AXES.some((axis) => isClipped(target.getBoundingClientRect(), target.parentElement, axis))
    ) {
      problems.add(`target clipped or outside its box: ${name}`);
    }
  }
  return [...problems];
}

/** Clipped or overlapping text, small or unlabelled targets and low contrast, outside canvases. */
export async function findLayoutProblems(page: Page) {
  return [
    ...(await page.evaluate(findGeometryProblems)),
    ...(await findAccessibilityProblems(page)),
  ];
}
