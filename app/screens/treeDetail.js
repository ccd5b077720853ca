import Check from 'lucide-react-native/icons/check';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import BottomTray from 'components/common/bottom-tray';
import Button from 'components/common/button';
import Card from 'components/common/card';
import HeroLayout from 'components/common/hero-layout';
import Section from 'components/common/section';
import CardGrid from 'components/trees/card-grid';
import HazardWarning from 'components/trees/hazard-warning';
import ImageKindTabs from 'components/trees/image-kind-tabs';
import SafetyRule from 'components/trees/safety-rule';
import TextCard from 'components/trees/text-card';
import TreeFeature from 'components/trees/tree-feature';
import TreeHeading from 'components/trees/tree-heading';
import TreeHero from 'components/trees/tree-hero';
import TreeRow from 'components/trees/tree-row';
import { getTree, getTreeFeatures } from 'helpers/treeCatalog';
import { useNavigation } from 'hooks/useNavigation';
import { SCREENS } from 'navigation/screenNames';

export default function TreeDetailScreen({ treeId }) {
  const { t } = useTranslation();
  const { pushScreen } = useNavigation();
  const [imageKind, setImageKind] = useState('leaf');
  const tree = getTree(treeId);

  const hero = (
    <TreeHero
      imageUrl={tree.imageUrls[imageKind]}
      onPress={() => pushScreen(SCREENS.treeImage, { treeId, imageKind })}
    />
  );
  const footer = (
    <BottomTray>
      <Button
        icon={Check}
        label={t('trees.logSighting')}
        onPress={() => pushScreen(SCREENS.sightingForm, { treeId })}
      />
    </BottomTray>
  );

  return (
    <HeroLayout title={tree.commonName} hero={hero} heroHeightRatio={0.4} footer={footer}>
      <ImageKindTabs tree={tree} value={imageKind} onChange={setImageKind} />
      <TreeHeading tree={tree} />
      <HazardWarning tree={tree} />
      {Boolean(tree.identificationHint) && (
        <TextCard icon={Search} title={t('trees.hintTitle')} text={tree.identificationHint} />
      )}
      <TextCard background="primaryContainer" icon={Lightbulb} title={t('trees.factsTitle')} text={tree.facts} />
      <Section title={t('trees.featuresTitle')}>
        <Card>
          <CardGrid maxColumnCount={2} largeTextColumnCount={1}>
            {getTreeFeatures(tree).map(feature => (
              <TreeFeature key={feature.trait} feature={feature} />
            ))}
          </CardGrid>
        </Card>
      </Section>
      {tree.similarSpecies.length > 0 && (
        <Section title={t('trees.similarTitle')}>
          {tree.similarSpecies.map(similarTreeId => (
            <TreeRow key={similarTreeId} tree={getTree(similarTreeId)} />
          ))}
        </Section>
      )}
      <SafetyRule />
    </HeroLayout>
  );
}
