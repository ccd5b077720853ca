import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import WoodlandIllustration from 'components/forest/woodland-illustration';
import { useIsConnected } from 'hooks/useIsConnected';
import { useMediaUri } from 'hooks/useMediaUri';
import { usePlatform } from 'hooks/usePlatform';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Fills its parent with the image at the media URL `url`, or with `fallback` when that is absent or fails to load. */
function Photo({ url, fallback = null }) {
  const { Image } = usePlatform().components;
  const uri = useMediaUri(url);
  const isConnected = useIsConnected();
  const [failedRequest, setFailedRequest] = useState(null);

  // A change of either value allows another attempt.
  const hasFailed = failedRequest?.uri === uri && failedRequest.isConnected === isConnected;
  if (!uri || hasFailed) {
    return fallback;
  }

  return (
    <Image
      uri={uri}
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedRequest({ uri, isConnected })}
    />
  );
}

/** The forest's thumbnail or an illustration. With `isHero`, the full photo covers it once that has loaded. */
export default function ForestImage({ forest, isHero = false, style }) {
  const styles = useStyles(createStyles);

  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Photo url={forest.thumbnailUrl} fallback={<WoodlandIllustration seedText={forest.id} />} />
      {isHero && <Photo url={forest.heroImageUrl} />}
    </View>
  );
}
