import type { Plugin } from 'vite';

export function createTcpRelayPlugin(): Plugin {
  return { name: 'chiaro-tcp-relay' };
}
