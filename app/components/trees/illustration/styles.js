import { StyleSheet } from 'react-native';

export default theme =>
  StyleSheet.create({
    frame: {
      alignItems: 'center',
      aspectRatio: 1,
      backgroundColor: theme.colors.illustrationBackground,
      borderRadius: theme.radii.image,
      justifyContent: 'center',
      overflow: 'hidden'
    },
    cutout: { height: '92%', position: 'absolute', width: '92%' },
    texture: { height: '100%', position: 'absolute', width: '100%' }
  });
