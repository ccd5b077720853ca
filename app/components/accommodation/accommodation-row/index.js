import { useTranslation } from 'react-i18next';

import AccommodationIllustration from 'components/accommodation/accommodation-illustration';
import LinkRow from 'components/common/link-row';
import Text from 'components/common/text';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** Opens the operator's booking page when it is pressed. */
export default function AccommodationRow({ accommodation, distanceKm = null, ...rowProps }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const formatDistance = useFormatDistance();
  const openUrl = useOpenUrl();

  return (
    <LinkRow
      leading={<AccommodationIllustration accommodation={accommodation} style={styles.illustration} />}
      title={accommodation.name}
      subtitle={joinDetails([
        distanceKm !== null && formatDistance(distanceKm),
        t(`accommodation.types.${accommodation.type}`)
      ])}
      onPress={() => openUrl(accommodation.bookingUrl)}
      {...rowProps}
    >
      <Text variant="label" font="semiBold" color="primary">
        {t('accommodation.viewAndBook')}
      </Text>
    </LinkRow>
  );
}
