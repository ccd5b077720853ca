import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import HazardBadge from 'components/trees/hazard-badge';
import Illustration from 'components/trees/illustration';
import { useOpenTree } from 'hooks/useOpenTree';
import { useSightings } from 'hooks/useSightings';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

function FoundMark() {
  const styles = useStyles(createStyles);
  const { colors } = useTheme();
  const { t } = useTranslation();

  return (
    <View style={styles.foundMark}>
      <CircleCheck color={colors.surface} fill={colors.primary} size={30} />
      <Text variant="caption" color="primary" maxFontSizeMultiplier={1.3}>
        {t('trees.found')}
      </Text>
    </View>
  );
}

export default function TreeRow({ tree }) {
  const { foundTreeIds } = useSightings();
  const openTree = useOpenTree();

  return (
    <ListRow
      leading={<Illustration imageUrl={tree.imageUrls.leaf} size={68} />}
      title={tree.commonName}
      trailing={foundTreeIds.has(tree.id) ? <FoundMark /> : null}
      onPress={() => openTree(tree.id)}
    >
      <Text variant="secondary" font="italic">
        {tree.latinName}
      </Text>
      <HazardBadge tree={tree} />
    </ListRow>
  );
}
