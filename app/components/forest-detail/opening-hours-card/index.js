import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Card from 'components/common/card';
import IconDisc from 'components/common/icon-disc';
import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import WeeklyHours from 'components/forest-detail/weekly-hours';
import { STATUS_TONES } from 'components/forest/statusTones';
import { getOpeningStatus, getWeeklyHours } from 'helpers/openingHours';
import { formatStatusDetail } from 'helpers/openingHoursText';
import { useStyles } from 'hooks/useStyles';
import { useTheme } from 'hooks/useTheme';

import createStyles from './styles';

export default function OpeningHoursCard({ forest, now }) {
  const styles = useStyles(createStyles);
  const { colors, sizes, tones } = useTheme();
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);

  const status = getOpeningStatus(forest, now);
  const days = getWeeklyHours(forest, now);
  const tone = STATUS_TONES[status.state];
  const Chevron = isExpanded ? ChevronUp : ChevronDown;
  const disclosureProps = days.some(day => day.isListed) && {
    accessibilityHint: t('openingHours.weeklyTableHint'),
    'aria-expanded': isExpanded,
    trailing: <Chevron color={colors.textSecondary} size={sizes.icon} />,
    onPress: () => setIsExpanded(!isExpanded)
  };

  return (
    <Card style={styles.card}>
      <ListRow
        leading={<IconDisc icon={Clock} tone={tone} />}
        title={t(`openingHours.state.${status.state}`)}
        titleStyle={{ color: colors[tones[tone].content] }}
        subtitle={formatStatusDetail(status, days[0], now)}
        {...disclosureProps}
      />
      {isExpanded && <WeeklyHours days={days} />}
      {Boolean(forest.openingNote) && (
        <Text variant="secondary" style={styles.note}>
          {forest.openingNote}
        </Text>
      )}
    </Card>
  );
}
