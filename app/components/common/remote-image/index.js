import ImageIcon from 'lucide-react-native/icons/image';
import { StyleSheet, View } from 'react-native';

import { usePlatform } from 'hooks/usePlatform';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** A decorative image over an icon, which remains visible if the image does not load. */
export default function RemoteImage({ uri, style }) {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { Image } = usePlatform().components;

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <ImageIcon color={colors.primary} />
      <Image uri={uri} resizeMode="cover" style={StyleSheet.absoluteFill} />
    </View>
  );
}
