import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import Pdf from 'react-native-pdf';

import { createStylesHook, useColors } from '@/ui/theme';

import type { PdfViewerProps } from '../../native-components';

/** react-native-pdf has no error codes. Both platforms start a locked file's message with this. */
const PASSWORD_MESSAGE = 'Password required';

export function PdfViewer({ uri, onPageChange, onError }: PdfViewerProps): ReactElement {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Pdf
      source={{ uri }}
      renderActivityIndicator={() => <ActivityIndicator color={colors.primary} />}
      onLoadComplete={(pageCount) => onPageChange?.(1, pageCount)}
      onPageChanged={(pageNumber, pageCount) => onPageChange?.(pageNumber, pageCount)}
      onError={(error) =>
        onError(String(error).includes(PASSWORD_MESSAGE) ? 'password' : 'unreadable')
      }
      style={styles.viewer}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  viewer: { flex: 1, alignSelf: 'stretch', backgroundColor: colors.fill },
}));
