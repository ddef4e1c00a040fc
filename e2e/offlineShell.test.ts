import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { launchChromium } from './support/chromium';

const WORKER = readFileSync(new URL('../app/public/service-worker.js', import.meta.url), 'utf8');

/** The real worker in front of a one-script app, whose release and network a test can change. */
async function visitSite() {
  const site = { release: 'one', network: 'good' as 'good' | 'silent' | 'portal' | 'no scripts' };
  const server = createServer(({ url = '' }, response) => {
    const send = (type: string, body: string) => response.writeHead(200, { 'content-type': type }).end(body);
    if (site.network === 'silent') return;
    if (site.network === 'portal') return send('text/html', '<title>portal</title>');
    if (url === '/service-worker.js') return send('text/javascript', WORKER);
    if (url === '/health') return send('text/plain', `answered by ${site.release}`);
    if (!url.startsWith('/_expo/'))
      return send('text/html', `<script src="/_expo/static/${site.release}.js"></script>`);
    if (site.network === 'no scripts') return response.writeHead(503).end();
    send(
      'text/javascript',
      `document.title = '${site.release}'; navigator.serviceWorker.register('/service-worker.js')`,
    );
  }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await launchChromium();
  onTestFinished(async () => {
    await browser.close();
    server.close().closeAllConnections();
  });

  const page = await browser.newPage({ baseURL: `http://127.0.0.1:${(server.address() as AddressInfo).port}` });
  const open = async (path = '/') => (await page.goto(path), page.title());
  await open();
  await page.waitForFunction('navigator.serviceWorker.controller !== null');
  return { site, page, open };
}

test('opens the app and its links while the network says nothing', async () => {
  const { site, open } = await visitSite();
  site.network = 'silent';
  expect(await open()).toBe('one');
  expect(await open('/spot/any')).toBe('one');
});

test('picks up a new release, and never keeps an API reply', async () => {
  const { site, page, open } = await visitSite();
  const health = () => page.evaluate("fetch('/health').then((reply) => reply.text())");
  expect(await health()).toBe('answered by one');
  site.release = 'two';
  expect(await health()).toBe('answered by two');
  await expect.poll(open).toBe('two');
  await open('/health');
  expect(await page.textContent('body')).toBe('answered by two');
});

test.each(['portal', 'no scripts'] as const)('keeps the working release through "%s"', async (network) => {
  const { site, open } = await visitSite();
  Object.assign(site, { release: 'two', network });
  for (let visit = 0; visit < 5; visit++) expect(await open()).toBe('one');
});
