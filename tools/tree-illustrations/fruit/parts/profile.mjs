// A profile is the right half of a part's outline, from base to tip, in the notation of the leaf margins: 'x,y x,y'.
// x is in hundredths of the part's width, so 50 is its widest, and y is in hundredths of its length.
import clamp from 'lodash/clamp.js';
import memoize from 'lodash/memoize.js';

import { getFractions, lerpPoint } from '../../common/geometry.mjs';
import { getPointAlong, sampleSpline } from '../../common/spline.mjs';

export const PROFILES = {
  round: '0,0 19,3.8 35.4,14.6 46.2,31 50,50 46.2,69 35.4,85.4 19,96.2 0,100',
  dimpled: '0,7 9,3 22,1.5 39,12 48,30 50,48 46,69 35,87 18,97.5 0,100',
  egg: '0,0 21,3 39,14 49,31 49,48 42,68 29,86 14,97 0,100',
  pear: '0,0 12,4 25,17 39,37 49,58 48,75 37,90 19,98 0,100',
  barrel: '0,0 25,3 43,14 50,35 50,58 44,80 31,93 15,98.6 0,100',
  cylinder: '0,0 27,2 44,9 50,24 50,50 48,75 40,91 23,98 0,100',
  teardrop: '0,0 24,3 43,14 50,31 44,50 29,70 13,87 0,100',
  bud: '0,0 27,3 43,15 50,36 46,58 33,79 15,94 0,100',
  spindle: '0,0 20,7 40,24 50,45 44,66 25,86 0,100',
  needle: '0,0 35,2 48,10 50,40 47,72 33,90 0,100',
  thorn: '50,0 33,10 21,32 11,66 0,100',
  bowl: '0,0 16,5 31,21 43,47 49,76 50,93 48,100 44,97',
  fan: '0,0 14,12 30,38 46,62 50,76 42,89 23,97.5 0,100'
};

const SAMPLE_COUNT = 240;
const SMOOTHING_PASS_COUNT = 60;

// A spline's curvature jumps at each control point, which would show as a band in the highlight of a glossy fruit.
function smoothSamples(samples) {
  return samples.map((sample, index) =>
    index === 0 || index === samples.length - 1 ? sample : lerpPoint(samples[index - 1], samples[index + 1], 0.5)
  );
}

function sampleProfile(profile) {
  const controlPoints = profile.split(' ').map(pair => {
    const [x, y] = pair.split(',');

    return { x: x / 100, y: y / 100 };
  });
  const polyline = sampleSpline(controlPoints);
  let samples = getFractions(SAMPLE_COUNT).map(fraction => getPointAlong(polyline, fraction));

  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) {
    samples = smoothSamples(samples);
  }

  return samples;
}

const getProfileSamples = memoize(sampleProfile);

/**
 * Returns the point at a fraction of the profile's length, as fractions of the part's width and length.
 */
export function getProfilePoint(profile, along) {
  const samples = getProfileSamples(profile);
  const position = clamp(along, 0, 1) * (SAMPLE_COUNT - 1);

  return lerpPoint(samples[Math.floor(position)], samples[Math.ceil(position)], position % 1);
}
