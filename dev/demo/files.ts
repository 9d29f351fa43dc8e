import { createCanvas } from '@napi-rs/canvas';
import { PDFDocument, StandardFonts } from 'pdf-lib';

import { drawTrench } from '../fakes/drawTrench';
import type { FileContent } from './apiClient';

export async function createTrenchPhoto(name: string, seed: number): Promise<FileContent> {
  const canvas = createCanvas(900, 1200);
  // The Node canvas implements the drawing calls of the browser's, but not its DOM members.
  const context = canvas.getContext('2d') as unknown as CanvasRenderingContext2D;
  drawTrench(context, canvas.width, canvas.height, seed);
  return { name, mime: 'image/jpeg', bytes: await canvas.encode('jpeg', 80) };
}

export async function createTextPdf(title: string, lines: string[]): Promise<FileContent> {
  const pdf = await PDFDocument.create();
  const page = pdf.addPage();
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  page.drawText(title, { x: 56, y: 760, size: 24, font: boldFont });
  page.drawText(lines.join('\n'), { x: 56, y: 716, size: 13, lineHeight: 24 });
  return { name: `${title}.pdf`, mime: 'application/pdf', bytes: await pdf.save() };
}
