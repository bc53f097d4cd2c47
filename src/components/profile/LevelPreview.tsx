import Lightbulb from 'lucide-react-native/icons/lightbulb';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../config/tokens';
import {emptyMemory, factKey, nextQuestion, rangeAdvice} from '../../questions';
import type {Level} from '../../types/profile';
import type {Question} from '../../types/question';
import {seededRandom} from '../../utils/random';
import {Notice} from '../common/Notice';
import {Pill} from '../common/Pill';
import {Words} from '../common/Words';
import {MathSentence} from '../teaching/MathSentence';

const SAMPLES = 3;

/** Seeded, so they change with the level and not with each letter of the name. */
function sampleQuestions(level: Level): Question[] {
  const random = seededRandom(level.rangeMax + level.difficulty);
  const drawn = Array.from({length: SAMPLES * 4}, (_, turn) =>
    nextQuestion(
      {...level, skills: [level.skills.at(-1 - (turn % level.skills.length))!]},
      emptyMemory,
      random,
    ),
  );
  const keys = drawn.map(factKey);
  return drawn
    .filter((_, turn) => keys.indexOf(keys[turn]) === turn)
    .slice(0, SAMPLES);
}

interface LevelPreviewProps {
  level: Level;
  onChange(change: Partial<Level>): void;
}

/** What a level will ask, and a better setting where it makes poor practice. */
export function LevelPreview({
  level,
  onChange,
}: LevelPreviewProps): ReactElement {
  const {t} = useTranslation();
  const advice = rangeAdvice(level);
  const {rangeMin, rangeMax, difficulty} = advice?.better ?? level;
  return (
    <>
      <View
        role="group"
        aria-label={t('profile.level.samples')}
        style={styles.samples}>
        <Words variant="caption" soft centered>
          {t('profile.level.samples')}
        </Words>
        {sampleQuestions(level).map(question => (
          <MathSentence
            key={factKey(question)}
            question={question}
            width={260}
            height={38}
          />
        ))}
      </View>
      {advice && (
        <Notice
          kind="warning"
          icon={Lightbulb}
          message={t(`profile.level.${advice.problem}`, {
            skill: t(`common.skills.${advice.skill}`),
          })}>
          <Pill
            tone="mint"
            label={t(
              difficulty === level.difficulty
                ? 'profile.level.useRange'
                : 'profile.level.useRangeAndDifficulty',
              {min: rangeMin, max: rangeMax, difficulty},
            )}
            onPress={() => onChange({rangeMin, rangeMax, difficulty})}
          />
        </Notice>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  samples: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.md,
    borderRadius: RADIUS.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.paperEdge,
  },
});
