import range from 'lodash/range';

import SkeletonGroup from 'components/common/skeleton-group';
import SkeletonRow from 'components/common/skeleton-row';

export default function SkeletonList({ rowCount, imageSize, style }) {
  return (
    <SkeletonGroup style={style}>
      {range(rowCount).map(index => (
        <SkeletonRow key={index} imageSize={imageSize} />
      ))}
    </SkeletonGroup>
  );
}
