import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { LineCounter, isNode, parseDocument, type Document } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../lib/errors';

/** Returns the offset of the deepest node that exists along `keyPath`. */
function findOffset(document: Document, keyPath: readonly PropertyKey[]): number {
  const node: unknown = document.getIn(keyPath, true);
  if (isNode(node) && node.range) return node.range[0];
  return keyPath.length > 0 ? findOffset(document, keyPath.slice(0, -1)) : 0;
}

/** Parses a YAML or JSON file. Each error names the file, the line and the cause. */
export async function readContentFile<Schema extends z.ZodType>(
  file: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  const lineCounter = new LineCounter();
  const text = await readFile(file, 'utf8');
  const document = parseDocument(text, { lineCounter, merge: true, prettyErrors: false });
  const formatLocation = (offset: number) => `${file}:${lineCounter.linePos(offset).line}`;

  const [syntaxError] = document.errors;
  if (syntaxError) {
    throw new OperatorError(`${formatLocation(syntaxError.pos[0])}: ${syntaxError.message}`);
  }

  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  const problems = result.error.issues.map(
    (issue) =>
      `${formatLocation(findOffset(document, issue.path))}: ${z.core.toDotPath(issue.path)}: ${issue.message}`,
  );
  throw new OperatorError(problems.join('\n'));
}

/** Lists the files under `directory` whose relative path matches `pattern`, sorted. */
export async function listContentFiles(directory: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(directory, { recursive: true });
  return names
    .filter((name) => pattern.test(name))
    .sort()
    .map((name) => path.join(directory, name));
}
