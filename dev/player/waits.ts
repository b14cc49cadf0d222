const TIMEOUT_MS = 15_000;
const IDLE_FRAME_COUNT = 3;

/** Calls `getValue` once a frame, and resolves to its first truthy result. */
export async function waitUntil<T>(
  description: string,
  getValue: () => T,
): Promise<NonNullable<T>> {
  const startTime = performance.now();
  while (performance.now() - startTime < TIMEOUT_MS) {
    const value = getValue();
    if (value) return value;
    await new Promise(requestAnimationFrame);
  }
  throw new Error(`Timed out after ${TIMEOUT_MS} ms waiting for ${description}.`);
}

/** Resolves after `IDLE_FRAME_COUNT` frames without a DOM change, a scroll or an animation. */
export async function waitUntilIdle(): Promise<void> {
  let idleFrameCount = 0;
  const resetCount = () => {
    idleFrameCount = 0;
  };
  const observer = new MutationObserver(resetCount);
  observer.observe(document.body, {
    subtree: true,
    childList: true,
    attributes: true,
    characterData: true,
  });
  document.addEventListener('scroll', resetCount, true);

  try {
    await waitUntil('the page to become idle', () => {
      if (document.getAnimations().some(({ playState }) => playState === 'running')) resetCount();
      return idleFrameCount++ >= IDLE_FRAME_COUNT;
    });
  } finally {
    observer.disconnect();
    document.removeEventListener('scroll', resetCount, true);
  }
}
