import reducer, { addFavourite, selectIsFavourite } from 'store/favourites';

describe('with the forest id "constructor"', () => {
  it('is not a favourite initially', () => {
    expect(selectIsFavourite({ favourites: { byForestId: {} } }, 'constructor')).toBe(false);
  });

  it('can be added', () => {
    expect(Object.keys(reducer(undefined, addFavourite('constructor')).byForestId)).toEqual(['constructor']);
  });
});
