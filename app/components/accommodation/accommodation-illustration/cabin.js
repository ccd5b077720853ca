import { Circle, G, Path, Rect } from 'react-native-svg';

const COLORS = {
  wall: '#B5733C',
  logSeam: '#8F5526',
  roof: '#4A2C1A',
  window: '#FFDF8E',
  chimney: '#7C7468',
  smoke: '#FFFFFF'
};

/** Drawn with the centre of its base at the origin. */
export default function Cabin() {
  return (
    <G>
      <G fill={COLORS.smoke} opacity={0.6}>
        <Circle cx={36} cy={-91} r={4} />
        <Circle cx={43} cy={-100} r={5.5} />
      </G>
      <Rect fill={COLORS.chimney} x={27} y={-84} width={12} height={30} />
      <Path fill={COLORS.wall} d="M-52 0V-42L0 -78L52 -42V0Z" />
      <Path
        stroke={COLORS.logSeam}
        strokeWidth={1.5}
        d="M-52 -10H52M-52 -20H52M-52 -30H52M-52 -40H52M-40 -50H40M-26 -60H26"
      />
      <Path
        fill="none"
        stroke={COLORS.roof}
        strokeLinecap="round"
        strokeLinejoin="round"
        strokeWidth={9}
        d="M-62 -37L0 -80L62 -37"
      />
      <G fill={COLORS.window} stroke={COLORS.roof} strokeWidth={2}>
        <Circle cx={0} cy={-54} r={7} />
        <Path d="M-42 -33h22v20h-22ZM-31 -33v20M-42 -23h22M20 -33h22v20h-22ZM31 -33v20M20 -23h22" />
      </G>
      <Rect fill={COLORS.roof} x={-10} y={-36} width={20} height={36} rx={2} />
      <Circle fill={COLORS.window} cx={5} cy={-17} r={1.5} />
      <Rect fill={COLORS.roof} x={-60} y={-2} width={120} height={6} rx={2} />
    </G>
  );
}
