import { usePush } from '../../hooks/usePush';
import { pushGateway } from '../../services/pushGateway';

export function KnocksMount(): null {
  usePush(pushGateway);
  return null;
}
