import type { PDFDocumentProxy } from 'pdfjs-dist';
import { useEffect, useEffectEvent, useRef, useState, type UIEvent } from 'react';
import { View } from 'react-native';

import type { PdfViewProps } from '@/device/output/types';

// Served from dev/public; see dev/metro.config.js.
const LIBRARY_URL = '/pdfjs/pdf.min.mjs';
const WORKER_URL = '/pdfjs/pdf.worker.min.mjs';
const RENDER_SCALE = 1.5;

async function loadPdf(url: string): Promise<PDFDocumentProxy> {
  const pdfjs: typeof import('pdfjs-dist') = await import(/* @metro-ignore */ LIBRARY_URL);
  pdfjs.GlobalWorkerOptions.workerSrc = WORKER_URL;
  return pdfjs.getDocument({ url }).promise;
}

function PdfPage({ pdf, pageNumber }: { pdf: PDFDocumentProxy; pageNumber: number }) {
  const canvasRef = useRef<HTMLCanvasElement>(null);

  useEffect(() => {
    void pdf.getPage(pageNumber).then(async (page) => {
      const canvas = canvasRef.current;
      if (!canvas) return;
      const viewport = page.getViewport({ scale: RENDER_SCALE });
      canvas.width = viewport.width;
      canvas.height = viewport.height;
      await page.render({ canvas, viewport }).promise;
      // Set last, so that a test that finds the page finds it drawn.
      canvas.dataset.testid = 'pdf-page';
    });
  }, [pdf, pageNumber]);

  return <canvas ref={canvasRef} style={{ display: 'block', width: '100%', marginBottom: 10 }} />;
}

export function BrowserPdfView({ uri, style, onLoad, onPageChange, onError }: PdfViewProps) {
  const [pdf, setPdf] = useState<PDFDocumentProxy>();
  const notifyLoad = useEffectEvent(onLoad);
  const notifyError = useEffectEvent(onError);

  useEffect(() => {
    loadPdf(uri).then(
      (loadedPdf) => {
        setPdf(loadedPdf);
        notifyLoad(loadedPdf.numPages);
      },
      (error: Error) => notifyError(error),
    );
  }, [uri]);

  function handleScroll({ currentTarget }: UIEvent<HTMLDivElement>): void {
    const { scrollTop, clientHeight, scrollHeight, childElementCount } = currentTarget;
    onPageChange(Math.ceil(((scrollTop + clientHeight / 2) / scrollHeight) * childElementCount));
  }

  return (
    <View style={style} testID="pdf-view">
      <div style={{ position: 'absolute', inset: 0, overflowY: 'auto' }} onScroll={handleScroll}>
        {pdf &&
          Array.from({ length: pdf.numPages }, (_, index) => (
            <PdfPage key={index} pdf={pdf} pageNumber={index + 1} />
          ))}
      </div>
    </View>
  );
}
