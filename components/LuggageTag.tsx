// The brand's paper luggage tag, with an icon in place of its address lines if one is given.
import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { LUGGAGE_TAG } from '../constants/brand';
import { ABSOLUTE_FILL } from '../constants/layout';
import { usePalette } from '../hooks/usePalette';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';

export function LuggageTag({ size, icon }: { size: number; icon?: IconName }): ReactElement {
  const palette = usePalette();
  const { bodyPath, eyelet, stringPath, addressLinesPath, transform } = LUGGAGE_TAG;
  return (
    <Column width={size} height={size} aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${LUGGAGE_TAG.size} ${LUGGAGE_TAG.size}`}>
        <G transform={transform} fill="none" strokeLinecap="round">
          <Path d={bodyPath} fill={palette.chip} transform={`rotate(-30 ${eyelet.cx} ${eyelet.cy})`} />
          <Path d={bodyPath} fill={palette.prominent} />
          <Circle {...eyelet} fill={palette.surface} stroke={palette.accent} strokeWidth={2.5} />
          <Path d={stringPath} stroke={palette.accentText} strokeWidth={2} />
          {!icon && <Path d={addressLinesPath} stroke={palette.accent} strokeWidth={4} />}
        </G>
      </Svg>
      {icon && (
        <Row {...ABSOLUTE_FILL} justifyContent="center" x={size * -0.08} y={size * 0.15} rotate="24deg">
          <Icon name={icon} size={size * 0.25} color="accentText" />
        </Row>
      )}
    </Column>
  );
}
