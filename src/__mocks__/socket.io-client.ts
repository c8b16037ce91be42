import { FakeSocket } from '../testing/FakeSocket';

// Jest uses this file in place of the package, so that no test opens a WebSocket.
export function io(_url: string, options: FakeSocket['options']): FakeSocket {
  return new FakeSocket(options);
}
