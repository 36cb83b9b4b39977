import { IsEmail, IsNotEmpty, MaxLength, ValidateIf, validateSync } from 'class-validator';

export const MAX_DESCRIPTION_LENGTH = 5000;
export const MAX_DETAIL_LENGTH = 200;

const TOO_LONG = { message: 'Use up to $constraint1 characters.' };

export class BugReportForm {
  @IsNotEmpty({ message: 'Tell us what went wrong.' })
  @MaxLength(MAX_DESCRIPTION_LENGTH, TOO_LONG)
  description!: string;

  @ValidateIf((form: BugReportForm) => form.email !== '')
  @IsEmail({}, { message: 'Check this address, or leave it empty.' })
  email!: string;

  @MaxLength(MAX_DETAIL_LENGTH, TOO_LONG)
  appVersion!: string;

  @MaxLength(MAX_DETAIL_LENGTH, TOO_LONG)
  device!: string;
}

/** A parsed query string or request body. Express leaves an absent body undefined. */
export type FormFields = Record<string, unknown> | undefined;

export type FieldErrors = Partial<Record<keyof BugReportForm, string>>;

/**
 * Removes control characters other than tab and line feed: PostgreSQL cannot store NUL, and an
 * escape sequence would run in the terminal of whoever lists the reports.
 */
function readText(value: unknown): string {
  return typeof value === 'string' ? value.replace(/(?![\t\n])\p{Cc}/gu, '').trim() : '';
}

export function readBugReportForm(fields: FormFields): BugReportForm {
  return Object.assign(new BugReportForm(), {
    description: readText(fields?.description),
    email: readText(fields?.email),
    appVersion: readText(fields?.appVersion),
    device: readText(fields?.device),
  });
}

/** Returns the message for each invalid field, or undefined if `form` is valid. */
export function validateBugReportForm(form: BugReportForm): FieldErrors | undefined {
  const errors = validateSync(form);
  if (errors.length === 0) return undefined;
  return Object.fromEntries(
    errors.map(({ property, constraints = {} }) => [property, Object.values(constraints)[0]]),
  );
}
