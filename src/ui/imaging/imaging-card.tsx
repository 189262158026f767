import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/use-session';
import { formatAttachmentCounts } from '@/models/attachment';
import { formatMeasurements, IMAGING_TYPE_LABELS, type ImagingExam } from '@/models/imaging-exam';
import type { WithAttachments } from '@/models/record-views';
import { AppText } from '@/ui/components/app-text';
import { Card } from '@/ui/components/card';
import { Icon } from '@/ui/components/icon';
import { IconTile } from '@/ui/components/icon-tile';
import { Touchable } from '@/ui/components/touchable';
import { AttachmentThumbnail } from '@/ui/documents/attachment-thumbnail';
import { IMAGING_ICONS } from '@/ui/records/entry-icons';
import { SPACING } from '@/ui/tokens/layout';

import { MeasurementTiles } from './measurement-tiles';

const MAX_THUMBNAIL_COUNT = 3;
const THUMBNAIL_SIZE = 56;
/** Keeps "Elastography" on one line on a phone 320 points wide. */
const TITLE_MAX_SCALE = 1.5;

interface Props {
  exam: WithAttachments<ImagingExam>;
  onPress: () => void;
}

export function ImagingCard({ exam, onPress }: Props): ReactElement {
  const formatter = useFormatter();
  const { type, findings, attachments } = exam;
  const dateText = formatter.formatDate(exam.date);
  const hiddenCount = attachments.length - MAX_THUMBNAIL_COUNT;
  const spokenParts = [
    IMAGING_TYPE_LABELS[type],
    dateText,
    formatMeasurements(exam, formatter),
    ...formatAttachmentCounts(attachments, formatter),
    findings,
  ];
  return (
    <Touchable aria-label={spokenParts.filter(Boolean).join(', ')} onPress={onPress}>
      <Card>
        <View style={styles.header}>
          <IconTile icon={IMAGING_ICONS[type]} tint="info" size="large" />
          <View style={styles.titles}>
            <AppText variant="headline" maxFontSizeMultiplier={TITLE_MAX_SCALE}>
              {IMAGING_TYPE_LABELS[type]}
            </AppText>
            <AppText variant="caption" color="textMuted">
              {dateText}
            </AppText>
          </View>
          <Icon name="forward" size={18} color="textMuted" />
        </View>
        <MeasurementTiles exam={exam} />
        {attachments.length > 0 && (
          <View style={styles.thumbnails}>
            {attachments.slice(0, MAX_THUMBNAIL_COUNT).map((attachment) => (
              <AttachmentThumbnail
                key={attachment.id}
                attachment={attachment}
                size={THUMBNAIL_SIZE}
              />
            ))}
            {hiddenCount > 0 && (
              <AppText variant="label" color="textMuted">{`+${hiddenCount}`}</AppText>
            )}
          </View>
        )}
        {findings ? <AppText numberOfLines={3}>{findings}</AppText> : null}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titles: { flex: 1 },
  thumbnails: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
