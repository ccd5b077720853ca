import { Image, View } from 'react-native';

import images from 'assets/trees/images';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A square, bundled illustration. It is decorative: the text or button that encloses it carries the label. */
export default function Illustration({ imageUrl, size, style }) {
  const styles = useStyles(createStyles);
  const isTexture = imageUrl.endsWith('/bark.webp');

  return (
    <View aria-hidden style={[styles.frame, { width: size }, style]}>
      <Image
        fadeDuration={0}
        resizeMode={isTexture ? 'cover' : 'contain'}
        source={images[imageUrl]}
        style={isTexture ? styles.texture : styles.cutout}
      />
    </View>
  );
}
