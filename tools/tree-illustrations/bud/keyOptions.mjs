import { createTwig } from '../fruit/organs/twigs.mjs';
import {
  ASH_BUD,
  BEECH_BUD,
  ELM_BUD,
  HAWTHORN_BUD,
  HORSE_CHESTNUT_BUD,
  LARCH_KNOB,
  LIME_BUD,
  OAK_BUD,
  ROWAN_BUD,
  STALKED_ALDER_BUD,
  SYCAMORE_BUD,
  WILLOW_BUD
} from './buds.mjs';

const THORN = { ...createTwig('#84503A'), length: 360, width: 44, endWidth: 2 };

export default {
  'buds-opposite': {
    color: '#8A7458',
    length: 760,
    bud: ELM_BUD,
    budAngle: 48,
    joints: [0.26, 0.68],
    isOpposite: true
  },
  'buds-alternate': {
    color: '#8A7458',
    length: 800,
    bud: ELM_BUD,
    budAngle: 48,
    joints: [0.16, 0.44, 0.72]
  },
  'buds-cluster': {
    color: '#85745E',
    length: 540,
    bud: OAK_BUD,
    tipBud: { ...OAK_BUD, scale: 1.2 },
    joints: [],
    extraParts: [
      { ...OAK_BUD, at: 0.96, heading: -50 },
      { ...OAK_BUD, at: 0.96, heading: 50 },
      { ...OAK_BUD, at: 0.9, heading: -10, pitch: 48, scale: 0.85 },
      { ...OAK_BUD, at: 0.84, heading: 78, scale: 0.75 }
    ]
  },
  'bud-brown': { color: '#75594A', width: 56, bud: ELM_BUD },
  'bud-pointed': { color: '#7A6350', width: 44, length: 560, bud: BEECH_BUD, budAngle: 48 },
  'bud-flat': { color: '#8C8A44', length: 760, bud: WILLOW_BUD, budAngle: 11, joints: [0.16, 0.54] },
  'bud-green': {
    color: '#8C7A62',
    width: 66,
    length: 560,
    bud: SYCAMORE_BUD,
    tipBud: { ...SYCAMORE_BUD, scale: 1.25 },
    joints: [0.58],
    budAngle: 46,
    isOpposite: true
  },
  'bud-red': { color: '#96503A', length: 560, bud: LIME_BUD, budAngle: 46 },
  'bud-purple': { color: '#7C6048', length: 540, bud: STALKED_ALDER_BUD },
  'bud-black': {
    color: '#9A9C88',
    width: 100,
    length: 600,
    bud: { ...ASH_BUD, length: 135, width: 112 },
    tipBud: ASH_BUD,
    budAngle: 62,
    joints: [0.46, 0.93],
    isOpposite: true
  },
  'bud-sticky': {
    color: '#96805E',
    width: 104,
    length: 470,
    bud: { ...HORSE_CHESTNUT_BUD, length: 210, width: 125 },
    tipBud: HORSE_CHESTNUT_BUD,
    budAngle: 50,
    joints: [0.86],
    isOpposite: true
  },
  'bud-furry': {
    color: '#80706A',
    width: 76,
    length: 460,
    bud: ROWAN_BUD,
    tipBud: { ...ROWAN_BUD, scale: 1.25 },
    joints: [0.35]
  },
  'bud-thorny': {
    color: '#7C6656',
    length: 800,
    bud: HAWTHORN_BUD,
    joints: [0.28, 0.66],
    extraParts: [
      { ...THORN, at: 0.23, heading: 76 },
      { ...THORN, at: 0.61, heading: -76 }
    ]
  },
  'bud-knobs': {
    color: '#C2A666',
    length: 780,
    bud: LARCH_KNOB,
    tipBud: { ...LARCH_KNOB, scale: 0.75 },
    budAngle: 70,
    joints: [0.18, 0.4, 0.6, 0.8]
  }
};
