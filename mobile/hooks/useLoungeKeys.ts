export interface LoungeKeys {
  skip(): void;
  togglePause(): void;
}

/** Phones reach the same actions through their labelled buttons. */
export function useLoungeKeys(_enabled: boolean, _keys: LoungeKeys): void {}
