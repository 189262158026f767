/** The PDF specification's readers accept the header anywhere in this many leading bytes. */
export const HEADER_BYTE_COUNT = 1024;
/** Some scanners pad a PDF after its end marker. */
export const TRAILER_BYTE_COUNT = 16_384;

/** Matched against the header with one character per byte. */
const IMAGE_SIGNATURES = [
  /^\xFF\xD8\xFF/,
  /^\x89PNG/,
  /^GIF8[79]a/,
  /^RIFF[^]{4}WEBP/,
  /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1|avif)/,
];

function decodeLatin1(bytes: Uint8Array): string {
  return Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
}

/** Identifies a file by its first bytes, since its name and declared type may be wrong. */
export function detectFileType(header: Uint8Array): 'image' | 'pdf' | null {
  const text = decodeLatin1(header);
  if (IMAGE_SIGNATURES.some((signature) => signature.test(text))) return 'image';
  return text.includes('%PDF-') ? 'pdf' : null;
}

/** False for the last bytes of a PDF that was cut short. */
export function hasPdfTrailer(trailer: Uint8Array): boolean {
  return /startxref\s+\d+\s*%%EOF/.test(decodeLatin1(trailer));
}
