// Draws the app's pictures into app/assets. Run it with `npx tsx scripts/draw-icons.ts`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const ACCENT = '#C4470A';
const WHITE = '#FFFFFF';

// Both paths are drawn around the origin, in a square of 100.
const PIN = 'M0 48C-9 37-38 16-38-10A38 38 0 0 1 38-10C38 16 9 37 0 48Z';
const wave = (y: number) => `M-22 ${y}q5.5-7 11 0t11 0t11 0t11 0`;

interface Picture {
  pixels: number;
  pin: string;
  /** The share of the picture's height that the pin takes. */
  scale: number;
  ground?: { corner: number };
}

const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, pin: WHITE, scale: 0.68, ground: { corner: 0 } },
  // Launchers crop an adaptive icon to its middle 61%.
  'adaptive-icon': { pixels: 1024, pin: WHITE, scale: 0.48 },
  'notification-icon': { pixels: 96, pin: WHITE, scale: 0.92 },
  favicon: { pixels: 96, pin: WHITE, scale: 0.82, ground: { corner: 22 } },
  logo: { pixels: 288, pin: WHITE, scale: 0.68, ground: { corner: 22 } },
  splash: { pixels: 640, pin: ACCENT, scale: 0.7 },
};

function draw({ pixels, pin, scale, ground }: Picture): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">
    <mask id="waves">
      <path d="${PIN}" fill="white"/>
      <path d="${wave(-17)} ${wave(-1)}" fill="none" stroke="black" stroke-width="6.5" stroke-linecap="round"/>
    </mask>
    ${ground ? `<rect x="-50" y="-50" width="100" height="100" rx="${ground.corner}" fill="${ACCENT}"/>` : ''}
    <g transform="scale(${scale})"><path d="${PIN}" fill="${pin}" mask="url(#waves)"/></g>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(draw(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.ground?.corner === 0) image.removeAlpha();
  await image.png({ compressionLevel: 9 }).toFile(fileURLToPath(new URL(`../app/assets/${name}.png`, import.meta.url)));
}
