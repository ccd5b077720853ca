import { createNoise } from './random.mjs';

const STREAM_OFFSETS_METRES = [-1650, 170, 1900];
const TRACK_OFFSETS_METRES = [-900, 560, 2100, 3700];
const ROAD_OFFSET_METRES = -20;
const VALLEY_WIDTH_METRES = 230;
const VALLEY_FLOOR_WIDTH_METRES = 750;

/**
 * Returns an invented landscape as functions of metres east (x) and north (y) of the car park.
 * A road follows the main valley from west to east, and streams run down side valleys to it.
 */
export function createTerrain({ seedText, reliefMetres }) {
  const noise = createNoise(seedText);
  const sampleNoise = (x, y, wavelength) => noise(x / wavelength + wavelength, y / wavelength);
  const getMeander = (distance, offset) =>
    340 * sampleNoise(distance, offset, 2900) + 45 * sampleNoise(distance, offset, 640);

  const getRoadY = x => ROAD_OFFSET_METRES - 0.4 * Math.hypot(getMeander(x, 0) - getMeander(0, 0), 0.3 * x, 100);
  const streams = STREAM_OFFSETS_METRES.map(
    offset => y => offset + getMeander(y, offset) + 7 * sampleNoise(y, offset, 130)
  );
  const tracks = TRACK_OFFSETS_METRES.map(offset => x => offset + 1.3 * getMeander(x, offset));

  function getElevation(x, y) {
    const roadDistance = Math.abs(y - getRoadY(x));
    const streamDistance = Math.min(...streams.map(getStreamX => Math.abs(x - getStreamX(y))));

    const hills = 0.42 * sampleNoise(x, y, 1700) + 0.13 * sampleNoise(x, y, 640) + 0.02 * sampleNoise(x, y, 210);
    const sideValley = 0.5 * (1 - Math.tanh(streamDistance / VALLEY_WIDTH_METRES));
    const hillsideWeight = Math.tanh((roadDistance / VALLEY_FLOOR_WIDTH_METRES) ** 1.6);

    return reliefMetres * (2.6 + hillsideWeight * (1.05 + roadDistance / 2400 + hills - sideValley) + 0.15 * hills);
  }

  // Positive under trees and negative on open ground.
  function getTreeCover(x, y) {
    return 0.38 + 0.85 * sampleNoise(x, y, 1300) + 0.2 * sampleNoise(x, y, 370) + 0.04 * sampleNoise(x, y, 110);
  }

  return { getElevation, getTreeCover, getRoadY, streams, tracks };
}
