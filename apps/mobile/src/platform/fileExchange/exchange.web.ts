import { getDocumentAsync } from 'expo-document-picker';

import { MIME_TYPES, PRINT_QUALITY, READ_BYTES } from './formats';
import type { FileExchange } from './types';

const DOWNLOAD_STARTS_WITHIN_MS = 1000;

function download(name: string, blob: Blob): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_STARTS_WITHIN_MS);
}

/** Every piece is read into the same memory. New pieces would pile up faster than they are freed. */
async function readInto(buffer: Uint8Array, file: File): Promise<void> {
  const reader = file.stream().getReader({ mode: 'byob' });
  let { value: piece } = await reader.read(new Uint8Array(READ_BYTES));
  for (let at = 0; piece?.length;) {
    buffer.set(piece, at);
    at += piece.length;
    ({ value: piece } = await reader.read(new Uint8Array(piece.buffer)));
  }
}

/** In the browser an export is only ever in memory, so nothing can be left behind. */
export const exchange: FileExchange = {
  create: async (name, kind) => {
    let pieces: Blob[] = [];
    return {
      append: async (bytes) => void pieces.push(new Blob([bytes as Uint8Array<ArrayBuffer>])),
      share: async () => download(name, new Blob(pieces, { type: MIME_TYPES[kind] })),
      discard: () => void (pieces = []),
    };
  },

  print: async (_name, html) => {
    const frame = Object.assign(document.createElement('iframe'), { srcdoc: html, inert: true });
    frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
    frame.ariaHidden = 'true';
    await new Promise((loaded) => {
      frame.onload = loaded;
      document.body.append(frame);
    });
    let printing = false;
    return {
      share: async () => {
        // Some browsers return from print() while their dialog still needs the page.
        frame.contentWindow?.addEventListener('afterprint', () => frame.remove());
        frame.contentWindow?.print();
        printing = true;
      },
      discard: () => void (printing || frame.remove()),
    };
  },

  shrinkPhoto: async (uri, side) => {
    const image = Object.assign(new Image(), { src: uri });
    await image.decode();
    const scale = Math.min(1, side / Math.max(image.width, image.height));
    const size = { width: Math.ceil(image.width * scale), height: Math.ceil(image.height * scale) };
    const canvas = Object.assign(document.createElement('canvas'), size);
    canvas.getContext('2d')?.drawImage(image, 0, 0, size.width, size.height);
    return canvas.toDataURL('image/jpeg', PRINT_QUALITY);
  },

  choose: async () =>
    ((await getDocumentAsync({ multiple: true })).assets ?? []).flatMap(({ file, uri }) =>
      file
        ? {
            name: file.name,
            size: file.size,
            readInto: (buffer: Uint8Array) => readInto(buffer, file),
            discard: () => URL.revokeObjectURL(uri),
          }
        : []
    ),

  findLeftovers: async () => () => {},
};
