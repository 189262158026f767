import { useState, type ReactElement, type Ref } from 'react';
import {
  Keyboard,
  Platform,
  useWindowDimensions,
  View,
  type KeyboardTypeOptions,
  type TextInput,
} from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import type { Marker } from '@/models/lab-result';
import { BELOW_DETECTION_LABEL, formatReferenceRange } from '@/models/lab-value-format';
import {
  setDraftBelowDetection,
  setDraftRange,
  setDraftUnit,
  setDraftValue,
  type MarkerDraft,
} from '@/models/marker-draft';
import { MARKER_DEFINITIONS } from '@/models/markers';
import { createTypedDraft } from '@/models/numeric-draft';
import {
  removeRangeFlag,
  resolveMarkerDraft,
  type ResolvedMarkerDraft,
} from '@/models/resolve-marker-draft';
import { AmbiguityChoice } from '@/ui/components/ambiguity-choice';
import { AppText } from '@/ui/components/app-text';
import { Chip } from '@/ui/components/chip';
import { ChoiceSheet } from '@/ui/components/choice-sheet';
import { FieldError } from '@/ui/components/field';
import { TextBox } from '@/ui/components/text-box';
import { ToggleRow } from '@/ui/components/toggle-row';
import { Touchable } from '@/ui/components/touchable';
import { NumberField } from '@/ui/records/number-field';
import { createStylesHook } from '@/ui/theme';
import { MIN_TARGET_SIZE, SPACING } from '@/ui/tokens/layout';

/** The decimal pads have no `<` or `E`. These open with digits and reach every other character. */
function getKeyboardType(): KeyboardTypeOptions {
  return Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'visible-password';
}

const NO_MESSAGES: Partial<ResolvedMarkerDraft> = {};

/** At the default text size, these keep a marker on one line on a phone 360 points wide. */
const LABEL_WIDTH = 106;
const CONTROLS_WIDTH = 172;
const INPUT_WIDTHS = { wide: 110, compact: 56 };

interface Props {
  marker: Marker;
  draft: MarkerDraft;
  /** Errors and warnings wait for the first attempt to save, since half a number is often invalid. */
  hasSaveAttempt: boolean;
  inputRef: Ref<TextInput>;
  onChange: (draft: MarkerDraft) => void;
  /** Moves to the next marker. Omit it for the last. */
  onNext?: () => void;
}

export function MarkerField(props: Props): ReactElement {
  const { marker, draft, hasSaveAttempt, inputRef, onChange, onNext } = props;
  const styles = useStyles();
  const formatter = useFormatter();
  const { fontScale } = useWindowDimensions();
  const [isRangeOpen, setIsRangeOpen] = useState(false);
  const [isChoosingUnit, setIsChoosingUnit] = useState(false);

  const { label, units, scale } = MARKER_DEFINITIONS[marker];
  const { unit } = draft;
  const resolved = resolveMarkerDraft(marker, draft, formatter);
  const { valueError, warning, lowError, highError } = hasSaveAttempt ? resolved : NO_MESSAGES;
  const rangeText = formatReferenceRange(resolved.range, formatter);
  const rangeLabel = rangeText === null ? 'Add range' : `Range ${rangeText}`;
  const isRangeShown = isRangeOpen || Boolean(lowError ?? highError);
  const isBelowDetection = resolved.measurement?.belowDetection ?? false;
  const isWide = scale === 'log';

  function changeRange(limits: Parameters<typeof setDraftRange>[1]): void {
    // A range that an error opened must not close under the cursor once it is corrected.
    setIsRangeOpen(true);
    onChange(setDraftRange(draft, limits));
  }

  return (
    <View style={styles.field}>
      <View style={styles.line}>
        <Touchable
          aria-label={`${label}: ${rangeLabel}`}
          aria-expanded={isRangeShown}
          onPress={() => setIsRangeOpen(!isRangeOpen)}
          style={[styles.label, isWide ? styles.wideLabel : { flexBasis: LABEL_WIDTH * fontScale }]}
        >
          <AppText weight="semibold">{label}</AppText>
          <AppText variant="caption" color="primary">
            {rangeLabel}
          </AppText>
        </Touchable>
        <View style={[styles.controls, { flexBasis: CONTROLS_WIDTH * fontScale }]}>
          <TextBox
            ref={inputRef}
            aria-label={`${label} value`}
            value={draft.belowDetection ? '—' : draft.value.text}
            readOnly={draft.belowDetection}
            placeholder={isWide ? 'As printed' : undefined}
            isInvalid={Boolean(valueError)}
            keyboardType={getKeyboardType()}
            autoCorrect={false}
            autoCapitalize="none"
            enterKeyHint={onNext ? 'next' : 'done'}
            submitBehavior={onNext ? 'submit' : 'blurAndSubmit'}
            onSubmitEditing={onNext}
            onChangeText={(text) => onChange(setDraftValue(draft, createTypedDraft(text)))}
            style={[
              styles.input,
              { flexBasis: INPUT_WIDTHS[isWide ? 'wide' : 'compact'] * fontScale },
              !isWide && styles.compactInput,
              draft.belowDetection && styles.readOnlyInput,
            ]}
          />
          <Chip
            label={unit}
            aria-label={`${label} unit: ${unit}`}
            trailingIcon="expand"
            style={styles.unit}
            onPress={() => {
              Keyboard.dismiss();
              setIsChoosingUnit(true);
            }}
          />
        </View>
      </View>
      {!draft.belowDetection && (
        <AmbiguityChoice
          draft={removeRangeFlag(draft.value)}
          unit={unit}
          onChange={(value) => onChange(setDraftValue(draft, value))}
        />
      )}
      {valueError ? <FieldError message={valueError} /> : null}
      {resolved.echo ? (
        <AppText variant="caption" color="textMuted">
          {resolved.echo}
        </AppText>
      ) : null}
      {warning ? (
        <AppText variant="caption" weight="semibold" color="caution" aria-live="polite">
          {warning}
        </AppText>
      ) : null}
      {isRangeShown && (
        <View style={styles.range}>
          <NumberField
            label="Low"
            spokenLabel={`${label} low limit`}
            unit={unit}
            draft={draft.refLow}
            error={lowError}
            onChange={(refLow) => changeRange({ refLow })}
          />
          <NumberField
            label="High"
            spokenLabel={`${label} high limit`}
            unit={unit}
            draft={draft.refHigh}
            error={highError}
            onChange={(refHigh) => changeRange({ refHigh })}
          />
        </View>
      )}
      {isWide && (
        <View style={styles.toggle}>
          <ToggleRow
            title={BELOW_DETECTION_LABEL}
            isOn={isBelowDetection}
            onChange={(isOn) => onChange(setDraftBelowDetection(draft, isOn))}
          />
        </View>
      )}
      {isChoosingUnit && (
        <ChoiceSheet
          title={`${label} unit`}
          message="Choose the unit printed on the lab sheet. The number is not converted."
          options={units.map(({ name }) => ({ value: name, label: name }))}
          value={unit}
          onSelect={(name) => onChange(setDraftUnit(draft, name))}
          onClose={() => setIsChoosingUnit(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: SPACING.sm, paddingVertical: SPACING.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  label: { flexGrow: 1, flexShrink: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
  wideLabel: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
  },
  controls: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  input: { flexGrow: 1, flexShrink: 1, minWidth: 0 },
  compactInput: { minHeight: 46, paddingHorizontal: SPACING.sm, textAlign: 'right' },
  readOnlyInput: { borderColor: colors.fill, backgroundColor: colors.fill },
  unit: { minWidth: 96, paddingHorizontal: SPACING.sm },
  range: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md, paddingTop: SPACING.xs },
  toggle: { marginTop: -SPACING.xs, marginBottom: -SPACING.sm },
}));
