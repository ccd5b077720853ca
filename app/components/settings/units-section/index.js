import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import Section from 'components/common/section';
import SegmentedControl from 'components/common/segmented-control';
import { selectUnits, setUnits } from 'store/settings';

const UNITS = ['km', 'mi'];

export default function UnitsSection() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);

  return (
    <Section title={t('settings.unitsTitle')}>
      <SegmentedControl
        aria-label={t('settings.unitsTitle')}
        options={UNITS.map(value => ({ value, label: t(`settings.units.${value}`) }))}
        value={units}
        onChange={value => dispatch(setUnits(value))}
      />
    </Section>
  );
}
