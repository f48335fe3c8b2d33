/** A browser counts consecutive clicks and taps, by the system's double-click timeout. */
export function isDoubleTap(tap: UIEvent): boolean {
  return tap.detail > 1;
}
