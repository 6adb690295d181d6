import Joi from 'joi';

import { createTextSchema } from './records/fieldSchemas';

export const MAX_MESSAGE_LENGTH = 5000;

export const feedbackSchema = Joi.object({
  message: createTextSchema(MAX_MESSAGE_LENGTH).trim(),
  replyAddress: Joi.string()
    .trim()
    .email({ tlds: { allow: false } })
    .allow(''),
  includesDiagnostics: Joi.boolean(),
});

/** The technical details of a feedback message, in the operator's terms. */
export function formatDiagnostics({
  appVersion,
  platform,
  model,
  alertChecks,
}) {
  return [
    `Zonebell ${appVersion} (${platform}, ${model})`,
    ...alertChecks.map(({ id, result }) => `${id}: ${result}`),
  ].join('\n');
}
