import { useTranslation } from 'react-i18next';

import LinkRow from 'components/common/link-row';
import Screen from 'components/common/screen';
import ScrollContent from 'components/common/scroll-content';
import Section from 'components/common/section';
import Text from 'components/common/text';
import { CREDIT_GROUPS } from 'config/credits';
import { useOpenUrl } from 'hooks/useOpenUrl';
import { useTheme } from 'hooks/useTheme';

export default function CreditsScreen() {
  const { spacing } = useTheme();
  const { t } = useTranslation();
  const openUrl = useOpenUrl();

  return (
    <Screen>
      <ScrollContent contentContainerStyle={{ gap: spacing.xl }}>
        <Text color="textSecondary">{t('credits.introduction')}</Text>
        {CREDIT_GROUPS.map(group => (
          <Section key={group.id} title={t(`credits.groups.${group.id}`)}>
            {group.sources.map(({ id, url }) => (
              <LinkRow
                key={id}
                title={t(`credits.sources.${id}.name`)}
                subtitle={t(`credits.sources.${id}.notice`)}
                onPress={() => openUrl(url)}
              >
                <Text variant="label" color="primary">
                  {t(`credits.sources.${id}.licence`)}
                </Text>
              </LinkRow>
            ))}
          </Section>
        ))}
      </ScrollContent>
    </Screen>
  );
}
