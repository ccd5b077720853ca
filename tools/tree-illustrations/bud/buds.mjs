import { GROUP, PROFILES, SOLID, TUFT } from '../fruit/parts/index.mjs';
import { createBud, createTwig } from '../fruit/organs/twigs.mjs';

export const OAK_BUD = createBud({
  length: 235,
  width: 118,
  scaleCount: 26,
  colors: ['#C08A4C', '#A06832'],
  marginColor: '#5E381E'
});

export const ELM_BUD = createBud({
  length: 190,
  width: 105,
  scaleCount: 9,
  colors: ['#A06E42', '#84542E'],
  marginColor: '#482A18'
});

export const BEECH_BUD = createBud({
  profile: PROFILES.spindle,
  length: 450,
  width: 88,
  scaleCount: 20,
  colors: ['#BC7C42', '#9C5628'],
  marginColor: '#D9BC90'
});

export const WILLOW_BUD = createBud({
  length: 290,
  width: 76,
  bend: -26,
  scaleCount: 1,
  colors: ['#C4964A', '#BC8C44'],
  marginColor: '#A87438'
});

export const SYCAMORE_BUD = createBud({
  length: 260,
  width: 145,
  scaleCount: 7,
  colors: ['#A6BE58', '#86A846'],
  marginColor: '#6A4430'
});

export const LIME_BUD = createBud({
  length: 225,
  width: 135,
  bend: 22,
  scaleCount: 3,
  gloss: 0.55,
  colors: ['#C24A36', '#AC3430'],
  marginColor: '#781A1E'
});

const ALDER_BUD = createBud({
  length: 230,
  width: 108,
  bend: -20,
  scaleCount: 3,
  sheen: 0.6,
  colors: ['#946C8E', '#7C5078'],
  marginColor: '#4A2C52'
});

export const ASH_BUD = createBud({
  length: 190,
  width: 160,
  scaleCount: 5,
  gloss: 0.05,
  colors: ['#343130', '#242222'],
  marginColor: '#5E5854'
});

export const HORSE_CHESTNUT_BUD = createBud({
  length: 400,
  width: 220,
  scaleCount: 11,
  gloss: 1,
  colors: ['#96461E', '#743016'],
  marginColor: '#3E180C'
});

export const HAWTHORN_BUD = createBud({
  profile: PROFILES.round,
  length: 84,
  width: 76,
  scaleCount: 7,
  colors: ['#B05638', '#94402A'],
  marginColor: '#58261A'
});

export const ROWAN_BUD = createBud({
  length: 350,
  width: 150,
  bend: 30,
  scaleCount: 4,
  colors: ['#66485A', '#503646'],
  marginColor: '#38242E',
  coverings: [
    {
      count: 1300,
      from: 0.3,
      part: {
        ...TUFT,
        z: 8,
        pitch: 16,
        length: 54,
        width: 2.2,
        opacity: 0.6,
        colors: ['#F2F0EA', '#D2CEC6', '#A9A49C']
      }
    }
  ]
});

export const STALKED_ALDER_BUD = {
  ...GROUP,
  parts: [{ ...createTwig('#7C6048'), length: 60, width: 50, parts: [{ ...ALDER_BUD, y: -10 }] }]
};

export const LARCH_KNOB = {
  ...SOLID,
  profile: PROFILES.cylinder,
  length: 150,
  width: 135,
  material: { colors: ['#7A5A3A', '#62452C'], patterns: [{ type: 'rings', color: '#2E1E12', count: 22 }] },
  tipParts: [
    createBud({
      profile: PROFILES.round,
      y: -42,
      length: 100,
      width: 100,
      scaleCount: 14,
      colors: ['#C48A46', '#A86A32'],
      marginColor: '#66401E'
    })
  ]
};
