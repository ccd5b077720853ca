import ForestImage from 'components/forest/forest-image';
import { useTheme } from 'hooks/useTheme';

export default function ForestThumbnail({ forest, width = 80, height = 72 }) {
  const { radii } = useTheme();

  return <ForestImage forest={forest} style={{ borderRadius: radii.image, height, width }} />;
}
