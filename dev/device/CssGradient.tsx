import {View, type ViewStyle} from 'react-native';
import type {GradientProps} from '../../src/services/device';

export function CssGradient({colors, style}: GradientProps): React.JSX.Element {
  // react-native-web passes on CSS properties that React Native's types lack.
  const paint = {backgroundImage: `linear-gradient(${colors.join(', ')})`};
  return <View style={[style, paint as ViewStyle]} />;
}
