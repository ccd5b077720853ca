import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A secondary row of the preview card. */
export default function PreviewLink({ icon, ...rowProps }) {
  const styles = useStyles(createStyles);

  return <ListRow leading={<IconDisc icon={icon} size={32} />} titleStyle={styles.title} {...rowProps} />;
}
