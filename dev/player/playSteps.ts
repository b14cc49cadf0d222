import type { AppData } from '../../src/domain/appData';
import type { FakeServices } from '../../test/fakes/services';
import type { Step, TextPattern } from '../scenarios/types';
import { CONTROL_SELECTOR, findElement, findScrollView, hasText } from './queries';
import { waitUntil, waitUntilIdle } from './waits';

const HEADING_MARGIN = 8;

function waitForElement<T extends Element>(selector: string, pattern: TextPattern): Promise<T> {
  return waitUntil(`an element named ${pattern}`, () => findElement<T>(selector, pattern));
}

/** Scrolls only the element's own scroll view, as a finger does. */
function scrollElementToOffset(element: Element, getOffset: (viewHeight: number) => number): void {
  const scrollView = findScrollView(element);
  if (!scrollView) return;
  const { top, height } = scrollView.getBoundingClientRect();
  scrollView.scrollTop += element.getBoundingClientRect().top - top - getOffset(height);
}

async function revealElement(element: Element): Promise<void> {
  const view = findScrollView(element)?.getBoundingClientRect();
  const { top, bottom, height } = element.getBoundingClientRect();
  if (!view || (top >= view.top && bottom <= view.bottom)) return;
  scrollElementToOffset(element, (viewHeight) => (viewHeight - height) / 2);
  await waitUntilIdle();
}

/** The events carry coordinates, because the app positions a toast away from the last touch. */
function clickElement(element: Element): void {
  const { x, y, width, height } = element.getBoundingClientRect();
  const options = {
    bubbles: true,
    cancelable: true,
    clientX: x + width / 2,
    clientY: y + height / 2,
  };
  for (const type of ['mousedown', 'mouseup', 'click']) {
    element.dispatchEvent(new MouseEvent(type, options));
  }
}

/** React ignores an assignment to `input.value`, so this calls the prototype's setter. */
function setInputValue(input: HTMLInputElement, text: string): void {
  Reflect.set(HTMLInputElement.prototype, 'value', text, input);
  input.dispatchEvent(new Event('input', { bubbles: true }));
}

async function playStep(step: Step, services: FakeServices, data: AppData): Promise<void> {
  switch (step.kind) {
    case 'press': {
      const control = await waitForElement(CONTROL_SELECTOR, step.name);
      await revealElement(control);
      return clickElement(control);
    }
    case 'type': {
      const input = await waitForElement<HTMLInputElement>('input', step.label);
      await revealElement(input);
      return setInputValue(input, step.text);
    }
    case 'scroll': {
      const heading = await waitForElement('[role=heading]', step.heading);
      return scrollElementToOffset(heading, () => HEADING_MARGIN);
    }
    case 'expect':
      await waitUntil(`the text "${step.text}"`, () => hasText(step.text));
      return;
    case 'device':
      return step.simulate(services, data);
  }
}

/** Waits for the first screen, then plays `steps`. Rejects when a step finds no target. */
export async function playSteps(
  steps: readonly Step[],
  services: FakeServices,
  data: AppData,
): Promise<void> {
  await waitUntil('the first screen', () => document.querySelector('[role=heading]'));
  await waitUntilIdle();
  for (const step of steps) {
    await playStep(step, services, data);
    await waitUntilIdle();
  }
}
