import { join } from 'node:path';

import { SPROUT_SHAPES } from '@/ui/illustrations/sprout-shapes';
import { DARK_COLORS, LIGHT_COLORS } from '@/ui/tokens/colors';

import { launchChromium } from '../dev/server/chromium';

const OUTPUT_DIRECTORY = join(__dirname, '../assets/icons');

/** The centre of the mark's bounds in its 200 × 200 view box. */
const MARK_CENTER = { x: 100, y: 103 };

/** Android launchers may crop everything outside the central circle of 66 / 108 of the width. */
const ADAPTIVE_SCALE = 0.58;

type Shape = (typeof SPROUT_SHAPES)[number];

function drawMark(shapes: Shape[], scale: number): string {
  const paths = shapes.map(
    ({ path, fill = 'none', stroke = 'none', strokeWidth = 0 }) =>
      `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const transform = `translate(100 100) scale(${scale}) translate(${-MARK_CENTER.x} ${-MARK_CENTER.y})`;
  return `<g transform="${transform}" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</g>`;
}

/** Draws the mark in white on transparency. Android reads only the alpha channel of such icons. */
function drawSilhouette(scale: number): string {
  const fillColors = SPROUT_SHAPES.map(({ fill }) => fill);
  const maskShapes = SPROUT_SHAPES.map((shape): Shape => {
    if (shape.fill) {
      // The capsule's white half is only outlined, so that the halves stay distinct.
      const fill = shape.fill === '#FFFFFF' ? 'black' : 'white';
      return { ...shape, fill, stroke: 'white', strokeWidth: 5 };
    }
    // The stem has a leaf's colour. The other strokes are veins and a highlight, and are cut out.
    return { ...shape, stroke: fillColors.includes(shape.stroke) ? 'white' : 'black' };
  });
  return `<mask id="mark">${drawMark(maskShapes, scale)}</mask>
    <rect width="200" height="200" fill="white" mask="url(#mark)"/>`;
}

function drawSplash(discColor: string): string {
  return `<circle cx="100" cy="100" r="100" fill="${discColor}"/>${drawMark(SPROUT_SHAPES, 0.86)}`;
}

const background = `<rect width="200" height="200" fill="${LIGHT_COLORS.primaryContainer}"/>`;

const ICONS = [
  { name: 'icon', size: 1024, content: background + drawMark(SPROUT_SHAPES, 0.9) },
  // iOS draws its own background behind a dark icon.
  { name: 'icon-dark', size: 1024, content: drawMark(SPROUT_SHAPES, 0.9) },
  { name: 'adaptive-icon', size: 1024, content: drawMark(SPROUT_SHAPES, ADAPTIVE_SCALE) },
  { name: 'monochrome-icon', size: 1024, content: drawSilhouette(ADAPTIVE_SCALE) },
  { name: 'notification-icon', size: 96, content: drawSilhouette(1.12) },
  { name: 'splash', size: 1024, content: drawSplash(LIGHT_COLORS.primaryContainer) },
  { name: 'splash-dark', size: 1024, content: drawSplash(DARK_COLORS.primaryContainer) },
];

async function renderIcons(): Promise<void> {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { name, size, content } of ICONS) {
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(
        `<body style="margin: 0"><svg viewBox="0 0 200 200" style="display: block">${content}</svg>`,
      );
      await page.screenshot({ path: join(OUTPUT_DIRECTORY, `${name}.png`), omitBackground: true });
      console.log(`assets/icons/${name}.png`);
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
