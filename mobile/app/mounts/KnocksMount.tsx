import { useKnockArrivals } from '../../hooks/useKnockArrivals';
import { usePush } from '../../hooks/usePush';
import { pushGateway } from '../../services/pushGateway';

export function KnocksMount(): null {
  useKnockArrivals();
  usePush(pushGateway);
  return null;
}
