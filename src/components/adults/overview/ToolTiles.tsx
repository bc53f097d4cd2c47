import Archive from 'lucide-react-native/icons/archive';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Ticket from 'lucide-react-native/icons/ticket';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, RADIUS, SPACE} from '../../../config/tokens';
import {Springy} from '../../common/Springy';
import {useTone} from '../../common/tones';
import {Words} from '../../common/Words';
import {useTwoColumns} from '../../layout/Columns';
import {useScreens} from '../../layout/navigation';

const TOOLS = [
  {route: 'ClassList', name: 'list', icon: ClipboardPaste, fill: COLORS.mint},
  {
    route: 'Pupils',
    name: 'pupils',
    icon: SlidersHorizontal,
    fill: COLORS.lilac,
  },
  {route: 'Activities', name: 'activities', icon: Ticket, fill: COLORS.coral},
  {route: 'Backup', name: 'backup', icon: Archive, fill: COLORS.sky},
] as const;

export function ToolTiles(): ReactElement {
  const {t} = useTranslation();
  const screens = useScreens();
  const wide = useTwoColumns();
  const {face} = useTone('quiet');
  return (
    <View style={[styles.tiles, wide && styles.roomy]}>
      {TOOLS.map(({route, name, icon: Glyph, fill}) => (
        <Springy
          key={route}
          label={t(`adults.tools.${name}`)}
          accessibilityHint={t(`adults.tools.${name}Hint`)}
          onPress={() => screens.navigate(route)}
          style={[styles.tile, wide ? styles.quarter : styles.half, face]}>
          <View style={[styles.badge, {backgroundColor: fill}]}>
            <Glyph size={22} color={COLORS.ink} strokeWidth={2.5} />
          </View>
          <Words variant={wide ? 'heading' : 'strong'}>
            {t(`adults.tools.${name}`)}
          </Words>
          {wide && (
            <Words variant="caption" soft>
              {t(`adults.tools.${name}Hint`)}
            </Words>
          )}
        </Springy>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  roomy: {gap: SPACE.lg},
  tile: {flexGrow: 1, gap: 2, padding: SPACE.md, borderRadius: RADIUS.lg},
  half: {flexBasis: '40%'},
  quarter: {flexBasis: '20%'},
  badge: {
    width: 38,
    height: 38,
    marginBottom: SPACE.xs,
    borderRadius: 12,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
