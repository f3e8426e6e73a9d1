import { selectOnline } from '../store/connection';
import { useAppSelector } from '../store/hooks';

export function useOnline(): boolean {
  return useAppSelector(selectOnline);
}
