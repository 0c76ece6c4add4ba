// These functions run in the page, so each one is self-contained.

/** Returns a description of each visible control that is smaller than 44 x 44 pt. */
export function findSmallTargets(): string[] {
  const selector =
    'input, textarea, [role=button], [role=tab], [role=switch], [role=checkbox], [role=radio], [role=link]';

  return [...document.querySelectorAll<HTMLElement>(selector)]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < 44)
    .map(
      (element) =>
        `${element.ariaLabel ?? element.textContent} is ${element.offsetWidth} x ${element.offsetHeight}`,
    );
}

/**
 * A browser has no text size setting, so this applies the largest scale that `AppText` allows.
 * It cannot see a text's own `maxFontSizeMultiplier`, and `fontScale` stays 1, so the result is the worst case.
 */
export function enlargeText() {
  const texts = document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea');
  for (const text of texts) {
    const { fontFamily, fontSize, lineHeight } = getComputedStyle(text);
    const hasFixedSize = text.closest('[aria-hidden], [data-testid="system-bar"]') !== null;
    if (fontFamily.includes('Grotesk') && !hasFixedSize && !text.dataset.isEnlarged) {
      const scale = Math.min(2, 56 / parseFloat(fontSize));
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      text.dataset.isEnlarged = 'true';
    }
  }
}

/** Returns each visible text that leaves the screen or is cut off, and that no scrolling reveals. */
export function findClippedTexts(): string[] {
  const TOLERANCE = 2;

  function isClipped(element: HTMLElement): boolean {
    const text = element.getBoundingClientRect();
    let canScrollX = false;
    let canScrollY = false;
    for (let parent = element.parentElement; parent; parent = parent.parentElement) {
      const { overflowX, overflowY } = getComputedStyle(parent);
      const box = parent.getBoundingClientRect();
      canScrollX ||= overflowX === 'auto';
      canScrollY ||= overflowY === 'auto';
      const exceedsX = text.left < box.left - TOLERANCE || text.right > box.right + TOLERANCE;
      const exceedsY = text.top < box.top - TOLERANCE || text.bottom > box.bottom + TOLERANCE;
      if (
        (overflowX === 'hidden' && !canScrollX && exceedsX) ||
        (overflowY === 'hidden' && !canScrollY && exceedsY)
      ) {
        return true;
      }
    }
    return false;
  }

  return (
    [...document.querySelectorAll<HTMLElement>('[data-is-enlarged]')]
      .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
      // A map pin can lie across the map's edge, and panning reveals it.
      .filter((element) => !element.closest('[data-testid=map] ~ *'))
      .filter(isClipped)
      .map((element) => element.textContent)
  );
}
