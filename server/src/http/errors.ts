import { z } from 'zod';

export const STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  email_code_invalid: 400,
  email_code_expired: 400,
  apple_token_invalid: 400,
  activation_code_invalid: 400,
  unauthorized: 401,
  account_deleted: 401,
  premium_required: 403,
  owner_required: 403,
  not_found: 404,
  invite_code_invalid: 404,
  activation_code_used: 409,
  nickname_required: 409,
  group_full: 409,
  group_limit_reached: 409,
  exam_date_required: 409,
  storage_limit_reached: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  mail_unavailable: 503,
  service_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z
  .object({
    code: z.enum(Object.keys(STATUS_BY_ERROR_CODE) as ErrorCode[]).meta({ id: 'ErrorCode' }),
    message: z.string().describe('For developers. The app translates `code`.'),
  })
  .meta({ id: 'ErrorResponse' });

export class ApiError extends Error {
  readonly status: number;

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterSeconds?: number,
  ) {
    super(message);
    this.status = STATUS_BY_ERROR_CODE[code];
  }
}

/** Describes the first issue as `field.path: reason`. */
export function formatValidationError(error: z.ZodError, rootName: string): string {
  const [issue] = error.issues;
  return `${[rootName, ...(issue?.path ?? [])].join('.')}: ${issue?.message}`;
}
