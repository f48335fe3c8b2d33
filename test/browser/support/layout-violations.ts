/** Runs in the page. Describes each horizontally clipped text and each undersized control. */
function findLayoutViolations(minTouchSize) {
  const TOLERANCE = 1;
  const isVisible = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]');
  const describeElement = (element) =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  /** The box that clips `element`, or `null` if the user can scroll to the rest or sees "…". */
  function findClippingBox(element) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis')
        return null;
      if (overflowX !== 'visible') return ancestor.getBoundingClientRect();
    }
    return document.body.getBoundingClientRect();
  }

  const violations = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const box = isVisible(element) && findClippingBox(element);
    if (!box) continue;
    // Word by word, because a space at the end of a line may overflow the box.
    const isClipped = [...walker.currentNode.data.matchAll(/\S+/g)].some(({ 0: word, index }) => {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      return left < box.left - TOLERANCE || right > box.right + TOLERANCE;
    });
    if (isClipped) violations.push(`${describeElement(element)} is clipped`);
  }

  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  for (const control of document.querySelectorAll(roles.map((role) => `[role=${role}]`).join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isVisible(control) && Math.min(width, height) < minTouchSize - TOLERANCE) {
      violations.push(`${describeElement(control)} measures ${width} × ${height}`);
    }
  }
  return violations;
}

export function listLayoutViolations(page) {
  return page.evaluate(findLayoutViolations, 44);
}

/** Describes each word in Latin script that is too long for its line and wraps between letters. */
export function listWordBreakViolations(page) {
  return page.evaluate(() => {
    const violations = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const range = document.createRange();
    while (walker.nextNode()) {
      for (const { 0: word, index } of walker.currentNode.data.matchAll(/\p{Script=Latin}+/gu)) {
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + word.length);
        const lineCount = new Set([...range.getClientRects()].map(({ top }) => top)).size;
        if (lineCount > 1) violations.push(`"${word}" spans several lines`);
      }
    }
    return violations;
  });
}
