import ts from 'typescript';

const LOOKS_LIKE_SQL =
  /\b(SELECT|INSERT|REPLACE|UPDATE|DELETE|CREATE|DROP|ALTER|PRAGMA|VACUUM|ANALYZE|FROM|JOIN|WHERE|ORDER BY|LIMIT|AS|IN|AND|OR)\b|[=<>(,] ?\?/;

/**
 * The strings and templates of a source file that are SQL, or a piece of it.
 * @param {string} source
 * @returns {{ line: number, parts: string[] }[]} `parts` is the fixed text around the `${}`s.
 */
export function findSqlLiterals(source) {
  const file = ts.createSourceFile('source.js', source, ts.ScriptTarget.Latest);
  /** @type {ReturnType<typeof findSqlLiterals>} */
  const literals = [];

  /** @param {ts.Node} node */
  function visit(node) {
    const pieces = ts.isTemplateExpression(node)
      ? [node.head, ...node.templateSpans.map((span) => span.literal)]
      : [node].filter(ts.isStringLiteralLike);
    const parts = pieces.map(({ text }) => text);
    if (parts.some((part) => LOOKS_LIKE_SQL.test(part))) {
      const { line } = file.getLineAndCharacterOfPosition(node.getStart(file));
      literals.push({ line: line + 1, parts });
    }
    ts.forEachChild(node, visit);
  }

  visit(file);
  return literals;
}

/** Whether a statement has all the parts, in order. @param {string} sql @param {string[]} parts */
export function isMadeFrom(sql, parts) {
  let from = 0;
  return parts.every((part) => {
    const at = sql.indexOf(part, from);
    from = at + part.length;
    return at >= 0;
  });
}
