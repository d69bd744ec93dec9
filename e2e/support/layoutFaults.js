/** Runs in the page: controls that are too small or unnamed, text that is cut off, and split words. */
export function findLayoutFaults() {
  const TARGET = 48;
  const faults = [];
  const root = document.querySelector('[role="dialog"]') ?? document.body;
  const isShown = (element) =>
    element.checkVisibility() && !element.closest('[aria-hidden="true"]');
  const scrollerOf = (element, axis) =>
    !element || getComputedStyle(element)[axis] === 'auto'
      ? element
      : scrollerOf(element.parentElement, axis);

  const CONTROLS = 'button, input, a, [role=radio], [role=tab], [role=switch], [role=link]';
  for (const control of [...root.querySelectorAll(CONTROLS)].filter(isShown)) {
    const { width, height } = control.getBoundingClientRect();
    const name = control.ariaLabel ?? control.innerText;
    if (!name) faults.push(`unnamed: ${control.outerHTML.slice(0, 80)}`);
    if (Math.min(width, height) < TARGET - 0.5) faults.push(`${width}×${height}: ${name}`);
  }

  const texts = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (texts.nextNode()) {
    const { parentElement: element, data } = texts.currentNode;
    if (!data.trim() || !isShown(element)) continue;
    // Outwards from the text, each box must hold it, up to the one that scrolls.
    const own = element.getBoundingClientRect();
    if (element.scrollWidth > element.clientWidth + 1 && element.clientWidth > 0)
      faults.push(`overflows: ${data}`);
    const row = scrollerOf(element, 'overflowX')?.getBoundingClientRect() ?? own;
    if (row.left < 0 || row.right > innerWidth + 0.5) faults.push(`off the side: ${data}`);
    for (const { 0: word, index } of data.matchAll(/(?<!\S)[A-Za-z]{2,15}(?![^\s.,:?!])/g)) {
      const range = new Range();
      range.setStart(texts.currentNode, index);
      range.setEnd(texts.currentNode, index + word.length);
      if (new Set([...range.getClientRects()].map(({ top }) => top)).size > 1)
        faults.push(`split between lines: ${word}`);
    }
    const box = element.closest(CONTROLS)?.getBoundingClientRect();
    if (box && (own.right > box.right + 0.5 || own.bottom > box.bottom + 0.5))
      faults.push(`leaves its control: ${data}`);
    if (!scrollerOf(element, 'overflowY') && own.bottom > innerHeight + 0.5)
      faults.push(`out of reach: ${data}`);
  }
  return faults;
}
