import Hash from 'lucide-react-native/icons/hash';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';

import Callout from 'components/common/callout';
import CardList from 'components/common/card-list';
import PhotoTile from 'components/gallery/photo-tile';
import { LARGE_FONT_SCALE } from 'config/constants';
import { useNow } from 'hooks/useNow';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function PhotoGrid({ photos, hashtag, onRefresh }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const now = useNow();
  const footer = hashtag && (
    <Callout
      icon={Hash}
      title={t('gallery.featureTitle')}
      message={t('gallery.featureMessage', { hashtag })}
      style={styles.footer}
    />
  );

  return (
    <CardList
      contentContainerStyle={styles.content}
      data={photos}
      ItemSeparatorComponent={null}
      ListFooterComponent={footer}
      numColumns={fontScale > LARGE_FONT_SCALE ? 1 : 2}
      renderItem={({ item }) => <PhotoTile photo={item} now={now} />}
      onRefresh={onRefresh}
    />
  );
}
