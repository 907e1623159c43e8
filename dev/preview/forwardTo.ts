import { request as send } from 'node:http';
import type { RequestHandler } from 'express';

/** Passes calls on unchanged. A target that is down drops the connection, as it would for a phone. */
export const forwardTo =
  (target: string): RequestHandler =>
  (request, response) => {
    const { method, headers, url } = request;
    const call = send(target + url, { method, headers }, answer => {
      response.writeHead(answer.statusCode ?? 502, answer.headers);
      answer.on('error', () => response.destroy()).pipe(response);
    });
    call.on('error', () => response.destroy());
    request.pipe(call);
  };
