import type { ReactElement } from 'react';

import { useColors } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/ui/tokens/typography';

interface Props {
  type: 'date' | 'time' | 'datetime-local';
  label: string;
  value: string;
  isValid: boolean;
  minimum?: string;
  maximum?: string;
  onChange: (draft: { value: string; isValid: boolean }) => void;
}

/** Without a maximum, the browser accepts a six-digit year. */
const DEFAULT_MAXIMUMS = {
  date: '9999-12-31',
  time: '23:59',
  'datetime-local': '9999-12-31T23:59',
};

/** The browser's own date or time field, in the app's look. */
export function DateTimeInput(props: Props): ReactElement {
  const { type, label, value, isValid, minimum, maximum, onChange } = props;
  const colors = useColors();
  return (
    <input
      required
      aria-label={label}
      type={type}
      min={minimum}
      max={maximum ?? DEFAULT_MAXIMUMS[type]}
      value={value}
      onChange={({ target }) => onChange({ value: target.value, isValid: target.validity.valid })}
      style={{
        padding: SPACING.md,
        border: `1.5px solid ${isValid ? colors.outline : colors.error}`,
        borderRadius: RADII.field,
        background: colors.card,
        color: colors.text,
        fontFamily: FONT_FAMILIES.semibold,
        fontSize: TEXT_VARIANTS.title.fontSize,
      }}
    />
  );
}
