import LinearGradient from 'react-native-linear-gradient';
import type {GradientProps} from '../services/device';

export function PhoneGradient({
  colors,
  style,
}: GradientProps): React.JSX.Element {
  return <LinearGradient colors={[...colors]} style={style} />;
}
