import { scaleLinear } from 'd3-scale';

/** Keeps a small total visible beside a large one. */
const MIN_BAR_FRACTION = 0.01;

/** Adds each bar's length as a `fraction` in [0, 1] of the longest. */
export function layoutBars<Group extends { total: number }>(
  groups: readonly Group[],
): (Group & { fraction: number })[] {
  const scale = scaleLinear([0, Math.max(0, ...groups.map(({ total }) => total))], [0, 1]);
  return groups.map((group) => ({
    ...group,
    fraction: group.total === 0 ? 0 : Math.max(MIN_BAR_FRACTION, scale(group.total)),
  }));
}
