import { StyleSheet } from 'react-native';

export default () =>
  StyleSheet.create({
    medal: { alignItems: 'center', justifyContent: 'center' },
    shape: { position: 'absolute' },
    illustration: { backgroundColor: 'transparent' },
    unearnedIllustration: { opacity: 0.5 }
  });
