import partition from 'lodash/partition';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import ListRow from 'components/common/list-row';
import Text from 'components/common/text';
import CardGrid from 'components/trees/card-grid';
import Illustration from 'components/trees/illustration';
import IllustrationCard from 'components/trees/illustration-card';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

const ROW_LAYOUT_OPTION_COUNT = 3;
const MAX_LARGE_CARD_COUNT = 4;
const MAX_CARD_COUNT_PER_SCREEN = 9;

function OptionRows({ options, onSelect }) {
  const styles = useStyles(createStyles);

  return (
    <View style={styles.list}>
      {options.map(({ value, label, imageUrl }) => (
        <ListRow
          key={value}
          leading={<Illustration imageUrl={imageUrl} size="37%" />}
          title={label}
          style={styles.row}
          onPress={() => onSelect(value)}
        />
      ))}
    </View>
  );
}

function OptionCards({ options, isLarge = false, onSelect }) {
  return (
    <CardGrid maxColumnCount={isLarge ? 2 : 3}>
      {options.map(({ value, label, imageUrl }) => (
        <IllustrationCard
          key={value}
          imageUrl={imageUrl}
          label={label}
          labelVariant={isLarge ? 'body' : 'label'}
          onPress={() => onSelect(value)}
        />
      ))}
    </CardGrid>
  );
}

export default function KeyOptions({ options, onSelect }) {
  const { t } = useTranslation();

  if (options.length === ROW_LAYOUT_OPTION_COUNT) {
    return <OptionRows options={options} onSelect={onSelect} />;
  }
  if (options.length <= MAX_CARD_COUNT_PER_SCREEN) {
    return <OptionCards options={options} isLarge={options.length <= MAX_LARGE_CARD_COUNT} onSelect={onSelect} />;
  }

  // Options that leave no candidate stay selectable, but must not push the others off the screen.
  const [matchingOptions, otherOptions] = partition(options, option => option.candidateCount > 0);

  return (
    <>
      <OptionCards options={matchingOptions} onSelect={onSelect} />
      {otherOptions.length > 0 && <Text variant="row">{t('treeKey.otherOptions')}</Text>}
      <OptionCards options={otherOptions} onSelect={onSelect} />
    </>
  );
}
