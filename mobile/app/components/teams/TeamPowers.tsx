import type { ReactElement } from 'react';
import { t } from '../../../locales';
import { Banner } from '../Banner';
import { Card } from '../Card';
import { IconDisc } from '../IconDisc';
import { ListRow } from '../ListRow';
import { TeamHeading } from './TeamHeading';

const POWERS = [
  { name: 'like', icon: 'heart' },
  { name: 'appear', icon: 'id-badge' },
  { name: 'knock', icon: 'video-camera' },
  { name: 'seat', icon: 'users' },
] as const;

/** All that a partner can do in the member's name. */
export function TeamPowers(): ReactElement {
  return (
    <>
      <TeamHeading text={t('teams.powers.title')} />
      <Card flush>
        {POWERS.map(({ name, icon }) => (
          <ListRow
            key={name}
            left={<IconDisc icon={icon} />}
            title={t(`teams.powers.${name}`)}
            detail={t(`teams.powers.${name}Hint`)}
          />
        ))}
        <Banner text={t('teams.powers.leave')} />
      </Card>
    </>
  );
}
