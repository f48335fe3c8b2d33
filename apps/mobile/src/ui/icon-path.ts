import type { LucideIconData, LucideIconNode } from 'lucide-react-native';

const NUMBER_PATTERN = /-?(?:\d*\.\d+|\d+)/g;

const pathsByIcon = new WeakMap<LucideIconData, string>();

/** A path's first `m` is relative to the origin, and any later one to the end of the previous shape. */
function makeStartAbsolute(path: string): string {
  return path.replace(/^m[^A-Za-z]*/, (command) => {
    const [x, y, ...offsets] = command.match(NUMBER_PATTERN) ?? [];
    return `M${x} ${y}${offsets.length > 0 ? `l${offsets.join(' ')}` : ''}`;
  });
}

function drawShape([tagName, attributes]: LucideIconNode): string {
  const getNumber = (name: string): number => Number(attributes[name] ?? 0);
  const radiusX = getNumber('r') || getNumber('rx') || getNumber('ry');
  const radiusY = getNumber('ry') || radiusX;
  const drawArc = (dx: number, dy: number): string => `a${radiusX} ${radiusY} 0 0 1 ${dx} ${dy}`;
  switch (tagName) {
    case 'path':
      return makeStartAbsolute(String(attributes.d));
    case 'line':
      return `M${attributes.x1} ${attributes.y1}L${attributes.x2} ${attributes.y2}`;
    case 'polyline':
      return `M${attributes.points}`;
    case 'polygon':
      return `M${attributes.points}z`;
    case 'circle':
    case 'ellipse': {
      const [x, y] = [getNumber('cx'), getNumber('cy')];
      // Lucide fills only dots, whose inside the round cap of a short line covers.
      const dot = attributes.fill ? `M${x} ${y}h.01` : '';
      return `M${x - radiusX} ${y}${drawArc(2 * radiusX, 0)}${drawArc(-2 * radiusX, 0)}z${dot}`;
    }
    case 'rect': {
      const sideWidth = getNumber('width') - 2 * radiusX;
      const sideHeight = getNumber('height') - 2 * radiusY;
      return (
        `M${getNumber('x') + radiusX} ${getNumber('y')}` +
        `h${sideWidth}${drawArc(radiusX, radiusY)}v${sideHeight}${drawArc(-radiusX, radiusY)}` +
        `h${-sideWidth}${drawArc(-radiusX, -radiusY)}v${-sideHeight}${drawArc(radiusX, -radiusY)}z`
      );
    }
    default:
      throw new RangeError(`tagName must be a basic SVG shape or path, received ${tagName}`);
  }
}

/** The shapes of `icon` as one SVG path, so that an icon mounts one element instead of up to 11. */
export function getIconPath(icon: LucideIconData): string {
  const path = pathsByIcon.get(icon) ?? icon.node.map(drawShape).join('');
  pathsByIcon.set(icon, path);
  return path;
}
