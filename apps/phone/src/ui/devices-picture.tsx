import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { useColors } from './theme';

/** A laptop with two windows, and a phone that shows one of them. */
export function DevicesPicture() {
  const { accent, accentTint, background, onAccent, surface, text } = useColors();
  return (
    <View aria-hidden>
      <Svg width={240} height={152} viewBox="0 0 240 152">
        <G stroke={text} strokeLinecap="round">
          <Rect x={19} y={3} width={178} height={116} rx={13} fill={accentTint} strokeWidth={5} />
          <Path d="M4 128H190" strokeWidth={7} />
        </G>
        <Rect x={36} y={19} width={72} height={54} rx={7} fill={surface} />
        <Rect x={76} y={38} width={86} height={64} rx={7} fill={accent} />
        <Rect x={171} y={30} width={74} height={128} rx={20} fill={background} />
        <Rect
          x={179}
          y={38}
          width={58}
          height={111}
          rx={14}
          fill={accent}
          stroke={text}
          strokeWidth={5}
        />
        <G fill={onAccent}>
          <Circle cx={86} cy={47} r={2} />
          <Circle cx={93} cy={47} r={2} />
          <Circle cx={100} cy={47} r={2} />
        </G>
        <G stroke={onAccent} strokeWidth={4} strokeLinecap="round" opacity={0.85}>
          <Path d="M87 63h48M87 74h28M87 85h38" />
          <Path d="M192 59h32M192 70h18M192 81h25" />
        </G>
      </Svg>
    </View>
  );
}
