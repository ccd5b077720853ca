import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';

import { importGazetteer } from '../../src/gazetteer/importGazetteer.js';
import { setUpStorage, startApi } from '../helpers/api.js';

const storage = await setUpStorage();
await importGazetteer({ pool: storage.pool });
await storage.pool.query("INSERT INTO postcodes VALUES ('IP27 0AF', 52.4339, 0.6623)");

let api;

beforeEach(async testContext => {
  api = await startApi(testContext, storage);
});

async function searchPlaces(searchText) {
  const { body } = await api.get('/places').query({ q: searchText }).expect(200);

  return body;
}

async function searchNames(searchText) {
  return (await searchPlaces(searchText)).map(place => place.name);
}

describe('GET /places with a town', () => {
  it('describes the town', async () => {
    assert.deepEqual(await searchPlaces('Yoxford'), [
      { name: 'Yoxford', county: 'Suffolk', lat: 52.26819, lng: 1.50681, kind: 'settlement', isFuzzyMatch: false }
    ]);
  });

  for (const [searchText, name, isFuzzyMatch = false] of [
    ['saint albans', 'St Albans'],
    ['St. Albans', 'St Albans'],
    ['stoke on trent', 'Stoke-on-Trent'],
    ['Stratford on Avon', 'Stratford-upon-Avon'],
    ['  KESWICK ', 'Keswick'],
    ['Keswick, Cumbria, UK', 'Keswick'],
    ['King’s Lynn', "King's Lynn"],
    ['kings lynn', "King's Lynn"],
    ['Gt Yarmouth', 'Great Yarmouth'],
    ['hull', 'Kingston upon Hull'],
    ['newcastle up', 'Newcastle upon Tyne'],
    ['bury sai', 'Bury St Edmunds'],
    ['Poole', 'Poole'],
    ['keswik', 'Keswick', true],
    ['newcastel', 'Newcastle upon Tyne', true],
    ['miltonkeynes', 'Milton Keynes', true],
    ['milton keyns', 'Milton Keynes', true],
    ['Reading, Berkshire', 'Reading', true],
    ['Milton Keynes, Bucks', 'Milton Keynes', true],
    ['central London', 'London', true]
  ]) {
    it(`puts ${name} first for "${searchText}"${isFuzzyMatch ? ', as a fuzzy match' : ''}`, async () => {
      const [place] = await searchPlaces(searchText);

      assert.deepEqual({ name: place.name, isFuzzyMatch: place.isFuzzyMatch }, { name, isFuzzyMatch });
    });
  }

  it('puts an exact name before a larger town that only starts with it', async () => {
    assert.deepEqual((await searchNames('Wool')).slice(0, 2), ['Wool', 'Woolston']);
  });

  it('prefers names that start with the text to larger towns with a later word that does', async () => {
    const initials = (await searchNames('wh')).map(name => name.slice(0, 2));

    assert.deepEqual(new Set(initials), new Set(['Wh']));
  });

  it('orders towns with one name by population', async () => {
    const counties = (await searchPlaces('Newport')).map(place => place.county);

    assert.deepEqual(counties.slice(0, 4), [
      'Isle of Wight',
      'Telford and Wrekin',
      'Essex',
      'East Riding of Yorkshire'
    ]);
  });

  it('tells towns with one name apart by county', async () => {
    const counties = (await searchPlaces('richmond yorks')).map(place => place.county);

    assert.deepEqual(counties, ['North Yorkshire']);
  });

  it('returns at most 10 places', async () => {
    assert.equal((await searchPlaces('st')).length, 10);
  });

  it('does not present Newport in England as a match for Newport in Wales', async () => {
    const places = await searchPlaces('Newport, Wales');

    assert.deepEqual(
      places.filter(place => !place.isFuzzyMatch),
      []
    );
  });
});

describe('GET /places with a postcode', () => {
  for (const searchText of ['IP27 0AF', 'ip270af', ' IP27  0AF ', 'IP27 OAF', 'High Lodge, Brandon IP27 0AF']) {
    it(`finds IP27 0AF for "${searchText}"`, async () => {
      assert.deepEqual(await searchPlaces(searchText), [
        { name: 'IP27 0AF', county: 'Brandon', lat: 52.4339, lng: 0.6623, kind: 'postcode', isFuzzyMatch: false }
      ]);
    });
  }

  it('returns the district, labelled as a district, for an unknown postcode', async () => {
    assert.deepEqual(await searchPlaces('IP27 9ZZ'), [
      { name: 'IP27', county: 'Brandon', lat: 52.4494, lng: 0.6185, kind: 'district', isFuzzyMatch: false }
    ]);
  });

  it('falls back from an unknown London sub-district to its district', async () => {
    assert.deepEqual(await searchNames('W1C 1AP'), ['W1']);
  });

  for (const searchText of ['CA10', 'ca10 1', 'CA10 1A', 'ca101a', 'Penrith CA10']) {
    it(`returns the district for the unfinished "${searchText}"`, async () => {
      assert.deepEqual(await searchNames(searchText), ['CA10']);
    });
  }

  it('puts a district before the districts that start with it', async () => {
    assert.deepEqual((await searchNames('ip2')).slice(0, 3), ['IP2', 'IP20', 'IP21']);
  });
});

describe('GET /places with other text', () => {
  for (const searchText of ['Cardiff', 'Edinburgh', 'EH1 1AA', 'CF10', '%%', '  ', "') | !(", '1234']) {
    it(`finds nothing for "${searchText}"`, async () => {
      assert.deepEqual(await searchPlaces(searchText), []);
    });
  }

  for (const [description, query] of [
    ['no q', {}],
    ['1 character', { q: 'k' }],
    ['101 characters', { q: 'k'.repeat(101) }]
  ]) {
    it(`answers 400 to ${description}`, async () => {
      await api.get('/places').query(query).expect(400);
    });
  }
});
