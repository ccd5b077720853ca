import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import Callout from 'components/common/callout';
import { isPoisonous } from 'helpers/treeCatalog';

export default function HazardWarning({ tree, style }) {
  if (!tree.hazard) {
    return null;
  }

  return (
    <Callout icon={TriangleAlert} tone={isPoisonous(tree) ? 'error' : 'warning'} message={tree.hazard} style={style} />
  );
}
