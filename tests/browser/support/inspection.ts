// What a person who sees poorly, or taps with a thumb, would run into. `findFaults` runs in the page, so it can call nothing outside itself.
import type { Page } from '@playwright/test';

function findFaults(): string[] {
  const TARGET = 44;
  /** Letters' boxes are a little taller than their lines. */
  const SLACK = 3;
  const ROLES = ['button', 'link', 'checkbox', 'radio', 'switch', 'tab', 'textbox', 'searchbox'];
  const CONTROL = ['a[href]', 'button', 'input', 'textarea', ...ROLES.map(role => `[role=${role}]`)].join();
  const AXES = [
    { overflow: 'overflowX', start: 'left', end: 'right' },
    { overflow: 'overflowY', start: 'top', end: 'bottom' },
  ] as const;
  type Box = Pick<DOMRect, 'left' | 'right' | 'top' | 'bottom'>;

  const faults = new Set<string>();
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
  const visible = (element: Element) => element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const all = [...front.querySelectorAll<HTMLElement>('*')].filter(visible);
  const nameOf = (element: HTMLElement) =>
    (element.ariaLabel ?? (element as HTMLInputElement).labels?.[0]?.innerText ?? element.innerText).replace(/\p{Co}/gu, '').trim();
  const report = (fault: string, words: string) => faults.add(`${fault}: ${words.replace(/\s+/g, ' ').slice(0, 60)}`);
  const spills = (inner: Box, outer: Box, { start, end }: (typeof AXES)[number]) =>
    inner[start] < outer[start] - SLACK || inner[end] > outer[end] + SLACK;
  const scrolls = (element: Element, { overflow }: (typeof AXES)[number]) => /auto|scroll/.test(getComputedStyle(element)[overflow]);
  const endsInEllipsis = ({ textOverflow, webkitLineClamp }: CSSStyleDeclaration) =>
    textOverflow === 'ellipsis' || webkitLineClamp !== 'none';

  /** What hides a part of `box` that no scrolling would bring back. */
  function cutterOf(box: Box, holder: Element): Element | undefined {
    for (const axis of AXES) {
      for (let frame: Element | null = holder; frame && !scrolls(frame, axis); frame = frame.parentElement) {
        if (getComputedStyle(frame)[axis.overflow] !== 'visible' && spills(box, frame.getBoundingClientRect(), axis)) return frame;
      }
    }
    return box.right > innerWidth + SLACK && document.documentElement.scrollWidth > innerWidth ? document.documentElement : undefined;
  }
  function scrollerOf(element: Element): Element | null {
    const parent = element.parentElement;
    return !parent || scrolls(parent, AXES[1]) ? parent : scrollerOf(parent);
  }
  function boxesOf(text: Node, start = 0, end = text.textContent!.length): DOMRect[] {
    const range = new Range();
    range.setStart(text, start);
    range.setEnd(text, end);
    return [...range.getClientRects()].filter(box => box.width > 1);
  }

  const drawn: { box: Box; holder: HTMLElement; word: string }[] = [];
  for (const holder of all) {
    for (const text of [...holder.childNodes].filter(node => node.nodeType === Node.TEXT_NODE && holder.tagName !== 'TEXTAREA')) {
      const control = holder.closest(CONTROL);
      // Icons are letters of a font too, and are left out.
      for (const { 0: word, index } of text.textContent!.matchAll(/[^\s\-–/\p{Co}]+/gu)) {
        const boxes = boxesOf(text, index, index + word.length);
        if (new Set(boxes.map(box => box.top)).size > 1 && word.length <= 12) report('word split', word);
        for (const box of boxes) {
          const cutter = cutterOf(box, holder);
          // A card, a chip or the header may end a long name with an ellipsis, since the screen itself gives all of it.
          const shortened =
            cutter && endsInEllipsis(getComputedStyle(cutter)) && holder.closest('[role=link], [role=checkbox], button, h1');
          if (cutter && !shortened) report('text clipped', holder.innerText);
          if (cutter) continue;
          if (control && spills(box, control.getBoundingClientRect(), AXES[0])) report('text outside its control', holder.innerText);
          drawn.push({ box, holder, word });
        }
      }
    }
  }
  drawn.forEach((one, index) => {
    for (const other of drawn.slice(index + 1)) {
      const depth = ({ start, end }: (typeof AXES)[number]) =>
        Math.min(one.box[end], other.box[end]) - Math.max(one.box[start], other.box[start]);
      if (one.holder === other.holder || AXES.some(axis => depth(axis) <= 2 * SLACK)) continue;
      if (scrollerOf(one.holder) === scrollerOf(other.holder)) report('overlap', `${one.word} and ${other.word}`);
    }
  });

  for (const element of all) {
    const overflowing = scrolls(element, AXES[1]) && element.scrollHeight > element.clientHeight + SLACK && element.tagName !== 'TEXTAREA';
    if (overflowing && element.clientHeight < innerHeight / 3) report(`scrolls in only ${element.clientHeight} points`, element.innerText);
    const tappable = getComputedStyle(element).cursor === 'pointer' && !element.closest(`${CONTROL}, label`);
    if (tappable) report('no role', element.innerText);
  }

  const places = [document.documentElement, ...all].map(element => [element, element.scrollLeft, element.scrollTop] as const);
  for (const control of all.filter(element => element.matches(CONTROL) && !element.closest('[aria-hidden=true]'))) {
    const name = nameOf(control);
    if (!name) report('no label', control.outerHTML);
    const { width, height } = control.getBoundingClientRect();
    if (Math.round(Math.min(width, height)) < TARGET) report(`target of ${Math.round(width)} by ${Math.round(height)}`, name);
    if (cutterOf(control.getBoundingClientRect(), control.parentElement!)) report('control clipped', name);

    control.scrollIntoView({ block: 'center', inline: 'center' });
    const box = control.getBoundingClientRect();
    const hit = document.elementFromPoint(box.left + width / 2, box.top + height / 2);
    if (!control.contains(hit) && !control.matches('[aria-disabled=true], :disabled')) report('out of reach', name);
  }
  for (const [element, scrollLeft, scrollTop] of places) Object.assign(element, { scrollLeft, scrollTop });
  return [...faults];
}

/** Controls with no role, label or 44-point target, and whatever is clipped, overlapped or out of reach. */
export const layoutFaults = (page: Page) => page.evaluate(findFaults);

/** Gives a function that waits until `page` has loaded what it asked for, and has stopped moving. */
export function watchActivity(page: Page) {
  const open = new Set<object>();
  page.on('request', request => open.add(request));
  page.on('requestfinished', request => open.delete(request)).on('requestfailed', request => open.delete(request));
  page.on('domcontentloaded', () => open.clear());

  const isStill = async () => {
    let still = ![...document.querySelectorAll('[role=progressbar]')].some(spinner =>
      spinner.checkVisibility({ visibilityProperty: true })
    );
    const observer = new MutationObserver(() => (still = false));
    observer.observe(document, { subtree: true, childList: true, attributes: true });
    for (let frame = 0; frame < 4; frame++) await new Promise(requestAnimationFrame);
    observer.disconnect();
    return still && document.fonts.status === 'loaded';
  };
  return async () => {
    while (open.size > 0 || !(await page.evaluate(isStill)) || open.size > 0) await page.evaluate(() => new Promise(requestAnimationFrame));
  };
}
