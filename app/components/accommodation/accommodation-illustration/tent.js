import { G, Path } from 'react-native-svg';

const COLORS = {
  front: '#F2A23C',
  side: '#D9762B',
  opening: '#4A2C1A',
  flap: '#FFD58A',
  rope: '#F6EBD0',
  flame: '#F4682E',
  flameCore: '#FFDF8E'
};

/** Drawn with the centre of its base at the origin. */
export default function Tent() {
  return (
    <G strokeLinecap="round">
      <Path stroke={COLORS.rope} strokeWidth={1.2} d="M-22 -72L-86 2M28 -66L88 0" />
      <Path fill={COLORS.side} d="M-22 -72Q4 -64 28 -66Q44 -28 68 -2L22 2Z" />
      <Path fill={COLORS.front} d="M-68 2Q-38 -32 -22 -72Q-6 -32 24 2Z" />
      <Path fill={COLORS.opening} d="M-40 2Q-27 -22 -22 -54Q-17 -22 -4 2Z" />
      <Path fill={COLORS.flap} d="M-22 -54Q-27 -22 -40 2L-46 -12Q-30 -28 -22 -54Q-14 -28 2 -12L-4 2Q-17 -22 -22 -54Z" />
      <Path stroke={COLORS.opening} strokeWidth={2.5} d="M-22 -72V-80M28 -66V-73" />
      <Path stroke={COLORS.opening} strokeWidth={4} d="M92 6L116 0M92 0L116 6" />
      <Path fill={COLORS.flame} d="M104 0C88 -4 96 -16 104 -30C110 -18 120 -4 104 0Z" />
      <Path fill={COLORS.flameCore} d="M104 0C97 -3 100 -9 104 -15C107 -9 111 -3 104 0Z" />
    </G>
  );
}
