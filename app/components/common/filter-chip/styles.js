import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    touchTarget: { justifyContent: 'center', maxWidth: '100%', minHeight: theme.sizes.touchTarget }
  });
