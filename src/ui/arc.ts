/**
 * An SVG path along a circle. `from` and `to` are degrees, clockwise from the
 * top. It is drawn in two halves, since one SVG arc cannot close a circle.
 */
export function arcPath(
  center: number,
  radius: number,
  from: number,
  to: number,
): string {
  function point(degrees: number) {
    const radians = (degrees * Math.PI) / 180;
    const x = center + radius * Math.sin(radians);
    const y = center - radius * Math.cos(radians);
    return `${x.toFixed(2)} ${y.toFixed(2)}`;
  }
  const arcTo = (degrees: number) =>
    `A ${radius} ${radius} 0 0 1 ${point(degrees)}`;
  return `M ${point(from)} ${arcTo((from + to) / 2)} ${arcTo(to)}`;
}
