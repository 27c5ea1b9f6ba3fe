export const webAddressOf = (source: string): URL | undefined =>
  (/^https?:\/\//i.test(source) && URL.parse(source)) || undefined;
