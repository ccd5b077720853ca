import { PermissionsAndroid } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { location } from './location';

jest.mock('react-native-geolocation-service', () => ({
  requestAuthorization: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn()
}));

const NATIVE_POSITION = { coords: { latitude: 54.6, longitude: -3.2, accuracy: 12 }, timestamp: 1000 };
const EXPECTED_POSITION = { lat: 54.6, lng: -3.2, accuracyMetres: 12, timestampMs: 1000 };
const FIX_OPTIONS = { timeoutMs: 10000, maximumAgeMs: 60000 };

describeOn('ios', 'location permission', () => {
  it.each([
    ['granted', 'granted'],
    ['denied', 'denied'],
    ['restricted', 'denied'],
    ['disabled', 'denied']
  ])('converts the status %s to %s', async (status, expectedPermission) => {
    Geolocation.requestAuthorization.mockResolvedValue(status);

    expect(await location.requestPermission()).toBe(expectedPermission);
  });

  it('sends one foreground-only request for concurrent callers', async () => {
    Geolocation.requestAuthorization.mockResolvedValue('granted');

    await Promise.all([location.requestPermission(), location.getPermission()]);

    expect(Geolocation.requestAuthorization.mock.calls).toEqual([['whenInUse']]);
  });

  it('reports a permission that was granted in Settings after a refusal', async () => {
    Geolocation.requestAuthorization.mockResolvedValueOnce('denied').mockResolvedValueOnce('granted');

    await location.requestPermission();

    expect(await location.getPermission()).toBe('granted');
  });
});

describeOn('android', 'location permission', () => {
  it.each([
    ['granted', 'granted', 'granted'],
    ['denied', 'granted', 'granted'],
    ['denied', 'denied', 'denied'],
    ['never_ask_again', 'never_ask_again', 'denied']
  ])('converts precise %s and approximate %s to %s', async (fineResult, coarseResult, expectedPermission) => {
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({
      'android.permission.ACCESS_FINE_LOCATION': fineResult,
      'android.permission.ACCESS_COARSE_LOCATION': coarseResult
    });

    expect(await location.requestPermission()).toBe(expectedPermission);
  });

  it('reads an approximate-only permission as granted', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async name => name.endsWith('ACCESS_COARSE_LOCATION'));

    expect(await location.getPermission()).toBe('granted');
  });

  it('reads a missing permission as denied without prompting', async () => {
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(false);
    const requestMultiple = jest.spyOn(PermissionsAndroid, 'requestMultiple');

    expect(await location.getPermission()).toBe('denied');
    expect(requestMultiple).not.toHaveBeenCalled();
  });
});

describeOnBoth('location.getCurrentPosition', () => {
  beforeEach(() => Geolocation.getCurrentPosition.mockImplementation(onSuccess => onSuccess(NATIVE_POSITION)));

  it('converts the native position', async () => {
    expect(await location.getCurrentPosition(FIX_OPTIONS)).toEqual(EXPECTED_POSITION);
  });

  it('passes timeoutMs and maximumAgeMs to the library', async () => {
    await location.getCurrentPosition(FIX_OPTIONS);

    const [, , options] = Geolocation.getCurrentPosition.mock.lastCall;
    expect(options).toMatchObject({ timeout: 10000, maximumAge: 60000 });
  });

  it('rejects with the native code and message', async () => {
    Geolocation.getCurrentPosition.mockImplementation((onSuccess, onError) =>
      onError({ code: 3, message: 'Timed out.' })
    );

    await expect(location.getCurrentPosition(FIX_OPTIONS)).rejects.toThrow('code 3: Timed out.');
  });
});

describeOnBoth('location.watchPosition', () => {
  it('converts each native position', () => {
    Geolocation.watchPosition.mockImplementationOnce(onSuccess => onSuccess(NATIVE_POSITION));
    const onPosition = jest.fn();

    location.watchPosition(onPosition, jest.fn());

    expect(onPosition).toHaveBeenCalledWith(EXPECTED_POSITION);
  });

  it('reports a native failure as an Error', () => {
    Geolocation.watchPosition.mockImplementationOnce((onSuccess, onFailure) =>
      onFailure({ code: 2, message: 'No fix.' })
    );
    const onError = jest.fn();

    location.watchPosition(jest.fn(), onError);

    expect(onError).toHaveBeenCalledWith(new Error('Geolocation failed with code 2: No fix.'));
  });

  it('requests fixes while the device is stationary', () => {
    location.watchPosition(jest.fn(), jest.fn());

    const [, , options] = Geolocation.watchPosition.mock.lastCall;
    expect(options.distanceFilter).toBe(0);
  });

  it('clears its own watch when stopped', () => {
    Geolocation.watchPosition.mockReturnValueOnce(7);
    const stopWatching = location.watchPosition(jest.fn(), jest.fn());

    stopWatching();

    expect(Geolocation.clearWatch).toHaveBeenCalledWith(7);
  });
});
