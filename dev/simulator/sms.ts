import { randomUUID } from 'node:crypto';
import type { World } from './world';

export interface Sms {
  id: string;
  to: string;
  text: string;
  code?: string;
  sentAt: string;
}

const INBOX_SIZE = 200;
const EVERYONE = '';

export function playSms({ gateways, controls, clock, inboxes }: World) {
  gateways.sms.post('/messages', (request, response) => {
    const { to, text } = request.body as Pick<Sms, 'to' | 'text'>;
    const code = /\b\d{6}\b/.exec(text)?.[0];
    const sms = {
      id: randomUUID(),
      to,
      text,
      code,
      sentAt: clock.now().toISOString(),
    };
    for (const inbox of [to, EVERYONE]) {
      inboxes.set(
        inbox,
        [sms, ...(inboxes.get(inbox) ?? [])].slice(0, INBOX_SIZE),
      );
    }
    response.json({ id: sms.id });
  });

  controls.delete('/sms', (_request, response) => {
    inboxes.clear();
    response.status(204).end();
  });

  controls.get('/sms', (request, response) => {
    // An unescaped plus arrives as a space.
    const to = String(request.query.to ?? EVERYONE).replace(/^ /, '+');
    const limit = Number(request.query.limit ?? INBOX_SIZE);
    response.json({ items: inboxes.get(to)?.slice(0, limit) ?? [] });
  });
}
