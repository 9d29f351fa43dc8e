import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

import { PreviewShell } from './PreviewShell';
import { SystemBars } from './SystemBars';
import './preview.css';

const SHELL_MIN_WIDTH = 720;

function renderIntoBody(node: ReactNode): void {
  createRoot(document.body.appendChild(document.createElement('div'))).render(node);
}

/** A wide window shows the shell, which loads this page again in a phone-sized frame. */
export function shouldShowShell(): boolean {
  return window.self === window.top && window.innerWidth >= SHELL_MIN_WIDTH;
}

export function renderShell(): void {
  renderIntoBody(<PreviewShell appUrl={location.href} />);
}

export function renderSystemBars(): void {
  renderIntoBody(<SystemBars />);
}
