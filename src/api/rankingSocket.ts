/** The client side of the ranking push. The app and the public page share it, so it imports no React Native. */
import { client } from './generated/client.gen';
import type { GetPublicRankingData, RankingPage, RankingRow, RankingView } from './generated/types.gen';

const MIN_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
// The server sends a message at least every 10 s. A change of network can end a connection without a close event.
const MESSAGE_TIMEOUT_MS = 25_000;

export type RankingQuery = NonNullable<GetPublicRankingData['query']>;

/** Every message after the first: the fields that changed. A number in `rows` is the bib of an unchanged row. */
interface RankingChanges extends Partial<Omit<RankingView, 'page'>> {
  page?: Omit<RankingPage, 'rows'> & { rows: (RankingRow | number)[] };
}

function applyChanges(view: RankingView, { page, ...fields }: RankingChanges): RankingView {
  if (!page) return { ...view, ...fields };
  const rows = page.rows.flatMap((row) =>
    typeof row === 'number' ? view.page.rows.filter(({ bib }) => bib === row) : row,
  );
  return { ...view, ...fields, page: { ...page, rows } };
}

/** `apiUrl` is the server's absolute http or https address. */
export function buildRankingSocketUrl(apiUrl: string, slug: string, query: RankingQuery): string {
  const baseURL = apiUrl.replace(/^http/, 'ws');
  return client.buildUrl({ baseURL, url: '/public/{slug}/ranking/live', path: { slug }, query });
}

/** The view of this URL has an empty page, and the athlete with `bib` as its pinned row. */
export function buildAthleteSocketUrl(apiUrl: string, slug: string, bib: number): string {
  return buildRankingSocketUrl(apiUrl, slug, { limit: 0, pinnedBib: bib });
}

function discardSocket(socket: WebSocket): void {
  socket.onclose = null;
  socket.onmessage = null;
  // React Native on Android ignores close() during the handshake, and the socket then opens.
  socket.onopen = () => socket.close();
  socket.close();
}

/** The random factor spreads out the clients of a server that restarted. */
function calculateReconnectDelayMs(failureCount: number): number {
  const maxDelayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
  return maxDelayMs * (0.5 + Math.random() / 2);
}

/** Calls `onView` with the whole view after every message, and reconnects until the returned function is called. */
export function subscribeToRanking(url: string, onView: (view: RankingView) => void): () => void {
  let socket: WebSocket;
  let timer: ReturnType<typeof setTimeout>;
  let failureCount = 0;

  function openSocket(): void {
    let view: RankingView | undefined;
    socket = new WebSocket(url);
    socket.onclose = scheduleReconnection;
    socket.onmessage = (event) => {
      const message = JSON.parse(event.data);
      const nextView: RankingView = view ? applyChanges(view, message) : message;
      view = nextView;
      failureCount = 0;
      restartMessageTimeout();
      onView(nextView);
    };
    restartMessageTimeout();
  }

  function closeSocket(): void {
    clearTimeout(timer);
    discardSocket(socket);
  }

  function restartMessageTimeout(): void {
    clearTimeout(timer);
    timer = setTimeout(scheduleReconnection, MESSAGE_TIMEOUT_MS);
  }

  function scheduleReconnection(): void {
    closeSocket();
    timer = setTimeout(openSocket, calculateReconnectDelayMs(failureCount));
    failureCount += 1;
  }

  openSocket();
  return closeSocket;
}
