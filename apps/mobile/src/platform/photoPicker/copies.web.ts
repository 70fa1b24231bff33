/** Reads a blob: address of this page, which involves no network. */
export async function readCopy(uri: string): Promise<Uint8Array> {
  // eslint-disable-next-line no-restricted-globals -- the only way to read a blob: address
  return new Uint8Array(await (await fetch(uri)).arrayBuffer());
}

export function discardCopy(uri: string): void {
  URL.revokeObjectURL(uri);
}
