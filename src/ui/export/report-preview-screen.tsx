import { useCallback, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { usePageLabel } from '@/hooks/use-page-label';
import { useFormatter } from '@/hooks/use-session';
import { useNativeComponents } from '@/providers/services-context';
import { AppText } from '@/ui/components/app-text';
import { Banner } from '@/ui/components/banner';
import { Button } from '@/ui/components/button';
import { ErrorState } from '@/ui/components/error-state';
import { FieldError } from '@/ui/components/field';
import { ScreenBody } from '@/ui/components/screen-body';
import { StackScreen } from '@/ui/components/stack-screen';
import { createStylesHook } from '@/ui/theme';
import { GUTTER, SPACING } from '@/ui/tokens/layout';

interface Props {
  fileName: string;
  uri: string;
  unreadableCount: number;
  isSharing: boolean;
  shareError: string | null;
  onShare: () => void;
}

export function ReportPreviewScreen({
  fileName,
  uri,
  unreadableCount,
  isSharing,
  shareError,
  onShare,
}: Props): ReactElement {
  const styles = useStyles();
  const { formatCount } = useFormatter();
  const { PdfViewer } = useNativeComponents();
  const [pageLabel, showPage] = usePageLabel();
  const [hasViewerFailed, setHasViewerFailed] = useState(false);
  const showViewerError = useCallback(() => setHasViewerFailed(true), []);

  return (
    <StackScreen
      title="Preview"
      isScrollable={false}
      footer={
        <>
          <View style={styles.fileDetails}>
            <AppText variant="caption" color="textMuted">
              {fileName}
            </AppText>
            <AppText variant="caption" weight="semibold" tabular>
              {pageLabel}
            </AppText>
          </View>
          {shareError !== null && <FieldError message={shareError} />}
          <Button label="Share PDF" icon="share" isBusy={isSharing} onPress={onShare} />
        </>
      }
    >
      {unreadableCount > 0 && (
        <View style={styles.banner}>
          <Banner
            icon="warning"
            message={`${formatCount(unreadableCount, 'attachment')} could not be read. The PDF lists what is left out.`}
          />
        </View>
      )}
      {hasViewerFailed ? (
        <ScreenBody>
          <ErrorState
            title="The preview could not be shown"
            message="The PDF was made, and you can still share it."
            onRetry={() => setHasViewerFailed(false)}
          />
        </ScreenBody>
      ) : (
        <View style={styles.viewer}>
          <PdfViewer uri={uri} onPageChange={showPage} onError={showViewerError} />
        </View>
      )}
    </StackScreen>
  );
}

const useStyles = createStylesHook((colors) => ({
  banner: { paddingHorizontal: GUTTER, paddingBottom: SPACING.md },
  viewer: { flex: 1, backgroundColor: colors.fill },
  fileDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.xs,
  },
}));
