import MapPin from 'lucide-react-native/icons/map-pin';
import SquareParking from 'lucide-react-native/icons/square-parking';
import Trees from 'lucide-react-native/icons/trees';
import { useTranslation } from 'react-i18next';

import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Section from 'components/common/section';
import Text from 'components/common/text';
import { getArrivalPoint, getCarPark } from 'helpers/distance';
import { formatAddress, formatCoordinates } from 'helpers/format';

export default function LocationSection({ forest }) {
  const { t } = useTranslation();
  const address = formatAddress(forest);
  const hasCarPark = getCarPark(forest) !== null;

  return (
    <Section title={t('forestDetail.locationTitle')}>
      {address !== '' && (
        <ListRow leading={<IconDisc icon={MapPin} />} title={t('forestDetail.address')}>
          <Text selectable variant="secondary">
            {address}
          </Text>
        </ListRow>
      )}
      <ListRow
        leading={<IconDisc icon={hasCarPark ? SquareParking : Trees} />}
        title={t(hasCarPark ? 'forestDetail.carPark' : 'forestDetail.forestPosition')}
      >
        <Text selectable variant="secondary">
          {formatCoordinates(getArrivalPoint(forest))}
        </Text>
        {Boolean(forest.parkingNote) && <Text variant="secondary">{forest.parkingNote}</Text>}
      </ListRow>
    </Section>
  );
}
