const indexOf = (cell: HTMLElement): number => Number(cell.dataset.cell);

/**
 * FlashList moves a recycled cell on the screen but not in the document, whose order Tab and screen readers follow.
 * It never reorders its cells itself, so React does not undo this.
 */
export function putInReadingOrder(grid: HTMLElement): void {
  const cells = [...grid.querySelectorAll<HTMLElement>('[data-cell]')];
  const sorted = [...cells].sort((a, b) => indexOf(a) - indexOf(b));
  if (sorted.every((cell, place) => cell === cells[place])) return;

  // A cell that is moved loses its focus and any click that has begun, so the others go around it.
  const fixed = sorted.find(cell => cell.matches(':focus-within')) ?? cells[0]!;
  const place = sorted.indexOf(fixed);
  fixed.before(...sorted.slice(0, place));
  fixed.after(...sorted.slice(place + 1));
}
