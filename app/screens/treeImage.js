import Screen from 'components/common/screen';
import ImageViewer from 'components/trees/image-viewer';
import { getTree } from 'helpers/treeCatalog';

export default function TreeImageScreen({ treeId, imageKind }) {
  return (
    <Screen>
      <ImageViewer tree={getTree(treeId)} initialImageKind={imageKind} />
    </Screen>
  );
}
