import { View } from 'react-native';

import Card from 'components/common/card';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import HazardWarning from 'components/trees/hazard-warning';
import Illustration from 'components/trees/illustration';
import TreeFeature from 'components/trees/tree-feature';
import { getTreeFeatures } from 'helpers/treeCatalog';
import { useOpenTree } from 'hooks/useOpenTree';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function CandidateCard({ tree, separatingTrait }) {
  const styles = useStyles(createStyles);
  const openTree = useOpenTree();
  // Without a separating trait, the species' own fruit is the picture that differs most after the leaf.
  const feature = getTreeFeatures(tree).find(({ trait }) => trait === (separatingTrait ?? 'fruit'));

  return (
    <Card style={styles.card} onPress={() => openTree(tree.id)}>
      <ListRow
        leading={<Illustration imageUrl={tree.imageUrls.leaf} size={100} />}
        title={tree.commonName}
        style={styles.summary}
      >
        <Text variant="secondary" font="italic">
          {tree.latinName}
        </Text>
        <View style={styles.feature}>{feature && <TreeFeature feature={feature} />}</View>
      </ListRow>
      <HazardWarning tree={tree} style={styles.hazard} />
      {Boolean(tree.identificationHint) && <Text>{tree.identificationHint}</Text>}
    </Card>
  );
}
