import { useState, type ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useAttachmentImageUri } from '@/hooks/use-attachment-files';
import type { Attachment } from '@/models/attachment';
import { AppText } from '@/ui/components/app-text';
import { Icon } from '@/ui/components/icon';
import { createStylesHook } from '@/ui/theme';
import { RADII } from '@/ui/tokens/layout';
import { COMPACT_MAX_SCALE } from '@/ui/tokens/typography';

const ICON_SIZE_RATIO = 0.34;

function ThumbnailImage({ fileName }: { fileName: string }): ReactElement {
  const uri = useAttachmentImageUri(fileName);
  const [hasFailed, setHasFailed] = useState(false);
  if (hasFailed) return <Icon name="error" size={24} color="textMuted" />;
  return (
    <Image source={{ uri }} onError={() => setHasFailed(true)} style={StyleSheet.absoluteFill} />
  );
}

interface Props {
  attachment: Attachment;
  size: number;
}

/** A square preview. It loads only the thumbnail file, and shows a PDF as an icon. */
export function AttachmentThumbnail({ attachment, size }: Props): ReactElement {
  const styles = useStyles();
  const { thumbnailUri, mime } = attachment;
  const isPdf = mime === 'application/pdf';
  return (
    <View style={[styles.frame, isPdf && styles.pdfFrame, { width: size, height: size }]}>
      {thumbnailUri === null ? (
        <Icon name={isPdf ? 'document' : 'image'} size={size * ICON_SIZE_RATIO} color="caution" />
      ) : (
        <ThumbnailImage fileName={thumbnailUri} />
      )}
      {isPdf && (
        <AppText
          variant="caption"
          weight="semibold"
          color="caution"
          maxFontSizeMultiplier={COMPACT_MAX_SCALE}
        >
          PDF
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  pdfFrame: { borderColor: colors.accentContainer, backgroundColor: colors.accentContainer },
}));
