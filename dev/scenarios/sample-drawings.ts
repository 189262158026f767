import type { SampleImageKind } from './scenario';

const LAB_SHEET_ROWS = [
  ['HBV DNA', 'Not detected', 'IU/mL', ''],
  ['ALT', '44  H', 'U/L', '7 – 40'],
  ['AST', '29', 'U/L', '13 – 35'],
  ['Total bilirubin', '14.2', 'µmol/L', '3 – 21'],
  ['Albumin', '44', 'g/L', '35 – 52'],
  ['GGT', '28', 'U/L', '10 – 60'],
  ['AFP', '3.1', 'ng/mL', 'up to 7'],
];
const LAB_SHEET_COLUMN_OFFSETS = [70, 235, 365, 450];
const STIFFNESS_READINGS = [6.1, 6.6, 6.4, 5.9, 6.8, 6.4, 6.3, 7, 6.2, 6.5];

function drawText(x: number, y: number, size: number, text: string, attributes = ''): string {
  return `<text x="${x}" y="${y}" font-size="${size}" ${attributes}>${text}</text>`;
}

function drawSvg(width: number, height: number, content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width * 2}" height="${height * 2}"
    viewBox="0 0 ${width} ${height}" font-family="Helvetica, Arial, sans-serif">${content}</svg>`;
}

/** A printed page, photographed slightly askew on a table. */
function drawPaper(title: string, content: string): string {
  return drawSvg(
    600,
    800,
    `<linearGradient id="light" x2="1" y2="1">
      <stop stop-color="#fffefb"/><stop offset="1" stop-color="#ece9e1"/>
    </linearGradient>
    <rect width="600" height="800" fill="#b99f80"/>
    <g transform="rotate(-1.2 300 400)" fill="#26303a">
      <rect x="34" y="34" width="540" height="744" fill="#000" opacity="0.18"/>
      <rect x="30" y="28" width="540" height="744" fill="url(#light)"/>
      <rect x="66" y="66" width="44" height="44" rx="9" fill="#2f6690"/>
      <path d="M88 76v24M76 88h24" stroke="#fff" stroke-width="7"/>
      ${drawText(124, 86, 23, 'City Hospital', 'font-weight="bold"')}
      ${drawText(124, 107, 14, title, 'fill="#5b6670"')}
      <path d="M66 132h468M66 712h468" stroke="#2f6690" stroke-width="1.5"/>
      ${content}
      ${drawText(66, 734, 11, 'Sample document with synthetic values', 'fill="#5b6670"')}
    </g>`,
  );
}

function drawTableRow(cells: string[], y: number, attributes = ''): string {
  return cells
    .map((cell, index) => drawText(LAB_SHEET_COLUMN_OFFSETS[index] ?? 0, y, 15, cell, attributes))
    .join('');
}

function drawLabSheet(): string {
  const rows = LAB_SHEET_ROWS.map((cells, index) => {
    const y = 290 + index * 48;
    return `${drawTableRow(cells, y)}<path d="M66 ${y + 18}h468" stroke="#cfd2d2"/>`;
  });
  return drawPaper(
    'Clinical laboratory report',
    `${drawText(66, 168, 14, 'Specimen: serum')}${drawText(330, 168, 14, 'Status: final')}
    ${drawText(66, 192, 14, 'Panel: liver function, virology')}
    <rect x="62" y="222" width="476" height="34" fill="#dde8f1"/>
    ${drawTableRow(['Test', 'Result', 'Unit', 'Reference'], 244, 'font-weight="bold"')}
    ${rows.join('')}
    ${drawText(66, 650, 12, 'H: above the reference range. HBV DNA detection limit: 20 IU/mL.')}`,
  );
}

function drawElastography(): string {
  const bars = STIFFNESS_READINGS.map((reading, index) => {
    const x = 72 + index * 46;
    const height = reading * 34;
    return `<rect x="${x}" y="${650 - height}" width="36" height="${height}" fill="#e2a04a"/>
      ${drawText(x + 8, 640 - height, 14, reading.toFixed(1))}`;
  });
  return drawPaper(
    'Transient elastography',
    `<rect x="66" y="165" width="224" height="140" rx="10" fill="#fbe9cf"/>
    <rect x="310" y="165" width="224" height="140" rx="10" fill="#dde8f1"/>
    ${drawText(86, 200, 15, 'Stiffness (kPa)')}${drawText(86, 275, 62, '6.4', 'font-weight="bold"')}
    ${drawText(330, 200, 15, 'CAP (dB/m)')}${drawText(330, 275, 62, '231', 'font-weight="bold"')}
    ${drawText(66, 360, 15, 'Ten valid readings, IQR 12%', 'font-weight="bold"')}${bars.join('')}`,
  );
}

function drawUltrasound(): string {
  const depthMarks = Array.from({ length: 13 }, (_, index) => `M772 ${70 + index * 40}h10`);
  return drawSvg(
    800,
    600,
    `<clipPath id="fan"><path d="M318 70Q400 112 482 70L750 440Q400 700 50 440Z"/></clipPath>
    <filter id="blur"><feGaussianBlur stdDeviation="5"/></filter>
    <filter id="speckle" color-interpolation-filters="sRGB">
      <feTurbulence type="fractalNoise" baseFrequency="0.11 0.34" numOctaves="2" seed="7"/>
      <feColorMatrix values="2 0 0 0 -0.5 2 0 0 0 -0.5 2 0 0 0 -0.5 0 0 0 0 1"/>
      <feComposite in2="SourceGraphic" operator="arithmetic" k1="1.3" k2="0" k3="0.35" k4="0"/>
    </filter>
    <rect width="800" height="600"/>
    <g clip-path="url(#fan)"><g filter="url(#speckle)">
      <rect width="800" height="600" fill="#2c2c2c"/>
      <g filter="url(#blur)" fill="none" stroke-linecap="round">
        <path d="M280 140Q400 190 530 135L660 330Q560 500 350 500Q170 470 130 330Z" fill="#6c6c6c"/>
        <path d="M290 100Q400 150 510 100M270 135Q400 195 530 135" stroke="#b5b5b5" stroke-width="9"/>
        <path d="M120 340Q170 490 370 510Q470 505 540 460" stroke="#e6e6e6" stroke-width="13"/>
        <path d="M400 430Q380 340 300 280M400 430Q430 330 420 250" stroke="#0c0c0c" stroke-width="17"/>
        <ellipse cx="540" cy="320" rx="50" ry="27" transform="rotate(-38 540 320)" fill="#060606"
          stroke="#c4c4c4" stroke-width="7"/>
      </g>
    </g></g>
    <path d="${depthMarks.join('')}" stroke="#c9d2d6" stroke-width="2"/>
    <g fill="#d7e0e4">
      ${drawText(24, 36, 18, 'City Hospital')}${drawText(24, 60, 15, 'Abdomen  3.5 MHz')}
      ${drawText(24, 578, 18, 'LIVER')}${drawText(660, 36, 15, 'Sample image')}
    </g>`,
  );
}

const DRAW_FUNCTIONS: Record<SampleImageKind, () => string> = {
  labSheet: drawLabSheet,
  ultrasound: drawUltrasound,
  elastography: drawElastography,
};

/** Returns the drawing as an SVG data URL, which a canvas can encode as a JPEG. */
export function getSampleDrawingUrl(kind: SampleImageKind): string {
  return `data:image/svg+xml,${encodeURIComponent(DRAW_FUNCTIONS[kind]())}`;
}
