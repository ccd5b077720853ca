import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

import { buildGpxTrack, formatGpxPoints } from '../../../test/helpers/mediaFiles.js';
import { parseGpxSegments } from './gpx.js';
import { buildRoute } from './route.js';

const START = [-3, 54];
const END = [-3, 54.01];

/** Returns 101 points on a straight line of 1.112 km from START to END. */
function buildStraightLine(getElevation = () => undefined) {
  return Array.from({ length: 101 }, (_, index) => [-3, 54 + index / 10_000, getElevation(index)]);
}

function parseText(text) {
  return parseGpxSegments(Buffer.from(text));
}

describe('parseGpxSegments', () => {
  it('reads the segments of a GPX 1.1 track in order', () => {
    assert.deepEqual(parseText(buildGpxTrack([START, END], [END, START])), [
      [START, END],
      [END, START]
    ]);
  });

  it('reads a GPX 1.0 route after a byte order mark', () => {
    const text = `\uFEFF<gpx xmlns="http://www.topografix.com/GPX/1/0"><rte>${formatGpxPoints('rtept', [START, END])}</rte></gpx>`;

    assert.deepEqual(parseText(text), [[START, END]]);
  });

  it('ignores a route when the file also has a track', () => {
    const text = buildGpxTrack([START, END]).replace(
      '<trk>',
      `<rte>${formatGpxPoints('rtept', [END, START])}</rte><trk>`
    );

    assert.deepEqual(parseText(text), [[START, END]]);
  });

  it('refuses a file with only waypoints', () => {
    assert.throws(() => parseText(`<gpx>${formatGpxPoints('wpt', [START, END])}</gpx>`), /has no track or route/);
  });

  it('refuses a truncated file', () => {
    assert.throws(() => parseText(buildGpxTrack([START, END]).replace('</trkseg></trk></gpx>', '')), /not well-formed/);
  });

  it('refuses a coordinate with a decimal comma', () => {
    assert.throws(() => parseText(buildGpxTrack([START, [-3, '54,01']])), /lat="54,01" in line 2/);
  });

  it('refuses 50,001 points', () => {
    assert.throws(() => parseText(buildGpxTrack(Array(50_001).fill(START))), /has 50001 points; the limit is 50000/);
  });
});

describe('buildRoute', () => {
  it('measures 0.01 degrees of latitude as 1.112 km', () => {
    assert.equal(buildRoute([buildStraightLine()]).lengthKm, 1.112);
  });

  it('simplifies a straight line to its ends', () => {
    assert.deepEqual(buildRoute([buildStraightLine()]).route, [START, END]);
  });

  it('keeps the turning point of an out-and-back route', () => {
    assert.deepEqual(buildRoute([[...buildStraightLine(), ...buildStraightLine().reverse()]]).route, [
      START,
      END,
      START
    ]);
  });

  it('keeps a summit on a straight path', () => {
    const points = [
      [...START, 100],
      [-3, 54.005, 180],
      [...END, 100]
    ];

    assert.deepEqual(buildRoute([points]).route, points);
  });

  it('sums the ascents of a route with two hills', () => {
    const points = [100, 150, 120, 160, 100].map((elevation, index) => [-3, 54 + index / 100, elevation]);

    assert.equal(buildRoute([points]).climbMetres, 90);
  });

  it('finds no climb in 8 m of elevation noise on level ground', () => {
    assert.equal(buildRoute([buildStraightLine(index => 100 + (index % 2) * 8)]).climbMetres, 0);
  });

  it('leaves a gap between segments out of the length and the climb', () => {
    const secondSegment = buildStraightLine().map(([lng, lat]) => [lng, lat + 0.1, 300]);

    const { lengthKm, climbMetres } = buildRoute([buildStraightLine(() => 100), secondSegment]);

    assert.deepEqual({ lengthKm, climbMetres }, { lengthKm: 2.224, climbMetres: 0 });
  });

  it('has no climb when every elevation is 0', () => {
    assert.equal(buildRoute([buildStraightLine(() => 0)]).climbMetres, null);
  });

  it("ignores a device's no-reading elevation", () => {
    assert.equal(buildRoute([buildStraightLine(index => (index === 50 ? -32768 : 100))]).climbMetres, 0);
  });

  it('simplifies a zigzag of 20,000 points without exhausting the stack', () => {
    const points = Array.from({ length: 20_000 }, (_, index) => [-3 + (index % 2) / 10_000, 54 + index / 100_000]);

    assert.equal(buildRoute([points]).route.length, 20_000);
  });

  it('refuses a route with a stray point at 0, 0', () => {
    assert.throws(() => buildRoute([[START, [0, 0], END]]), /a trail is between 0.01 and 300 km/);
  });
});
