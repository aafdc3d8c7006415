// Draws the app's icon, splash picture and favicon into app/assets: a child's sneaker standing on a ruler.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BLUE = '#1565C0';
const ORANGE = '#FF9800';

const ticks = Array.from({ length: 9 }, (_, index) => `M${100 + index * 39} 358v${index % 2 ? 24 : 36}`).join('');

/**
 * The mark, in a 512 box. The details are cut out of it, so it suits any ground and Android's one-colour icons.
 * @param {string} ruler
 */
const mark = ruler => `
  <mask id="details">
    <rect width="512" height="512" fill="#fff"/>
    <g fill="none" stroke="#000" stroke-width="12" stroke-linecap="round">
      <path d="M50 293H470"/>
      <path d="M278 158l-37 37M308 183l-35 38M341 200l-30 39"/>
      <path d="M402 222c-26 18-38 44-39 70"/>
      <path d="${ticks}" stroke-width="10"/>
    </g>
    <circle cx="146" cy="228" r="21"/>
  </mask>
  <g mask="url(#details)">
    <path fill="#fff" d="M74 306c-6-54 0-108 12-158 3-14 20-17 29-7 24 27 66 27 88-4l12-19c8-12 25-11 32 2
      24 46 64 82 124 96 46 11 71 36 71 78v14c0 20-14 34-34 34H108c-20 0-32-14-34-36z"/>
    <rect x="66" y="362" width="380" height="58" rx="12" fill="${ruler}"/>
  </g>`;

/** @type {(name: string, pixels: number, look: { scale: number, ground?: string, ruler?: string }) => Promise<void>} */
async function draw(name, pixels, { scale, ground = '', ruler = ORANGE }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 512 512" width="${pixels}" height="${pixels}">
    ${ground}<g transform="translate(256 256) scale(${scale}) translate(-256 -264)">${mark(ruler)}</g></svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}

/** @param {number} corner */
const tile = corner => `<rect width="512" height="512" rx="${corner}" fill="${BLUE}"/>`;

await Promise.all([
  draw('icon', 1024, { scale: 0.95, ground: tile(0) }),
  draw('favicon', 96, { scale: 1.1, ground: tile(96) }),
  // Android may crop these two to a circle three fifths as wide.
  draw('icon-foreground', 1024, { scale: 0.62 }),
  draw('icon-one-colour', 1024, { scale: 0.62, ruler: '#fff' }),
  draw('notification', 96, { scale: 1.2, ruler: '#fff' }),
  draw('mark', 512, { scale: 1.3 }),
]);
