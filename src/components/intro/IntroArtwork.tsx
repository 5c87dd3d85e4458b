import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {LIGHT_THEME} from '../../styles/theme';

// The artwork is drawn on indigo in both themes.
const {colors} = LIGHT_THEME;

const BARS = [
  {x: 70, height: 78},
  {x: 127, height: 116},
  {x: 184, height: 152},
];
const BAR_BASELINE = 226;

const SHAPES = {
  overview: BARS.map(({x, height}) => (
    <G key={x}>
      <Rect
        x={x}
        y={BAR_BASELINE - height}
        width={46}
        height={height * 0.28}
        rx={8}
        fill={colors.tax}
      />
      <Rect
        x={x}
        y={BAR_BASELINE - height * 0.72 + 5}
        width={46}
        height={height * 0.72 - 5}
        rx={8}
        fill={colors.accentOnDark}
      />
    </G>
  )),
  setAside: (
    <>
      <Path d="M139 73a88 88 0 1 0 88 88h-88z" fill={colors.accentOnDark} />
      <Path d="M161 51a88 88 0 0 1 88 88h-88z" fill={colors.tax} />
    </>
  ),
  invoicing: (
    <>
      <Path
        d="M96 58h72v54h50v116a14 14 0 0 1-14 14H96a14 14 0 0 1-14-14V72a14 14 0 0 1 14-14z"
        fill={colors.accentOnDark}
      />
      <Path d="M178 50a52 52 0 0 1 52 52h-52z" fill={colors.tax} />
      <G fill={colors.headerStart}>
        <Rect x={102} y={82} width={44} height={12} rx={6} />
        <Rect x={102} y={132} width={96} height={8} rx={4} opacity={0.3} />
        <Rect x={102} y={152} width={96} height={8} rx={4} opacity={0.3} />
        <Rect x={102} y={172} width={60} height={8} rx={4} opacity={0.3} />
        <Rect x={150} y={206} width={48} height={14} rx={7} />
      </G>
    </>
  ),
};

export type IntroSlideId = keyof typeof SHAPES;

export function IntroArtwork({slideId, size}: {slideId: IntroSlideId; size: number}) {
  return (
    <Svg width={size} height={size} viewBox="0 0 300 300">
      <Circle cx={150} cy={150} r={150} fill={colors.headerPanel} />
      {SHAPES[slideId]}
    </Svg>
  );
}
