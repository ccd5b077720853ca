import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import ScreenHeader from 'components/common/screen-header';
import SegmentedControl from 'components/common/segmented-control';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

// In points at the default text size. A shorter window needs the title's space for the key's options.
const MIN_HEIGHT_WITH_TITLE = 640;

export default function SectionSwitcher({ sections, value, onChange }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const { fontScale, height } = useWindowDimensions();
  const options = sections.map(section => ({ value: section, label: t(`trees.sections.${section}`) }));

  return (
    <View style={styles.header}>
      {height / fontScale >= MIN_HEIGHT_WITH_TITLE && <ScreenHeader title={t('trees.title')} />}
      <SegmentedControl options={options} value={value} onChange={onChange} />
    </View>
  );
}
