import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { FORESTS_CSV, setUpContentStore } from '../helpers/content.js';

const HEADERS = {
  'forests.csv': 'id,name,lat,lng,car_park_lat,car_park_lng',
  'opening_hours.csv': 'forest_id,days,opens,closes,valid_from,valid_to,repeats_yearly,closed',
  'trails.csv': 'id,forest_id,name,grade,length_km,map_north,map_south,map_east,map_west',
  'events.csv': 'id,forest_id,title,category,starts_at,ends_at',
  'notices.csv': 'id,forest_id,severity,title,starts_at,trail_id',
  'trees.csv': 'id,common_name,latin_name,leaf_type,facts,similar_species'
};

const store = await setUpContentStore();

function buildFiles(fileName, rows) {
  return { 'forests.csv': FORESTS_CSV, [fileName]: [HEADERS[fileName], ...rows] };
}

function testProblem(description, fileName, rows, expectedPattern) {
  it(`reports ${description}`, async () => {
    const problems = await store.getImportProblems(buildFiles(fileName, rows));

    assert.equal(problems.length, 1, problems.join('\n'));
    assert.match(problems[0], expectedPattern);
  });
}

describe('the problem list', () => {
  it('holds every problem by file, row, column and value', async () => {
    const problems = await store.getImportProblems({
      'forests.csv': [
        'id,name,lat,lng,hero_image',
        'dalby,,54.28,-0.69,',
        '',
        'grizedale,Grizedale,-3.02,54.34,lake.jpg'
      ],
      'events.csv': [HEADERS['events.csv'], 'run,dolby,Run,run,2027-03-02 10:00,2027-03-02 09:00']
    });

    assert.deepEqual(problems, [
      'events.csv row 2: ends_at "2027-03-02 09:00" is before starts_at "2027-03-02 10:00"',
      'events.csv row 2: forest_id "dolby" is not the id of a forest; check its spelling and letter case',
      'forests.csv row 2: name is blank and is required',
      'forests.csv row 4: hero_image "lake.jpg" does not exist; check its spelling and letter case',
      'forests.csv row 4: lat "-3.02" and lng "54.34" are swapped'
    ]);
  });

  it("holds the other files' problems when one file is unreadable", async () => {
    const problems = await store.getImportProblems({
      'forests.csv': ['id,name,lat,lng', 'dalby,"Dalby,54.28,-0.69'],
      'trails.csv': ['id,forest_id,name,grade,gpx_file', 'loop,dalby,Loop,easy,loop.gpx']
    });

    assert.deepEqual(problems, [
      'forests.csv: the file has a misplaced quotation mark in row 2; enclose the cell in quotation marks and double any inside it',
      'trails.csv row 2: gpx_file "loop.gpx" does not exist; check its spelling and letter case'
    ]);
  });

  it("holds a missing column once, with the other columns' problems", async () => {
    const problems = await store.getImportProblems({
      'forests.csv': ['name,lat,lng', 'Dalby,54.28,-0.69', 'Grizedale,-3.02,54.34'],
      'trails.csv': [HEADERS['trails.csv'], 'loop,dalby,Loop,easy,2']
    });

    assert.deepEqual(problems, [
      'forests.csv row 1: column id is missing and is required',
      'forests.csv row 3: lat "-3.02" and lng "54.34" are swapped'
    ]);
  });

  it('omits references to a forest whose own row is invalid', async () => {
    const problems = await store.getImportProblems({
      'forests.csv': ['id,name,lat,lng', 'dalby,,54.28,-0.69'],
      'trails.csv': [HEADERS['trails.csv'], 'loop,dalby,Loop,easy,2']
    });

    assert.deepEqual(problems, ['forests.csv row 2: name is blank and is required']);
  });
});

describe('record validation', () => {
  testProblem('a duplicate id', 'forests.csv', ['a,A,54,-1', 'A,B,54,-1'], /row 3: id "A" is already used in row 2/);
  testProblem('a missing minus sign', 'forests.csv', ['a,A,54.34,3.02'], /lng "3.02" are outside England/);
  testProblem('half a car park position', 'forests.csv', ['a,A,54,-1,54,'], /car_park_lng is blank/);
  testProblem('a trail without a length', 'trails.csv', ['a,dalby,A,easy,'], /give a length or a gpx_file/);
  testProblem('incomplete map bounds', 'trails.csv', ['a,dalby,A,easy,2,55,54,-1,'], /map_west is blank/);
  testProblem('bounds without a map', 'trails.csv', ['a,dalby,A,easy,2,55,54,-1,-2'], /map_file is blank/);
  testProblem('an unknown leaf type', 'trees.csv', ['yew,Yew,Taxus,spiky,Old'], /does not start with needle or broad/);
  testProblem(
    'an unknown similar species',
    'trees.csv',
    ['yew,Yew,Taxus,needle,Old,fir'],
    /"fir" is not the id of a tree/
  );

  it('warns of a car park whose longitude lacks its minus sign', async () => {
    const { warnings } = await store.importFiles(buildFiles('forests.csv', ['a,A,51.17,-0.84,51.17,0.84']));

    assert.deepEqual(warnings, [
      'forests.csv row 2: car_park_lat "51.17" and car_park_lng "0.84" are 117 km from the forest'
    ]);
  });

  it('reports an id that differs from a published one only in letter case', async () => {
    await store.importFiles({ 'forests.csv': FORESTS_CSV });

    assert.deepEqual(await store.getImportProblems(buildFiles('forests.csv', ['Dalby,Dalby,54,-1'])), [
      'forests.csv row 2: id "Dalby" differs only in letter case from the published id "dalby"'
    ]);
  });

  it("reports a notice on another forest's trail", async () => {
    await store.importFiles(buildFiles('trails.csv', ['crag,grizedale,Crag,easy,2']));

    assert.deepEqual(await store.getImportProblems(buildFiles('notices.csv', ['ice,dalby,info,Ice,2027-01-01,crag'])), [
      'notices.csv row 2: trail_id "crag" is not the id of a trail in forest "dalby"; check its spelling and letter case'
    ]);
  });
});

describe('opening rule validation', () => {
  for (const [description, expectedPattern, ...rules] of [
    ['closing before opening', /closes "5:00" is before opens "9:00"/, 'Mon,9:00,5:00'],
    ['closing before dawn', /closes "5:00" can be before dawn/, 'Mon,dawn,5:00'],
    ['an open rule without a closing time', /closes is blank/, 'Mon,9:00,'],
    ['a closed rule with a time', /opens "9:00" must be blank/, 'Mon,9:00,,,,,yes'],
    ['a yearly rule without dates', /needs both valid_from and valid_to/, 'Mon,9am,5pm,,,yes'],
    ['a reversed date range', /ends in the following year/, 'Mon,9am,5pm,2027-11-01,2027-02-28,yes'],
    ['a yearly rule longer than a year', /cannot repeat yearly/, 'Mon,9am,5pm,2027-01-01,2028-01-01,yes'],
    [
      'two undated rules for one day',
      /row 3: days "Fri-Sun" conflicts .* in row 2/,
      'Mon-Fri,9am,5pm',
      'Fri-Sun,9am,6pm'
    ],
    ['an "until" rule that overlaps a "from" rule', /conflicts/, 'Mon,9am,5pm,,2027-06-30', 'Mon,9am,6pm,2027-05-01,'],
    [
      'yearly rules for one date in different years',
      /conflicts/,
      'Daily,,,2027-12-25,2027-12-25,yes,yes',
      'Daily,9am,5pm,2030-12-25,2030-12-25,yes'
    ],
    [
      'yearly rules that tie across New Year',
      /conflicts/,
      'Mon,9am,5pm,2027-12-27,2028-01-05,yes',
      'Mon,9am,6pm,2027-01-01,2027-01-10,yes'
    ],
    ['401 rows for one forest', /has 401 rows; the limit is 400/, ...Array(401).fill('Mon,9am,5pm')]
  ]) {
    testProblem(
      description,
      'opening_hours.csv',
      rules.map(rule => `dalby,${rule}`),
      expectedPattern
    );
  }

  for (const [description, secondRule] of [
    ['a season', 'dalby,Mon,8am,8pm,2027-03-01,2027-10-31,yes'],
    ['new hours from a date', 'dalby,Mon,8am,8pm,2027-03-01,']
  ]) {
    it(`accepts ${description} beside an undated rule`, async () => {
      await store.importFiles(buildFiles('opening_hours.csv', ['dalby,Mon,8am,5pm', secondRule]));

      assert.deepEqual(await store.selectRows('SELECT closes FROM opening_rules ORDER BY 1'), [
        { closes: '17:00' },
        { closes: '20:00' }
      ]);
    });
  }
});
