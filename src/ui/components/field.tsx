import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';
import { Icon } from './icon';

interface FieldProps {
  label?: string;
  /** Shown below the control unless there is an error. */
  hint?: string;
  error?: string;
  children: ReactNode;
}

/** A form control with its label above and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps): ReactElement {
  return (
    <View style={styles.field}>
      {label ? <AppText variant="label">{label}</AppText> : null}
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <AppText variant="caption" color="textMuted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="error" size={16} color="error" />
      <AppText variant="caption" color="error" weight="semibold" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** Returns the first message among a TanStack Form field's errors. */
export function getFieldError(field: {
  state: { meta: { errors: ({ message: string } | undefined)[] } };
}): string | undefined {
  return field.state.meta.errors[0]?.message;
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});
