import { ScrollView } from 'react-native';

import BottomSheet from 'components/common/bottom-sheet';
import OptionRow from 'components/common/option-row';

/** A single choice from `options`, each `{ value, label, icon }`, that closes on selection. */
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
            isSelected={optionValue === value}
            onPress={() => selectOption(optionValue)}
            {...rowProps}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
