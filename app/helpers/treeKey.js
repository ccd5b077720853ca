export const MAX_RESULT_COUNT = 3;

/**
 * @typedef {{ trait: string, value: string | null }} Answer A null value means "Not sure".
 */

function matchesAnswer(tree, { trait, value }) {
  return value === null || tree.traits[trait] === value || Boolean(tree.traitVariants[trait]?.includes(value));
}

function countTypicalMatches(tree, answers) {
  return answers.filter(({ trait, value }) => tree.traits[trait] === value).length;
}

/** Returns the trees that match every answer. Those that need fewer variants to match come first. */
function getCandidates(trees, answers) {
  return trees
    .filter(tree => answers.every(answer => matchesAnswer(tree, answer)))
    .sort((first, second) => countTypicalMatches(second, answers) - countTypicalMatches(first, answers));
}

function getAnswerValue(answers, trait) {
  return answers.find(answer => answer.trait === trait)?.value;
}

function getLeafTypes(answers, candidates) {
  const answeredLeafType = getAnswerValue(answers, 'leafType');

  return answeredLeafType ? [answeredLeafType] : candidates.map(tree => tree.leafType);
}

/**
 * Returns one question per trait, in asking order. While both broad and needle trees remain,
 * a question has the options of both, so that no tree lacks its true answer.
 */
function getQuestionsForLeafTypes(questions, leafTypes) {
  const questionsByTrait = new Map();

  for (const question of questions) {
    if (!question.leafTypes.some(leafType => leafTypes.includes(leafType))) {
      continue;
    }

    const merged = questionsByTrait.get(question.trait) ?? question;
    const addedOptions = question.options.filter(option => !findOption(merged, option.value));
    questionsByTrait.set(question.trait, { ...merged, options: [...merged.options, ...addedOptions] });
  }

  return [...questionsByTrait.values()];
}

function findOption(question, value) {
  return question.options.find(option => option.value === value);
}

function addCandidateCounts(question, candidates) {
  const options = question.options.map(option => {
    const answer = { trait: question.trait, value: option.value };

    return { ...option, candidateCount: candidates.filter(tree => matchesAnswer(tree, answer)).length };
  });

  return { ...question, options };
}

function findNextQuestion(unansweredQuestions, candidates) {
  if (candidates.length <= MAX_RESULT_COUNT) {
    return null;
  }

  const canNarrow = ({ candidateCount }) => candidateCount > 0 && candidateCount < candidates.length;
  const nextQuestion = unansweredQuestions
    .map(question => addCandidateCounts(question, candidates))
    .find(question => question.options.some(canNarrow));

  return nextQuestion ?? null;
}

/** Returns the first trait with the most distinct typical values, or null when the candidates share all. */
function findSeparatingTrait(questions, candidates) {
  let separatingTrait = null;
  let highestValueCount = 1;

  for (const { trait } of questions) {
    const valueCount = new Set(candidates.map(tree => tree.traits[trait])).size;

    if (valueCount > highestValueCount) {
      separatingTrait = trait;
      highestValueCount = valueCount;
    }
  }

  return separatingTrait;
}

function getChosenOptions(questions, answers) {
  return questions.flatMap(question => findOption(question, getAnswerValue(answers, question.trait)) ?? []);
}

/**
 * Returns the state of the key after `answers`. `question` is null when the key has finished.
 *
 * @param {Answer[]} answers
 */
export function getKeyState(trees, questions, answers) {
  const candidates = getCandidates(trees, answers);
  const leafTypes = getLeafTypes(answers, candidates.length > 0 ? candidates : trees);
  const pathQuestions = getQuestionsForLeafTypes(questions, leafTypes);
  const unansweredQuestions = pathQuestions.filter(({ trait }) => getAnswerValue(answers, trait) === undefined);
  const question = findNextQuestion(unansweredQuestions, candidates);
  const stepCount = pathQuestions.length;

  return {
    candidates,
    question,
    chosenOptions: getChosenOptions(pathQuestions, answers),
    separatingTrait:
      findSeparatingTrait(unansweredQuestions, candidates) ?? findSeparatingTrait(pathQuestions, candidates),
    stepNumber: question ? pathQuestions.findIndex(({ trait }) => trait === question.trait) + 1 : stepCount,
    stepCount
  };
}

/** Returns `{ trait, option }` for each typical value of `tree`: those of the leaf key, then those that winter adds. */
export function getTypicalOptions(tree, questions) {
  const leafQuestions = getQuestionsForLeafTypes(questions, [tree.leafType]);
  const winterQuestions = getQuestionsForLeafTypes(questions, ['none']).filter(({ trait }) =>
    leafQuestions.every(question => question.trait !== trait)
  );

  return [...leafQuestions, ...winterQuestions]
    .map(question => ({ trait: question.trait, option: findOption(question, tree.traits[question.trait]) }))
    .filter(({ option }) => option);
}
