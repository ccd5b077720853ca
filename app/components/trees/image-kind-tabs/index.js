import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IllustrationCard from 'components/trees/illustration-card';
import { IMAGE_KINDS } from 'helpers/treeCatalog';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function ImageKindTabs({ tree, value, onChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View role="tablist" style={styles.tabs}>
      {IMAGE_KINDS.map(imageKind => (
        <IllustrationCard
          key={imageKind}
          role="tab"
          aria-selected={imageKind === value}
          imageUrl={tree.imageUrls[imageKind]}
          label={t(`trees.imageKinds.${imageKind}`)}
          style={[styles.tab, imageKind === value && styles.selectedTab]}
          onPress={() => onChange(imageKind)}
        />
      ))}
    </View>
  );
}
