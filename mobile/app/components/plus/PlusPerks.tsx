import { FREE, PLUS } from '@lvm/core';
import type { ReactElement } from 'react';
import { t } from '../../../locales';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';

const PERKS = [
  ['views', 'film', { free: FREE.viewsPerDay ?? 0 }],
  ['moment', 'clock-o', { free: FREE.momentSec, plus: PLUS.momentSec }],
  ['likes', 'heart', { free: FREE.likesPerDay, plus: PLUS.likesPerDay }],
  [
    'knocks',
    'video-camera',
    { free: FREE.knocksPerSpark, plus: PLUS.knocksPerSpark },
  ],
  ['exposure', 'eye', { percent: (PLUS.exposure - FREE.exposure) * 100 }],
] as const;

export function PlusPerks(): ReactElement {
  return (
    <Card flush>
      {PERKS.map(([name, icon, numbers]) => (
        <ListRow
          key={name}
          left={<IconDisc icon={icon} size={36} color='onGold' fill='gold' />}
          title={t(`plus.perks.${name}`, numbers)}
          detail={t(`plus.perks.${name}Detail`, numbers)}
        />
      ))}
    </Card>
  );
}
