import Undo2 from 'lucide-react-native/icons/undo-2';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';

import Button from 'components/common/button';
import ScrollContent from 'components/common/scroll-content';
import KeyHeading from 'components/trees/key-heading';
import KeyNoMatch from 'components/trees/key-no-match';
import KeyOptions from 'components/trees/key-options';
import KeyProgress from 'components/trees/key-progress';
import KeyResults from 'components/trees/key-results';
import { KEY_QUESTIONS, TREES } from 'helpers/treeCatalog';
import { getKeyState } from 'helpers/treeKey';
import { useStyles } from 'hooks/useStyles';
import { addAnswer, clearAnswers, selectAnswers, undoAnswer } from 'store/treeGuide';

import createStyles from './styles';

const STEP_FADE_DURATION_MS = 180;

function KeyStep({ keyState, onAnswer }) {
  const styles = useStyles(createStyles);
  const { candidates, chosenOptions, question, separatingTrait } = keyState;

  if (candidates.length === 0) {
    return <KeyNoMatch chosenOptions={chosenOptions} />;
  }
  if (!question) {
    return <KeyResults candidates={candidates} separatingTrait={separatingTrait} />;
  }

  return (
    <ScrollContent contentContainerStyle={styles.question}>
      <KeyHeading title={question.prompt} hint={question.hint} />
      <KeyOptions options={question.options} onSelect={onAnswer} />
    </ScrollContent>
  );
}

export default function TreeKey() {
  const styles = useStyles(createStyles);
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const answers = useSelector(selectAnswers);
  const keyState = getKeyState(TREES, KEY_QUESTIONS, answers);
  const { candidates, question, stepCount, stepNumber } = keyState;

  const answerQuestion = value => dispatch(addAnswer({ trait: question.trait, value }));

  return (
    <>
      <View style={styles.progress}>
        <KeyProgress candidateCount={candidates.length} stepCount={stepCount} stepNumber={stepNumber} />
      </View>
      {/* The key remounts each step, which resets its scroll offset. */}
      <Animated.View key={answers.length} entering={FadeIn.duration(STEP_FADE_DURATION_MS)} style={styles.step}>
        <KeyStep keyState={keyState} onAnswer={answerQuestion} />
      </Animated.View>
      <View style={styles.actions}>
        {answers.length > 0 && (
          <Button
            icon={Undo2}
            label={t('common.back')}
            variant={candidates.length === 0 ? 'primary' : 'secondary'}
            style={styles.action}
            onPress={() => dispatch(undoAnswer())}
          />
        )}
        {question ? (
          <Button
            label={t('treeKey.notSure')}
            variant="secondary"
            style={styles.action}
            onPress={() => answerQuestion(null)}
          />
        ) : (
          <Button
            label={t('treeKey.restart')}
            variant="secondary"
            style={styles.action}
            onPress={() => dispatch(clearAnswers())}
          />
        )}
      </View>
    </>
  );
}
