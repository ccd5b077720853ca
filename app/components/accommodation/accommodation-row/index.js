import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';

import AccommodationIllustration from 'components/accommodation/accommodation-illustration';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

/** Opens the operator's booking page when it is pressed. */
export default function AccommodationRow({ accommodation, distanceKm = null, ...rowProps }) {
  const styles = useStyles(createStyles);
  const { colors, sizes } = useTheme();
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const openUrl = useOpenUrl();

  return (
    <ListRow
      role="link"
      leading={<AccommodationIllustration accommodation={accommodation} style={styles.illustration} />}
      title={accommodation.name}
      subtitle={joinDetails([
        distanceKm !== null && formatDistance(distanceKm),
        t(`accommodation.types.${accommodation.type}`)
      ])}
      trailing={<ExternalLink color={colors.textSecondary} size={sizes.icon} />}
      onPress={() => openUrl(accommodation.bookingUrl)}
      {...rowProps}
    >
      <Text variant="label" font="semiBold" color="primary">
        {t('accommodation.viewAndBook')}
      </Text>
    </ListRow>
  );
}
