import type { ReactElement } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { MEDICAL_DISCLAIMER } from '@/models/disclaimer';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { ScreenBody } from '@/ui/components/screen-body';
import { SproutIllustration } from '@/ui/illustrations/sprout-illustration';
import { createStylesHook } from '@/ui/theme';
import { GUTTER, SPACING } from '@/ui/tokens/layout';

export function WelcomeScreen({ onAccept }: { onAccept: () => void }): ReactElement {
  const styles = useStyles();
  // The button is part of the scrolling content, so it is never reached before the notice.
  return (
    <SafeAreaView style={styles.screen}>
      <ScreenBody>
        <View style={styles.introduction}>
          <SproutIllustration size={200} />
          <AppText role="heading" variant="display">
            Jadewell
          </AppText>
          <AppText color="textMuted" align="center" style={styles.tagline}>
            Your doses, results and check-ups, kept on this phone and nowhere else.
          </AppText>
        </View>
        <ListGroup>
          <ListRow icon="reminder" title="A reminder for every dose" />
          <ListRow icon="document" title="One PDF for your clinic visit" />
          <ListRow icon="lock" title="No account. Works offline." />
        </ListGroup>
        <Card tint="accent" style={styles.notice}>
          <AppText role="heading" weight="semibold">
            Not medical advice
          </AppText>
          <AppText variant="label" weight="regular" color="textMuted">
            {MEDICAL_DISCLAIMER}
          </AppText>
        </Card>
        <Button label="I understand" onPress={onAccept} style={styles.button} />
      </ScreenBody>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.canvas },
  introduction: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  tagline: { maxWidth: 290 },
  notice: { gap: SPACING.xs },
  button: { marginTop: GUTTER },
}));
