import type { PDFPageProxy, RenderTask } from 'pdfjs-dist';
import { useEffect, useRef, type ReactElement } from 'react';

import { CARD_SHADOW } from '@/ui/tokens/layout';

/** Canvas pixels per PDF point, enough for the largest zoom. */
const RENDER_SCALE = 2;

/** Draws the page when it first scrolls into view. It is `aria-busy` while it draws. */
export function PdfPage({ page }: { page: PDFPageProxy }): ReactElement {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const { width, height } = page.getViewport({ scale: RENDER_SCALE });

  useEffect(() => {
    const canvas = canvasRef.current as HTMLCanvasElement;
    let renderTask: RenderTask | undefined;
    const observer = new IntersectionObserver((entries) => {
      if (!entries.some((entry) => entry.isIntersecting)) return;
      observer.disconnect();
      canvas.ariaBusy = 'true';
      renderTask = page.render({
        canvasContext: canvas.getContext('2d') as CanvasRenderingContext2D,
        viewport: page.getViewport({ scale: RENDER_SCALE }),
      });
      renderTask.promise.then(
        () => canvas.removeAttribute('aria-busy'),
        (error: Error) => {
          if (error.name !== 'RenderingCancelledException') throw error;
        },
      );
    });
    observer.observe(canvas);
    return () => {
      observer.disconnect();
      renderTask?.cancel();
    };
  }, [page]);

  return (
    <canvas
      ref={canvasRef}
      role="img"
      aria-label={`PDF page ${page.pageNumber}`}
      width={width}
      height={height}
      style={{ width: '100%', background: 'white', boxShadow: CARD_SHADOW }}
    />
  );
}
