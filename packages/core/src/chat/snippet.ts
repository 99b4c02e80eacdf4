const LEADING_WORD_COUNT = 5;

interface Snippet {
  before: string;
  match: string;
  after: string;
}

/** Splits `text` at the first case-insensitive match of `query`, keeping a few words before it. */
export function createSnippet(text: string, query: string): Snippet {
  const singleLineText = text.replace(/\n/g, ' ');
  const literalPattern = query.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const result = new RegExp(literalPattern, 'i').exec(singleLineText);
  if (!result) return { before: '', match: '', after: singleLineText };

  const words = singleLineText.slice(0, result.index).split(' ');
  const ellipsis = words.length > LEADING_WORD_COUNT ? '…' : '';
  return {
    before: ellipsis + words.slice(-LEADING_WORD_COUNT).join(' '),
    match: result[0],
    after: singleLineText.slice(result.index + result[0].length),
  };
}
