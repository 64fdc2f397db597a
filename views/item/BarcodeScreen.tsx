// A barcode for a scanner: redrawn black on white at full brightness, or the original picture where it cannot be.
import { type ReactElement, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SvgXml } from 'react-native-svg';
import { Button, IconButton } from '../../components/Button';
import { PendingScreen } from '../../components/PendingScreen';
import { BottomBar, Screen, StackHeader } from '../../components/Screen';
import { Column } from '../../components/Stack';
import { SELECTABLE_TEXT, Text } from '../../components/Text';
import { ABSOLUTE_FILL, FLEX_FILL } from '../../constants/layout';
import type { ScreenProps } from '../../constants/routes';
import type { Barcode, ItemDetail } from '../../core/models';
import { useBarcodeDrawing, useFullBrightness } from '../../hooks/useBarcode';
import { useItem } from '../../hooks/useItem';
import { useItemActions } from '../../hooks/useItemActions';
import { ZoomablePicture } from './ZoomablePicture';

function BarcodeSymbol({ barcode, item }: { barcode: Barcode; item: ItemDetail }): ReactElement | null {
  const drawing = useBarcodeDrawing(barcode);
  const { openItem } = useItemActions();
  if (drawing === undefined) return null;
  if (drawing) {
    return (
      <Column {...ABSOLUTE_FILL} margin={8} testID="barcode" role="img" aria-label="Barcode">
        <SvgXml xml={drawing.svg} width="100%" height="100%" />
      </Column>
    );
  }
  if (item.previewUri !== null)
    return <ZoomablePicture uri={item.previewUri} label="Original picture of the code" />;
  return (
    <Column gap={12} padding={24}>
      <Text color="$paperText" textAlign="center">
        This code can’t be redrawn exactly. Open the file to show the original.
      </Text>
      <Button label="Open file" tone="prominent" onPress={() => openItem(item.id)} />
    </Column>
  );
}

export function BarcodeScreen({ route }: ScreenProps<'Barcode'>): ReactElement {
  const query = useItem(route.params.itemId);
  const { copyText } = useItemActions();
  const { bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(0);
  useFullBrightness();
  const item = query.data;
  const barcode = item?.barcodes[index];
  if (!item || !barcode) return <PendingScreen title="Code" query={query} />;
  const barcodeCount = item.barcodes.length;
  return (
    <Screen background="paper">
      <StackHeader title={barcodeCount > 1 ? `Code ${index + 1} of ${barcodeCount}` : item.title}>
        <IconButton
          label="Copy code"
          icon="copy-outline"
          tone="neutral"
          onPress={() => copyText(barcode.payload)}
        />
      </StackHeader>
      <Column flex={1} justifyContent="center">
        <BarcodeSymbol barcode={barcode} item={item} />
      </Column>
      <Text
        variant="label"
        color="$paperText"
        textAlign="center"
        numberOfLines={3}
        style={SELECTABLE_TEXT}
        margin={16}
        marginBottom={barcodeCount > 1 ? 16 : bottom + 32}
      >
        {barcode.payload}
      </Text>
      {barcodeCount > 1 && (
        <BottomBar>
          <Button
            label="Previous"
            tone="input"
            disabled={index === 0}
            style={FLEX_FILL}
            onPress={() => setIndex(index - 1)}
          />
          <Button
            label="Next"
            tone="prominent"
            disabled={index === barcodeCount - 1}
            style={FLEX_FILL}
            onPress={() => setIndex(index + 1)}
          />
        </BottomBar>
      )}
    </Screen>
  );
}
