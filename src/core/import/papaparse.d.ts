// The published types bring in all of Node's, which would hide from tsc what a phone lacks.
declare module 'papaparse' {
  const Papa: {
    parse(
      text: string,
      options: { delimiter: string; newline: '\n'; preview?: number; fastMode?: boolean },
    ): { data: string[][]; errors: { index?: number }[] };
    unparse(
      rows: unknown[][],
      options: { quotes(cell: unknown): boolean; escapeFormulae: RegExp },
    ): string;
  };
  export default Papa;
}
