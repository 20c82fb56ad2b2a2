declare module 'virtual:icon-paths' {
  const paths: Record<string, string | undefined>;
  export default paths;
}

declare module '*.css';
