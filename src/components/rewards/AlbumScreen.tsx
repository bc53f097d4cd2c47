import {CommonActions} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useProfile} from '../../hooks/useAppStore';
import {useFigureName} from '../../hooks/useFigureName';
import {usePlayer} from '../../hooks/usePlayer';
import type {Sticker} from '../../types/sticker';
import {useStartGame} from '../home/useStartGame';
import type {ScreenProps} from '../layout/navigation';
import {Page, PAGE_GUTTER} from '../layout/Page';
import {Unready} from '../progress/Unready';
import {AlbumSlot} from './AlbumSlot';
import {AlbumTally} from './AlbumTally';
import {FigurePages} from './FigurePages';
import {StickerDialog} from './StickerDialog';

interface AlbumProps {
  profileId: string;
  stickers: readonly Sticker[];
}

function Album({profileId, stickers}: AlbumProps): ReactElement {
  const nameOf = useFigureName();
  const [opened, setOpened] = useState<{sticker: Sticker; figure: string}>();
  const byFigure = new Map(
    stickers.map(sticker => [sticker.tangramId, sticker]),
  );
  const newest = stickers.reduce<Sticker | undefined>(
    (best, each) => (best && best.earnedAt > each.earnedAt ? best : each),
    undefined,
  );
  // A fresh stack, because the game's summary leads to the album again.
  const startGame = useStartGame((name, params) =>
    CommonActions.reset({
      index: 2,
      routes: [
        {name: 'Home'},
        {name: 'Stickers', params: {profileId}},
        {name, params},
      ],
    }),
  );
  const play = (tangramId: string): void =>
    startGame({name: 'Game', params: {profileIds: [profileId], tangramId}});
  return (
    <>
      <AlbumTally collected={stickers.length} />
      <FigurePages
        solvedIds={new Set(byFigure.keys())}
        startAt={newest?.tangramId}
        renderFigure={(tangram, width) => {
          const sticker = byFigure.get(tangram.id);
          const press = (): void =>
            sticker
              ? setOpened({sticker, figure: nameOf(tangram)})
              : play(tangram.id);
          return (
            <AlbumSlot
              tangram={tangram}
              sticker={sticker}
              width={width}
              onPress={press}
            />
          );
        }}
      />
      {opened && (
        <StickerDialog {...opened} onClose={() => setOpened(undefined)} />
      )}
    </>
  );
}

export function AlbumScreen({route}: ScreenProps<'Stickers'>): ReactElement {
  const {profileId} = route.params;
  const {t} = useTranslation();
  const player = usePlayer(profileId);
  return (
    <Page
      fixed
      title={t('rewards.album.title')}
      scene={useProfile(profileId)?.scene}>
      {player.status === 'ready' ? (
        <Album profileId={profileId} stickers={player.value?.stickers ?? []} />
      ) : (
        <View style={styles.unready}>
          <Unready alone read={player} failure={t('rewards.album.failed')} />
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  unready: {flex: 1, justifyContent: 'center', padding: PAGE_GUTTER},
});
