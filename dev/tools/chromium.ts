import { chromium, type LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Uses CHROMIUM_PATH, else a Chromium on PATH, else the one that Playwright installed. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean) ??
    undefined;
  // Software WebGL lets the 3D viewer render on machines without a GPU.
  return { executablePath, args: ['--disable-quic', '--enable-unsafe-swiftshader'] };
}

/** Stands in for the phone's print service. Only inline resources are loaded. */
export async function printHtmlToPdf(html: string): Promise<Buffer> {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false });
    await page.route('**', (route) => route.abort());
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true, preferCSSPageSize: true });
  } finally {
    await browser.close();
  }
}
