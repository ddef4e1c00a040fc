import { browserTable } from '@/utils/storage/browserTable';

// A picked file's blob: address dies with the page, so the bytes themselves are kept.
const transact = browserTable('water-spot-map-attachments', 'files');

const addresses = new Map<string, string>();

async function readBlob(name: string): Promise<Blob | undefined> {
  return (await transact('readonly', (files) => files.get(name))).result;
}

export async function keepDraftFile(name: string, uri: string): Promise<number> {
  const blob = await (await fetch(uri)).blob();
  await transact('readwrite', (files) => files.put(blob, name));
  addresses.set(name, uri);
  return blob.size;
}

export async function draftFileUri(name: string): Promise<string | null> {
  const blob = addresses.has(name) ? undefined : await readBlob(name);
  if (blob) addresses.set(name, URL.createObjectURL(blob));
  return addresses.get(name) ?? null;
}

export async function draftFilePart(name: string, type: string): Promise<Blob | null> {
  const blob = await readBlob(name);
  return blob ? new File([blob], name, { type }) : null;
}

export async function eraseDraftFile(name: string): Promise<void> {
  const address = addresses.get(name);
  if (address !== undefined) URL.revokeObjectURL(address);
  addresses.delete(name);
  await transact('readwrite', (files) => files.delete(name));
}
