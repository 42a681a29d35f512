import { useIsOnline } from './useIsOnline';
import { useRunStore } from './useRunStore';

/** Tells whether points cannot reach the server, because the phone is offline or the server is not answering. */
export function useIsUploadBlocked(): boolean {
  const isOnline = useIsOnline();
  const isUploadFailing = useRunStore((state) => state.isUploadFailing);
  return !isOnline || isUploadFailing;
}
