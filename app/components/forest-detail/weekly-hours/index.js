import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Text from 'components/common/text';
import { formatWeekdayAndDate } from 'helpers/format';
import { formatDayHours } from 'helpers/openingHoursText';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** `days` is from getWeeklyHours, and starts with today. */
export default function WeeklyHours({ days }) {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();

  return (
    <View style={styles.table}>
      {days.map((day, index) => {
        const font = index === 0 ? 'semiBold' : 'regular';

        return (
          <View key={day.date} accessible style={styles.row}>
            <Text variant="label" font={font}>
              {index === 0 ? t('openingHours.today') : formatWeekdayAndDate(day.date)}
            </Text>
            <Text variant="label" font={font} style={styles.hours}>
              {formatDayHours(day)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}
