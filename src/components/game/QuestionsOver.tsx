import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {SPACE} from '../../config/tokens';
import {useAnnouncement} from '../../hooks/useAnnouncement';
import {Card} from '../common/Card';
import {Words} from '../common/Words';
import {TangramCat} from '../scenery/TangramCat';
import type {PanelLayout} from './panelLayout';

interface QuestionsOverProps {
  layout: PanelLayout;
}

/** Takes the room of the question and its answers, so the puzzle stays put. */
export function QuestionsOver({layout}: QuestionsOverProps): ReactElement {
  const {t} = useTranslation();
  const message = t('game.questionsOver');
  useAnnouncement(message);
  const height = layout.cardHeight + layout.gap + layout.answersHeight;
  const isTall = height > layout.deskWidth * 0.8;
  return (
    <Card style={[styles.card, !isTall && styles.row, {height}]}>
      <TangramCat
        pose="cheer"
        size={
          isTall
            ? height / 2
            : Math.min(height - SPACE.xxl, layout.deskWidth * 0.32)
        }
      />
      <Words
        variant={isTall ? 'title' : 'heading'}
        centered={isTall}
        style={styles.message}>
        {message}
      </Words>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {alignItems: 'center', justifyContent: 'center'},
  row: {flexDirection: 'row'},
  message: {flexShrink: 1},
});
