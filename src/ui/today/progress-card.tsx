import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { useIsLayoutNarrow } from '@/hooks/use-is-layout-narrow';
import { useFormatter, useSession } from '@/hooks/use-session';
import { getDayProgress } from '@/models/adherence';
import { formatCountdown, formatDoseTime } from '@/models/dose-timing';
import type { TodayOverview } from '@/models/today-overview';
import { ProgressRing } from '@/ui/charts/progress-ring';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { Icon } from '@/ui/components/icon';
import { createStylesHook } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens/layout';

const SMALL_PHONE_WIDTH = 360;

/** Today's ring, the countdown to the next dose, and the streak. */
export function ProgressCard({ overview }: { overview: TodayOverview }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isNarrow = useIsLayoutNarrow();
  const isSmallPhone = useWindowDimensions().width < SMALL_PHONE_WIDTH;
  const now = useSession((state) => state.now);
  const { today, weekCounts, nextDose, streakDayCount } = overview;
  const { taken, total } = getDayProgress(weekCounts.find(({ date }) => date === today));

  return (
    <Card tint="primary" style={[styles.card, isNarrow && styles.stackedCard]}>
      <View
        accessible
        role="img"
        aria-label={total > 0 ? `${taken} of ${total} taken` : 'No doses today'}
      >
        <ProgressRing
          size={isSmallPhone ? 96 : 112}
          thickness={isSmallPhone ? 9 : 11}
          fraction={taken / (total || 1)}
          trackColor="card"
        >
          <AppText
            variant={total > 0 && total < 10 && !isSmallPhone ? 'title' : 'headline'}
            weight="bold"
            allowFontScaling={false}
          >
            {total > 0 ? `${taken} of ${total}` : 'No doses'}
          </AppText>
          <AppText variant="caption" color="textMuted" allowFontScaling={false}>
            {total > 0 ? 'taken' : 'today'}
          </AppText>
        </ProgressRing>
      </View>
      <View style={[styles.details, isNarrow && styles.stackedDetails]}>
        <View accessible style={styles.nextDose}>
          <AppText variant="caption" color="textMuted">
            Next dose
          </AppText>
          <AppText variant="title">
            {nextDose ? formatCountdown(nextDose, now) : 'None planned'}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={3}>
            {nextDose
              ? `${formatDoseTime(nextDose, now, formatter)} · ${nextDose.medicineName}`
              : 'in the next two weeks'}
          </AppText>
        </View>
        <View style={styles.streak}>
          <Icon name="streak" size={14} color={streakDayCount > 0 ? 'taken' : 'skipped'} />
          <AppText variant="caption" weight="semibold" style={styles.streakText}>
            {`${formatter.formatNumber(streakDayCount)}-day streak`}
          </AppText>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  stackedCard: { flexDirection: 'column' },
  stackedDetails: { alignSelf: 'stretch', flexBasis: 'auto' },
  nextDose: { alignSelf: 'stretch' },
  details: { flexGrow: 1, flexBasis: 0, alignItems: 'flex-start', gap: 10 },
  streak: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
  },
  streakText: { flexShrink: 1 },
}));
