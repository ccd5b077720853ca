import { Image, View } from 'react-native';

import images from 'assets/trees/images';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A square, bundled illustration. It is decorative: the text or button that encloses it carries the label. */
export default function Illustration({ imageUrl, size, isZoomable = false, style }) {
  const styles = useStyles(createStyles);
  const isTexture = imageUrl.endsWith('/bark.webp');

  return (
    <View aria-hidden style={[styles.frame, { width: size }, style]}>
      <Image
        fadeDuration={0}
        // By default Android decodes a bundled image whole, which is 3.2 MB for each thumbnail.
        resizeMethod={isZoomable ? 'scale' : 'resize'}
        resizeMode={isTexture ? 'cover' : 'contain'}
        source={images[imageUrl]}
        style={isTexture ? styles.texture : styles.cutout}
      />
    </View>
  );
}
