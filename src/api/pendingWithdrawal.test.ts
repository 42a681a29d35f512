import { TEST_TIME_MS } from '../../tests/builders';
import { loadPendingWithdrawal, savePendingWithdrawal } from './pendingWithdrawal';

test.each([
  ['user-1', '2026-10-10T08:10:00.000Z'],
  ['user-2', null],
])('after a withdrawal by user-1, the pending withdrawal of %s is %s', async (userId, expected) => {
  await savePendingWithdrawal('user-1', TEST_TIME_MS);

  expect(await loadPendingWithdrawal(userId)).toBe(expected);
});
