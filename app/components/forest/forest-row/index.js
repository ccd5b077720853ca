import ListRow from 'components/common/list-row';
import ForestThumbnail from 'components/forest/forest-thumbnail';
import StatusLine from 'components/forest/status-line';
import { joinDetails } from 'helpers/format';
import { useFormatDistance } from 'hooks/useFormatDistance';

export default function ForestRow({ forest, distanceKm = null, now, ...rowProps }) {
  const formatDistance = useFormatDistance();

  return (
    <ListRow
      leading={<ForestThumbnail forest={forest} />}
      title={forest.name}
      subtitle={joinDetails([distanceKm !== null && formatDistance(distanceKm), forest.region])}
      {...rowProps}
    >
      <StatusLine forest={forest} now={now} />
    </ListRow>
  );
}
