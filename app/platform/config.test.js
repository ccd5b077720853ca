import Config from 'react-native-config';

import { describeOn, describeOnBoth } from '../../test/native/operatingSystems';
import { readConfig } from './config';

jest.mock('react-native-config', () => ({}));

beforeEach(() => {
  Config.API_URL = 'https://api.example.org';
  Config.GOOGLE_MAPS_API_KEY = '';
});

describeOnBoth('readConfig', () => {
  it('reads apiUrl from API_URL', () => {
    expect(readConfig().apiUrl).toBe('https://api.example.org');
  });

  it('throws an error that names API_URL when it is missing', () => {
    delete Config.API_URL;

    expect(readConfig).toThrow('API_URL is not set');
  });
});

describeOn('ios', 'readConfig', () => {
  it('enables the map without GOOGLE_MAPS_API_KEY', () => {
    expect(readConfig().isMapAvailable).toBe(true);
  });
});

describeOn('android', 'readConfig', () => {
  it('disables the map without GOOGLE_MAPS_API_KEY', () => {
    expect(readConfig().isMapAvailable).toBe(false);
  });

  it('enables the map with GOOGLE_MAPS_API_KEY', () => {
    Config.GOOGLE_MAPS_API_KEY = 'key';

    expect(readConfig().isMapAvailable).toBe(true);
  });
});
