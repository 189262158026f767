/**
 * Describes each accessibility problem of the topmost screen or sheet. It runs in the page, so it
 * refers to nothing outside itself.
 */
export function findAccessibilityProblems(minTargetSize: number): string[] {
  const ROUNDING_TOLERANCE = 0.5;
  const CONTROL_SELECTOR = `input, textarea, button, a[href], [role=button], [role=link], [role=tab],
    [role=radio], [role=checkbox], [role=switch], [role=slider], [role=menuitem]`;

  function getName(element: HTMLElement): string {
    return (element.ariaLabel ?? element.innerText).trim();
  }

  function describeElement(element: HTMLElement): string {
    return `${element.role ?? element.localName} "${getName(element).slice(0, 60)}"`;
  }

  function isInHorizontalScroller(element: HTMLElement): boolean {
    const parent = element.parentElement;
    if (parent === null) return false;
    const isScroller = ['auto', 'scroll'].includes(getComputedStyle(parent).overflowX);
    return isScroller || isInHorizontalScroller(parent);
  }

  function hasOwnText(element: HTMLElement): boolean {
    return [...element.childNodes].some((node) => node instanceof Text && node.data.trim() !== '');
  }

  function listProblems(element: HTMLElement): string[] {
    const { left, right, width, height } = element.getBoundingClientRect();
    const isControl = element.matches(CONTROL_SELECTOR);
    const isTooSmall = Math.min(width, height) < minTargetSize - ROUNDING_TOLERANCE;
    const isOutside = left < -ROUNDING_TOLERANCE || right > innerWidth + ROUNDING_TOLERANCE;
    const hasPointer = getComputedStyle(element).cursor === 'pointer';
    return [
      !isControl && hasPointer && element.tabIndex >= 0 && 'is pressable without a control role',
      isControl && !/[\p{L}\p{N}]/u.test(getName(element)) && 'has no name',
      isControl && isTooSmall && `is ${Math.round(width)} × ${Math.round(height)} points`,
      (isControl || hasOwnText(element)) &&
        isOutside &&
        !isInHorizontalScroller(element) &&
        'overflows the screen horizontally',
    ]
      .filter(Boolean)
      .map((problem) => `${describeElement(element)} ${problem}`);
  }

  const root = [...document.querySelectorAll('[aria-modal=true]')].at(-1) ?? document.body;
  return [...root.querySelectorAll('*')]
    .filter((element) => element instanceof HTMLElement)
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .flatMap(listProblems);
}
