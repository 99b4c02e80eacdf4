/** Keeps the type and the stack frames. A message can quote health figures, chat text or a token. */
export function redactError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) return new Error(`Thrown value of type ${typeof thrown}`);

  const { name, message, stack = '' } = thrown;
  const frames = stack
    .replace(message, '')
    .split('\n')
    .filter((line) => /^\s+at /.test(line));
  return Object.assign(new Error(name), { name, stack: [name, ...frames].join('\n') });
}
