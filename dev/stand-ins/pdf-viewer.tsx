import type { PDFPageProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useState, type ReactElement, type UIEvent } from 'react';
import { StyleSheet, View } from 'react-native';

import type { FileStore } from '@/platform/file-store';
import type { PdfViewerProps } from '@/platform/native-components';
import { useServices } from '@/providers/services-context';
import { SPACING } from '@/ui/tokens/layout';

import { PdfPage } from './pdf-page';

const ZOOMED_SCALE = 2.5;

async function loadPages(files: FileStore, uri: string): Promise<PDFPageProxy[]> {
  // Evaluating the worker module here makes PDF.js parse in the page, without a worker script.
  await import('pdfjs-dist/build/pdf.worker.mjs');
  const { getDocument, VerbosityLevel } = await import('pdfjs-dist');
  const data = await files.readBytes(uri);
  const document = await getDocument({ data, verbosity: VerbosityLevel.ERRORS }).promise;
  return Promise.all(
    Array.from({ length: document.numPages }, (_, index) => document.getPage(index + 1)),
  );
}

/** Scrolls through the pages. A double click zooms in and out, as a double tap does on a phone. */
export function PdfViewer({ uri, onPageChange, onError }: PdfViewerProps): ReactElement {
  const { files } = useServices();
  const [pages, setPages] = useState<PDFPageProxy[]>([]);
  const [pageNumber, setPageNumber] = useState(1);
  const [isZoomed, setIsZoomed] = useState(false);

  const reportError = useEffectEvent((error: Error) =>
    onError(error.name === 'PasswordException' ? 'password' : 'unreadable'),
  );
  useEffect(() => {
    loadPages(files, uri).then(setPages, (error: Error) => reportError(error));
  }, [files, uri]);

  const reportPage = useEffectEvent(() => onPageChange?.(pageNumber, pages.length));
  useEffect(() => {
    if (pages.length > 0) reportPage();
  }, [pages, pageNumber]);

  function updatePageNumber({ currentTarget }: UIEvent<HTMLElement>): void {
    const { scrollTop, scrollHeight, clientHeight } = currentTarget;
    const scrolledFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    setPageNumber(1 + Math.round(scrolledFraction * (pages.length - 1)));
  }

  return (
    <View style={styles.viewer}>
      <div
        role="document"
        aria-label="PDF viewer"
        aria-busy={pages.length === 0}
        onScroll={updatePageNumber}
        onDoubleClick={() => setIsZoomed(!isZoomed)}
        style={{ position: 'absolute', inset: 0, overflow: 'auto', userSelect: 'none' }}
      >
        <div
          style={{
            display: 'grid',
            gap: SPACING.md,
            width: `${isZoomed ? ZOOMED_SCALE * 100 : 100}%`,
          }}
        >
          {pages.map((page) => (
            <PdfPage key={page.pageNumber} page={page} />
          ))}
        </div>
      </div>
    </View>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1 },
});
