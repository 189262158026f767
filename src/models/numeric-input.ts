import type { Comparator } from './lab-result';

export type NumericInput =
  | { kind: 'value'; value: number; comparator?: Comparator }
  | { kind: 'ambiguous'; candidates: [number, number]; comparator?: Comparator }
  | { kind: 'empty' }
  | { kind: 'invalid' };

const MAX_TEXT_LENGTH = 40;
const INVALID: NumericInput = { kind: 'invalid' };

const COMPARATOR_PATTERN = /^([<>]) ?/;
/** `E3`, `e+09`, `×10^4`, `x 10E4`, or a bare `10^4`. */
const EXPONENT_PATTERN = /(?: ?[x×*·] ?10 ?(?:\^|e|\*\*)|^10 ?\^| ?e) ?([+-]?\d{1,3})$/;

const INTEGER_PATTERNS = [
  /^\d*$/,
  /^[1-9]\d{0,2}([., '])\d{3}(?:\1\d{3})*$/,
  // Indian grouping: 12,34,567.
  /^[1-9]\d?(?:,\d{2})+,\d{3}$/,
];

function normalizeText(text: string): string {
  return (
    text
      // NFKC would turn 10⁴ into 104, so superscripts are marked as an exponent first.
      .replace(/\^?([⁺⁻]?[⁰¹²³⁴-⁹]+)/g, '^$1')
      .normalize('NFKC')
      .replace(/[\u200B-\u200F\u2060\uFEFF]/g, '')
      .replace(/\s+/g, ' ')
      .replace(/。/g, '.')
      .replace(/’/g, "'")
      .replace(/−/g, '-')
      .trim()
      .toLowerCase()
  );
}

/** Returns the digits of an integer with valid grouping, or null. */
function readInteger(text: string): string | null {
  return INTEGER_PATTERNS.some((pattern) => pattern.test(text)) ? text.replace(/\D/g, '') : null;
}

/** Reads the last `.` or `,` as the decimal separator. Returns `integer.fraction`, or null. */
function readDecimal(text: string): string | null {
  const [, integerText = '', separator, fraction = ''] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (separator === undefined || integerText.includes(separator)) return null;
  const integer = readInteger(integerText);
  return integer === null || integer + fraction === '' ? null : `${integer}.${fraction}`;
}

/** Parses a non-negative number as people type it and as lab sheets print it. */
export function parseNumericInput(text: string): NumericInput {
  if (text.trim().length > MAX_TEXT_LENGTH) return INVALID;
  const normalized = normalizeText(text);
  if (normalized === '') return { kind: 'empty' };

  const comparator = COMPARATOR_PATTERN.exec(normalized)?.[1] as Comparator | undefined;
  const numberText = normalized.replace(COMPARATOR_PATTERN, '');
  const exponentMatch = EXPONENT_PATTERN.exec(numberText);
  const isBarePower = exponentMatch?.index === 0 && numberText.startsWith('10');
  const mantissa = isBarePower ? '1' : numberText.slice(0, exponentMatch?.index);

  const decimal = readDecimal(mantissa);
  // Scientific notation never groups its mantissa, so 1.234E5 has only the decimal reading.
  const integer = exponentMatch && decimal ? null : readInteger(mantissa);
  const [first, second] = [decimal, integer]
    .filter(Boolean)
    .map((digits) => Number(`${digits}e${exponentMatch?.[1] ?? 0}`));

  if (first === undefined || !Number.isFinite(first)) return INVALID;
  const qualifier = comparator ? { comparator } : {};
  return second === undefined
    ? { kind: 'value', value: first, ...qualifier }
    : { kind: 'ambiguous', candidates: [first, second], ...qualifier };
}
