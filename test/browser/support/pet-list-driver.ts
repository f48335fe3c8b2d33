import { expect } from '@playwright/test';

import { chooseOption, fillFields, pressControl, saveEditor } from './app-driver';

export function getCardNames(page) {
  return page.getByTestId('pet-card-name').filter({ visible: true });
}

export function getCardName(page, name) {
  return getCardNames(page).and(page.getByText(name, { exact: true }));
}

/** Compares the order on the screen, since a sortable grid positions its cards absolutely. */
export async function expectCardOrder(page, expectedNames) {
  const listNames = (elements) =>
    elements
      .map((element) => ({
        name: element.textContent,
        box: element.closest('button').getBoundingClientRect(),
      }))
      .sort((first, second) => first.box.top - second.box.top || first.box.left - second.box.left)
      .map(({ name }) => name);
  await expect.poll(() => getCardNames(page).evaluateAll(listNames)).toEqual(expectedNames);
}

export async function addPet(page, name, species, { newGroup } = {}) {
  await pressControl(page, 'Add pet');
  await fillFields(page, { Name: name });
  await chooseOption(page, 'Species', species);
  if (newGroup) {
    await pressControl(page, /^Group: /);
    await fillFields(page, { 'New group': newGroup });
    await pressControl(page, 'Add group');
  }
  await saveEditor(page);
}

/** The grid ignores touches until it has measured its cards and positioned them absolutely. */
function isDraggable(element) {
  const grid = element.closest('[data-testid="sortable-pet-grid"]');
  for (let ancestor = element; grid && ancestor !== grid; ancestor = ancestor.parentElement) {
    if (getComputedStyle(ancestor).position === 'absolute') return true;
  }
  return false;
}

/** Waits until the card can be dragged and has stopped moving. */
export async function getCardCenter(page, name) {
  await expect.poll(() => getCardName(page, name).evaluate(isDraggable)).toBe(true);
  await getCardName(page, name).hover({ trial: true });
  return getCardName(page, name).evaluate((element) => {
    const { x, y, width, height } = element.closest('button').getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
}

/** A card is enlarged from the start of its drag until its drop has settled. */
export async function waitForDragState(page, name, isDragging) {
  const isEnlarged = (element) => {
    const button = element.closest('button');
    return button.getBoundingClientRect().width > button.offsetWidth + 1;
  };
  await expect.poll(() => getCardName(page, name).evaluate(isEnlarged)).toBe(isDragging);
}

/** Long-presses a card with real touch events. The caller moves and releases the finger. */
export async function startTouchDrag(page, name) {
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, ...touchPoints) =>
    session.send('Input.dispatchTouchEvent', { type, touchPoints });
  const { x, y } = await getCardCenter(page, name);
  await dispatchTouch('touchStart', { x, y });
  await waitForDragState(page, name, true);
  let touchY = y;
  return {
    async moveToY(targetY, stepCount = 12) {
      for (let remainingCount = stepCount; remainingCount > 0; remainingCount -= 1) {
        touchY += (targetY - touchY) / remainingCount;
        await dispatchTouch('touchMove', { x, y: touchY });
      }
    },
    async endTouch() {
      await dispatchTouch('touchEnd');
      await waitForDragState(page, name, false);
    },
  };
}
