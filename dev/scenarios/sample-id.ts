const ID_PREFIXES = {
  medicine: 1,
  pause: 2,
  dose: 3,
  lab: 4,
  labValue: 5,
  imaging: 6,
  attachment: 7,
  checkup: 8,
};

/** Returns the UUID of a sample row, for deep links. `index` follows the scenario's own order. */
export function getSampleId(kind: keyof typeof ID_PREFIXES, index: number): string {
  return `0000000${ID_PREFIXES[kind]}-0000-4000-8000-${String(index).padStart(12, '0')}`;
}
