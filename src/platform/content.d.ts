/** Written beside the database by `npm run content`. */
declare module '*/build/content.json' {
  const manifest: { version: string; kind: 'full' | 'starter'; bytes: number };
  export default manifest;
}

declare module '*/package.json' {
  export const version: string;
}

/** A gzipped piece of a file, as the browser build serves it. */
type Part = { file: string; hash: string; bytes: number };

type PackedDictionary = { version: string; kind: 'full' | 'starter'; parts: Part[] };

/** Defined by the browser build. In a build on the starter, `content` is the starter too. */
declare const PACKS: { engine: Part[]; starter: PackedDictionary; content: PackedDictionary };
