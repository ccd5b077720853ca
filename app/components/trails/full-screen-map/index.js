import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HeroHeader from 'components/common/hero-header';
import StatusBarScrim from 'components/common/status-bar-scrim';
import ReturnTime from 'components/trails/return-time';
import TrailHeading from 'components/trails/trail-heading';
import TrailMap from 'components/trails/trail-map';
import { isGeoreferenced } from 'helpers/mapProjection';
import { usePositionWatch } from 'hooks/usePositionWatch';
import { useStatusBarStyle } from 'hooks/useStatusBarStyle';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

export default function FullScreenMap({ forest, trail }) {
  const styles = useStyles(createStyles);
  const { spacing, statusBarStyle } = useTheme();
  const insets = useSafeAreaInsets();
  usePositionWatch(isGeoreferenced(trail));
  useStatusBarStyle();

  return (
    <View style={styles.screen}>
      <HeroHeader />
      <TrailMap trail={trail} isFullScreen />
      {statusBarStyle === 'light' && <StatusBarScrim />}
      <View style={[styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
        <TrailHeading trail={trail} variant="section" />
        <ReturnTime forest={forest} trail={trail} />
      </View>
    </View>
  );
}
