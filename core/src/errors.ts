/** Every refusal the server can give, with its HTTP status. */
export const ERROR_STATUS = {
  INVALID_INPUT: 400,
  UNAUTHENTICATED: 401,
  NOT_FOUND: 404,
  RATE_LIMITED: 429,
  BAD_CODE: 400,
  BIRTH_DATE_REQUIRED: 400,
  UNDER_18: 403,
  SUSPENDED: 403,
  TERMS_REQUIRED: 403,
  CLIP_REQUIRED: 403,
  CLIP_INVALID: 422,
  CLIP_TOO_SHORT: 422,
  CLIP_TOO_LONG: 422,
  CLIP_TOO_LARGE: 413,
  LOUNGE_LIMIT: 403,
  LIKE_LIMIT: 403,
  KNOCK_LIMIT: 403,
  KNOCK_CLOSED: 409,
  ALREADY_IN_TEAM: 409,
  NO_TEAM: 409,
  NOT_ENOUGH_SEATS: 409,
  ROOM_CLOSED: 409,
  SEAT_MOVED: 409,
  PARTY_CLOSED: 403,
  BAD_RECEIPT: 400,
  /** Not a refusal: the server failed, and the call may be repeated. */
  UNAVAILABLE: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  retryAt?: string;
}

export function isErrorBody(value: unknown): value is ErrorBody {
  return (
    typeof value === 'object' &&
    value !== null &&
    'code' in value &&
    typeof value.code === 'string' &&
    Object.hasOwn(ERROR_STATUS, value.code)
  );
}
