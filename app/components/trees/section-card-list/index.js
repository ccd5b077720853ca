import CardList from 'components/common/card-list';
import { useStyles } from 'hooks/useStyles';

import createStyles from './styles';

/** A CardList without a top margin, for a section of the Trees tab, whose fixed header supplies one. */
export default function SectionCardList(listProps) {
  const styles = useStyles(createStyles);

  return (
    <CardList
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      ListHeaderComponentStyle={styles.header}
      {...listProps}
    />
  );
}
