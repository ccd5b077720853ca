import { Keyboard, View } from 'react-native';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import { joinDetails } from 'helpers/format';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A labelled form row that shows `value` and opens a picker. `children` appear below the row. */
export default function PickerField({ label, value, subtitle, onPress, children, ...rowProps }) {
  const styles = useStyles(createStyles);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View style={styles.field}>
      <Text variant="label" color="textSecondary" aria-hidden>
        {label}
      </Text>
      <ListRow
        aria-label={`${label}: ${joinDetails([value, subtitle])}`}
        title={value}
        subtitle={subtitle}
        onPress={openPicker}
        {...rowProps}
      />
      {children}
    </View>
  );
}
