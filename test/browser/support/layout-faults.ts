/** Runs in the page. Describes each text that is cut off sideways and each control that is too small. */
function findLayoutFaults(minTouchSize) {
  const TOLERANCE = 1;
  const isShown = (element) =>
    element.checkVisibility({ opacityProperty: true }) && !element.closest('[inert]');
  const describe = (element) => `"${(element.ariaLabel ?? element.textContent).slice(0, 40)}"`;

  /** The box that cuts `element` off, or `null` if the user can scroll to the rest or sees "…". */
  function findClippingBox(element) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { overflowX, textOverflow } = getComputedStyle(ancestor);
      if (overflowX === 'auto' || overflowX === 'scroll' || textOverflow === 'ellipsis')
        return null;
      if (overflowX !== 'visible') return ancestor.getBoundingClientRect();
    }
    return document.body.getBoundingClientRect();
  }

  const faults = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  const range = document.createRange();
  while (walker.nextNode()) {
    const element = walker.currentNode.parentElement;
    const box = isShown(element) && findClippingBox(element);
    if (!box) continue;
    // Word by word, because a space at the end of a line may hang over the edge.
    const isCutOff = [...walker.currentNode.data.matchAll(/\S+/g)].some(({ 0: word, index }) => {
      range.setStart(walker.currentNode, index);
      range.setEnd(walker.currentNode, index + word.length);
      const { left, right } = range.getBoundingClientRect();
      return left < box.left - TOLERANCE || right > box.right + TOLERANCE;
    });
    if (isCutOff) faults.push(`${describe(element)} is cut off`);
  }

  const roles = ['button', 'checkbox', 'link', 'radio', 'switch', 'tab'];
  for (const control of document.querySelectorAll(roles.map((role) => `[role=${role}]`).join())) {
    const { width, height } = control.getBoundingClientRect();
    if (isShown(control) && Math.min(width, height) < minTouchSize - TOLERANCE) {
      faults.push(`${describe(control)} measures ${width} × ${height}`);
    }
  }
  return faults;
}

export function listLayoutFaults(page) {
  return page.evaluate(findLayoutFaults, 44);
}
