import fc from 'fast-check';

import { SITE_TYPES } from 'config/map';
import { listSites } from 'helpers/mapSites';
import { createSiteClusters } from 'helpers/siteClusters';

const PHONE_SIZE = { width: 390, height: 760 };
const ENGLAND_CAMERA = { lat: 53, lng: -2, zoom: 6 };

// Whole hundredths of a degree make identical and adjacent positions likely.
const points = fc.record({
  lat: fc.integer({ min: 5200, max: 5400 }).map(value => value / 100),
  lng: fc.integer({ min: -300, max: -100 }).map(value => value / 100)
});
const siteLists = fc.array(points, { minLength: 1, maxLength: 60, size: 'max' }).map(positions => {
  const forests = positions.map((position, index) => ({ id: index, ...position }));

  return listSites(forests, [], SITE_TYPES);
});

/** Presses the on-screen pin that holds `site` until a preview opens, and returns the preview's sites. */
function pressUntilPreview(clusters, site, camera) {
  const pin = clusters.getPins(camera, PHONE_SIZE).find(candidate => clusters.getPinSites(candidate).includes(site));
  const nextCamera = clusters.getExpansionCamera(pin, PHONE_SIZE);

  return nextCamera ? pressUntilPreview(clusters, site, nextCamera) : clusters.getPinSites(pin);
}

it('puts each site in exactly one pin', () => {
  fc.assert(
    fc.property(siteLists, sites => {
      const clusters = createSiteClusters(sites);

      const pinnedSites = clusters.getPins(ENGLAND_CAMERA, PHONE_SIZE).flatMap(clusters.getPinSites);

      expect(pinnedSites.map(site => site.id).sort()).toEqual(sites.map(site => site.id).sort());
    }),
    { seed: 5 }
  );
});

it('reaches any site by pressing clusters, without dragging', () => {
  fc.assert(
    fc.property(siteLists, sites => {
      const site = sites.at(-1);

      expect(pressUntilPreview(createSiteClusters(sites), site, ENGLAND_CAMERA)).toContain(site);
    }),
    { seed: 5 }
  );
});

it('splits a cluster when the map stops just short of the expansion zoom', () => {
  const forests = [
    { id: 'west', lat: 53, lng: -2.1 },
    { id: 'east', lat: 53, lng: -2 }
  ];
  const clusters = createSiteClusters(listSites(forests, [], SITE_TYPES));

  expect(clusters.getPins({ lat: 53, lng: -2, zoom: 9.75 }, PHONE_SIZE)).toHaveLength(2);
});

it('gives different pin ids to a forest and a campsite with the same id', () => {
  const forest = { id: 'kielder', lat: 53, lng: -2 };
  const campsite = { id: 'kielder', type: 'camping', lat: 55, lng: -2 };

  const pins = createSiteClusters(listSites([forest], [campsite], SITE_TYPES)).getPins(ENGLAND_CAMERA, PHONE_SIZE);

  expect(pins.map(pin => pin.id)).toEqual(['forest:kielder', 'camping:kielder']);
});
