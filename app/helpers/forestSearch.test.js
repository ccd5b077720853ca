import { findForestsByName } from 'helpers/forestSearch';

function findNames(names, searchText) {
  return findForestsByName(
    names.map(name => ({ name })),
    searchText
  ).map(forest => forest.name);
}

it.each(['abbots', 'ABBOT’S WOOD', 'wood abb'])('finds "Abbot\'s Wood" for "%s"', searchText => {
  expect(findNames(["Abbot's Wood", 'Kielder'], searchText)).toEqual(["Abbot's Wood"]);
});

it('lists a name that starts with the search text first', () => {
  expect(findNames(['Abbey Woods', 'Woodbury'], 'wood')).toEqual(['Woodbury', 'Abbey Woods']);
});

it('finds nothing for punctuation alone', () => {
  expect(findNames(['Kielder'], '.*')).toEqual([]);
});
