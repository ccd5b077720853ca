import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      backgroundColor: theme.colors.primaryContainer,
      justifyContent: 'center',
      overflow: 'hidden'
    }
  });
