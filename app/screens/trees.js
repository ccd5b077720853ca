import { useDispatch, useSelector } from 'react-redux';

import Screen from 'components/common/screen';
import SightingList from 'components/sightings/sighting-list';
import SectionSwitcher from 'components/trees/section-switcher';
import TreeKey from 'components/trees/tree-key';
import TreeList from 'components/trees/tree-list';
import { selectSection, showSection } from 'store/treeGuide';

const COMPONENTS_BY_SECTION = { key: TreeKey, list: TreeList, sightings: SightingList };

export default function TreesScreen() {
  const dispatch = useDispatch();
  const section = useSelector(selectSection);
  const SectionContent = COMPONENTS_BY_SECTION[section];

  return (
    <Screen>
      <SectionSwitcher
        sections={Object.keys(COMPONENTS_BY_SECTION)}
        value={section}
        onChange={nextSection => dispatch(showSection(nextSection))}
      />
      <SectionContent />
    </Screen>
  );
}
