import { Directory, Paths } from 'expo-file-system';

/** Returns the directory that deleteSharedFiles removes. Every temporary file with personal data belongs in it. */
export function getSharedDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}
