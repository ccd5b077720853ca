import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from 'components/common/card';
import IconButton from 'components/common/icon-button';
import ListRow from 'components/common/list-row';
import ProgressBar from 'components/common/progress-bar';
import Text from 'components/common/text';
import Illustration from 'components/trees/illustration';
import { getSuggestedTree } from 'helpers/sightings';
import { TREES } from 'helpers/treeCatalog';
import { useOpenTree } from 'hooks/useOpenTree';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function CollectionProgress({ foundTreeIds, onShare }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const openTree = useOpenTree();
  const suggestedTree = getSuggestedTree(foundTreeIds);
  const speciesCount = foundTreeIds.size;
  const progressText = t('sightings.progress', { speciesCount, treeCount: TREES.length });

  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.counts}>
          <Text variant="section">{progressText}</Text>
          <Text variant="secondary">
            {suggestedTree
              ? t('sightings.remaining', { remainingCount: TREES.length - speciesCount })
              : t('sightings.complete')}
          </Text>
        </View>
        <IconButton icon={Share2} label={t('sightings.share')} variant="secondary" onPress={onShare} />
      </View>
      <ProgressBar label={progressText} progress={speciesCount / TREES.length} style={styles.bar} />
      {suggestedTree && (
        <ListRow
          leading={<Illustration imageUrl={suggestedTree.imageUrls.leaf} size={48} />}
          title={suggestedTree.commonName}
          subtitle={t('sightings.suggestion')}
          style={styles.suggestion}
          onPress={() => openTree(suggestedTree.id)}
        />
      )}
    </Card>
  );
}
