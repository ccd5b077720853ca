import { min } from 'date-fns/min';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconDisc from 'components/common/icon-disc';
import PickerField from 'components/sightings/picker-field';
import { formatSightingDate } from 'helpers/sightings';
import { getUkDate } from 'helpers/ukTime';
import { useNow } from 'hooks/useNow';
import { usePlatform } from 'hooks/usePlatform';
import { useTheme } from 'hooks/useTheme';

export default function DateField({ seenAt, onChange }) {
  const { DatePicker } = usePlatform().components;
  const { colors } = useTheme();
  const { t } = useTranslation();
  const now = useNow();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function selectDate(date) {
    // The picker keeps the time of day, which on today's date can be in the future.
    onChange(min([date, new Date()]).toISOString());
  }

  return (
    <PickerField
      label={t('sightingForm.date')}
      leading={<IconDisc icon={CalendarDays} />}
      value={formatSightingDate(seenAt)}
      subtitle={getUkDate(seenAt) === getUkDate(now) && t('sightingForm.today')}
      aria-expanded={isPickerOpen}
      onPress={() => setIsPickerOpen(!isPickerOpen)}
    >
      {isPickerOpen && (
        <DatePicker
          accentColor={colors.primary}
          maximumDate={now}
          value={new Date(seenAt)}
          onChange={selectDate}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </PickerField>
  );
}
