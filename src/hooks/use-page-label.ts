import { useCallback, useState } from 'react';

type PageChangeHandler = (pageNumber: number, pageCount: number) => void;

/** Returns `Page 2 of 5`, or null until the PDF has loaded, and the viewer's `onPageChange`. */
export function usePageLabel(): [string | null, PageChangeHandler] {
  const [pageLabel, setPageLabel] = useState<string | null>(null);
  const showPage = useCallback<PageChangeHandler>(
    (pageNumber, pageCount) => setPageLabel(`Page ${pageNumber} of ${pageCount}`),
    [],
  );
  return [pageLabel, showPage];
}
