import { oneLine } from './text';

/** One field's clean value, or a message that names what is wrong with it. */
export type Checked<Value> = { value: Value; error?: undefined } | { value?: undefined; error: string };

export type FieldErrors = Partial<Record<string, string>>;

/** A whole form's clean values, or a message for each field at fault. */
export type Outcome<Value> = { value: Value; errors?: undefined } | { value?: undefined; errors: FieldErrors };

export const checkAll = <Value extends object>(fields: {
  [Key in keyof Value]: Checked<Value[Key]>;
}): Outcome<Value> => {
  const entries: [string, Checked<unknown>][] = Object.entries(fields);
  const failed = entries.filter(([, field]) => field.error !== undefined);
  return failed.length > 0
    ? { errors: Object.fromEntries(failed.map(([key, field]) => [key, field.error])) }
    : { value: Object.fromEntries(entries.map(([key, field]) => [key, field.value])) as Value };
};

export const checkOptionalText = (typed: string, limit: number, clean = oneLine): Checked<string | null> => {
  const text = clean(typed);
  const length = text.length > limit ? Array.from(text).length : text.length;
  return length > limit ? { error: `Use ${limit} characters or fewer (this has ${length})` } : { value: text || null };
};

export const checkRequiredText = (typed: string, limit: number, whenBlank: string): Checked<string> => {
  const { value, error } = checkOptionalText(typed, limit);
  return value ? { value } : { error: error ?? whenBlank };
};
