import { PermissionsAndroid, Platform } from 'react-native';
import Geolocation from 'react-native-geolocation-service';

const COARSE_LOCATION = 'android.permission.ACCESS_COARSE_LOCATION';
const FINE_LOCATION = 'android.permission.ACCESS_FINE_LOCATION';

// By default Android shows a dialog on every request, and fails it, unless network positioning is on. GPS is enough.
const ANDROID_OPTIONS = { showLocationDialog: false, forceRequestLocation: true };

// At a finer accuracy iOS can hold a single fix for 10 s. Below 'high', Android does not use GPS.
const SINGLE_FIX_OPTIONS = { ...ANDROID_OPTIONS, accuracy: { android: 'high', ios: 'hundredMeters' } };

const WATCH_INTERVAL_MS = 2000;
const WATCH_OPTIONS = {
  ...ANDROID_OPTIONS,
  accuracy: { android: 'high', ios: 'best' },
  // With the default of 100 m, a stationary device is indistinguishable from a lost signal.
  distanceFilter: 0,
  interval: WATCH_INTERVAL_MS,
  fastestInterval: WATCH_INTERVAL_MS
};

let pendingAuthorization = null;

// The iOS module stores one resolver, so a second request during the prompt would leave the first unsettled.
async function requestIosPermission() {
  pendingAuthorization ??= Geolocation.requestAuthorization('whenInUse').finally(() => {
    pendingAuthorization = null;
  });

  return (await pendingAuthorization) === 'granted' ? 'granted' : 'denied';
}

async function getPermission() {
  // The iOS module cannot read the status without requesting it. iOS prompts only while it is undetermined.
  if (Platform.OS === 'ios') {
    return requestIosPermission();
  }

  return (await PermissionsAndroid.check(COARSE_LOCATION)) ? 'granted' : 'denied';
}

async function requestPermission() {
  if (Platform.OS === 'ios') {
    return requestIosPermission();
  }

  // Android grants COARSE_LOCATION for both the "Precise" and the "Approximate" choice.
  const results = await PermissionsAndroid.requestMultiple([FINE_LOCATION, COARSE_LOCATION]);

  return results[COARSE_LOCATION] === PermissionsAndroid.RESULTS.GRANTED ? 'granted' : 'denied';
}

function convertPosition({ coords, timestamp }) {
  return { lat: coords.latitude, lng: coords.longitude, accuracyMetres: coords.accuracy, timestampMs: timestamp };
}

function convertError({ code, message }) {
  return new Error(`Geolocation failed with code ${code}: ${message}`);
}

function getCurrentPosition({ timeoutMs, maximumAgeMs }) {
  return new Promise((resolve, reject) => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => reject(convertError(error)),
      { ...SINGLE_FIX_OPTIONS, timeout: timeoutMs, maximumAge: maximumAgeMs }
    );
  });
}

function watchPosition(onPosition, onError) {
  const watchId = Geolocation.watchPosition(
    position => onPosition(convertPosition(position)),
    error => onError(convertError(error)),
    WATCH_OPTIONS
  );

  return () => Geolocation.clearWatch(watchId);
}

export const location = { getPermission, requestPermission, getCurrentPosition, watchPosition };
