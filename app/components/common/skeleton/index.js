import { View } from 'react-native';

import { useTheme } from 'hooks/useTheme';

/** One placeholder shape. Compose several inside a SkeletonGroup. */
export default function Skeleton({ width, height = 14, borderRadius = 8, style }) {
  const { colors } = useTheme();

  return <View style={[{ backgroundColor: colors.border, borderRadius, height, width }, style]} />;
}
