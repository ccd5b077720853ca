import { findTreesByName, getTree, getTreeFeatures } from 'helpers/treeCatalog';

it.each([
  ['thorn', ['alder-buckthorn', 'blackthorn', 'hawthorn']],
  [' OAK  red ', ['red-oak']],
  ['small leaved', ['small-leaved-lime']],
  ['taxus', ['yew']],
  ['.*', []]
])('finds trees by the name "%s"', (searchText, expectedIds) => {
  expect(findTreesByName(searchText).map(tree => tree.id)).toEqual(expectedIds);
});

it("illustrates a feature with the tree's own image", () => {
  expect(getTreeFeatures(getTree('ash'))).toContainEqual({
    trait: 'bark',
    label: 'Cracks and ridges',
    imageUrl: 'trees/ash/bark.webp'
  });
});

it('lists no bud features for an evergreen', () => {
  expect(getTreeFeatures(getTree('holly')).map(feature => feature.trait)).not.toContain('bud');
});
