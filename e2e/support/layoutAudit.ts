/**
 * One line for each word, number or control that is cut off, and each number that wraps. Playwright
 * serializes this function into the page, so it uses nothing from the module's scope.
 */
export function listLayoutProblems(): string[] {
  const TOLERANCE = 1;
  const CONTROL_SELECTOR =
    'input, [role=button], [role=link], [role=tab], [role=radio], [role=checkbox], [role=switch]';
  const layer = document.querySelector('[aria-modal=true]') ?? document.body;

  function isExposed(element: Element): boolean {
    return element.checkVisibility() && !element.closest('[aria-hidden=true]');
  }

  /**
   * Whether `rect` leaves a control or a clipping box, from `container` up to <body>. On an axis
   * that a scroll view scrolls, the content can be brought into view, so the search ends there.
   */
  function isCutOff(rect: DOMRect, axis: 'x' | 'y', container: Element | null): boolean {
    if (!container) return false;
    const style = getComputedStyle(container);
    const overflow = axis === 'x' ? style.overflowX : style.overflowY;
    if (overflow === 'auto') return false;

    const box = container.getBoundingClientRect();
    const excess =
      axis === 'x'
        ? Math.max(box.left - rect.left, rect.right - box.right)
        : Math.max(box.top - rect.top, rect.bottom - box.bottom);
    const isBoundary = overflow !== 'visible' || container.matches(CONTROL_SELECTOR);
    return (isBoundary && excess > TOLERANCE) || isCutOff(rect, axis, container.parentElement);
  }

  function isClipped(rect: DOMRect, container: Element | null): boolean {
    return isCutOff(rect, 'x', container) || isCutOff(rect, 'y', container);
  }

  /** One box for each line of `match`, without the font's blank margin above and below its glyphs. */
  function listLineBoxes(node: Node, match: RegExpExecArray): DOMRect[] {
    const range = new Range();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].map(
      ({ x, y, width, height }) => new DOMRect(x, y + 0.2 * height, width, 0.6 * height),
    );
  }

  function listTextProblems(node: Node, parent: Element): string[] {
    const text = node.textContent ?? '';
    const numbers = [...text.matchAll(/\d[\d,.]*\d|\d/g)];
    // An ellipsis may shorten words, but never a number.
    const hasEllipsis = getComputedStyle(parent).textOverflow === 'ellipsis';
    const tokens = hasEllipsis ? numbers : [...text.matchAll(/\S+/g)];
    const isTextClipped = tokens.some((token) =>
      listLineBoxes(node, token).some((box) => isClipped(box, parent)),
    );
    const isNumberWrapped = numbers.some(
      (number) => new Set(listLineBoxes(node, number).map(({ y }) => y)).size > 1,
    );
    return [
      isTextClipped && `Text "${text}" is cut off`,
      isNumberWrapped && `A number in "${text}" wraps`,
    ].filter((problem) => problem !== false);
  }

  function listControlProblems(control: HTMLElement): string[] {
    const name = control.ariaLabel ?? control.innerText;
    const hidesDigits =
      control.matches('input[inputmode=numeric]') &&
      control.scrollWidth > control.clientWidth + TOLERANCE;
    return [
      isClipped(control.getBoundingClientRect(), control.parentElement) &&
        `Control "${name}" is cut off`,
      hidesDigits && `Field "${name}" hides part of its number`,
    ].filter((problem) => problem !== false);
  }

  const problems = [...layer.querySelectorAll<HTMLElement>(CONTROL_SELECTOR)]
    .filter(isExposed)
    .flatMap(listControlProblems);
  const walker = document.createTreeWalker(layer, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const parent = walker.currentNode.parentElement;
    if (parent && isExposed(parent)) problems.push(...listTextProblems(walker.currentNode, parent));
  }
  return problems;
}
