import { statSync } from 'node:fs';
import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { LineCounter, isMap, isNode, isScalar, parseDocument, visit, type Document } from 'yaml';
import { z } from 'zod';
import { OperatorError } from '../lib/errors';

const HIDDEN_PATH_PATTERN = /(^|[/\\])\./;

type KeyPath = readonly PropertyKey[];

export interface ContentFile {
  path: string;
  /** Throws an `OperatorError` with one line for each problem. */
  parse<Schema extends z.ZodType>(schema: Schema): z.output<Schema>;
  /** Returns `file:line: key.path: cause`. */
  formatProblem(keyPath: KeyPath, cause: string): string;
}

/** In `{ notes: Easy, then fast }`, YAML reads "then fast" as a key with a null value. */
export function describeUnknownKey(value: unknown): string {
  return value === null
    ? 'Unknown key. Inside { }, put a value that has a comma in quotes.'
    : 'Unknown key. Check its spelling and indentation.';
}

/** Returns the offset of the deepest key or list item that exists along `keyPath`. */
function findOffset(document: Document, keyPath: KeyPath): number {
  if (keyPath.length === 0) return 0;
  const parentPath = keyPath.slice(0, -1);
  const parent: unknown = document.getIn(parentPath, true);
  const node: unknown = isMap(parent)
    ? parent.items.find(({ key }) => isScalar(key) && String(key.value) === keyPath.at(-1))?.key
    : document.getIn(keyPath, true);
  return isNode(node) && node.range ? node.range[0] : findOffset(document, parentPath);
}

function findSyntaxError(document: Document): { offset: number; message: string } | undefined {
  const errors = document.errors.map(({ pos, message }) => ({ offset: pos[0], message }));
  visit(document, {
    Alias(_key, alias) {
      if (alias.resolve(document)) return;
      errors.push({ offset: alias.range?.[0] ?? 0, message: `Unknown anchor "${alias.source}".` });
    },
  });
  return errors[0];
}

function listCauses(issue: z.core.$ZodIssue): { keyPath: KeyPath; cause: string }[] {
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({
      keyPath: [...issue.path, key],
      cause: describeUnknownKey(issue.input?.[key]),
    }));
  }
  const causes = issue.code === 'invalid_key' ? issue.issues : [issue];
  return causes.map(({ message }) => ({ keyPath: issue.path, cause: message }));
}

function describeMissingValue({ code, input }: z.core.$ZodRawIssue): string | undefined {
  const isMissing = code === 'invalid_type' && (input === undefined || input === null);
  return isMissing ? 'A value is required.' : undefined;
}

export const CONTENT_PARSE_OPTIONS = { reportInput: true, error: describeMissingValue };

async function readText(file: string): Promise<string> {
  const bytes = await readFile(file).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`${file}: Cannot read this file (${error.code}).`);
  });
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new OperatorError(`${file}: This file is not UTF-8. Save it again with that encoding.`);
  }
}

/** Reads a YAML or JSON file. Each error names the file, the line and the cause. */
export async function openContentFile(file: string): Promise<ContentFile> {
  const lineCounter = new LineCounter();
  // Text pasted from a web page has no-break spaces, which YAML does not count as white space.
  const text = (await readText(file)).replaceAll('\u00a0', ' ').replace(/\r\n?/g, '\n');
  if (text.trim() === '') throw new OperatorError(`${file}: This file is empty.`);
  const document = parseDocument(text, { lineCounter, merge: true, prettyErrors: false });
  const formatLocation = (offset: number) => `${file}:${lineCounter.linePos(offset).line}`;

  const syntaxError = findSyntaxError(document);
  if (syntaxError) {
    throw new OperatorError(
      `${formatLocation(syntaxError.offset)}: Invalid YAML or JSON: ${syntaxError.message}`,
    );
  }

  function formatProblem(keyPath: KeyPath, cause: string): string {
    const location = formatLocation(findOffset(document, keyPath));
    return [location, z.core.toDotPath(keyPath), cause].filter(Boolean).join(': ');
  }

  return {
    path: file,
    formatProblem,
    parse(schema) {
      const result = schema.safeParse(document.toJS(), CONTENT_PARSE_OPTIONS);
      if (result.success) return result.data;
      const problems = result.error.issues
        .flatMap(listCauses)
        .map(({ keyPath, cause }) => formatProblem(keyPath, cause));
      throw new OperatorError([...new Set(problems)].join('\n'));
    },
  };
}

/** Returns a function that records a file's `id`, and throws if an earlier file has the same one. */
export function createIdRegistry(): (file: ContentFile, id: string) => void {
  const pathsById = new Map<string, string>();
  return (file, id) => {
    const otherPath = pathsById.get(id);
    if (otherPath) {
      const cause = `Duplicate id: ${otherPath} also has "${id}".`;
      throw new OperatorError(file.formatProblem(['id'], cause));
    }
    pathsById.set(id, file.path);
  };
}

export async function readContentFile<Schema extends z.ZodType>(
  file: string,
  schema: Schema,
): Promise<z.output<Schema>> {
  return (await openContentFile(file)).parse(schema);
}

/**
 * Lists the files under `directory` whose relative path matches `pattern`, sorted. Hidden files
 * and directories, such as editors' lock files and `.git`, are left out.
 */
export async function listContentFiles(directory: string, pattern: RegExp): Promise<string[]> {
  const names = await readdir(directory, { recursive: true }).catch(
    (error: NodeJS.ErrnoException) => {
      throw new OperatorError(`${directory}: Cannot read this directory (${error.code}).`);
    },
  );
  return names
    .filter((name) => pattern.test(name) && !HIDDEN_PATH_PATTERN.test(name))
    .sort()
    .map((name) => path.join(directory, name))
    .filter((file) => !statSync(file, { throwIfNoEntry: false })?.isDirectory());
}
