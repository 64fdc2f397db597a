// The screens that use Gesture Handler and Reanimated. Each has its own gesture root, so that neither library is
// evaluated before one of these screens opens.
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { BarcodeScreen } from '../views/item/BarcodeScreen';
import { PictureScreen } from '../views/item/PictureScreen';
import { QueueScreen } from '../views/queue/QueueScreen';

function addGestureRoot<Props extends object>(Screen: ComponentType<Props>): ComponentType<Props> {
  return function GestureScreen(props) {
    return (
      <GestureHandlerRootView>
        <Screen {...props} />
      </GestureHandlerRootView>
    );
  };
}

export const BarcodeRoute = addGestureRoot(BarcodeScreen);
export const PictureRoute = addGestureRoot(PictureScreen);
export const QueueRoute = addGestureRoot(QueueScreen);
