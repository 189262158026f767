import { once } from 'node:events';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';

const LOOPBACK_ADDRESS = '127.0.0.1';

/** Starts `server` on an ephemeral loopback port and returns its origin. */
export async function listenOnLoopback(server: Server): Promise<string> {
  await once(server.listen(0, LOOPBACK_ADDRESS), 'listening');
  return `http://${LOOPBACK_ADDRESS}:${(server.address() as AddressInfo).port}`;
}
