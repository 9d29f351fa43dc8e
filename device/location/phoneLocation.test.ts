import * as Location from 'expo-location';

import { phoneLocation } from './phoneLocation';

jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
}));

const watchPositionAsync = jest.mocked(Location.watchPositionAsync);

it.each([
  ['granted', { granted: true, status: 'granted', canAskAgain: true }],
  ['undetermined', { granted: false, status: 'undetermined', canAskAgain: true }],
  ['denied', { granted: false, status: 'denied', canAskAgain: true }],
  ['blocked', { granted: false, status: 'denied', canAskAgain: false }],
])('reports the permission as %s', async (expectedState, response) => {
  jest
    .mocked(Location.getForegroundPermissionsAsync)
    .mockResolvedValue(response as Location.LocationPermissionResponse);

  expect(await phoneLocation.getPermission()).toBe(expectedState);
});

it("passes on a fix with the receiver's own timestamp", () => {
  watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const onFix = jest.fn();
  phoneLocation.watchPosition(onFix, jest.fn());
  const location = { coords: { latitude: 52.6, longitude: 9.6, accuracy: 4 }, timestamp: 1000 };

  watchPositionAsync.mock.lastCall?.[1](location as Location.LocationObject);

  expect(onFix).toHaveBeenCalledWith({ lat: 52.6, lon: 9.6, accuracyM: 4, timestamp: 1000 });
});

it('drops a fix that iOS marks as invalid', () => {
  watchPositionAsync.mockResolvedValue({ remove: jest.fn() });
  const onFix = jest.fn();
  phoneLocation.watchPosition(onFix, jest.fn());
  const location = { coords: { latitude: 0, longitude: 0, accuracy: -1 }, timestamp: 1000 };

  watchPositionAsync.mock.lastCall?.[1](location as Location.LocationObject);

  expect(onFix).not.toHaveBeenCalled();
});

it('removes a watch that is stopped before it has started', async () => {
  const removal = Promise.withResolvers<string>();
  watchPositionAsync.mockResolvedValue({ remove: () => removal.resolve('removed') });

  phoneLocation.watchPosition(jest.fn(), jest.fn())();

  await expect(removal.promise).resolves.toBe('removed');
});

it('reports a watch that cannot start', async () => {
  const error = new Error('Location services are disabled');
  watchPositionAsync.mockRejectedValue(error);

  const reportedError = await new Promise((resolve) =>
    phoneLocation.watchPosition(jest.fn(), resolve),
  );

  expect(reportedError).toBe(error);
});
