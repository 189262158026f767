import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { createFormatter } from '@/models/formatter';
import { toLocalDate, toLocalTime } from '@/models/local-date';
import type { NotificationResponse } from '@/platform/notifier';
import { AppText } from '@/ui/components/app-text';
import { Button } from '@/ui/components/button';
import { Card } from '@/ui/components/card';
import { ChipRow } from '@/ui/components/chip';
import { SPACING } from '@/ui/tokens/layout';

import { BRITISH_LOCALE } from '../../test/fakes/fake-device';
import type { FakeNotification } from '../../test/fakes/fake-notifier';
import type { PreviewHandle } from '../preview/preview-handle';
import { PanelCard } from './panel-card';

const DELIVERED_ROW_COUNT = 3;
const UPCOMING_ROW_COUNT = 4;

type Action = { action: NotificationResponse['action']; label: string };

const OPEN_ACTION: Action = { action: 'open', label: 'Open' };
const ACTIONS_BY_CATEGORY: Record<FakeNotification['payload']['category'], Action[]> = {
  dose: [
    { action: 'taken', label: 'Taken' },
    { action: 'snooze', label: 'Snooze 10 min' },
    OPEN_ACTION,
  ],
  plain: [OPEN_ACTION],
};

const formatter = createFormatter(BRITISH_LOCALE);

function NotificationText({ fireAt, payload }: FakeNotification): ReactElement {
  return (
    <View>
      <View style={styles.heading}>
        <AppText variant="label" style={styles.title}>
          {payload.title}
        </AppText>
        <AppText tabular variant="caption" color="textMuted">
          {formatter.formatDayMonth(toLocalDate(fireAt))}, {toLocalTime(fireAt)}
        </AppText>
      </View>
      <AppText variant="caption" color="textMuted">
        {payload.body}
      </AppText>
    </View>
  );
}

export function NotificationCard({ preview }: { preview: PreviewHandle }): ReactElement {
  const { tray, scheduled } = preview.platform.notifier;
  const newestDelivered = [...tray.values()].reverse().slice(0, DELIVERED_ROW_COUNT);
  return (
    <>
      <PanelCard title="Notifications" hint={`${tray.size} in the tray`}>
        {newestDelivered.map((notification) => (
          <Card key={notification.id} tint="primary">
            <NotificationText {...notification} />
            <ChipRow>
              {ACTIONS_BY_CATEGORY[notification.payload.category].map(({ action, label }) => (
                <Button
                  key={action}
                  label={label}
                  size="medium"
                  variant={action === 'taken' ? 'primary' : 'text'}
                  onPress={() => void preview.respond(action, notification.id)}
                />
              ))}
            </ChipRow>
          </Card>
        ))}
      </PanelCard>
      <PanelCard title="Upcoming" hint={`${scheduled.length} scheduled`}>
        {scheduled.slice(0, UPCOMING_ROW_COUNT).map((notification) => (
          <NotificationText key={notification.id} {...notification} />
        ))}
      </PanelCard>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: SPACING.sm },
  title: { flex: 1 },
});
