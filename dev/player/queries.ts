import type { TextPattern } from '../scenarios/types';

export const CONTROL_SELECTOR = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch']
  .map((role) => `[role=${role}]:not([aria-disabled=true])`)
  .join();

/** The open sheet or dialog if there is one, because it blocks the screen behind it. */
function getActiveLayer(): Element {
  return document.querySelector('[aria-modal=true]') ?? document.body;
}

function isExposed(element: Element): boolean {
  return element.checkVisibility() && element.closest('[aria-hidden=true], [inert]') === null;
}

/** The text under `root` that a screen reader gets, with one space between its nodes. */
function getExposedText(root: Element): string {
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const { parentElement, textContent } = walker.currentNode;
    if (parentElement && isExposed(parentElement)) texts.push(textContent);
  }
  return texts.join(' ').replace(/\s+/g, ' ').trim();
}

/** The first exposed element for `selector` whose accessible name matches `pattern`. */
export function findElement<T extends Element>(selector: string, pattern: TextPattern) {
  return [...getActiveLayer().querySelectorAll<T>(selector)].filter(isExposed).find((element) => {
    const name = element.ariaLabel ?? getExposedText(element);
    return typeof pattern === 'string' ? name === pattern : pattern.test(name);
  });
}

export function hasText(text: string): boolean {
  return getExposedText(getActiveLayer()).includes(text);
}

/** The nearest ancestor of `element` that scrolls vertically. */
export function findScrollView(element: Element): Element | null {
  const parent = element.parentElement;
  if (!parent) return null;
  return getComputedStyle(parent).overflowY === 'auto' ? parent : findScrollView(parent);
}
