import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useChangeSettings } from '@/hooks/use-change-settings';
import { useMedicinesQuery } from '@/hooks/use-medicines-query';
import { useFormatter, useSettings } from '@/hooks/use-session';
import { toLocalDate } from '@/models/local-date';
import { useServices } from '@/providers/services-context';
import { AppText } from '@/ui/components/app-text';
import { ListGroup } from '@/ui/components/list-group';
import { ListRow } from '@/ui/components/list-row';
import { TabScreen } from '@/ui/components/tab-screen';
import { ToggleRow } from '@/ui/components/toggle-row';
import { DayBoundaryRow } from '@/ui/settings/day-boundary-row';
import { DisclaimerRow } from '@/ui/settings/disclaimer-row';
import { NamesToggleRow } from '@/ui/settings/names-toggle-row';
import { RemindersRow } from '@/ui/settings/reminders-row';

export default function SettingsRoute(): ReactElement {
  const { appVersion } = useServices().device;
  const formatter = useFormatter();
  const { reminderSound, dayBoundaryHour, patientLabel, lastBackupAt } = useSettings();
  const changeSettings = useChangeSettings();
  const medicines = useMedicinesQuery().data;

  return (
    <TabScreen title="Settings">
      <ListGroup>
        <ListRow
          icon="medicines"
          title="Medicines"
          value={medicines && formatter.formatNumber(medicines.length)}
          onPress={() => router.push('/medicines')}
        />
        <RemindersRow onPress={() => router.push('/reminders')} />
        <ToggleRow
          icon="sound"
          title="Reminder sound"
          isOn={reminderSound}
          onChange={(isOn) => changeSettings({ reminderSound: isOn })}
        />
        <NamesToggleRow />
        <DayBoundaryRow
          hour={dayBoundaryHour}
          onChange={(hour) => changeSettings({ dayBoundaryHour: hour })}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="document"
          tint="info"
          title="Export PDF"
          onPress={() => router.push('/export')}
        />
        <ListRow
          icon="person"
          tint="info"
          title="Name on PDF"
          value={patientLabel ?? 'Not set'}
          onPress={() => router.push('/patient-label')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="share"
          tint="caution"
          title="Export back-up"
          value={lastBackupAt === null ? 'Never' : formatter.formatDate(toLocalDate(lastBackupAt))}
          onPress={() => router.push('/backup/export')}
        />
        <ListRow
          icon="import"
          tint="caution"
          title="Import back-up"
          onPress={() => router.push('/backup/import')}
        />
      </ListGroup>
      <ListGroup>
        <DisclaimerRow />
        <ListRow
          icon="delete"
          tint="error"
          title="Delete all data"
          titleColor="error"
          onPress={() => router.push('/delete-data')}
        />
      </ListGroup>
      <AppText variant="caption" color="textMuted" align="center">
        {`Jadewell ${appVersion}\nYour records stay on this phone.`}
      </AppText>
    </TabScreen>
  );
}
