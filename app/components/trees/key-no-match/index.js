import SearchX from 'lucide-react-native/icons/search-x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from 'components/common/chip';
import EmptyState from 'components/common/empty-state';
import ScrollContent from 'components/common/scroll-content';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function KeyNoMatch({ chosenOptions }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <ScrollContent>
      <EmptyState icon={SearchX} title={t('treeKey.noMatchTitle')} message={t('treeKey.noMatchMessage')}>
        <View style={styles.answers}>
          {chosenOptions.map((option, index) => (
            <Chip key={index} label={option.label} />
          ))}
        </View>
      </EmptyState>
    </ScrollContent>
  );
}
