import type { RequestHandler, Router } from 'express';
import { setTimeout as sleep } from 'node:timers/promises';
import type { GatewayName } from '../../server/gateways/gateway';

export const FAULT_MODES = [
  /** Refuses with 503, and does nothing. */
  'down',
  /** Waits `delayMs`, then acts and answers. */
  'slow',
  /** Acts at once, and answers after `delayMs`. */
  'late',
  /** Acts, and answers with nonsense. */
  'garbled',
  /** Acts, and cuts the connection, so the bank gets its answer only by asking twice. */
  'lostReply',
] as const;

export interface Fault {
  mode: (typeof FAULT_MODES)[number];
  delayMs?: number;
  /** How many calls it strikes; all of them if left out. */
  times?: number;
}

/** `PUT /faults/:gateway` sets a fault, and an empty body clears it. */
export function injectFaults(controls: Router) {
  const faults = new Map<string, Partial<Fault>>();
  controls.put('/faults/:gateway', (request, response) => {
    faults.set(request.params.gateway, request.body as Partial<Fault>);
    response.status(204).end();
  });

  return (gateway: GatewayName): RequestHandler =>
    (_request, response, next) => {
      const { mode, delayMs = 0, times = Infinity } = faults.get(gateway) ?? {};
      if (!mode || times <= 0) return next();
      faults.set(gateway, { mode, delayMs, times: times - 1 });

      const delay = () => sleep(delayMs, undefined, { ref: false });
      if (mode === 'down') return void response.sendStatus(503);
      if (mode === 'slow') return void delay().then(next);

      const send = response.send.bind(response);
      response.send = (body: unknown) => {
        response.send = send;
        if (mode === 'late') void delay().then(() => send(body));
        if (mode === 'garbled') send('<html>{"status":');
        if (mode === 'lostReply') response.destroy();
        return response;
      };
      next();
    };
}
