// The floating "+". It rises above a toast.
import { type ReactElement, useState } from 'react';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Touchable } from '../../components/Touchable';
import { useToast } from '../../hooks/useToast';
import { AddSheet } from './AddSheet';

export function AddButton(): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasToast = useToast(({ toast }) => toast !== null);
  return (
    <>
      <Touchable
        aria-label="Add"
        style={{ position: 'absolute', right: 16, bottom: hasToast ? 84 : 16 }}
        onPress={() => setIsSheetOpen(true)}
      >
        <Row width={56} height={56} justifyContent="center" borderRadius={28} backgroundColor="$accent">
          <Icon name="add" size={30} color="onAccent" />
        </Row>
      </Touchable>
      {isSheetOpen && <AddSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
