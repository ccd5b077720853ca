import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    track: {
      backgroundColor: theme.colors.border,
      borderRadius: theme.radii.sheet,
      flexDirection: 'row',
      flexWrap: 'wrap'
    },
    segment: {
      borderColor: theme.colors.border,
      borderRadius: theme.radii.sheet,
      borderWidth: 3,
      flexGrow: 1,
      justifyContent: 'center',
      maxWidth: '100%',
      minHeight: theme.sizes.touchTarget,
      paddingHorizontal: theme.spacing.md
    },
    selectedSegment: { backgroundColor: theme.colors.surface },
    label: { textAlign: 'center' }
  });
