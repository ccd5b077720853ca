import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Badge from 'components/common/badge';
import Card from 'components/common/card';
import Section from 'components/common/section';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const STEPS = ['call', 'position', 'details', 'wait'];

export default function EmergencyAdvice() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <Section title={t('currentLocation.emergency.title')}>
      <Card style={styles.card}>
        {STEPS.map((step, index) => (
          <View key={step} accessible style={styles.step}>
            <Badge label={String(index + 1)} tone="error" style={styles.number} />
            <Text style={styles.text}>{t(`currentLocation.emergency.${step}`)}</Text>
          </View>
        ))}
        <Text variant="secondary">{t('currentLocation.emergency.noSignal')}</Text>
      </Card>
    </Section>
  );
}
