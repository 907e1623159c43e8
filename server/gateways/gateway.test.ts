import { once } from 'node:events';
import { createServer } from 'node:net';
import { expect, onTestFinished, test } from 'vitest';
import { devEnvironment } from '../../dev/environment';
import { connectGateways } from './gateway';

test.each([
  ['answers', 'http'],
  ['completes the handshake', 'https'],
])('a call times out if the other side never %s', async (_stage, scheme) => {
  const mute = createServer(socket => socket.on('error', () => {}).unref());
  await once(mute.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void mute.close());
  const { sms } = connectGateways(
    devEnvironment('', `${scheme}://127.0.0.1:${mute.address().port}`),
  );

  await expect(
    sms.text({ path: '/messages', idempotencyKey: 'key', timeoutMs: 50 }),
  ).rejects.toMatchObject({ gateway: 'sms', code: 'timeout' });
});
