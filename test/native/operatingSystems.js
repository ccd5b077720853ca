import { Platform } from 'react-native';

/**
 * A describe block whose tests run with Platform.OS set to operatingSystem.
 */
export function describeOn(operatingSystem, title, defineTests) {
  describe(`${title} on ${operatingSystem}`, () => {
    let replacedProperty;

    beforeEach(() => {
      jest.clearAllMocks();
      replacedProperty = jest.replaceProperty(Platform, 'OS', operatingSystem);
    });

    afterEach(() => replacedProperty.restore());

    defineTests();
  });
}

export function describeOnBoth(title, defineTests) {
  describeOn('ios', title, defineTests);
  describeOn('android', title, defineTests);
}
