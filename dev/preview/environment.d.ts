declare module '*.ttf' {
  const url: string;
  export default url;
}

declare module '*.webp' {
  const source: { uri: string };
  export default source;
}
