// The package has no types of its own.
declare module 'subset-font' {
  function subsetFont(font: Buffer, characters: string, options: { targetFormat: 'truetype' }): Promise<Buffer>;
  export = subsetFont;
}
