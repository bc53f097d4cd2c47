import {Platform, type ViewProps} from 'react-native';

interface KeyEvent {
  nativeEvent: {key: string; repeat?: boolean};
  preventDefault(): void;
}

interface ClickEvent {
  nativeEvent: {detail?: number};
}

// TalkBack's double tap. VoiceOver would only list it, by this English name.
const ACTIONS = Platform.select({android: [{name: 'activate'}]});

/** Lets a keyboard or screen reader work a view whose touches a gesture takes. */
export function activationProps(activate: () => void): ViewProps {
  const keyboard: object = {
    onKeyDown(event: KeyEvent) {
      const {key, repeat} = event.nativeEvent;
      if (key === 'Enter' || key === ' ') {
        event.preventDefault();
        if (!repeat) {
          activate();
        }
      }
    },
    onClick({nativeEvent}: ClickEvent) {
      // A click with a count came from a pointer, which the gesture has answered.
      if (!nativeEvent.detail) {
        activate();
      }
    },
  };
  return {
    accessible: true,
    tabIndex: 0,
    accessibilityActions: ACTIONS,
    onAccessibilityAction: activate,
    onAccessibilityTap: activate,
    ...keyboard,
  };
}
