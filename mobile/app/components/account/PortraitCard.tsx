import type { ReactElement } from 'react';
import {
  Circle,
  ClipPath,
  Defs,
  Ellipse,
  G,
  LinearGradient,
  Path,
  Rect,
  Stop,
} from 'react-native-svg';
import { ART } from '../../../constants/theme';
import { useColors } from '../../../hooks/useColors';

const CARD = { width: 140, height: 212, rx: 20 };

const HAIR_BEHIND = [
  'M30 96C26 58 48 44 70 44S114 58 110 96C110 120 122 140 112 156C100 168 40 168 28 156C18 140 30 120 30 96Z',
  'M40 92C28 86 30 70 38 66C36 54 48 46 56 49C60 39 78 38 84 47C96 44 106 54 103 65C112 70 112 86 100 92Z',
];
const HAIR_IN_FRONT = [
  'M39 96C36 64 54 54 70 54S104 64 101 96C92 90 82 80 78 70C70 84 54 92 39 96Z',
  'M41 90C38 66 54 57 70 57S102 66 99 90C96 82 95 77 92 74C80 78 60 78 48 74C45 77 44 82 41 90Z',
];
const BEARD =
  'M41 98C40 124 54 139 70 139S100 124 99 98C96 110 92 113 84 110C78 108 62 108 56 110C48 113 44 110 41 98Z';
/** How much of each card's countdown ring is left, of a ring 57 long. */
const RING_LEFT = [42, 24];

/** A drawn member in a Lounge clip, 140 by 212, for use inside an `Svg`. */
export function PortraitCard({ who }: { who: 0 | 1 }): ReactElement {
  const { onVideo, background, gold } = useColors();
  const glance = who === 0 ? 2 : -2;
  const ring = { r: 9, fill: 'none', stroke: onVideo, strokeWidth: 3 };
  return (
    <>
      <Defs>
        <LinearGradient id={`wall${who}`} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={ART.wallTop[who]} />
          <Stop offset={1} stopColor={ART.wallFoot[who]} />
        </LinearGradient>
        <ClipPath id={`card${who}`}>
          <Rect {...CARD} />
        </ClipPath>
      </Defs>
      <Rect {...CARD} stroke={background} strokeWidth={8} />
      <Rect {...CARD} fill={`url(#wall${who})`} />
      <G clipPath={`url(#card${who})`}>
        <G transform='translate(0 6)'>
          <Path d={HAIR_BEHIND[who]} fill={ART.hair[who]} />
          <Path
            d='M10 214C10 166 36 148 70 148S130 166 130 214Z'
            fill={ART.shirt[who]}
          />
          <Path
            d='M58 120H82V150C78 164 62 164 58 150Z'
            fill={ART.shade[who]}
          />
          <Ellipse cx={70} cy={101} rx={34} ry={7} fill={ART.shade[who]} />
          <Ellipse cx={70} cy={98} rx={29} ry={36} fill={ART.skin[who]} />
          <Path d={HAIR_IN_FRONT[who]} fill={ART.hair[who]} />
          {who === 0 ? (
            [39, 101].map(cx => (
              <Circle
                key={cx}
                cx={cx}
                cy={114}
                r={6}
                fill='none'
                stroke={gold}
                strokeWidth={2}
              />
            ))
          ) : (
            <Path d={BEARD} fill={ART.hair[who]} />
          )}
          <G transform={`translate(${glance} 0)`}>
            <Path
              d='M53 92Q59 88 64 91M76 91Q81 88 87 92'
              fill='none'
              stroke={ART.hair[who]}
              strokeWidth={2}
              strokeLinecap='round'
            />
            <Ellipse cx={59} cy={99} rx={2.4} ry={2.8} fill={ART.ink} />
            <Ellipse cx={81} cy={99} rx={2.4} ry={2.8} fill={ART.ink} />
            <Ellipse cx={70} cy={107} rx={3.6} ry={2.4} fill={ART.shade[who]} />
            <Path
              d='M60 115Q70 117 80 115C77 125 63 125 60 115Z'
              fill={onVideo}
            />
          </G>
        </G>
      </G>
      <G transform={`translate(${who === 0 ? 24 : 116} 24) rotate(-90)`}>
        <Circle {...ring} strokeOpacity={0.35} />
        <Circle
          {...ring}
          strokeLinecap='round'
          strokeDasharray={`${RING_LEFT[who]} 57`}
        />
      </G>
    </>
  );
}
