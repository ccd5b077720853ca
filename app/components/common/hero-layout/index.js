import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import HeroHeader, { HERO_HEADER_HEIGHT } from 'components/common/hero-header';
import PullToRefresh from 'components/common/pull-to-refresh';
import StatusBarScrim from 'components/common/status-bar-scrim';
import { useStatusBarStyle } from 'hooks/useStatusBarStyle';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/**
 * The root of a detail screen: `hero`, then a sheet of `children` that overlaps it, under a back button and `actions`.
 * `heroHeightRatio` is a fraction of the window's height. `isPhoto` keeps the status bar legible over a photograph.
 */
export default function HeroLayout({
  hero,
  heroHeightRatio = 0.34,
  isPhoto = false,
  title,
  actions,
  footer,
  sheetStyle,
  onRefresh,
  children
}) {
  const styles = useStyles(createStyles);
  const { radii, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const heroHeight = Math.round(useWindowDimensions().height * heroHeightRatio);
  const [isHeroHidden, setIsHeroHidden] = useState(false);
  useStatusBarStyle(isPhoto && !isHeroHidden ? 'light' : undefined);

  function handleScroll({ nativeEvent }) {
    const sheetTop = heroHeight - radii.sheet - nativeEvent.contentOffset.y;

    setIsHeroHidden(sheetTop <= insets.top + HERO_HEADER_HEIGHT);
  }

  return (
    <View style={styles.screen}>
      <HeroHeader title={title} actions={actions} isOpaque={isHeroHidden} />
      <ScrollView
        contentContainerStyle={styles.scrollContent}
        refreshControl={onRefresh && <PullToRefresh progressViewOffset={insets.top} onRefresh={onRefresh} />}
        scrollEventThrottle={16}
        onScroll={handleScroll}
      >
        <View style={{ height: heroHeight }}>
          {hero}
          {isPhoto && <StatusBarScrim />}
        </View>
        <View style={[styles.sheet, { paddingBottom: spacing.xl + (footer ? 0 : insets.bottom) }, sheetStyle]}>
          {children}
        </View>
      </ScrollView>
      {footer}
    </View>
  );
}
