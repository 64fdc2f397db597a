// The 22-point mark of a selectable row.
import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Row } from './Stack';

export function CheckMark({ state }: { state: boolean | 'mixed' }): ReactElement {
  return (
    <Row
      width={22}
      height={22}
      justifyContent="center"
      borderRadius={11}
      borderWidth={1.5}
      borderColor={state ? '$accent' : '$outline'}
      backgroundColor={state === true ? '$accent' : undefined}
    >
      {state && (
        <Icon
          name={state === true ? 'checkmark' : 'remove'}
          size={15}
          color={state === true ? 'onAccent' : 'accentText'}
        />
      )}
    </Row>
  );
}
