import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Card from 'components/common/card';
import Section from 'components/common/section';
import Text from 'components/common/text';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const TOPICS = ['account', 'position', 'thirdParties'];

export default function PrivacySection() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <Section title={t('settings.privacyTitle')}>
      <Card style={styles.card}>
        {TOPICS.map(topic => (
          <View key={topic} style={styles.topic}>
            <Text font="semiBold">{t(`settings.privacy.${topic}.title`)}</Text>
            <Text variant="secondary">{t(`settings.privacy.${topic}.body`)}</Text>
          </View>
        ))}
      </Card>
    </Section>
  );
}
