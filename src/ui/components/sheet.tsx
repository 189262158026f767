import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/ui/theme';
import { DURATIONS_MS, GUTTER, RADII, SPACING } from '@/ui/tokens/layout';

import { AppText } from './app-text';

const ENTRY_DISTANCE = 48;

interface Props {
  /** The spoken name, and the visible heading unless `header` replaces it. */
  title: string;
  message?: string;
  header?: ReactNode;
  children: ReactNode;
  onClose: () => void;
}

/**
 * A bottom sheet that is open while it is mounted. iOS cannot present anything while a sheet is
 * being dismissed, so render a second sheet inside this one, and keep this one mounted until a
 * system picker or share sheet opened from it has resolved.
 */
export function Sheet({ title, message, header, children, onClose }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATIONS_MS.medium }));
  }, [progress]);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * ENTRY_DISTANCE }],
  }));

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <Animated.View style={[styles.scrim, fadeStyle]}>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.frame, { paddingTop: insets.top + SPACING.xxl }]}
        >
          <Pressable
            role="button"
            aria-label="Close sheet"
            onPress={onClose}
            style={StyleSheet.absoluteFill}
          />
          <Animated.View onAccessibilityEscape={onClose} style={[styles.sheet, slideStyle]}>
            <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.handleArea}>
              <View style={styles.handle} />
            </Pressable>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: insets.bottom + SPACING.lg },
              ]}
            >
              {header ?? (
                <View style={styles.heading}>
                  <AppText role="heading" variant="title">
                    {title}
                  </AppText>
                  {message ? <AppText color="textMuted">{message}</AppText> : null}
                </View>
              )}
              {children}
            </ScrollView>
          </Animated.View>
        </KeyboardAvoidingView>
      </Animated.View>
    </Modal>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    backgroundColor: colors.canvas,
  },
  handleArea: { alignItems: 'center', paddingTop: SPACING.md, paddingBottom: SPACING.lg },
  handle: { width: 36, height: 5, borderRadius: RADII.pill, backgroundColor: colors.outline },
  content: { gap: SPACING.md, paddingHorizontal: GUTTER },
  heading: { gap: SPACING.xs, marginBottom: SPACING.xs },
}));
