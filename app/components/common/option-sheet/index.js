import { ScrollView } from 'react-native';

import BottomSheet from 'components/common/bottom-sheet';
import OptionRow from 'components/common/option-row';

/**
 * A sheet of `options`, each `{ value, label, icon, isDestructive }`, that closes on selection.
 * With `value` it is a single choice, and without it a list of actions.
 */
export default function OptionSheet({ title, options, value, onSelect, onClose }) {
  function selectOption(optionValue) {
    onClose();
    onSelect(optionValue);
  }

  return (
    <BottomSheet title={title} onClose={onClose}>
      <ScrollView>
        {options.map(({ value: optionValue, ...rowProps }) => (
          <OptionRow
            key={rowProps.label}
            isSelected={value === undefined ? undefined : optionValue === value}
            onPress={() => selectOption(optionValue)}
            {...rowProps}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
