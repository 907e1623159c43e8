import type { Router } from 'express';
import type { Clock } from '../../server/clock';
import type { GatewayName } from '../../server/gateways/gateway';
import type { HttpClient } from '../httpClient';
import type { Sms } from './sms';

export const GATEWAY_KEY = 'development-key-for-the-gateways';

/** Money that the outside world took from the bank; negative if it paid the bank. */
export interface BookEntry {
  gateway: GatewayName;
  reference: string;
  amountCents: number;
}

export interface BankLink {
  /** Calls as another bank would. */
  network: HttpClient;
  backoffice: HttpClient;
}

/** What each party in the simulator is handed. */
export interface World {
  clock: Clock;
  /** What the bank calls. Authentication and injected faults stand before these. */
  gateways: Record<GatewayName, Router>;
  /** What tests and the preview's panel call, to set the scene and to look at it. */
  controls: Router;
  books: BookEntry[];
  /** The messages that each phone number has received, newest first. */
  inboxes: Map<string, Sms[]>;
  bank(): BankLink;
}
