import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {COLORS, SPACE} from '../../../config/tokens';
import {useKeepAwake} from '../../../hooks/useKeepAwake';
import {useMeasuredSize} from '../../../hooks/useMeasuredSize';
import {useScreenSize} from '../../../hooks/useScreenSize';
import {Card} from '../../common/Card';
import {Words} from '../../common/Words';
import type {ScreenProps} from '../../layout/navigation';
import {Page} from '../../layout/Page';
import {ActivityHeading} from '../ActivityHeading';

/** As shares of the font size: the room for a W, the widest symbol, and for a line. */
const SYMBOL_WIDTH = 1.08;
const LINE_HEIGHT = 1.2;

interface BigCodeProps {
  code: string;
}

/** A group of symbols to a line, as large as the room allows. */
function BigCode({code}: BigCodeProps): ReactElement {
  const [room, measure] = useMeasuredSize();
  const lines = code.split('-');
  const fontSize =
    room &&
    Math.floor(
      Math.min(
        room.width / (lines[0].length * SYMBOL_WIDTH),
        room.height / (lines.length * LINE_HEIGHT),
      ),
    );
  return (
    <View onLayout={measure} style={styles.room}>
      <View
        accessible
        role="img"
        aria-label={[...code].join(' ')}
        testID="code"
        style={styles.code}>
        {fontSize !== undefined &&
          lines.map((line, place) => (
            <Words
              key={place}
              variant="hero"
              color={COLORS.ink}
              allowFontScaling={false}
              style={{
                fontSize,
                lineHeight: fontSize * LINE_HEIGHT,
                letterSpacing: fontSize / 12,
              }}>
              {line}
            </Words>
          ))}
      </View>
    </View>
  );
}

/** For the projector, or for holding up. It stays on, and the gate never hides it. */
export function WhiteboardScreen({
  route,
}: ScreenProps<'Whiteboard'>): ReactElement {
  const {activity} = route.params;
  const {t} = useTranslation();
  const {tablet} = useScreenSize();
  useKeepAwake();
  return (
    <Page title={t('home.activity')}>
      <Card paper style={styles.board}>
        <ActivityHeading activity={activity} />
        <BigCode code={activity.id} />
        <Words variant={tablet ? 'title' : 'heading'} soft centered>
          {t('adults.assign.steps', {button: t('home.activity')})}
        </Words>
      </Card>
    </Page>
  );
}

const styles = StyleSheet.create({
  board: {flexGrow: 1, alignItems: 'center', paddingVertical: SPACE.xl},
  room: {flexGrow: 1, alignSelf: 'stretch', minHeight: 160},
  code: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
