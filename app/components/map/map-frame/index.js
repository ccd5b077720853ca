import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FloatingChip from 'components/map/floating-chip';
import SiteFilters from 'components/map/site-filters';
import { useStatusBarStyle } from 'hooks/useStatusBarStyle';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Puts the filters and `messages` at the top of the map and `children` at the bottom. Other touches pass through. */
export default function MapFrame({ types, messages, children, onTypesChange }) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();

  // The tiles are light in both colour schemes.
  useStatusBarStyle('dark');

  return (
    <View style={[styles.frame, { marginBottom: insets.bottom, marginTop: insets.top }]}>
      <SiteFilters types={types} chipComponent={FloatingChip} onChange={onTypesChange} />
      <View style={styles.messages}>{messages}</View>
      {children}
    </View>
  );
}
