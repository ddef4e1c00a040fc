import { Directory, File, Paths } from 'expo-file-system';

// The picker's files lie in the cache folder, which the system may empty. The documents folder itself moves when
// iOS updates the app, so a draft holds a file's name and never its address.
const folder = (): Directory => new Directory(Paths.document, 'attachments');
const fileNamed = (name: string): File => new File(folder(), name);

/** Keeps a copy until it is erased, and gives its size in bytes. */
export async function keepDraftFile(name: string, uri: string): Promise<number> {
  folder().create({ idempotent: true });
  await new File(uri).copy(fileNamed(name));
  return fileNamed(name).size;
}

/** An address for showing the file, or null if it is gone. */
export async function draftFileUri(name: string): Promise<string | null> {
  const file = fileNamed(name);
  return file.exists ? file.uri : null;
}

/** What a form takes as the file, or null if it is gone. */
export async function draftFilePart(name: string, type: string): Promise<Blob | null> {
  const uri = await draftFileUri(name);
  // React Native streams such a part from disk.
  return uri === null ? null : ({ uri, name, type } as unknown as Blob);
}

export async function eraseDraftFile(name: string): Promise<void> {
  const file = fileNamed(name);
  if (file.exists) file.delete();
}
