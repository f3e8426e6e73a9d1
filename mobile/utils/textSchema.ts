import { textProblem, type TextRule } from '@lvm/core';
import { string, type StringSchema } from 'yup';
import { t } from '../locales';

/** A form field that keeps to the same rule as the server. */
export function textSchema(rule: TextRule): StringSchema<string> {
  return string()
    .defined()
    .trim()
    .test((value, context) => {
      const problem = textProblem(value, rule);
      return (
        !problem ||
        context.createError({
          message: t(`common.text.${problem}`, { ...rule }),
        })
      );
    });
}
