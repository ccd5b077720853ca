import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    callout: { ...theme.floatingShadow, alignItems: 'flex-start', paddingBottom: 0 },
    retryButton: { alignSelf: 'flex-start', paddingHorizontal: 0 }
  });
