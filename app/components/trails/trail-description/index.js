import Accessibility from 'lucide-react-native/icons/accessibility';
import Footprints from 'lucide-react-native/icons/footprints';
import Mountain from 'lucide-react-native/icons/mountain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from 'components/common/chip';
import Section from 'components/common/section';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

export default function TrailDescription({ trail: { description, surface, stepFree } }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  if (description === null && surface === null && stepFree === null) {
    return null;
  }

  return (
    <Section title={t('trail.about')}>
      {description !== null && <Text>{description}</Text>}
      <View style={styles.chips}>
        {surface !== null && <Chip icon={Footprints} label={surface} />}
        {stepFree === true && <Chip icon={Accessibility} label={t('trail.stepFree')} />}
        {stepFree === false && <Chip icon={Mountain} label={t('trail.notStepFree')} />}
      </View>
    </Section>
  );
}
