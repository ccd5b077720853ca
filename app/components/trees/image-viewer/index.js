import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import BackButton from 'components/common/back-button';
import Text from 'components/common/text';
import Illustration from 'components/trees/illustration';
import ImageKindTabs from 'components/trees/image-kind-tabs';
import { IMAGE_KINDS } from 'helpers/treeCatalog';
import { useLayoutSize } from 'hooks/useLayoutSize';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const MAX_SCALE = 3;

export default function ImageViewer({ tree, initialImageKind }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const galleryRef = useRef(null);
  const [imageKind, setImageKind] = useState(initialImageKind);
  const [viewSize, handleLayout] = useLayoutSize();
  const imageSize = viewSize ? Math.min(viewSize.width, viewSize.height) : 0;

  function renderImage(kind) {
    const label = t('trees.imageLabel', { name: tree.commonName, imageKind: t(`trees.imageKinds.${kind}`) });

    return (
      <View accessible role="img" aria-label={label} aria-hidden={kind !== imageKind}>
        <Illustration isZoomable imageUrl={tree.imageUrls[kind]} size={imageSize} style={styles.illustration} />
      </View>
    );
  }

  return (
    <>
      <View style={styles.header}>
        <BackButton variant="surface" />
        <View style={styles.titles}>
          <Text variant="row" role="heading">
            {tree.commonName}
          </Text>
          <Text variant="secondary">{t('trees.zoomHint')}</Text>
        </View>
      </View>
      <View style={styles.gallery} onLayout={handleLayout}>
        <Gallery
          ref={galleryRef}
          data={IMAGE_KINDS}
          initialIndex={IMAGE_KINDS.indexOf(initialImageKind)}
          maxScale={MAX_SCALE}
          renderItem={renderImage}
          onIndexChange={index => setImageKind(IMAGE_KINDS[index])}
        />
      </View>
      <View style={styles.tabs}>
        <ImageKindTabs
          tree={tree}
          value={imageKind}
          onChange={kind => galleryRef.current.setIndex(IMAGE_KINDS.indexOf(kind))}
        />
      </View>
    </>
  );
}
