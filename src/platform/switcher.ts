import * as ScreenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

let wanted = false;
let applied = false;

/**
 * The system takes its picture of the app around the moment that the app locks again, so the
 * protection comes off only once the app is in front and has drawn its locked state.
 */
function apply() {
  if (wanted === applied || (!wanted && AppState.currentState !== 'active')) return;
  applied = wanted;
  // Android can only do it by forbidding screenshots too.
  const [on, off] =
    Platform.OS === 'ios'
      ? [
          () => ScreenCapture.enableAppSwitcherProtectionAsync(1),
          ScreenCapture.disableAppSwitcherProtectionAsync,
        ]
      : [ScreenCapture.preventScreenCaptureAsync, ScreenCapture.allowScreenCaptureAsync];
  (wanted ? on() : off()).catch(console.error);
}

export function hideFromSwitcher(): () => void {
  wanted = true;
  apply();
  return () => {
    wanted = false;
    apply();
    const states = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      states.remove();
      apply();
    });
  };
}
