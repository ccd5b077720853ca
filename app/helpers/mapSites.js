import sortBy from 'lodash/sortBy';

import { getDistanceKm, getForestDistanceKm } from 'helpers/distance';

/**
 * @typedef {object} Site A forest or an accommodation record, as the Map tab handles both.
 * @property {string} id Includes the type, because editors may give a forest and a campsite the same id.
 * @property {'forest' | 'cabin' | 'camping'} type
 * @property {object} record
 */

function createSite(type, record) {
  return { id: `${type}:${record.id}`, type, record };
}

/** @returns {Site[]} The sites whose type is in `types`, forests first. */
export function listSites(forests, accommodation, types) {
  const sites = [
    ...forests.map(forest => createSite('forest', forest)),
    ...accommodation.map(record => createSite(record.type, record))
  ];

  return sites.filter(site => types.includes(site.type));
}

/** Returns `sites` with a `distanceKm`, nearest first. Without `origin` that is null and the order is alphabetical. */
export function sortSites(sites, origin) {
  if (!origin) {
    return sortBy(sites, site => site.record.name.toLowerCase()).map(site => ({ ...site, distanceKm: null }));
  }

  const measuredSites = sites.map(site => {
    const getSiteDistanceKm = site.type === 'forest' ? getForestDistanceKm : getDistanceKm;

    return { ...site, distanceKm: getSiteDistanceKm(origin, site.record) };
  });

  return sortBy(measuredSites, 'distanceKm');
}

/** Returns the `forests` that contain accommodation among `sites` and are not among `sites` themselves. */
export function findHostForests(sites, forests) {
  const records = sites.map(site => site.record);

  return forests.filter(forest => !records.includes(forest) && records.some(record => record.forestId === forest.id));
}
