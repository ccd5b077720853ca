const OPEN_GOVERNMENT_LICENCE_URL = 'https://www.nationalarchives.gov.uk/doc/open-government-licence/version/3/';

/** The sources on the credits screen. Each id is a key of `credits` in the locale file, and `url` shows the licence. */
export const CREDIT_GROUPS = [
  {
    id: 'forests',
    sources: [{ id: 'forestryEngland', url: OPEN_GOVERNMENT_LICENCE_URL }]
  },
  {
    id: 'map',
    sources: [
      { id: 'openStreetMap', url: 'https://www.openstreetmap.org/copyright' },
      { id: 'naturalEarth', url: 'https://www.naturalearthdata.com/about/terms-of-use/' },
      { id: 'srtm', url: 'https://www.earthdata.nasa.gov/data/instruments/srtm' }
    ]
  },
  {
    id: 'search',
    sources: [
      { id: 'geoNames', url: 'https://creativecommons.org/licenses/by/4.0/' },
      { id: 'geoLite', url: 'https://creativecommons.org/licenses/by-sa/4.0/' },
      { id: 'ordnanceSurvey', url: OPEN_GOVERNMENT_LICENCE_URL }
    ]
  },
  {
    id: 'design',
    sources: [
      { id: 'firaSans', url: 'https://openfontlicense.org' },
      { id: 'lucide', url: 'https://lucide.dev/license' }
    ]
  }
];
