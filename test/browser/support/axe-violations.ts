import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

const AXE_PATH = createRequire(import.meta.url).resolve('axe-core/axe.min.js');

/** Runs in the page. `resultTypes` limits the detail of other results, and every rule still runs. */
async function findViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'], selectors: false });
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

export async function listAxeViolations(page) {
  const isInjected = await page.evaluate(() => 'axe' in window);
  if (!isInjected) await page.evaluate(readFileSync(AXE_PATH, 'utf8'));
  return page.evaluate(findViolations);
}
