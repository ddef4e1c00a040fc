// A picked file's blob: address dies with the page, so the bytes themselves are kept.
const DATABASE = 'water-spot-map-attachments';
const FILES = 'files';

const addresses = new Map<string, string>();

function ask<T>(mode: IDBTransactionMode, request: (files: IDBObjectStore) => IDBRequest<T>): Promise<T> {
  const opening = indexedDB.open(DATABASE);
  opening.onupgradeneeded = () => opening.result.createObjectStore(FILES);
  return new Promise<IDBDatabase>((resolve, reject) => {
    opening.onsuccess = () => resolve(opening.result);
    opening.onerror = () => reject(opening.error);
  }).then((database) =>
    new Promise<T>((resolve, reject) => {
      const work = database.transaction(FILES, mode);
      const asked = request(work.objectStore(FILES));
      work.oncomplete = () => resolve(asked.result);
      work.onabort = () => reject(work.error);
    }).finally(() => database.close()),
  );
}

const readBlob = (name: string): Promise<Blob | undefined> => ask('readonly', (files) => files.get(name));

export async function keepDraftFile(name: string, uri: string): Promise<number> {
  const blob = await (await fetch(uri)).blob();
  await ask('readwrite', (files) => files.put(blob, name));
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
  await ask('readwrite', (files) => files.delete(name));
}
