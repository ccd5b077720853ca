import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    chip: {
      borderColor: theme.colors.surface,
      borderWidth: 2,
      // A scrolling row of chips would clip the theme's wider shadow.
      boxShadow: '0 1px 3px rgba(10, 16, 12, 0.35)',
      minHeight: 38,
      paddingHorizontal: 10
    }
  });
