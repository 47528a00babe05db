/** Measurements for `page.evaluate`. Each returns one line for each fault on the visible screen. */

export function findSmallTargets(minSize: number) {
  const selector = "button, input, [role=tab], [role=radio], [role=switch], [role=checkbox]";
  return [...document.querySelectorAll<HTMLElement>(`${selector}, [role=slider]`)]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .filter(({ offsetWidth, offsetHeight }) => Math.min(offsetWidth, offsetHeight) < minSize)
    .map(({ ariaLabel, offsetWidth, offsetHeight }) => {
      return `"${ariaLabel}" is ${offsetWidth}x${offsetHeight}`;
    });
}

/** Finds each control that is off screen or covered after it has been scrolled to. */
export function findUnreachableControls() {
  const root = document.querySelector("[aria-modal=true]") ?? document.body;
  return [...root.querySelectorAll("button, input, [role][tabindex='0']")]
    .filter((control) => control.checkVisibility() && !control.closest("[aria-hidden=true]"))
    .filter((control) => getComputedStyle(control).pointerEvents !== "none")
    .filter((control) => {
      control.scrollIntoView({ block: "center", inline: "center" });
      // A script can scroll an `overflow: hidden` ancestor, and a user cannot.
      for (let parent = control.parentElement; parent; parent = parent.parentElement) {
        if (getComputedStyle(parent).overflow === "hidden") parent.scrollTo(0, 0);
      }
      const { x, y, width, height } = control.getBoundingClientRect();
      return !control.contains(document.elementFromPoint(x + width / 2, y + height / 2));
    })
    .map((control) => `"${control.ariaLabel}" cannot be reached`);
}

/** Finds each word that is split across lines, is clipped, or extends past its card or its part of a control. */
export function findClippedWords() {
  const TOLERANCE = 2;

  function isOutsideAncestor(word: DOMRect, element: Element) {
    let isScrollableX = false;
    let isScrollableY = false;
    for (let parent: Element | null = element; parent; parent = parent.parentElement) {
      const { overflowX, overflowY, borderTopWidth } = getComputedStyle(parent);
      isScrollableX ||= overflowX === "auto";
      isScrollableY ||= overflowY === "auto";
      const isInControl = parent.closest("button, [role=switch], [role=radio], [role=tab]");
      const isBoundary = overflowX === "hidden" || borderTopWidth !== "0px" || isInControl;
      if (!isBoundary) continue;
      const { left, right, top, bottom } = parent.getBoundingClientRect();
      // A glyph box can be taller than its line, so the vertical check uses its middle half.
      const excessY = Math.max(top - word.top, word.bottom - bottom) - word.height / 4;
      const excessX = Math.max(left - word.left, word.right - right);
      if ((!isScrollableX && excessX > TOLERANCE) || (!isScrollableY && excessY > 0)) return true;
    }
    return false;
  }

  const faults: string[] = [];
  const root = document.querySelector("[aria-modal=true]") ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const element = node.parentElement;
    if (!element?.checkVisibility() || element.closest("[inert]")) continue;
    for (const { 0: word, index } of (node.textContent ?? "").matchAll(/[^\s\-–]+/g)) {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const [box, ...otherBoxes] = [...range.getClientRects()].filter(({ width }) => width > 0);
      if (otherBoxes.length > 0) faults.push(`"${word}" is split in "${element.textContent}"`);
      else if (box && isOutsideAncestor(box, element)) faults.push(`"${word}" is clipped`);
    }
  }
  return faults;
}
