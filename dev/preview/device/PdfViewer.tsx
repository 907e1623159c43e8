import {
  getDocument,
  GlobalWorkerOptions,
  type PDFPageProxy,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
import workerUrl from 'pdfjs-dist/legacy/build/pdf.worker.min.mjs?url';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { PdfViewerProps } from '../../../src/native/device';

const PIXELS_PER_POINT = 1.5;

GlobalWorkerOptions.workerSrc = workerUrl;

/** The page's text goes inside the canvas, where a screen reader finds it. */
async function draw(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: PIXELS_PER_POINT });
  const canvas = document.createElement('canvas');
  canvas.width = viewport.width;
  canvas.height = viewport.height;
  await page.render({ canvas, viewport }).promise;
  const { items } = await page.getTextContent();
  canvas.textContent = items
    .map(item => ('str' in item ? item.str : ''))
    .join(' ');
  return canvas;
}

const PdfViewer = ({
  base64,
  label,
  onLoad,
  onError,
  onRead,
}: PdfViewerProps) => {
  const pages = useRef<HTMLDivElement>(null);
  const loaded = useEffectEvent(onLoad);
  const failed = useEffectEvent(onError);

  useEffect(() => {
    const task = getDocument({ data: atob(base64) });
    const show = async () => {
      const pdf = await task.promise;
      const canvases = await Promise.all(
        Array.from({ length: pdf.numPages }, (_, index) =>
          pdf.getPage(index + 1).then(draw),
        ),
      );
      pages.current?.replaceChildren(...canvases);
    };
    show().then(
      () => task.destroyed || loaded(),
      () => task.destroyed || failed(),
    );
    return () => void task.destroy();
  }, [base64]);

  return (
    <div style={{ flex: 1, position: 'relative' }}>
      <div
        ref={pages}
        className="pdf-pages"
        role="document"
        aria-label={label}
        tabIndex={0}
        onScroll={onRead}
      />
    </div>
  );
};

export default PdfViewer;
