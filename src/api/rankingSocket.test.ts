import { FakeWebSocket, getLatestSocket } from '../../tests/fakeWebSocket';
import { buildRankingRow, buildRankingView } from '../../tests/rankingBuilders';
import { buildRankingSocketUrl, subscribeToRanking } from './rankingSocket';

const SOCKET_URL = 'ws://localhost/public/canal-5k/ranking/live';
const leader = buildRankingRow({ bib: 8 });
const view = buildRankingView([leader]);

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, 'random').mockReturnValue(1);
});

afterEach(() => {
  jest.useRealTimers();
  jest.mocked(Math.random).mockRestore();
});

test('builds a secure socket address with an encoded search', () => {
  const url = buildRankingSocketUrl('https://localhost', 'canal-5k', { search: 'a&b', pinnedBib: undefined });

  expect(url).toBe('wss://localhost/public/canal-5k/ranking/live?search=a%26b');
});

test('restores a row that is sent as its bib', () => {
  const onView = jest.fn();
  const follower = buildRankingRow({ bib: 3, position: 2 });
  subscribeToRanking(SOCKET_URL, onView);
  getLatestSocket().receiveMessage(view);

  getLatestSocket().receiveMessage({ page: { ...view.page, rows: [8, follower] } });

  expect(onView).toHaveBeenLastCalledWith({ ...view, page: { ...view.page, rows: [leader, follower] } });
});

test('confirms the unchanged view on a heartbeat', () => {
  const onView = jest.fn();
  subscribeToRanking(SOCKET_URL, onView);
  getLatestSocket().receiveMessage(view);

  getLatestSocket().receiveMessage({});

  expect(onView.mock.calls).toEqual([[view], [view]]);
});

test('doubles the reconnect delay after a second failure', () => {
  subscribeToRanking(SOCKET_URL, jest.fn());
  getLatestSocket().close();
  jest.advanceTimersByTime(1000);
  getLatestSocket().close();

  jest.advanceTimersByTime(1999);
  expect(FakeWebSocket.instances).toHaveLength(2);
  jest.advanceTimersByTime(1);
  expect(FakeWebSocket.instances).toHaveLength(3);
});

test('replaces a socket that receives no heartbeat', () => {
  subscribeToRanking(SOCKET_URL, jest.fn());
  getLatestSocket().receiveMessage(view);

  jest.advanceTimersByTime(26_000);

  expect(FakeWebSocket.instances.map(({ isClosed }) => isClosed)).toEqual([true, false]);
});

test('does not reconnect after unsubscribing', () => {
  const unsubscribe = subscribeToRanking(SOCKET_URL, jest.fn());
  getLatestSocket().close();

  unsubscribe();
  jest.advanceTimersByTime(60_000);

  expect(FakeWebSocket.instances).toHaveLength(1);
});

test('closes a socket that opens after unsubscribing', () => {
  const unsubscribe = subscribeToRanking(SOCKET_URL, jest.fn());
  unsubscribe();

  getLatestSocket().completeHandshake();

  expect(getLatestSocket().isClosed).toBe(true);
});

test('returns to the shortest reconnect delay after a message', () => {
  subscribeToRanking(SOCKET_URL, jest.fn());
  getLatestSocket().close();
  jest.advanceTimersByTime(1000);
  getLatestSocket().receiveMessage(view);

  getLatestSocket().close();
  jest.advanceTimersByTime(1000);

  expect(FakeWebSocket.instances).toHaveLength(3);
});
