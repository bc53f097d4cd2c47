import {act, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

const told = new WeakSet();

/** Jest lays nothing out, so each view that asks is told it fills the window. */
export async function layOut() {
  const {width, height} = Dimensions.get('window');
  const asking = screen.UNSAFE_root.findAll(
    view => view.type === 'View' && view.props.onLayout && !told.has(view),
  );
  if (asking.length > 0) {
    await act(async () => {
      for (const view of asking) {
        told.add(view);
        view.props.onLayout({
          persist() {},
          nativeEvent: {layout: {x: 0, y: 0, width, height}},
        });
      }
    });
    await layOut();
  }
}
