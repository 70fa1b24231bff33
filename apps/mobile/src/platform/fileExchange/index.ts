import type { FileExchange } from './types';

const load = async (): Promise<FileExchange> => (await import('./exchange')).exchange;

/** The libraries behind it are loaded at first use. */
export const fileExchange: FileExchange = {
  create: async (name, kind) => (await load()).create(name, kind),
  print: async (name, html, paper) => (await load()).print(name, html, paper),
  shrinkPhoto: async (uri, side) => (await load()).shrinkPhoto(uri, side),
  choose: async () => (await load()).choose(),
  findLeftovers: async () => (await load()).findLeftovers(),
};
