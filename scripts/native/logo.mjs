import { PNG } from 'pngjs';

// The circles of src/components/Logo.jsx, with `x` measured from the logo's center. A ring has an innerRadius.
const CIRCLES = [
  { x: -47.5, radius: 22.5, innerRadius: 17.5, color: '#7FD1CB', opacity: 1 },
  { x: -12.5, radius: 3.2, color: '#7FD1CB', opacity: 0.5 },
  { x: 0, radius: 4.1, color: '#7FD1CB', opacity: 0.75 },
  { x: 13.5, radius: 5, color: '#7FD1CB', opacity: 1 },
  { x: 47.5, radius: 22.5, color: '#FFFFFF', opacity: 1 },
];
const PNG_COLOR_TYPE_RGB = 2;

function getPathData({ x, radius, innerRadius }, viewportSize) {
  const center = viewportSize / 2;

  return [radius, innerRadius]
    .filter(Boolean)
    .map((r) => `M${center + x - r},${center}a${r},${r} 0 1,0 ${2 * r},0a${r},${r} 0 1,0 ${-2 * r},0z`)
    .join('');
}

// Each function centers the logo in a square; `viewportSize` is its side, in units in which the logo is 140 wide.
export function renderSvg({ sizePx, viewportSize }) {
  const paths = CIRCLES.map(
    (circle) =>
      `  <path d="${getPathData(circle, viewportSize)}" fill="${circle.color}" fill-opacity="${circle.opacity}" fill-rule="evenodd"/>\n`,
  );

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="0 0 ${viewportSize} ${viewportSize}">\n${paths.join('')}</svg>\n`;
}

export function renderVectorDrawable({ sizeDp, viewportSize }) {
  const paths = CIRCLES.map(
    (circle) => `    <path
        android:fillAlpha="${circle.opacity}"
        android:fillColor="${circle.color}"
        android:fillType="evenOdd"
        android:pathData="${getPathData(circle, viewportSize)}" />\n`,
  );

  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${viewportSize}"
    android:viewportHeight="${viewportSize}">\n${paths.join('')}</vector>\n`;
}

const parseColor = (color) => [...Buffer.from(color.slice(1), 'hex')];

function getPixelColor(x, y, pixelSize, background) {
  return CIRCLES.reduce((channels, circle) => {
    const distance = Math.hypot(x - circle.x, y);
    const edgeDistance = Math.min(circle.radius - distance, distance - (circle.innerRadius ?? -Infinity));
    const alpha = circle.opacity * Math.min(1, edgeDistance / pixelSize + 0.5);

    return alpha > 0
      ? parseColor(circle.color).map((value, index) => value * alpha + channels[index] * (1 - alpha))
      : channels;
  }, parseColor(background));
}

export function renderPng({ sizePx, viewportSize, background }) {
  const png = new PNG({ width: sizePx, height: sizePx });
  const pixelSize = viewportSize / sizePx;
  const getCoordinate = (pixelIndex) => (pixelIndex + 0.5 - sizePx / 2) * pixelSize;

  for (let row = 0; row < sizePx; row += 1) {
    for (let column = 0; column < sizePx; column += 1) {
      const channels = getPixelColor(getCoordinate(column), getCoordinate(row), pixelSize, background);

      png.data.set([...channels.map(Math.round), 255], (row * sizePx + column) * 4);
    }
  }

  return PNG.sync.write(png, { colorType: PNG_COLOR_TYPE_RGB });
}
