import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ScreenHeader from 'components/common/screen-header';
import SegmentedControl from 'components/common/segmented-control';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function SectionSwitcher({ sections, value, onChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const options = sections.map(section => ({ value: section, label: t(`trees.sections.${section}`) }));

  return (
    <View style={styles.header}>
      <ScreenHeader title={t('trees.title')} />
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}
