import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';

import { formatCell, parseCell } from './cell.js';
import { dateCell } from './dates.js';
import { daysCell } from './days.js';
import { endInstantCell, startInstantCell } from './instants.js';
import { booleanCell, createChoiceSetCell, flagCell } from './keywords.js';
import { durationMinCell, lengthKmCell, longitudeCell } from './numbers.js';
import { hashtagCell, idCell, lineCell, paragraphsCell, postcodeCell, urlCell } from './text.js';
import { closesCell, opensCell } from './times.js';

function testParsing(cellType, expectedByText, options) {
  for (const [text, expected] of Object.entries(expectedByText)) {
    it(`reads ${JSON.stringify(text)} as ${JSON.stringify(expected)}`, () => {
      assert.deepEqual(parseCell(text, cellType, options), expected);
    });
  }
}

function testRefusal(cellType, messagesByText, options) {
  for (const [text, message] of Object.entries(messagesByText)) {
    it(`refuses ${JSON.stringify(text)} with ${message}`, () => {
      assert.throws(() => parseCell(text, cellType, options), { message });
    });
  }
}

describe('text cells', () => {
  testParsing(lineCell, { ' Bat\u00A0walk ': 'Bat walk', 'Bat\nwalk': 'Bat walk', 'Cafe\u0301': 'Café', '': null });
  testParsing(lineCell, { "'=1+1": '=1+1', "'80s night": "'80s night" });
  testParsing(paragraphsCell, { 'One\r\nTwo': 'One\nTwo' });
  testParsing(hashtagCell, { '#DalbyForest': 'DalbyForest' });
  testParsing(postcodeCell, { gu104ls: 'GU10 4LS' });
  testParsing(urlCell, { 'HTTPS://Example.org/Book?day=1': 'https://example.org/Book?day=1' });

  testRefusal(lineCell, { '#REF!': /spreadsheet error/, 'Bat\0': /control character/, 'Caf\uFFFD': /corrupt/ });
  testRefusal(idCell, { 'dalby forest': /is not an id/, '../dalby': /is not an id/ });
  testRefusal(hashtagCell, { '#dalby #forest': /not one hashtag/ });
  testRefusal(postcodeCell, { GU10: /not a full UK postcode/ });
  testRefusal(urlCell, {
    'javascript:alert(1)': /https:/,
    'www.example.org': /https:/,
    'https://me:secret@example.org': /password/
  });

  it('refuses a line of 201 characters', () => {
    assert.throws(() => parseCell('a'.repeat(201), lineCell), { message: 'has 201 characters; the limit is 200' });
  });

  for (const text of ['=1+1', '+44 1229', '-steep', '@ranger', '007', '1-2', '£5', 'may-2027', 'TRUE', "'=1"]) {
    it(`writes ${text} behind an apostrophe, so that a spreadsheet keeps it as text`, () => {
      assert.equal(formatCell(text, lineCell), `'${text}`);
    });
  }

  it('writes ordinary text unchanged', () => {
    assert.equal(formatCell('10k run', lineCell), '10k run');
  });
});

describe('keyword cells', () => {
  const facilitiesCell = createChoiceSetCell(['parking', 'cafe', 'play_area']);

  testParsing(booleanCell, { Yes: true, TRUE: true, 1: true, n: false, FALSE: false, '': null });
  testParsing(flagCell, { '': false });
  testParsing(facilitiesCell, { 'Play area, Café': ['cafe', 'play_area'], 'parking|parking|': ['parking'], '': [] });

  testRefusal(booleanCell, { maybe: /not yes or no/ });
  testRefusal(facilitiesCell, { 'parking|pool': /holds "pool", which is not one of parking, cafe, play_area/ });
});

describe('number cells', () => {
  testParsing(longitudeCell, { '-1.234': -1.234, '-1,234': -1.234, '−3.02': -3.02, '5E-05': 0.00005, '-0': 0 });
  testParsing(lengthKmCell, { '5,5': 5.5, '5.5 km': 5.5, 1.234: 1.234 });
  testParsing(durationMinCell, { '90.0': 90, '90 mins': 90 });

  testRefusal(longitudeCell, { '3°W': /not a number/, '0x10': /not a number/, 333500: /between -180 and 180/ });
  testRefusal(lengthKmCell, { '1,234': /ambiguous/, '3 miles': /not a number of kilometres/, 5500: /between/ });
  testRefusal(durationMinCell, { 1.234: /not a whole number/, '1:30': /not a number of minutes/ });

  describe('in a file with decimal commas', () => {
    testParsing(lengthKmCell, { '1,234': 1.234 }, { decimalSeparator: ',' });
    testRefusal(lengthKmCell, { 1.234: /ambiguous/ }, { decimalSeparator: ',' });
  });
});

describe('date cells', () => {
  testParsing(dateCell, {
    '2027-12-25': '2027-12-25',
    '3/4/2027': '2027-04-03',
    '25.12.2027': '2027-12-25',
    '1st Sept 2027': '2027-09-01',
    'December 25, 2027': '2027-12-25',
    '25/12/27': '2027-12-25',
    '25-Dec-27': '2027-12-25',
    'Saturday, 25 December 2027': '2027-12-25',
    '29/02/2028': '2028-02-29'
  });

  testRefusal(dateCell, {
    '12/25/2027': /month first/,
    46746: /serial number/,
    '29/02/2027': /not a calendar date/,
    '12/25/27': /month first/,
    '25 Dec': /a year from 2000/,
    'Sun 25/12/2027': /falls on a Saturday/
  });
});

describe('opening time cells', () => {
  testParsing(opensCell, { '9:00': '09:00', '9:00:00 AM': '09:00', Sunrise: 'dawn', '12am': '00:00', noon: '12:00' });
  testParsing(closesCell, { '5pm': '17:00', '5.30 p.m.': '17:30', '24:00:00': '24:00', '0:00': '24:00', Dusk: 'dusk' });
  testParsing(closesCell, { '17.30': '17:30', '12 noon': '12:00' });

  testRefusal(closesCell, { 5: /time such as/, 0.25: /time such as/, '24:01': /time such as/, '13pm': /time such as/ });
});

describe('day cells', () => {
  testParsing(daysCell, {
    Sun: [0],
    'Fri–Mon': [1, 5, 6, 0],
    'Monday to Wednesday': [1, 2, 3],
    'Tues & Thurs': [2, 4],
    'Mon., Wed., and Fri.': [1, 3, 5],
    'Sat/Sun': [6, 0],
    'Mo - We Fr': [1, 2, 3, 5],
    Everyday: [1, 2, 3, 4, 5, 6, 0],
    Weekend: [6, 0]
  });

  testRefusal(daysCell, {
    S: /not a day/,
    'Mon-Wed-Fri': /not a day/,
    'Bank holidays': /not a day/,
    'Daily except Mon': /not a day/,
    '|': /not a day/
  });
});

describe('instant cells', () => {
  testParsing(startInstantCell, {
    '2027-01-12 10:00': '2027-01-12T10:00:00+00:00',
    '01/07/2027 5pm': '2027-07-01T16:00:00+00:00',
    '1 Jul 27 at 9.30am': '2027-07-01T08:30:00+00:00',
    'Thu 01/07/2027 17.30': '2027-07-01T16:30:00+00:00',
    'Thursday 1st July 2027, 5 pm': '2027-07-01T16:00:00+00:00',
    'July 1, 2027 5 pm': '2027-07-01T16:00:00+00:00',
    'Thursday, July 1, 2027 5 pm': '2027-07-01T16:00:00+00:00',
    '2027-07-01T10:00:00.000Z': '2027-07-01T10:00:00+00:00',
    '2027-07-01T10:00-04:00': '2027-07-01T14:00:00+00:00',
    '2027-10-31 01:30 BST': '2027-10-31T00:30:00+00:00',
    '2027-10-31 01:30 GMT': '2027-10-31T01:30:00+00:00',
    '01/07/2027': '2027-06-30T23:00:00+00:00'
  });
  testParsing(endInstantCell, { '25/12/2027': '2027-12-26T00:00:00+00:00' });

  testRefusal(startInstantCell, {
    '2027-03-28 01:30': /clocks go forward/,
    '2027-10-31 01:30': /clocks go back/,
    '2027-07-01 10:00-12:00': /range of times/,
    '1 Jul 10:00': /a year from 2000/,
    '7/14/2027 10:00': /month first/
  });

  it('reads back every instant that it writes around a clock change', () => {
    const clockChange = fc.constantFrom('2027-03-28T01:00Z', '2027-10-31T01:00Z');

    fc.assert(
      fc.property(clockChange, fc.integer({ min: -7200, max: 7200 }), (changeTime, offsetSeconds) => {
        const instant = new Date(Date.parse(changeTime) + offsetSeconds * 1000);
        const text = formatCell(instant.toISOString(), startInstantCell);

        assert.deepEqual(new Date(parseCell(text, startInstantCell)), instant);
      }),
      { seed: 1, numRuns: 500 }
    );
  });
});
