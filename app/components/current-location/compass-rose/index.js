import { useTranslation } from 'react-i18next';
import Svg, { Circle, Path, Text } from 'react-native-svg';

import { useTheme } from 'hooks/useTheme';

const SIZE = 64;
const TICKS_PATH = 'M24 0 h4 M-24 0 h-4 M0 24 v4';
const ARROW_PATH = 'M0 -14 l10 25 l-10 -6 l-10 6 Z';

/** An arrow at `bearingDegrees` on a dial with north at the top. It does not turn with the phone. */
export default function CompassRose({ bearingDegrees }) {
  const { colors, fonts } = useTheme();
  const { t } = useTranslation();

  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-32 -32 64 64">
      <Circle r={32} fill={colors.primaryContainer} />
      <Path d={TICKS_PATH} stroke={colors.primary} strokeLinecap="round" strokeWidth={1.5} />
      <Text y={-19} fill={colors.text} fontFamily={fonts.semiBold} fontSize={12} textAnchor="middle">
        {t('trail.map.north')}
      </Text>
      <Path d={ARROW_PATH} fill={colors.primary} transform={`rotate(${bearingDegrees})`} />
    </Svg>
  );
}
