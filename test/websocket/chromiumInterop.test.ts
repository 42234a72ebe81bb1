import { type Browser, chromium, type Page } from '@playwright/test';

import type { TcpServer } from '@domain/ports/sockets';
import { encodeBase64 } from '@domain/text/bytes';

import { startEchoServer } from '../../dev/echo/echoServer';
import { getChromiumLaunchOptions } from '../../dev/node/chromium';
import { LOOPBACK_HOST } from '../../dev/node/nodeSockets';
import { BOUNDARY_LENGTHS, createPayload } from './wireFormat';

type SerializedMessage = { text: string } | { base64: string };

interface Exchange {
  url: string;
  message: SerializedMessage;
  closeCode: number;
}

let browser: Browser;
let page: Page;
let server: TcpServer;

beforeAll(async () => {
  server = await startEchoServer(0);
  browser = await chromium.launch(getChromiumLaunchOptions());
  page = await browser.newPage();
});

afterAll(async () => {
  server.close();
  await browser.close();
});

/** Runs in the page: sends `message`, and closes with `closeCode` once the echo arrives. */
function runExchange({ url, message, closeCode }: Exchange) {
  return new Promise<{ echo?: SerializedMessage; code: number; wasClean: boolean }>(resolve => {
    let echo: SerializedMessage | undefined;
    const socket = new WebSocket(url);
    socket.binaryType = 'arraybuffer';
    socket.onopen = () =>
      socket.send(
        'text' in message
          ? message.text
          : Uint8Array.from(atob(message.base64), character => character.charCodeAt(0)),
      );
    socket.onmessage = ({ data }) => {
      if (typeof data === 'string') {
        echo = { text: data };
      } else {
        const characters = Array.from(new Uint8Array(data), byte => String.fromCharCode(byte));
        echo = { base64: btoa(characters.join('')) };
      }
      socket.close(closeCode, 'reason');
    };
    socket.onclose = ({ code, wasClean }) => resolve({ echo, code, wasClean });
  });
}

function exchangeMessage(message: SerializedMessage, closeCode = 1000) {
  const url = `ws://${LOOPBACK_HOST}:${server.port}`;
  return page.evaluate(runExchange, { url, message, closeCode });
}

test.each(BOUNDARY_LENGTHS)('echoes %d binary bytes to Chromium', async length => {
  const message = { base64: encodeBase64(createPayload(length)) };
  expect((await exchangeMessage(message)).echo).toEqual(message);
});

test('echoes multibyte text that is long enough for Chromium to fragment', async () => {
  const message = { text: '東京🏀a'.repeat(50000) };
  expect((await exchangeMessage(message)).echo).toEqual(message);
});

test.each([1000, 3000, 4999])('completes a clean close with code %d', async code => {
  expect(await exchangeMessage({ text: 'score' }, code)).toMatchObject({ code, wasClean: true });
});
