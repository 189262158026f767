import { useState, type ReactElement } from 'react';
import { Image, useWindowDimensions, View } from 'react-native';
import { fitContainer, ResumableZoom } from 'react-native-zoom-toolkit';

import { useAttachmentImageUri, useAttachmentUri } from '@/hooks/use-attachment-files';
import { useLayoutSize } from '@/hooks/use-layout-size';
import { usePageLabel } from '@/hooks/use-page-label';
import { getAttachmentTitle, type Attachment } from '@/models/attachment';
import { useNativeComponents } from '@/providers/services-context';
import { Badge } from '@/ui/components/badge';
import { EmptyState } from '@/ui/components/empty-state';
import { ScreenBody } from '@/ui/components/screen-body';
import { ErrorIllustration } from '@/ui/illustrations/error-illustration';
import { createStylesHook } from '@/ui/theme';
import { SPACING } from '@/ui/tokens/layout';

const MAX_ZOOM = 6;

const FAILURES = {
  password: {
    title: 'This PDF has a password',
    message: 'Jadewell cannot show it. Add a copy without a password, or a photo of its pages.',
  },
  unreadable: {
    title: 'This file could not be opened',
    message: 'It is damaged or missing. Your other records are unchanged. Try adding it again.',
  },
};

interface ContentProps {
  attachment: Attachment;
  onError: (cause: keyof typeof FAILURES) => void;
}

function ImageContent({ attachment, onError }: ContentProps): ReactElement {
  const styles = useStyles();
  const uri = useAttachmentImageUri(attachment.fileUri);
  const [containerSize, onLayout] = useLayoutSize(useWindowDimensions());
  const aspectRatio = (attachment.width ?? 1) / (attachment.height ?? 1);
  return (
    <View onLayout={onLayout} style={styles.frame}>
      <ResumableZoom maxScale={MAX_ZOOM} extendGestures>
        <Image
          accessible
          role="img"
          aria-label={`${getAttachmentTitle(attachment)}, full size`}
          source={{ uri }}
          // Android would otherwise decode a local file at the view's size, which blurs when zoomed.
          resizeMethod="none"
          onError={() => onError('unreadable')}
          style={fitContainer(aspectRatio, containerSize)}
        />
      </ResumableZoom>
    </View>
  );
}

function PdfContent({ attachment, onError }: ContentProps): ReactElement {
  const styles = useStyles();
  const { PdfViewer } = useNativeComponents();
  const uri = useAttachmentUri(attachment.fileUri);
  const [pageLabel, showPage] = usePageLabel();
  return (
    <View style={styles.frame}>
      <PdfViewer uri={uri} onPageChange={showPage} onError={onError} />
      {pageLabel && (
        <View style={styles.pageLabel}>
          <Badge label={pageLabel} />
        </View>
      )}
    </View>
  );
}

/** Fills its parent with the zoomable image or the PDF's pages. */
export function DocumentContent({ attachment }: { attachment: Attachment }): ReactElement {
  const [failure, setFailure] = useState<keyof typeof FAILURES | null>(null);
  if (failure) {
    return (
      <ScreenBody>
        <EmptyState illustration={<ErrorIllustration />} {...FAILURES[failure]} />
      </ScreenBody>
    );
  }
  const Content = attachment.mime === 'application/pdf' ? PdfContent : ImageContent;
  return <Content attachment={attachment} onError={setFailure} />;
}

const useStyles = createStylesHook((colors) => ({
  frame: { flex: 1, overflow: 'hidden', backgroundColor: colors.fill },
  pageLabel: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    pointerEvents: 'none',
  },
}));
