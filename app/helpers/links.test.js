import { getDirectionsUrl, isWebUrl } from 'helpers/links';

import { buildForest } from '../../test/factories';

it('gives Android a geo: URI whose label stays text', () => {
  const forest = buildForest({ name: 'Oak & Ash (North)', carParkLat: 52, carParkLng: -1 });

  expect(getDirectionsUrl(forest, 'android')).toBe('geo:52,-1?q=52,-1(Oak%20%26%20Ash%20North)');
});

it("directs to the forest's point when it has no car park", () => {
  const forest = buildForest({ lat: 53, lng: -2, carParkLat: null, carParkLng: null });

  expect(getDirectionsUrl(forest, 'ios')).toBe('https://maps.apple.com/?daddr=53,-2');
});

it.each(['http://example.org', 'HTTPS://example.org/book?id=1'])('accepts "%s" as a web URL', url => {
  expect(isWebUrl(url)).toBe(true);
});

it.each(['javascript:alert(1)', 'tel:999', 'file:///data', 'intent://https://example.org', null])(
  'refuses "%s" as a web URL',
  url => {
    expect(isWebUrl(url)).toBe(false);
  }
);
