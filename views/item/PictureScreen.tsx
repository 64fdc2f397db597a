// An image, or a PDF's first page, on the whole screen.
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Screen, StackHeader } from '../../components/Screen';
import { Column } from '../../components/Stack';
import type { ScreenProps } from '../../constants/routes';
import { ZoomablePicture } from './ZoomablePicture';

export function PictureScreen({ route: { params } }: ScreenProps<'Picture'>): ReactElement {
  return (
    <Screen>
      <StackHeader title={params.title} />
      <Column flex={1} marginBottom={useSafeAreaInsets().bottom}>
        <ZoomablePicture uri={params.uri} label={params.title} />
      </Column>
    </Screen>
  );
}
