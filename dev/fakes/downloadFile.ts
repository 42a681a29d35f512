import { Platform } from 'react-native';

/** Saves `uri` through the browser. Outside the browser preview it does nothing. */
export function downloadFile(uri: string, fileName: string): void {
  if (Platform.OS !== 'web') return;
  const link = document.createElement('a');
  link.href = uri;
  link.download = fileName;
  link.click();
}
