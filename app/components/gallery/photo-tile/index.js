import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from 'components/common/card';
import RemoteImage from 'components/common/remote-image';
import Text from 'components/common/text';
import { formatDate } from 'helpers/format';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function PhotoTile({ photo, now }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  const date = formatDate(photo.postedAt, now);

  return (
    <Card
      role="link"
      aria-label={t('gallery.photoLabel', { handle: photo.handle, date })}
      style={styles.tile}
      onPress={() => openUrl(photo.permalink)}
    >
      <RemoteImage uri={photo.imageUrl} style={styles.image} />
      <View style={styles.caption}>
        <Text variant="label" numberOfLines={1}>
          @{photo.handle}
        </Text>
        <Text variant="caption" color="textSecondary" font="regular">
          {date}
        </Text>
      </View>
    </Card>
  );
}
