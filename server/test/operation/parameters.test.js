import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';

import { importGazetteer } from '../../src/gazetteer/importGazetteer.js';
import { setUpStorage, startApi } from '../helpers/api.js';
import { contract } from '../helpers/contract.js';
import { insertAccommodation, insertEvent, insertForest } from '../helpers/records.js';

const PROPERTY_OPTIONS = { seed: 20270301, numRuns: 200 };

const storage = await setUpStorage();
await importGazetteer({ pool: storage.pool });
// On the meridian, the smallest longitudes give the smallest differences.
await insertForest(storage.pool, { lng: 0 });
await insertAccommodation(storage.pool, { lng: 0 });
await insertEvent(storage.pool);

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: 'binary-ascii' }),
  fc.constantFrom('NaN', '-Infinity', '1e999', '0x10', ' 5', ' ', 'null', '\0\0', '__proto__', '[1]', '㎯'.repeat(100))
);

function generateNumber(min, max) {
  return fc.double({ min, max, noNaN: true }).map(String);
}

const instant = fc.oneof(
  fc
    .date({ min: new Date('0000-01-01'), max: new Date('9999-12-31'), noInvalidDate: true })
    .map(date => date.toISOString()),
  fc.constantFrom('2027-06-30T23:59:60Z', '2027-02-30T10:00:00Z', '2027-03-01', '0000-01-01T00:00:00+23:59')
);

const PLAUSIBLE_VALUES = {
  forestId: fc.constantFrom('dalby', 'unknown'),
  fileName: fc.stringMatching(/^[0-9a-f]{32}\.(jpg|png)$/),
  from: instant,
  to: instant,
  category: fc.constantFrom('nature', 'run'),
  lat: generateNumber(-90, 90),
  lng: generateNumber(-180, 180),
  radiusKm: generateNumber(0, 20_000),
  limit: fc.integer({ min: 1, max: 200 }).map(String),
  offset: fc.integer({ min: 0, max: 100_000 }).map(String),
  q: fc.oneof(anyText, fc.stringMatching(/^[a-z01]{1,2}[0-9oi][a-z0-9]? ?[0-9oi]?[a-z01]{0,2}$/), fc.lorem()),
  feed: fc.constantFrom('a', 'b'),
  Range: fc.stringMatching(/^(bytes=)?[-0-9,]{0,25}$/)
};

function getParameters(route) {
  const pathItem = contract.paths[route];

  return [...(pathItem.parameters ?? []), ...(pathItem.get.parameters ?? [])].map(parameter =>
    parameter.$ref ? contract.components.parameters[parameter.$ref.split('/').at(-1)] : parameter
  );
}

// Most values are plausible, so that most requests pass validation and reach the database.
function generateValues(parameter) {
  const plausibleValues = fc.tuple(PLAUSIBLE_VALUES[parameter.name]);

  if (parameter.in === 'header') {
    return plausibleValues;
  }

  if (parameter.in === 'path') {
    return fc.oneof(plausibleValues, fc.tuple(anyText.filter(text => /[^.]/.test(text))));
  }

  return fc.oneof({ weight: 12, arbitrary: plausibleValues }, fc.constant([]), fc.array(anyText, { maxLength: 2 }));
}

function sendRequest(api, route, parameters, valuesByIndex) {
  const getEntries = location =>
    parameters.flatMap(({ name, in: parameterLocation }, index) =>
      parameterLocation === location ? valuesByIndex[index].map(value => [name, value]) : []
    );
  const pathname = route.replace(/{\w+}/, () => encodeURIComponent(getEntries('path')[0][1]));

  return api
    .get(`${pathname}?${new URLSearchParams(getEntries('query'))}`)
    .set(Object.fromEntries(getEntries('header')));
}

describe('arbitrary parameters', () => {
  for (const route of Object.keys(contract.paths).filter(route => getParameters(route).length > 0)) {
    it(`never make ${route} answer 500`, async testContext => {
      const api = await startApi(testContext, storage);
      const parameters = getParameters(route);

      const property = fc.asyncProperty(fc.tuple(...parameters.map(generateValues)), async valuesByIndex => {
        const { status } = await sendRequest(api, route, parameters, valuesByIndex);

        assert.notEqual(status, 500, api.logLines.at(-1));
      });

      await fc.assert(property, PROPERTY_OPTIONS);
    });
  }

  it('answers 400 to malformed percent-encoding', async testContext => {
    const api = await startApi(testContext, storage);

    await api.get('/forests/%E0%A4').expect(400);
  });
});
