import AxeBuilder from '@axe-core/playwright';

export async function listAxeViolations(page) {
  // Legacy mode spares a blank page per run, and only affects cross-origin frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}
