import { createBractMaterial } from '../organs/materials.mjs';
import { createSmallBud, createTwig, GREEN_STALK } from '../organs/twigs.mjs';
import { BLADE, GROUP, PROFILES, SOLID } from '../parts/index.mjs';

function createHornbeamBract(colors) {
  const lobe = {
    ...BLADE,
    profile: '0,0 34,8 48,28 50,52 41,76 21,93 0,100',
    camber: 0.04,
    material: createBractMaterial(colors)
  };
  const sideLobe = { ...lobe, z: -2, heading: 36, length: 165, width: 66, bend: 12 };
  const nut = {
    ...SOLID,
    profile: PROFILES.egg,
    y: -4,
    z: 12,
    length: 76,
    width: 68,
    thickness: 46,
    ribs: { count: 12, depth: 0.12 },
    material: { colors: ['#7C8A3C', '#85703A'], gloss: 0.3 }
  };

  return { ...GROUP, parts: [{ ...lobe, length: 320, width: 88 }, sideLobe, { ...sideLobe, isMirrored: true }, nut] };
}

const GREEN_HORNBEAM_BRACT = createHornbeamBract(['#93B04A', '#B2C662']);

const RIPE_HORNBEAM_BRACT = createHornbeamBract(['#B4B658', '#D2BE6E']);

export default {
  hornbeam: [
    {
      ...createTwig('#6E5C4A'),
      x: -480,
      y: 440,
      heading: 80,
      endHeading: 96,
      length: 440,
      width: 20,
      parts: [
        { ...createSmallBud('#94703E'), heading: 88 },
        {
          ...GREEN_STALK,
          at: 0.66,
          heading: 165,
          endHeading: 184,
          length: 640,
          pitch: -20,
          rows: [
            {
              count: 5,
              from: 0.22,
              perNode: 2,
              isFlat: true,
              disorder: 5,
              tipScale: 0.85,
              variants: [GREEN_HORNBEAM_BRACT, RIPE_HORNBEAM_BRACT].map(bract => ({
                ...bract,
                x: 12,
                heading: 48,
                pitch: 24
              }))
            },
            {
              count: 3,
              from: 0.42,
              isFlat: true,
              disorder: 4,
              part: { ...GREEN_HORNBEAM_BRACT, z: 70, heading: 6, pitch: 32, scale: 0.9 }
            }
          ]
        }
      ]
    },
    { ...RIPE_HORNBEAM_BRACT, x: 310, y: -440, heading: 6, scale: 1.55 }
  ]
};
