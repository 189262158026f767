export const MEDICAL_DISCLAIMER =
  'Jadewell keeps your own records. It does not replace your doctor’s diagnosis or treatment advice.';
