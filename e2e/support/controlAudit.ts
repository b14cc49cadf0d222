/**
 * One line for each control without a role, a name or a 44 pt target. Playwright serializes this
 * function into the page, so it uses nothing from the module's scope.
 */
export function listControlProblems(): string[] {
  const MIN_TARGET_SIZE = 44;
  const NATIVE_CONTROLS = 'button, input, a[href]';
  const ROLES = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch'];
  const selector = [NATIVE_CONTROLS, '[tabindex="0"]', ...ROLES.map((role) => `[role=${role}]`)];

  function isInSevenColumnRow({ parentElement }: Element): boolean {
    return [parentElement, parentElement?.parentElement].some(
      (row) => row?.childElementCount === 7 && getComputedStyle(row).flexDirection === 'row',
    );
  }

  function listProblems(control: HTMLElement): string[] {
    // The glyphs of the icon font are in Unicode's private use area.
    const name = (control.ariaLabel ?? control.innerText).replace(/\p{Co}/gu, '').trim();
    const { offsetWidth: width, offsetHeight: height } = control;
    const hasRole = control.matches(NATIVE_CONTROLS) || ROLES.includes(control.role ?? '');
    const isWideEnough = width >= MIN_TARGET_SIZE || isInSevenColumnRow(control);
    return [
      !hasRole && `"${name}" has no control role`,
      name === '' && `${control.outerHTML.slice(0, 120)} has no name`,
      (!isWideEnough || height < MIN_TARGET_SIZE) && `"${name}" is ${width}×${height}`,
    ].filter((problem) => problem !== false);
  }

  const layer = document.querySelector('[aria-modal=true]') ?? document.body;
  return [...layer.querySelectorAll<HTMLElement>(selector.join())]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(listProblems);
}
