// A switch whose whole label is the tap target.
import type { PropsWithChildren, ReactElement } from 'react';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

export interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => unknown;
  disabled?: boolean;
}

export function Toggle({
  label,
  isOn,
  onChange,
  disabled,
  children,
}: PropsWithChildren<ToggleProps>): ReactElement {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      {children}
    </Touchable>
  );
}

export function ToggleTrack({ isOn, height = 28 }: { isOn: boolean; height?: number }): ReactElement {
  return (
    <Row
      width={Math.round(height * 1.65)}
      height={height}
      padding={2}
      justifyContent={isOn ? 'flex-end' : 'flex-start'}
      borderRadius={height}
      backgroundColor={isOn ? '$accent' : '$outline'}
    >
      <Column width={height - 4} height={height - 4} borderRadius={height} backgroundColor="$onAccent" />
    </Row>
  );
}
