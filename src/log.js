// For whoever debugs a phone. Others can read its log too, so what could be a
// phone number is taken out of each message.
/* eslint-disable no-console */
const describe = (error) => {
  const { message = String(error), stack = '' } = error ?? {};
  const frames = stack.split('\n').filter((line) => /^\s+at /.test(line));
  return [message.replace(/\d{5,}/g, '…'), ...frames].join('\n');
};

/** A fault in the app itself. */
export const logError = (error) =>
  console.error(`Unexpected error: ${describe(error)}`);

/** A call to the phone that failed, which the app is written to survive. */
export const logFailure = (error) =>
  console.warn(`Device call failed: ${describe(error)}`);
