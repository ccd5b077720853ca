import { getKeyState } from 'helpers/treeKey';

function buildQuestion(trait, leafTypes, values) {
  return { trait, leafTypes, options: values.map(value => ({ value })) };
}

function buildTree(id, traits, traitVariants = {}) {
  return { id, leafType: traits.leafType, traits, traitVariants };
}

const QUESTIONS = [
  buildQuestion('leafType', ['broad', 'needle', 'none'], ['broad', 'needle', 'none']),
  buildQuestion('leafShape', ['broad'], ['oval', 'lobed']),
  buildQuestion('leafShape', ['needle'], ['flat-needles']),
  buildQuestion('bud', ['none'], ['brown', 'pointed']),
  buildQuestion('bark', ['broad', 'needle', 'none'], ['smooth', 'ridged', 'white'])
];

const DECIDUOUS = { leafType: ['none'] };
const OVAL_LEAF = { leafType: 'broad', leafShape: 'oval' };

const TREES = [
  buildTree('elm', { ...OVAL_LEAF, bark: 'ridged', bud: 'brown' }, { ...DECIDUOUS, bark: ['smooth'] }),
  buildTree('beech', { ...OVAL_LEAF, bark: 'smooth', bud: 'pointed' }, DECIDUOUS),
  buildTree('alder', { ...OVAL_LEAF, bark: 'ridged', bud: 'brown' }, DECIDUOUS),
  buildTree('willow', { ...OVAL_LEAF, bark: 'ridged', bud: 'brown' }, DECIDUOUS),
  buildTree('yew', { leafType: 'needle', leafShape: 'flat-needles', bark: 'smooth' })
];

function getStateAfter(valuesByTrait) {
  const answers = Object.entries(valuesByTrait).map(([trait, value]) => ({ trait, value }));

  return getKeyState(TREES, QUESTIONS, answers);
}

function getCandidateIdsAfter(valuesByTrait) {
  return getStateAfter(valuesByTrait).candidates.map(tree => tree.id);
}

describe('candidates', () => {
  it('keeps the trees that match an answer', () => {
    expect(getCandidateIdsAfter({ leafType: 'broad' })).toEqual(['elm', 'beech', 'alder', 'willow']);
  });

  it('keeps every tree after "Not sure"', () => {
    expect(getCandidateIdsAfter({ leafType: null })).toHaveLength(5);
  });

  it('lists a typical match before a variant match', () => {
    expect(getCandidateIdsAfter({ leafType: 'broad', bark: 'smooth' })).toEqual(['beech', 'elm']);
  });
});

describe('question', () => {
  it('skips a question that cannot narrow the candidates', () => {
    expect(getStateAfter({ leafType: 'broad' }).question.trait).toBe('bark');
  });

  it('counts a skipped question in the step number', () => {
    expect(getStateAfter({ leafType: 'broad' })).toMatchObject({ stepNumber: 3, stepCount: 3 });
  });

  it('keeps an option that leaves no candidate', () => {
    expect(getStateAfter({ leafType: 'broad' }).question.options).toContainEqual({ value: 'white', candidateCount: 0 });
  });

  it('offers broad and needle options while the leaf type is unknown', () => {
    const { options } = getStateAfter({ leafType: null }).question;

    expect(options.map(option => option.value)).toEqual(['oval', 'lobed', 'flat-needles']);
  });

  it('asks about buds when the tree has no leaves', () => {
    expect(getStateAfter({ leafType: 'none' }).question.trait).toBe('bud');
  });

  it('is null at three candidates', () => {
    expect(getStateAfter({ bark: 'ridged' }).question).toBeNull();
  });

  it('is null when the questions run out with four candidates', () => {
    expect(getStateAfter({ leafType: 'broad', bark: null }).question).toBeNull();
  });
});

describe('separatingTrait', () => {
  it('is the trait in which the candidates differ', () => {
    expect(getStateAfter({ leafType: 'broad', bark: 'smooth' }).separatingTrait).toBe('bark');
  });

  it('is null when the candidates share every trait', () => {
    expect(getStateAfter({ leafType: 'broad', bark: 'ridged' }).separatingTrait).toBeNull();
  });
});
