import { createFakeAdapters } from '../../../dev/fakeAdapters';
import { requestRunPermissions } from './runPermissions';

test.each([
  { permission: 'always', expected: { status: 'granted', hasBackgroundLocation: true, hasNotifications: true } },
  { permission: 'whileInUse', expected: { status: 'granted', hasBackgroundLocation: false, hasNotifications: true } },
  { permission: 'approximate', expected: { status: 'approximate' } },
  { permission: 'denied', expected: { status: 'denied' } },
  { permission: 'servicesOff', expected: { status: 'servicesOff' } },
] as const)('the answer $permission gives the status $expected.status', async ({ permission, expected }) => {
  const adapters = createFakeAdapters(0);
  adapters.location.store.setState({ permission });

  expect(await requestRunPermissions(adapters)).toEqual(expected);
});

test('refused notifications do not block the run', async () => {
  const adapters = createFakeAdapters(0);
  adapters.runNotification.store.setState({ isAllowed: false });

  expect(await requestRunPermissions(adapters)).toMatchObject({ status: 'granted', hasNotifications: false });
});

test('does not ask for "all the time" after "while in use" was refused', async () => {
  const adapters = createFakeAdapters(0);
  adapters.location.store.setState({ permission: 'denied' });
  const requestBackgroundPermission = jest.spyOn(adapters.location, 'requestBackgroundPermission');

  await requestRunPermissions(adapters);

  expect(requestBackgroundPermission).not.toHaveBeenCalled();
});
