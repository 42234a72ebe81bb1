import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NamespacePair } from './namespacePair';

async function startPair(testContext) {
  const pair = new NamespacePair();
  testContext.after(() => pair.stop());
  await pair.start();
  return pair;
}

async function waitForStatus(pair, status, timeoutMs) {
  await Promise.all(
    [pair.display, pair.controller].map(peer =>
      peer.waitUntil(report => report.status === status, timeoutMs),
    ),
  );
}

async function assertScoreArrives({ display }, score) {
  await display.waitUntil(report => report.score > 0);
  assert.equal(display.report.score, score);
}

test('a controller finds the display by mDNS, pairs and scores', async testContext => {
  const pair = await startPair(testContext);
  pair.controller.sendCommand('addPoint');
  await assertScoreArrives(pair, 1);
});

test('points scored while packets are dropped arrive afterwards', async testContext => {
  const pair = await startPair(testContext);
  pair.setOutage(true);
  pair.controller.sendCommand('addPoint');
  await waitForStatus(pair, 'reconnecting', 10_000);
  pair.controller.sendCommand('addPoint');
  await pair.controller.waitUntil(report => report.score === 2);
  assert.equal(pair.display.report.score, 0);
  pair.setOutage(false);
  await assertScoreArrives(pair, 2);
});

test('a killed display is found again on another address, without a passcode', async testContext => {
  const pair = await startPair(testContext);
  await pair.restartPeer('display', '192.0.2.77');
  pair.controller.sendCommand('addPoint');
  await assertScoreArrives(pair, 1);
});

test('a killed controller resumes with the points that it scored offline', async testContext => {
  const pair = await startPair(testContext);
  pair.setOutage(true);
  await waitForStatus(pair, 'reconnecting', 10_000);
  pair.controller.sendCommand('addPoint');
  await pair.restartPeer('controller');
  pair.setOutage(false);
  await assertScoreArrives(pair, 1);
});
