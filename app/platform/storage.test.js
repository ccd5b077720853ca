import AsyncStorage from '@react-native-async-storage/async-storage';

import { describeOnBoth } from '../../test/native/operatingSystems';
import { cacheStorage, userStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));

beforeEach(() => AsyncStorage.clear());

describeOnBoth('storage', () => {
  it('writes userStorage to the default store, which is backed up', async () => {
    await userStorage.setItem('sightings', '[]');

    expect(await AsyncStorage.getAllKeys()).toEqual(['sightings']);
  });

  it('keeps cacheStorage out of the default store', async () => {
    await cacheStorage.setItem('forests', '[]');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
