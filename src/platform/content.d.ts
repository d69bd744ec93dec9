/** Written beside the database by `npm run content`. */
declare module '*/build/content.json' {
  const manifest: { version: string; kind: 'full' | 'starter'; bytes: number };
  export default manifest;
}

declare module '*/package.json' {
  export const version: string;
}
