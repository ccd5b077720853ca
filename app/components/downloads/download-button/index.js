import DownloadControl from 'components/downloads/download-control';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function DownloadButton({ forest }) {
  const styles = useStyles(createStyles);

  return <DownloadControl forest={forest} style={styles.button} />;
}
