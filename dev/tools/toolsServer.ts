import cors from 'cors';
import express, { type RequestHandler } from 'express';
import { once } from 'node:events';
import type { Server } from 'node:http';

import { renderTilePng } from '../town/renderTilePng';
import { printHtmlToPdf } from './chromium';
import type { Mailbox } from './mailbox';

const requireLoopbackClient: RequestHandler = (request, response, next) => {
  if (request.ip === '127.0.0.1') {
    next();
  } else {
    response.sendStatus(403);
  }
};

/** Serves the town's tiles to phones and the preview, and printing and mail to this computer. */
export async function startToolsServer(
  bindAddress: string,
  port: number,
  mailbox: Mailbox,
): Promise<Server> {
  const app = express();

  app.get('/mail', requireLoopbackClient, (request, response) => {
    response.json(mailbox.mails.filter((mail) => mail.to === request.query.to));
  });

  app.use(cors());

  app.get('/tiles/:z/:x/:y.png', async ({ params }, response) => {
    const tile = { z: Number(params.z), x: Number(params.x), y: Number(params.y) };
    response.type('png').send(await renderTilePng(tile, 'standard'));
  });

  const parseHtml = express.text({ limit: '100mb' });
  app.post('/print', requireLoopbackClient, parseHtml, async (request, response) => {
    response.type('pdf').send(await printHtmlToPdf(request.body));
  });

  const server = app.listen(port, bindAddress);
  await once(server, 'listening');
  return server;
}
