import { addSighting } from 'store/sightings';
import reduceTreeGuide, { addAnswer } from 'store/treeGuide';

const ANSWER = { trait: 'leafType', value: 'needle' };

it('ignores a second answer for the same trait', () => {
  const state = reduceTreeGuide(undefined, addAnswer(ANSWER));

  expect(reduceTreeGuide(state, addAnswer({ trait: 'leafType', value: 'broad' })).answers).toEqual([ANSWER]);
});

it('restarts the key when a sighting is added', () => {
  const state = reduceTreeGuide(undefined, addAnswer(ANSWER));

  expect(reduceTreeGuide(state, addSighting({ treeId: 'yew' })).answers).toEqual([]);
});
