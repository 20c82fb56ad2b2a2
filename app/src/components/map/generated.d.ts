// Written by build/map-assets.mjs when Metro starts.
declare module '*/generated/map-page.json' {
  const page: { html: string; tilesVersion: string; tilesZoom: number };
  export default page;
}

declare module '*/generated/map-tiles.json' {
  const base64ByPath: Record<string, string>;
  export default base64ByPath;
}
